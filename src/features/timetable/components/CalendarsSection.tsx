import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import UnplugIcon from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CalendarLinkRow } from '@/components/calendars/CalendarLinkRow';
import { calendarLinksQuery } from '@/database/calendarLinks';
import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTimetableSyncStatus } from '@/hooks/useTimetableSyncStatus';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { TaskProgress } from '@/ui/TaskProgress';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { connectCalendars, refreshTimetable } from '@/use-cases/timetable/syncTimetable';

import { AddLinkRow } from './AddLinkRow';

function SyncNowRow(): ReactElement {
  const { formatTime, formatRelativeDay } = useDateFormatter();
  const now = useNow();
  const { lastSyncedAt } = useTimetableSyncStatus();
  const { isSyncing, readTask } = useStore(useAppContext().timetableSync.store);
  const sync = useAction(refreshTimetable);
  if (readTask && readTask.progressFraction !== null) {
    return (
      <TaskProgress
        label="Reading your timetable…"
        fraction={readTask.progressFraction}
        onCancel={readTask.cancel}
      />
    );
  }

  const isChecking = isSyncing || sync.isPending;
  const statusText = lastSyncedAt
    ? `Last checked: ${formatRelativeDay(lastSyncedAt, now)}, ${formatTime(lastSyncedAt)}`
    : undefined;

  return (
    <ListRow
      icon={RefreshCwIcon}
      title="Sync now"
      titleColor="accent"
      subtitle={isChecking ? 'Checking…' : statusText}
      hasChevron={false}
      disabled={isChecking}
      onPress={() => sync.run({ isForced: true })}
    />
  );
}

export function CalendarsSection({
  calendars,
}: {
  calendars: readonly ConnectedCalendar[];
}): ReactElement {
  const { navigateTo } = useAppNavigation();
  const links = useDatabaseQuery(calendarLinksQuery, 'timetable') ?? [];
  const connect = useAction(connectCalendars);
  const chooseCalendars = useAction(({ services }) => services.calendar.requestPermission(), {
    onSuccess: () => navigateTo('ChooseCalendars'),
  });
  const hasCalendars = calendars.length > 0;
  const hasSources = hasCalendars || links.length > 0;
  const changeAction = {
    label: 'Change',
    accessibilityLabel: 'Change calendars',
    onPress: chooseCalendars.run,
  };

  return (
    <Section title="Calendars" action={hasCalendars ? changeAction : undefined}>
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
        {links.map((link) => (
          <CalendarLinkRow key={link.id} link={link} />
        ))}
        {hasSources && <SyncNowRow />}
        {!hasCalendars && (
          <ListRow
            icon={CalendarPlusIcon}
            title="Connect a calendar"
            subtitle="Keeps class times and rooms up to date"
            onPress={chooseCalendars.run}
          />
        )}
        <AddLinkRow />
        {hasCalendars && (
          <ListRow
            icon={UnplugIcon}
            tone="slate"
            title={links.length > 0 ? 'Stop syncing device calendars' : 'Stop syncing'}
            subtitle={
              links.length > 0
                ? 'Upcoming classes then come from your links. Notes stay'
                : 'Your classes and notes stay'
            }
            hasChevron={false}
            onPress={() => connect.run([])}
          />
        )}
      </ListGroup>
      {hasSources && (
        <Footnote>
          Times and rooms update whenever you open the app. Anything else waits for your review.
        </Footnote>
      )}
    </Section>
  );
}
