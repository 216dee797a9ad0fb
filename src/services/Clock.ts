export interface Clock {
  getCurrentTime(): Date;
  /** Calls `listener` at the start of each minute. Returns a function that unsubscribes. */
  subscribeToMinuteChange(listener: () => void): () => void;
}
