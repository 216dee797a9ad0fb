import { sort } from 'd3-array';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LockIcon from 'lucide-react-native/icons/lock';
import { type ReactElement } from 'react';

import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { listDeviceCalendars } from '@/use-cases/exams/readExamTimetable';

import { useCalendarQuery } from './useCalendarQuery';

/** Lists the device's calendars for choosing one, or explains why it cannot. */
export function CalendarOptions({
  onSelect,
}: {
  onSelect: (calendar: DeviceCalendar) => void;
}): ReactElement {
  const query = useCalendarQuery('deviceCalendars', listDeviceCalendars);
  const calendars = query.data;
  // A published timetable is usually a subscription.
  const sortedCalendars = sort(calendars ?? [], ({ isSubscribed }) => !isSubscribed);

  return (
    <ListGroup>
      {query.isError && (
        <ListRow
          icon={CircleAlertIcon}
          tone="danger"
          title="Couldn’t read your calendars"
          subtitle="Tap to try again"
          onPress={query.refetchData}
        />
      )}
      {calendars === null && (
        <ListRow
          icon={LockIcon}
          title="Allow calendar access"
          subtitle="We only read it, and it stays on this device"
          onPress={query.requestAccess}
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
