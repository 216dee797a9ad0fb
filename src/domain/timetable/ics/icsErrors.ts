import { UserFacingError } from '../../UserFacingError';

const MAX_QUOTED_LENGTH = 80;

export function createInvalidLineError(line: string, cause?: unknown): UserFacingError {
  const excerpt = line.slice(0, MAX_QUOTED_LENGTH);
  return new UserFacingError(`Invalid iCalendar content line: ${excerpt}`, {
    userMessage: `This calendar file has a line that can’t be read: “${excerpt}”. Download it again and retry.`,
    cause,
  });
}

export class IcsLimitError extends UserFacingError {}

/** `userReason` completes the sentence "This calendar file …". */
export function createLimitError(message: string, userReason: string): IcsLimitError {
  return new IcsLimitError(message, {
    userMessage: `This calendar file ${userReason}. Export just your timetable and try again.`,
  });
}
