import type { ExtractionFailure } from '../brief-analysis/briefFile';
import { UserFacingError } from '../UserFacingError';

export const MAX_PDF_PAGE_COUNT = 1000;

const DAMAGED_MESSAGE = 'This PDF is damaged, or didn’t finish downloading.';
const FAILURE_MESSAGES: Partial<Record<ExtractionFailure, string>> = {
  encrypted: 'This PDF is locked with a password.',
  tooManyPages: 'This PDF is over the 1,000-page limit.',
  terminated: 'Your device stopped reading this PDF, probably because it ran out of memory.',
  timedOut: 'This PDF is taking too long to read.',
};

export class PdfError extends UserFacingError {
  constructor(readonly failure: ExtractionFailure) {
    super(`Reading the PDF failed: ${failure}`, {
      userMessage: FAILURE_MESSAGES[failure] ?? DAMAGED_MESSAGE,
    });
  }
}

/** Returns whether the file's content caused `error`, so that another attempt would fail too. */
export function isUnreadablePdfError(error: unknown): boolean {
  return error instanceof PdfError && !['terminated', 'timedOut'].includes(error.failure);
}
