import { UserFacingError } from '../../UserFacingError';

const MAX_QUOTED_LENGTH = 80;

export function createInvalidLineError(line: string, cause?: unknown): UserFacingError {
  const excerpt = line.slice(0, MAX_QUOTED_LENGTH);
  return new UserFacingError(`Invalid iCalendar content line: ${excerpt}`, {
    userMessage: `This calendar file has a line that can’t be read: “${excerpt}”. Download it again and retry.`,
    cause,
  });
}

export function createRecurrenceLimitError(message: string): UserFacingError {
  return new UserFacingError(message, {
    userMessage:
      'This calendar file repeats its events too often to be a timetable. Export just your timetable and try again.',
  });
}
