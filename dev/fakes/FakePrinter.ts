import type { FileStorage } from '@/services/FileStorage';
import type { Printer } from '@/services/Printer';

import { FailureInjector } from './FailureInjector';

const BLANK_PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 1 /Kids [3 0 R] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
trailer << /Root 1 0 R >>
%%EOF`;

/** Records the HTML and writes one blank page, since only a system print engine can lay out a PDF. */
export class FakePrinter implements Printer {
  readonly failures = new FailureInjector<'print'>();
  readonly printedHtml: string[] = [];

  constructor(private readonly fileStorage: FileStorage) {}

  async writePdf(html: string, path: string): Promise<void> {
    this.failures.throwIfInjected('print');
    await this.fileStorage.writeFile(path, BLANK_PDF);
    this.printedHtml.push(html);
  }
}
