import type { PdfViewer } from '@/services/PdfViewer';

import type { FakeFileStorage } from './FakeFileStorage';

export class FakePdfViewer implements PdfViewer {
  /** An Android phone may have no app that opens a PDF. */
  isInstalled = true;
  readonly shownFileNames: string[] = [];
  onShowPdf?: (content: Uint8Array) => void;

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async showPdf(path: string): Promise<boolean> {
    if (!this.isInstalled) return false;
    const content = this.fileStorage.getBytes(path);
    this.shownFileNames.push(path.slice(path.lastIndexOf('/') + 1));
    this.onShowPdf?.(content);
    return true;
  }
}
