/** Settles as `promise` does, or rejects after `timeoutMs`. The underlying work is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
