import {
  BriefExtractionError,
  type ExtractionProgress,
  MAX_BRIEF_FILE_BYTES,
  MAX_EXTRACTED_TEXT_LENGTH,
} from '@/domain/brief-analysis/briefFile';

import { detectFileFormat } from './detectFileFormat';
import { extractDocxText } from './extractDocxText';
import { extractPdfText } from './extractPdfText';

/**
 * Returns the text of a PDF or Word file as Markdown with one block per line. Needs no DOM.
 * Every failure is a `BriefExtractionError`.
 */
export async function extractBriefText(
  bytes: Uint8Array<ArrayBuffer>,
  onProgress?: (progress: ExtractionProgress) => void,
): Promise<string> {
  if (bytes.length > MAX_BRIEF_FILE_BYTES) throw new BriefExtractionError('fileTooLarge');
  const format = detectFileFormat(bytes);
  if (format !== 'pdf' && format !== 'zip') throw new BriefExtractionError(format);

  const extraction = format === 'pdf' ? extractPdfText(bytes, onProgress) : extractDocxText(bytes);
  const text = await extraction.catch((error: unknown) => {
    throw error instanceof BriefExtractionError
      ? error
      : new BriefExtractionError('damaged', error);
  });
  if (text.length > MAX_EXTRACTED_TEXT_LENGTH) throw new BriefExtractionError('tooManyPages');
  return text;
}
