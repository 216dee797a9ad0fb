import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';

import type { WebViewHostProps } from '@/services/WebViewHost';

/** Posts each of the page's messages as a string, and its scroll offset as a number. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
addEventListener('scroll', () => parent.postMessage(scrollY, '*'));
</script>`;

/** `<!doctype html>`, or the empty string at the start of a page without it. */
const DOCTYPE_PATTERN = /^\s*(<!doctype html>)?/i;

export function IframeWebViewHost({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
  onScroll,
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
      if (sender !== iframeRef.current?.contentWindow) return;
      if (typeof data === 'string') onMessage(data);
      if (typeof data === 'number') onScroll?.(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage, onScroll]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={source}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
