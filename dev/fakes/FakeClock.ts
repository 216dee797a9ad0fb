import { isSameMinute } from 'date-fns/isSameMinute';

import type { Clock } from '@/services/Clock';
import { ListenerSet } from '@/services/ListenerSet';

/** Time stands still between calls to `setCurrentTime`. */
export class FakeClock implements Clock {
  private readonly listeners = new ListenerSet();

  constructor(private currentTime: Date) {}

  getCurrentTime(): Date {
    return new Date(this.currentTime);
  }

  subscribeToMinuteChange(listener: () => void): () => void {
    return this.listeners.subscribe(listener);
  }

  setCurrentTime(currentTime: Date): void {
    this.currentTime = currentTime;
    this.listeners.emit();
  }

  /** Like the device's clock, it notifies only when the minute changes. */
  advanceTime(durationMs: number): void {
    const previousTime = this.currentTime;
    this.currentTime = new Date(previousTime.getTime() + durationMs);
    if (!isSameMinute(previousTime, this.currentTime)) this.listeners.emit();
  }
}
