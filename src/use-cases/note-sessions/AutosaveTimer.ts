const IDLE_DELAY_MS = 500;
const MAX_DELAY_MS = 2000;
const RETRY_DELAY_MS = 5000;

type TimeoutId = ReturnType<typeof setTimeout>;

/** Calls `onTimeout` 500 ms after the last edit, and at least every 2 s while edits continue. */
export class AutosaveTimer {
  private idleTimeoutId: TimeoutId | undefined;
  private maxTimeoutId: TimeoutId | undefined;

  constructor(private readonly onTimeout: () => void) {}

  scheduleSave(): void {
    clearTimeout(this.idleTimeoutId);
    this.idleTimeoutId = this.startTimeout(IDLE_DELAY_MS);
    this.maxTimeoutId ??= this.startTimeout(MAX_DELAY_MS);
  }

  scheduleRetry(): void {
    this.idleTimeoutId ??= this.startTimeout(RETRY_DELAY_MS);
  }

  cancel(): void {
    clearTimeout(this.idleTimeoutId);
    clearTimeout(this.maxTimeoutId);
    this.idleTimeoutId = undefined;
    this.maxTimeoutId = undefined;
  }

  private startTimeout(delayMs: number): TimeoutId {
    return setTimeout(() => {
      this.cancel();
      this.onTimeout();
    }, delayMs);
  }
}
