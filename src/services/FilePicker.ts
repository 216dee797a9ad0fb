export type DocumentKind = 'calendar' | 'pdf' | 'word' | 'markdown' | 'backup';

export interface PickedFile {
  /** A temporary copy in `FileStorage`. */
  path: string;
  fileName: string;
  mimeType: string | null;
  byteCount: number;
}

export interface FilePicker {
  /**
   * Resolves to `null` on cancellation. `kinds` only filters the system's list, so the caller
   * still validates the content.
   */
  pickDocument(kinds: readonly DocumentKind[]): Promise<PickedFile | null>;
}
