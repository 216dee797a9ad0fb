import type { LinkingService } from '@/services/LinkingService';
import { ListenerSet } from '@/services/ListenerSet';

import { FailureInjector } from './FailureInjector';

export class FakeLinkingService implements LinkingService {
  readonly failures = new FailureInjector<'open'>();
  readonly openedUrls: string[] = [];
  initialUrl: string | null = null;
  /** The `initialUrl` that the app has read. */
  consumedInitialUrl: string | null = null;
  onOpenUrl?: (url: string) => void;
  private readonly listeners = new ListenerSet<string>();

  getInitialUrl(): string | null {
    const url = this.initialUrl;
    this.consumedInitialUrl ??= url;
    this.initialUrl = null;
    return url;
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    return this.listeners.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.failures.throwIfInjected('open');
    this.openedUrls.push(url);
    this.onOpenUrl?.(url);
  }

  /** Delivers `url` to the running app. For a cold start, set `initialUrl`. */
  receiveUrl(url: string): void {
    this.listeners.emit(url);
  }
}
