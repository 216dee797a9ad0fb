export interface Printer {
  /**
   * Writes a PDF to `path` in `FileStorage`. `html` must be static, with images and fonts as
   * `data:` URLs: Android prints with JavaScript off and iOS cannot read files.
   */
  writePdf(html: string, path: string, paperSize: 'a4' | 'letter'): Promise<void>;
}
