import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';

import type { WebViewHostProps } from '@/services/WebViewHost';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;

/** `<!doctype html>`, or the empty string at the start of a page without it. */
const DOCTYPE_PATTERN = /^\s*(<!doctype html>)?/i;

export function IframeWebViewHost({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
}: WebViewHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(
    () => html.replace(DOCTYPE_PATTERN, (doctype) => doctype + BRIDGE_SCRIPT),
    [html],
  );

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => iframeRef.current?.focus({ preventScroll: true }),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage({ source: sender, data }: MessageEvent): void {
      if (sender === iframeRef.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={source}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
