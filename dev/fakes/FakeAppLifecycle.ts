import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';
import { ListenerSet } from '@/services/ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly listeners = new ListenerSet<LifecycleState>();

  subscribeToStateChange(listener: (state: LifecycleState) => void): () => void {
    return this.listeners.subscribe(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setState(state: LifecycleState): void {
    this.listeners.emit(state);
  }
}
