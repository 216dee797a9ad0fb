import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import UnplugIcon from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { connectCalendars, syncTimetable } from '@/use-cases/timetable/syncTimetable';

export function CalendarsSection({
  calendars,
}: {
  calendars: readonly ConnectedCalendar[];
}): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { formatTime, formatRelativeDay } = useDateFormatter();
  const now = useNow();
  const { isSyncing, lastSyncedAt } = useStore(useAppContext().timetableSync.store);
  const sync = useAction(syncTimetable);
  const connect = useAction(connectCalendars);
  const chooseCalendars = useAction(({ services }) => services.calendar.requestPermission(), {
    onSuccess: () => navigateTo('ChooseCalendars'),
  });

  if (calendars.length === 0) {
    return (
      <Section title="Calendars">
        <ListGroup>
          <ListRow
            icon={CalendarPlusIcon}
            tone="green"
            title="Connect a calendar"
            subtitle="Keeps class times and rooms up to date"
            onPress={chooseCalendars.run}
          />
        </ListGroup>
      </Section>
    );
  }

  const statusText = lastSyncedAt
    ? `Last checked: ${formatRelativeDay(lastSyncedAt, now)}, ${formatTime(lastSyncedAt)}`
    : undefined;

  return (
    <Section
      title="Calendars"
      action={{
        label: 'Change',
        accessibilityLabel: 'Change calendars',
        onPress: chooseCalendars.run,
      }}
    >
      <ListGroup>
        {calendars.map(({ title, sourceName }, index) => (
          <ListRow
            key={index}
            icon={CalendarIcon}
            tone="green"
            title={title}
            subtitle={sourceName}
          />
        ))}
        <ListRow
          icon={RefreshCwIcon}
          title="Sync now"
          titleColor="accent"
          subtitle={isSyncing ? 'Checking…' : statusText}
          hasChevron={false}
          disabled={isSyncing}
          onPress={sync.run}
        />
        <ListRow
          icon={UnplugIcon}
          tone="slate"
          title="Stop syncing"
          subtitle="Your classes and notes stay"
          hasChevron={false}
          onPress={() => connect.run([])}
        />
      </ListGroup>
      <Footnote>
        Times and rooms update whenever you open the app. New modules and terms wait here for you.
      </Footnote>
    </Section>
  );
}
