import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  /** Delivers `message` to the page as the `data` of a `message` event on `window`. */
  postMessage(message: string): void;
  /** Gives the page the input focus, so that a caret in it opens the keyboard. */
  requestFocus(): void;
}

export interface WebViewHostProps {
  ref?: Ref<WebViewHandle>;
  html: string;
  accessibilityLabel: string;
  backgroundColor: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  onScroll?: (offsetY: number) => void;
  /** The page's process ended. The caller remounts the host with a new `key`. */
  onProcessTerminated: () => void;
}

export type WebViewHost = ComponentType<WebViewHostProps>;
