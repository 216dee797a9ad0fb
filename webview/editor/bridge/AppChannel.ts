import type { AppMessage } from '@/domain/bridge/appMessage';
import type { PageMessage, PageMessageBody } from '@/domain/bridge/pageMessage';
import { UserFacingError } from '@/domain/UserFacingError';

declare const ReactNativeWebView: { postMessage(message: string): void };

function postMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** The page's end of the bridge. */
export class AppChannel {
  /** The id of the latest `open`, which every message to the app carries. */
  editorInstanceId = '';

  /** Subscribes to the app's messages, then tells the app that the page is ready. */
  connect(onMessage: (message: AppMessage) => void): void {
    window.addEventListener('message', ({ data }) => {
      if (typeof data === 'string') onMessage(JSON.parse(data));
    });
    postMessage({ type: 'ready' });
  }

  send(body: PageMessageBody): void {
    postMessage({ editorInstanceId: this.editorInstanceId, ...body });
  }

  reportError(error: unknown): void {
    const userMessage = error instanceof UserFacingError ? error.userMessage : null;
    this.send({ type: 'error', message: String(error), userMessage });
  }
}
