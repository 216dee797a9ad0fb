import type { DocumentKind, FilePicker, PickedFile } from '@/services/FilePicker';

import type { ExternalFile, FakeFileStorage } from './FakeFileStorage';

export class FakeFilePicker implements FilePicker {
  /** Called when no file is queued. `null` is a cancellation. */
  chooseFile: (kinds: readonly DocumentKind[]) => Promise<ExternalFile | null> = async () => null;
  private readonly queuedFiles: ExternalFile[] = [];

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async pickDocument(kinds: readonly DocumentKind[]): Promise<PickedFile | null> {
    const file = this.queuedFiles.shift() ?? (await this.chooseFile(kinds));
    return file && this.fileStorage.addPickedFile(file);
  }

  /** Makes `file` the result of the next `pickDocument`. */
  queueFile(file: ExternalFile): void {
    this.queuedFiles.push(file);
  }
}
