import * as z from 'zod/mini';

import type { DeviceStateEntry } from './deviceState';

/** The only device state that a backup holds. A restore can turn it off, but never on. */
export const IS_DIAGNOSTICS_ENABLED: DeviceStateEntry<boolean> = {
  key: 'isDiagnosticsEnabled',
  schema: z.boolean(),
  defaultValue: true,
};
