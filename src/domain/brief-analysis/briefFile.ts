import { UserFacingError } from '../UserFacingError';

export const MAX_BRIEF_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_BRIEF_PAGE_COUNT = 300;
/** Enough for `MAX_BRIEF_PAGE_COUNT` dense pages. */
export const MAX_EXTRACTED_TEXT_LENGTH = 1_500_000;

export const EXTRACTION_FAILURES = [
  'scanned',
  'empty',
  'encrypted',
  'damaged',
  'legacyWord',
  'unsupported',
  'fileTooLarge',
  'tooManyPages',
  'terminated',
  'timedOut',
] as const;
export type ExtractionFailure = (typeof EXTRACTION_FAILURES)[number];

const FAILURE_MESSAGES: Record<ExtractionFailure, string> = {
  scanned: 'This PDF is a scan, so it has pictures of pages but no text.',
  empty: 'There’s no text in this file.',
  encrypted: 'This file is locked with a password.',
  damaged: 'This file is damaged, or didn’t finish downloading.',
  legacyWord: 'This is an old .doc file. Word can save it as .docx or PDF.',
  unsupported: 'This isn’t a PDF or a Word file.',
  fileTooLarge: 'This file is over the 50 MB limit.',
  tooManyPages: `This brief is over the ${MAX_BRIEF_PAGE_COUNT}-page limit.`,
  terminated: 'Your device stopped reading this file, probably because it ran out of memory.',
  timedOut: 'This file is taking too long to read.',
};

export class BriefExtractionError extends UserFacingError {
  readonly failure: ExtractionFailure;

  constructor(failure: ExtractionFailure, cause?: unknown) {
    super(`Brief extraction failed: ${failure}`, {
      userMessage: `${FAILURE_MESSAGES[failure]} You can paste the brief’s text instead.`,
      cause,
    });
    this.failure = failure;
  }
}

export interface ExtractionProgress {
  pageNumber: number;
  pageCount: number;
}
