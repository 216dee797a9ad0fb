/**
 * Returns a script that dispatches `message` on a page's `window`. react-native-webview has no other
 * channel to a page, and V8 caches each script for minutes, also across a reload. It would store a
 * string literal a second time, so the message is in a comment that the script reads from its source.
 */
export function createMessageScript(message: string): string {
  const json = JSON.stringify(message).replaceAll('*/', '*\\/');
  return `(function dispatchMessage() {
    /*${json}*/
    const source = String(dispatchMessage);
    const data = JSON.parse(source.slice(source.indexOf('"'), source.indexOf('*/')));
    return window.dispatchEvent(new MessageEvent('message', { data }));
  })();`;
}
