export interface DiagnosticsService {
  /** Reporting is disabled until this is called with `true`, after reading the opt-out. */
  setEnabled(isEnabled: boolean): void;
  /** Reports the type and stack frames of `error`, never its message. It never throws. */
  reportError(error: unknown): void;
}
