import { MAX_TEXT_BYTE_COUNT } from '../document/inputLimits';
import { UserFacingError } from '../UserFacingError';
import { isWritingRequest } from './isWritingRequest';

const LETTER_PATTERN = /\p{L}/u;

export class WritingRequestError extends UserFacingError {
  constructor() {
    super('text asks the app to write the work', {
      userMessage:
        'Sorry, this app doesn’t write or answer coursework. Paste the brief your tutor set, and it will break the work into steps you can start today.',
    });
  }
}

/** Returns why `text` cannot be planned, or null if it can. */
export function findPastedBriefError(text: string): UserFacingError | null {
  if (!LETTER_PATTERN.test(text)) {
    return new UserFacingError('text must contain a letter', {
      userMessage: 'Attach the brief or paste its text.',
    });
  }
  if (
    text.length > MAX_TEXT_BYTE_COUNT ||
    new TextEncoder().encode(text).length > MAX_TEXT_BYTE_COUNT
  ) {
    return new UserFacingError(`text exceeds ${MAX_TEXT_BYTE_COUNT} bytes`, {
      userMessage: 'That text is over the 500 KB limit. Paste just the part that sets the task.',
    });
  }
  return isWritingRequest(text) ? new WritingRequestError() : null;
}
