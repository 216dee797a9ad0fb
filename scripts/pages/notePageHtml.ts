import { bundleEntryPoint } from './pageBundling';

/** No source is a URL, so nothing in a note can make a network request. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "script-src-attr 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  // For reading the images in pasted HTML.
  'connect-src data: blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** Returns a self-contained page that shows a note. */
export function buildNotePageHtml(stylesheetPath: string, scriptPath: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Note</title>
<style>${bundleEntryPoint(stylesheetPath)}</style>
</head>
<body><script>${bundleEntryPoint(scriptPath)}</script></body>
</html>`;
}
