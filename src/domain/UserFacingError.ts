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

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : DEFAULT_USER_MESSAGE;
}
