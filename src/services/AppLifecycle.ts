export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Calls `listener` on each transition. Returns a function that unsubscribes. */
  subscribeToStateChange(listener: (state: LifecycleState) => void): () => void;
  hideSplashScreen(): void;
}
