import type { ProgressListener } from '@/domain/progress';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { launchApp } from './launchApp';
import { hasDiagnosticsMarker } from '../diagnostics/diagnosticsMarker';
import { applyDiagnosticsPreference } from '../diagnostics/diagnosticsPreference';

/** Launches the app and starts error reporting before the first screen, also if the launch fails. */
export async function launchWithDiagnostics(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<AppContext> {
  const { diagnostics, fileStorage } = services;
  const { reportError } = diagnostics;
  try {
    const context = await launchApp(services, onProgress);
    await applyDiagnosticsPreference(context).catch(reportError);
    return context;
  } catch (error) {
    reportError(error);
    const hasMarker = await hasDiagnosticsMarker(fileStorage).catch(reportError);
    if (hasMarker) diagnostics.setEnabled(true);
    throw error;
  }
}
