import { type DeviceStateEntry, getDeviceState } from '@/database/deviceState';
import { deviceState } from '@/database/schema/settings';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useDeviceState<Value>(entry: DeviceStateEntry<Value>): Value | undefined {
  return useDatabaseQuery({
    key: ['deviceState', entry.key],
    tables: [deviceState],
    read: ({ database }) => getDeviceState(database, entry),
  });
}
