import type { ErrorEvent, Exception } from '@sentry/react-native';
import { Platform } from 'react-native';

import type { DiagnosticsService } from '@/services/DiagnosticsService';

type ErrorReporter = (error: unknown) => void;

const BUNDLE_URL = Platform.OS === 'ios' ? 'app:///main.jsbundle' : 'app:///index.android.bundle';

// Sentry parses each line of a multi-line message as a possible frame, so a frame's file and
// function names can hold a student's text. Only positions in the bundle are kept.
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = (stacktrace?.frames ?? [])
    .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map(({ lineno, colno }) => ({ filename: BUNDLE_URL, lineno, colno, in_app: true }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Copies an allowlist of fields. The privacy screen names each of them. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

export function createNativeDiagnostics(
  dsn: string | undefined,
  release: string,
): DiagnosticsService {
  /** Undefined until the preference has been read. */
  let isEnabled: boolean | undefined;
  const pendingErrors: unknown[] = [];
  let reporterPromise: Promise<ErrorReporter> | undefined;

  // The SDK is not even loaded until reporting is enabled.
  async function initializeSentry(): Promise<ErrorReporter> {
    const Sentry = await import('@sentry/react-native');
    Sentry.init({
      dsn,
      release,
      // Native crash reports bypass `beforeSend` and carry an installation id.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      defaultIntegrations: [
        Sentry.reactNativeErrorHandlersIntegration(),
        Sentry.createReactNativeRewriteFrames(),
        Sentry.dedupeIntegration(),
      ],
      beforeSend: (event) => (isEnabled ? redactEvent(event) : null),
    });
    return Sentry.captureException;
  }

  function reportError(error: unknown): void {
    if (isEnabled === undefined) pendingErrors.push(error);
    if (isEnabled) void reporterPromise?.then((captureException) => captureException(error));
  }

  return {
    setEnabled(value) {
      isEnabled = value;
      if (isEnabled && dsn) reporterPromise ??= initializeSentry();
      pendingErrors.splice(0).forEach(reportError);
    },
    reportError,
  };
}
