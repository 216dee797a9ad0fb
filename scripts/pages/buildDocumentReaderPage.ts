import { bundleEntryPoint, writeGeneratedModule } from './pageBundling';

/** The page can run its own script and nothing else, so a brief cannot make a network request. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'";

const script = bundleEntryPoint('webview/document-reader/brief/main.ts', {
  // pdf.js reads import.meta only in Node.
  logOverride: { 'empty-import-meta': 'silent' },
});

const BRIEF_EXTRACTOR_PAGE_HTML = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Brief reader</title>
</head>
<body><script>${script}</script></body>
</html>`;

writeGeneratedModule('briefExtractorPage', { BRIEF_EXTRACTOR_PAGE_HTML });
