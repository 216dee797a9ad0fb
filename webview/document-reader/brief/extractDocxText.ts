import { sum } from 'd3-array';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import mammoth from 'mammoth';

import { BriefExtractionError } from '@/domain/brief-analysis/briefFile';

import { type DocxElement, formatDocxElements } from './formatDocxElements';

/** Far more than 300 pages of markup. It bounds the memory that a small archive can claim. */
const MAX_XML_BYTE_COUNT = 30 * 1024 * 1024;

function listArchiveEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function validateArchive(bytes: Uint8Array): void {
  const xmlEntries = listArchiveEntries(bytes).filter(
    ({ name }) => name.startsWith('word/') && name.endsWith('.xml'),
  );
  if (xmlEntries.length === 0) throw new BriefExtractionError('unsupported');
  if (sum(xmlEntries.map(({ originalSize }) => originalSize)) > MAX_XML_BYTE_COUNT) {
    throw new BriefExtractionError('tooManyPages');
  }
}

export async function extractDocxText(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  validateArchive(bytes);

  // mammoth reads `arrayBuffer` in a browser and `buffer` in Node.
  const input = { arrayBuffer: bytes.buffer, buffer: bytes };
  let lines: string[] = [];
  await mammoth.convertToHtml(input, {
    // The document tree has list levels and font sizes, which the HTML lacks.
    transformDocument: (document: DocxElement) => {
      lines = formatDocxElements(document.children ?? []);
      return { ...document, children: [] };
    },
  });
  if (lines.length === 0) throw new BriefExtractionError('empty');
  return lines.join('\n\n');
}
