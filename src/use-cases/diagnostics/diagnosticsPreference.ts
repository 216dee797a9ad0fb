import { defineQuery } from '@/database/defineQuery';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { IS_DIAGNOSTICS_ENABLED } from '@/database/diagnosticsState';
import { deviceState } from '@/database/schema/settings';

import type { AppContext } from '../AppContext';
import { setDiagnosticsMarker } from './diagnosticsMarker';

export function getDiagnosticsPreference({ database }: AppContext): Promise<boolean> {
  return getDeviceState(database, IS_DIAGNOSTICS_ENABLED);
}

/** Enables reporting unless the student has opted out. Call it at launch. */
export async function applyDiagnosticsPreference(context: AppContext): Promise<void> {
  const isEnabled = await getDiagnosticsPreference(context);
  context.services.diagnostics.setEnabled(isEnabled);
  await setDiagnosticsMarker(context.services.fileStorage, isEnabled);
}

export async function setDiagnosticsPreference(
  context: AppContext,
  isEnabled: boolean,
): Promise<void> {
  await setDeviceState(context.database, IS_DIAGNOSTICS_ENABLED, isEnabled);
  await applyDiagnosticsPreference(context);
}

export const diagnosticsPreferenceQuery = defineQuery([deviceState], getDiagnosticsPreference);
