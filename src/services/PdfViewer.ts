export interface PdfViewer {
  /** Shows the file in the system's viewer. Resolves to false if the device has none for it. */
  showPdf(path: string): Promise<boolean>;
}
