import { useQuery } from '@tanstack/react-query';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LockIcon from 'lucide-react-native/icons/lock';
import { type ReactElement } from 'react';

import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { listDeviceCalendars } from '@/use-cases/exams/readExamTimetable';
import { restoreCalendarAccess } from '@/use-cases/timetable/syncTimetable';

/** Lists the device's calendars for choosing one, or explains why it cannot. */
export function CalendarOptions({
  onSelect,
}: {
  onSelect: (calendar: DeviceCalendar) => void;
}): ReactElement {
  const context = useAppContext();
  const {
    data: calendars,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['examImportCalendars'],
    queryFn: () => listDeviceCalendars(context),
    gcTime: 0,
  });
  const reloadCalendars = (): void => void refetch({ cancelRefetch: false });
  const accessAction = useAction(restoreCalendarAccess, { onSuccess: reloadCalendars });
  useForegroundEffect(reloadCalendars);
  // A published timetable is usually a subscription.
  const sortedCalendars = [...(calendars ?? [])].sort(
    (first, second) => Number(second.isSubscribed) - Number(first.isSubscribed),
  );

  return (
    <ListGroup>
      {isError && (
        <ListRow
          icon={CircleAlertIcon}
          tone="danger"
          title="Couldn’t read your calendars"
          subtitle="Tap to try again"
          onPress={reloadCalendars}
        />
      )}
      {calendars === null && (
        <ListRow
          icon={LockIcon}
          title="Allow calendar access"
          subtitle="We only read it, and it stays on this device"
          onPress={accessAction.run}
        />
      )}
      {calendars?.length === 0 && (
        <ListRow
          icon={CalendarIcon}
          tone="slate"
          title="No calendars yet"
          subtitle="Subscribe to one in your calendar app"
        />
      )}
      {sortedCalendars.map((calendar) => (
        <ListRow
          key={calendar.id}
          icon={CalendarIcon}
          tone={calendar.isSubscribed ? 'accent' : 'slate'}
          title={calendar.title}
          subtitle={
            calendar.isSynced
              ? calendar.sourceName
              : 'Turn on sync for this calendar in your calendar app'
          }
          onPress={calendar.isSynced ? () => onSelect(calendar) : undefined}
        />
      ))}
    </ListGroup>
  );
}
