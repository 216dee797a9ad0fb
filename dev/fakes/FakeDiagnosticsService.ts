import type { DiagnosticsService } from '@/services/DiagnosticsService';

export class FakeDiagnosticsService implements DiagnosticsService {
  isEnabled = false;
  /** Every error passed to `reportError`. */
  readonly reportedErrors: unknown[] = [];
  /** The errors reported while enabled, which a real device would have sent. */
  readonly sentErrors: unknown[] = [];
  onReportError?: (error: unknown) => void;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  reportError(error: unknown): void {
    this.reportedErrors.push(error);
    if (this.isEnabled) this.sentErrors.push(error);
    this.onReportError?.(error);
  }
}
