/**
 * Replaces the `FailureInjector` of several fakes, so that one counter orders their calls. A
 * `crash` fails every call from its `skipCount` on. A `failedWrite` fails `failureCount` commits
 * or file writes. Either stays armed across operations until it occurs.
 */
export class FaultInjector {
  failedCallCount = 0;
  hasCrashed = false;
  #fault = null;

  armFault(fault) {
    this.#fault = { ...fault };
  }

  reset() {
    this.#fault = null;
    this.hasCrashed = false;
  }

  async runWithoutFaults(operation) {
    const fault = this.#fault;
    this.#fault = null;
    try {
      return await operation();
    } finally {
      this.#fault = fault;
    }
  }

  throwIfInjected(callName) {
    const fault = this.#fault;
    if (!fault || (fault.kind === 'failedWrite' && callName !== 'write')) return;
    fault.skipCount -= 1;
    if (fault.skipCount >= 0) return;

    this.failedCallCount += 1;
    if (fault.kind === 'crash') {
      this.hasCrashed = true;
      throw new Error('Injected crash');
    }
    fault.failureCount -= 1;
    if (fault.failureCount === 0) this.#fault = null;
    throw new Error('Injected ENOSPC (No space left on device)');
  }
}
