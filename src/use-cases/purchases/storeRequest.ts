import { UserFacingError } from '@/domain/UserFacingError';

import { rejectAfterTimeout } from '../rejectAfterTimeout';

const STORE_TIMEOUT_MS = 15_000;

/** Rejects with a `UserFacingError` if the store fails or does not answer within `timeoutMs`. */
export async function awaitStoreResponse<Result>(
  request: Promise<Result>,
  timeoutMs = STORE_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await rejectAfterTimeout(request, timeoutMs);
  } catch (cause) {
    throw new UserFacingError('The store request failed', {
      userMessage: 'The store can’t be reached. Check your connection and try again.',
      cause,
    });
  }
}
