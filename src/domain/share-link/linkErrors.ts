import { UserFacingError } from '../UserFacingError';

const USER_MESSAGES = {
  empty: 'This link has no note in it. Copy the whole link, including the part after the #.',
  truncated: 'The end of this link is missing. Copy all of it, or ask for the note as a PDF.',
  damaged: 'This link was damaged on the way. Ask the sender to share it again.',
  oversized: 'This note is too large for a link. Ask the sender for a PDF instead.',
  newerVersion: 'This link was made by a newer version of the app. Update the app to open it.',
};

export function createLinkError(
  reason: keyof typeof USER_MESSAGES,
  cause?: unknown,
): UserFacingError {
  return new UserFacingError(`link fragment is invalid: ${reason}`, {
    userMessage: USER_MESSAGES[reason],
    cause,
  });
}
