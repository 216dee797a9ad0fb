import { useMemo } from 'react';

import { type DeviceStateEntry, deviceStateQuery, parseDeviceState } from '@/database/deviceState';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useDeviceState<Value>(entry: DeviceStateEntry<Value>): Value | undefined {
  const data = useDatabaseQuery(deviceStateQuery, entry.key);
  return useMemo(() => data && parseDeviceState(entry, data.storedValue), [entry, data]);
}
