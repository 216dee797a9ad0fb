export type SharedPayload =
  | { kind: 'text'; text: string }
  | { kind: 'url'; url: string }
  | {
      kind: 'file';
      /** Copy it with `FileStorage.importFile` before clearing the payloads. */
      uri: string;
      /** May lack an extension on Android. */
      fileName: string;
      mimeType: string | null;
      /** `null` if the providing app does not report it. */
      byteCount: number | null;
    };

export interface ShareService {
  /**
   * Returns the items of the latest share or "Open with", until they are cleared. The system has
   * one slot without ids: the next share overwrites an unread one.
   */
  getSharedPayloads(): Promise<SharedPayload[]>;
  /** Clears the payloads last read and deletes their files. A share that arrived since then is kept. */
  clearSharedPayloads(): Promise<void>;
  /**
   * Calls `listener` when a share may have arrived in the running app, possibly more than once for
   * one share. Returns a function that unsubscribes.
   */
  subscribeToShares(listener: () => void): () => void;
  /**
   * Opens the system share sheet and resolves when it closes. On both platforms expo-sharing
   * resolves alike after a cancellation, a save and a failure in the receiving app.
   */
  sendFile(path: string, mimeType: string): Promise<void>;
  /** Opens the system share sheet with text or a link. Cancellation is not reported. */
  sendText(text: string): Promise<void>;
}
