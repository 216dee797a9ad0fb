import * as z from 'zod/mini';

import { type DeviceStateEntry, setDeviceState } from '@/database/deviceState';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useWindowLayout } from '@/ui/useWindowLayout';

const layoutSchema = z.enum(['grid', 'list']);
export type TimetableLayout = z.infer<typeof layoutSchema>;

const TIMETABLE_LAYOUT: DeviceStateEntry<TimetableLayout | null> = {
  key: 'timetableLayout',
  schema: z.nullable(layoutSchema),
  defaultValue: null,
};

/** Returns the layout, which is `undefined` until it is read, and its setter. */
export function useTimetableLayout(): [
  TimetableLayout | undefined,
  (layout: TimetableLayout) => void,
] {
  const storedLayout = useDeviceState(TIMETABLE_LAYOUT);
  const { isLargeText } = useWindowLayout();
  const defaultLayout = useIsScreenReaderEnabled() || isLargeText ? 'list' : 'grid';
  const saveAction = useAction(({ database }, layout: TimetableLayout) =>
    setDeviceState(database, TIMETABLE_LAYOUT, layout),
  );
  return [storedLayout === null ? defaultLayout : storedLayout, saveAction.run];
}
