import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { bundleEntryPoint, writeGeneratedModule } from './pageBundling';

/** The page can run its own script and image decoders and nothing else, so a file cannot make a request. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'";

const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
/** Without these, CJK text, symbols and scanned images are blank. The system has the other fonts. */
const RESOURCE_PATHS = [
  ...readdirSync(`${PDFJS_DIRECTORY}/cmaps`).map((fileName) => `cmaps/${fileName}`),
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
  'standard_fonts/LICENSE_FOXIT',
  'wasm/jbig2.wasm',
  'wasm/LICENSE_JBIG2',
  'wasm/openjpeg.wasm',
  'wasm/LICENSE_OPENJPEG',
];

const script = bundleEntryPoint('webview/document-reader/main.ts', {
  // pdf.js reads import.meta only in Node.
  logOverride: { 'empty-import-meta': 'silent' },
});

const DOCUMENT_READER_PAGE_HTML = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Document reader</title>
</head>
<body><script>${script}</script></body>
</html>`;

writeGeneratedModule('documentReaderPage', { DOCUMENT_READER_PAGE_HTML });

const resourceEntries = RESOURCE_PATHS.map((resourcePath) => [
  path.basename(resourcePath),
  readFileSync(`${PDFJS_DIRECTORY}/${resourcePath}`),
]);
writeFileSync('src/generated/pdfResources.zip', zipSync(Object.fromEntries(resourceEntries)));
