import type { ClipboardService } from '@/services/ClipboardService';

export class FakeClipboardService implements ClipboardService {
  text = '';
  onWriteText?: (text: string) => void;

  async readText(): Promise<string> {
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
    this.onWriteText?.(text);
  }
}
