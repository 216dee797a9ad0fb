export interface ClipboardService {
  /** Returns an empty string if the clipboard holds no text or the student refuses the paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
