import { ListenerSet } from '@/services/ListenerSet';
import type { SharedPayload, ShareService } from '@/services/ShareService';

import { FailureInjector } from './FailureInjector';
import type { ExternalFile, FakeFileStorage } from './FakeFileStorage';

type IncomingItem = Exclude<SharedPayload, { kind: 'file' }> | ({ kind: 'file' } & ExternalFile);

interface SentFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export class FakeShareService implements ShareService {
  readonly failures = new FailureInjector<'send' | 'clear'>();
  readonly sentFiles: SentFile[] = [];
  readonly sentTexts: string[] = [];
  /** While true, the student cancels each sheet: nothing is sent, and the call still resolves. */
  isSheetCancelled = false;
  onSendFile?: (file: SentFile) => void;
  onSendText?: (text: string) => void;
  private payloads: SharedPayload[] = [];
  private hasUnreadShare = false;
  private readonly listeners = new ListenerSet();

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async getSharedPayloads(): Promise<SharedPayload[]> {
    this.hasUnreadShare = false;
    return this.payloads.map((payload) => ({ ...payload }));
  }

  async clearSharedPayloads(): Promise<void> {
    this.failures.throwIfInjected('clear');
    if (this.hasUnreadShare) return;
    for (const payload of this.payloads) {
      if (payload.kind === 'file') this.fileStorage.deleteExternalFile(payload.uri);
    }
    this.payloads = [];
  }

  subscribeToShares(listener: () => void): () => void {
    return this.listeners.subscribe(listener);
  }

  async sendFile(path: string, mimeType: string): Promise<void> {
    this.failures.throwIfInjected('send');
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const file = { fileName, mimeType, content: this.fileStorage.getBytes(path) };
    if (this.isSheetCancelled) return;
    this.sentFiles.push(file);
    this.onSendFile?.(file);
  }

  async sendText(text: string): Promise<void> {
    this.failures.throwIfInjected('send');
    if (this.isSheetCancelled) return;
    this.sentTexts.push(text);
    this.onSendText?.(text);
  }

  /** Shares `items` from another app. It overwrites an unread share, as the system does. */
  receiveShare(items: IncomingItem[]): void {
    this.payloads = items.map((item) =>
      item.kind === 'file' ? this.createFilePayload(item) : item,
    );
    this.hasUnreadShare = true;
    this.listeners.emit();
  }

  private createFilePayload({ fileName, content, mimeType }: ExternalFile): SharedPayload {
    return {
      kind: 'file',
      ...this.fileStorage.addExternalFile(content),
      fileName,
      mimeType: mimeType ?? null,
    };
  }
}
