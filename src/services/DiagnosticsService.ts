export interface DiagnosticsService {
  /** Errors reported before the first call wait in memory: `true` sends them and `false` drops them. */
  setEnabled(isEnabled: boolean): void;
  /** Reports the type and stack frames of `error`, never its message. It never throws. */
  reportError: (error: unknown) => void;
}
