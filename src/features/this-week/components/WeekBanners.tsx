import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { FailingLinkBanner } from '@/components/calendars/FailingLinkBanner';
import { SyncProblemBanner } from '@/components/calendars/SyncProblemBanner';
import { countDaysBetween, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate, type Week } from '@/domain/calendar/week';
import { formatCount } from '@/domain/text/formatText';
import { PendingSharesBanner } from '@/features/sharing';
import { useTimetableSyncStatus } from '@/hooks/useTimetableSyncStatus';
import { Banner } from '@/ui/Banner';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

function SyncBanner(): ReactElement | null {
  const { navigateTo } = useAppNavigation();
  const { problem, pendingChangeCount, hasPendingTerm } = useTimetableSyncStatus();

  // A failed read needs no action: the next return to the foreground repeats it.
  if (problem && problem !== 'readFailed') return <SyncProblemBanner problem={problem} />;
  if (pendingChangeCount === 0) return null;
  return (
    <Banner
      icon={CalendarPlusIcon}
      title={hasPendingTerm ? 'Your timetable has a new term' : 'Your timetable has changed'}
      action={{
        label: 'Review',
        accessibilityLabel: `Review ${formatCount(pendingChangeCount, 'change')}`,
        onPress: () => navigateTo('TimetableChanges', { list: 'pending' }),
      }}
    />
  );
}

/** Explains why the current week does not contain today: it is the first or the last of all terms. */
function OutOfTermBanner({ currentWeek }: { currentWeek: Week }): ReactElement | null {
  const today = useToday();
  const { navigateTo } = useAppNavigation();
  const { hasPendingTerm } = useTimetableSyncStatus();
  const { formatLongDate } = useDateFormatter();

  if (today < currentWeek.startDate) {
    return (
      <Banner
        icon={HourglassIcon}
        title={`Teaching starts in ${formatCount(countDaysBetween(today, currentWeek.startDate), 'day')}`}
        message={`Your notes are ready for ${formatLongDate(parseCalendarDate(currentWeek.startDate))}.`}
      />
    );
  }
  if (today <= getWeekEndDate(currentWeek) || hasPendingTerm) return null;
  return (
    <Banner
      icon={CalendarCheckIcon}
      tone="green"
      title="Teaching has finished"
      message="All your notes stay here."
      action={{
        label: 'Add the next term',
        onPress: () => navigateTo('ModulesAndTerms', { action: 'addTerm' }),
      }}
    />
  );
}

export function WeekBanners({ currentWeek }: { currentWeek: Week }): ReactElement {
  return (
    <>
      <PendingSharesBanner />
      <SyncBanner />
      <FailingLinkBanner purpose="timetable" />
      <FailingLinkBanner purpose="deadlines" />
      <OutOfTermBanner currentWeek={currentWeek} />
    </>
  );
}
