import {
  BriefExtractionError,
  type ExtractionProgress,
  MAX_BRIEF_FILE_BYTES,
  MAX_EXTRACTED_TEXT_LENGTH,
} from '@/domain/brief-analysis/briefFile';
import { PdfError } from '@/domain/pdf/PdfError';

import { detectFileFormat } from './detectFileFormat';
import { extractDocxText } from './extractDocxText';
import { extractPdfText } from './extractPdfText';
import type { ByteSource } from '../bridge/appCalls';

/**
 * Returns the text of a PDF or Word file as Markdown with one block per line. Needs no DOM.
 * Every failure is a `BriefExtractionError`.
 */
export async function extractBriefText(
  source: ByteSource,
  onProgress?: (progress: ExtractionProgress) => void,
): Promise<string> {
  if (source.length > MAX_BRIEF_FILE_BYTES) throw new BriefExtractionError('fileTooLarge');
  const format = await detectFileFormat(source);
  if (format !== 'pdf' && format !== 'zip') throw new BriefExtractionError(format);

  const extraction =
    format === 'pdf'
      ? extractPdfText(source, onProgress)
      : extractDocxText(await source.slice(0, source.length));
  const text = await extraction.catch((error: unknown) => {
    if (error instanceof BriefExtractionError) throw error;
    throw new BriefExtractionError(error instanceof PdfError ? error.failure : 'damaged', error);
  });
  if (text.length > MAX_EXTRACTED_TEXT_LENGTH) throw new BriefExtractionError('tooManyPages');
  return text;
}
