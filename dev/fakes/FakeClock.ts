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

  advanceTime(durationMs: number): void {
    this.setCurrentTime(new Date(this.currentTime.getTime() + durationMs));
  }
}
