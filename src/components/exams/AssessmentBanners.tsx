import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import { formatAssessmentCounts, formatBooking } from '@/domain/exams/describeAssessments';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOffers } from '@/hooks/useOffers';
import { Banner } from '@/ui/Banner';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { dismissMoveNotice, moveNoticesQuery } from '@/use-cases/exams/moveNotices';

/** One banner for each exam or deadline that a sync has moved, until it is dismissed. */
export function MoveNotices(): ReactElement[] {
  const now = useNow();
  const formatter = useDateFormatter();
  const dismissAction = useAction(dismissMoveNotice);
  const notices = useDatabaseQuery(moveNoticesQuery) ?? [];

  return notices.map(({ recordId, target, previousBooking }) => (
    <Banner
      key={recordId}
      icon={CalendarClockIcon}
      tone="orange"
      title={`${target.title} has moved`}
      message={`Now ${formatBooking(target, now, formatter)}\nWas ${formatBooking(previousBooking, now, formatter)}`}
      action={{ label: 'Got it', onPress: () => dismissAction.run(recordId) }}
    />
  ));
}

export function OfferBanner(): ReactElement | null {
  const { candidates } = useOffers();
  const { navigateTo } = useAppNavigation();
  if (!candidates?.length) return null;

  return (
    <Banner
      icon={CalendarSearchIcon}
      title={`${formatAssessmentCounts(candidates)} found in your timetable`}
      action={{ label: 'Review and add', onPress: () => navigateTo('AssessmentOffers') }}
    />
  );
}
