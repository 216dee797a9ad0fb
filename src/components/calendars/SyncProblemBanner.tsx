import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { SyncProblem } from '@/use-cases/syncState';
import { restoreCalendarAccess, syncTimetable } from '@/use-cases/timetable/syncTimetable';

export function SyncProblemBanner({ problem }: { problem: SyncProblem }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const restoreAccess = useAction(restoreCalendarAccess);
  const sync = useAction(syncTimetable);

  const content = {
    accessRevoked: {
      title: 'Calendar access is off',
      message: 'Your notes are safe, but class times won’t update.',
      action: { label: 'Allow access', onPress: restoreAccess.run },
    },
    calendarMissing: {
      title: 'Can’t find your calendar',
      message: 'It was removed or has stopped syncing. Your notes and classes are safe.',
      action: { label: 'Choose calendars', onPress: () => navigateTo('ChooseCalendars') },
    },
    readFailed: {
      title: 'Couldn’t sync your timetable',
      message: 'Your notes and classes are safe.',
      action: { label: 'Try again', onPress: sync.run },
    },
  }[problem];

  return <Banner icon={CalendarXIcon} tone="orange" {...content} />;
}
