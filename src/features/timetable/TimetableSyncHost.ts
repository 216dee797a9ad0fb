import { useEffect } from 'react';

import { subscribeToTimetableSources } from '@/database/connectedCalendars';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { startOfferRefresh } from '@/use-cases/timetable/loadTimetableOffer';
import { refreshTimetable, syncTimetable } from '@/use-cases/timetable/syncTimetable';

/** Syncs at launch, on each return to the foreground, and when a calendar or link changes. */
export function TimetableSyncHost(): null {
  const context = useAppContext();
  useForegroundEffect(() => {
    refreshTimetable(context).catch(context.services.diagnostics.reportError);
  });
  useEffect(
    () => subscribeToTimetableSources(context.database, () => void syncTimetable(context)),
    [context],
  );
  useEffect(() => startOfferRefresh(context), [context]);
  return null;
}
