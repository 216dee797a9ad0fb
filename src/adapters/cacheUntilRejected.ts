/** Returns a function that runs `operation` once and shares its result. A rejection allows a retry. */
export function cacheUntilRejected<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let promise: Promise<Result> | null = null;
  return () => {
    promise ??= operation().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
