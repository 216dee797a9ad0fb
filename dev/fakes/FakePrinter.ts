import type { FileStorage } from '@/services/FileStorage';
import type { Printer } from '@/services/Printer';

import { FailureInjector } from './FailureInjector';

/** Writes the HTML itself to `path`, since only a system print engine can lay out a PDF. */
export class FakePrinter implements Printer {
  readonly failures = new FailureInjector<'print'>();
  readonly printedHtml: string[] = [];
  onPrint?: (html: string) => void;

  constructor(private readonly fileStorage: FileStorage) {}

  async writePdf(html: string, path: string): Promise<void> {
    this.failures.throwIfInjected('print');
    await this.fileStorage.writeFile(path, html);
    this.printedHtml.push(html);
    this.onPrint?.(html);
  }
}
