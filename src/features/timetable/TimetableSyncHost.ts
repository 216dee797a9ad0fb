import { useEffect } from 'react';

import { subscribeToConnectedCalendars } from '@/database/connectedCalendars';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { syncTimetable } from '@/use-cases/timetable/syncTimetable';

/** Syncs at launch, on each return to the foreground, and when the connected calendars change. */
export function TimetableSyncHost(): null {
  const context = useAppContext();
  useForegroundEffect(() => void syncTimetable(context));
  useEffect(
    () => subscribeToConnectedCalendars(context.database, () => void syncTimetable(context)),
    [context],
  );
  return null;
}
