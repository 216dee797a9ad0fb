/** Incoming URLs keep their fragment. URLs that deliver a share go to `ShareService` instead. */
export interface LinkingService {
  /** Returns the URL that launched the app. Only the first call returns it. */
  getInitialUrl(): string | null;
  /** Calls `listener` with each URL that reaches the running app. Returns a function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Opens `url` outside the app. Rejects if no app can open it. */
  openUrl(url: string): Promise<void>;
}
