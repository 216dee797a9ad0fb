interface Failure {
  error: Error;
  skipCount: number;
  failureCount: number;
}

/** Makes the named operations of a fake reject. */
export class FailureInjector<Operation extends string> {
  private readonly failures = new Map<Operation, Failure>();

  /** Lets `skipCount` calls succeed, then fails `failureCount` calls. `Infinity` fails until `clear`. */
  inject(operation: Operation, options: Partial<Failure> = {}): void {
    this.failures.set(operation, {
      error: new Error(`Injected failure of ${operation}`),
      skipCount: 0,
      failureCount: 1,
      ...options,
    });
  }

  clear(): void {
    this.failures.clear();
  }

  /** Returns whether an injected failure of `operation` has yet to occur. */
  isPending(operation: Operation): boolean {
    return this.failures.has(operation);
  }

  throwIfInjected(operation: Operation): void {
    const failure = this.failures.get(operation);
    if (!failure) return;
    if (failure.skipCount > 0) {
      failure.skipCount -= 1;
      return;
    }
    failure.failureCount -= 1;
    if (failure.failureCount <= 0) this.failures.delete(operation);
    throw failure.error;
  }
}
