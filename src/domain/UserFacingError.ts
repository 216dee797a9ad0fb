import { isDiskFullError } from './isDiskFullError';

/** An expected failure, such as invalid input. `message` is technical; students see `userMessage`. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, options: { userMessage: string; cause?: unknown }) {
    super(message, { cause: options.cause });
    this.name = 'UserFacingError';
    this.userMessage = options.userMessage;
  }
}

const DEFAULT_USER_MESSAGE = 'That didn’t work. Your notes are safe, so try again.';
const DISK_FULL_USER_MESSAGE = 'This device’s storage is full. Free some up and try again.';

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  return isDiskFullError(error) ? DISK_FULL_USER_MESSAGE : DEFAULT_USER_MESSAGE;
}
