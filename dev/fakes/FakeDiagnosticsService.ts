import type { DiagnosticsService } from '@/services/DiagnosticsService';

export class FakeDiagnosticsService implements DiagnosticsService {
  /** Undefined until `setEnabled` is called. */
  isEnabled: boolean | undefined;
  /** Every error passed to `reportError`. */
  readonly reportedErrors: unknown[] = [];
  /** The errors that a real device would have sent. */
  readonly sentErrors: unknown[] = [];
  onReportError?: (error: unknown) => void;
  private readonly pendingErrors: unknown[] = [];

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    const pendingErrors = this.pendingErrors.splice(0);
    if (isEnabled) this.sentErrors.push(...pendingErrors);
  }

  reportError = (error: unknown): void => {
    this.reportedErrors.push(error);
    if (this.isEnabled === undefined) this.pendingErrors.push(error);
    if (this.isEnabled) this.sentErrors.push(error);
    this.onReportError?.(error);
  };
}
