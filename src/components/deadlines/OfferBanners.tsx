import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import InboxIcon from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAssessmentCounts } from '@/domain/exams/describeAssessments';
import { getPlatformName } from '@/domain/exams/platformCourses';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useOffers } from '@/hooks/useOffers';
import { Banner } from '@/ui/Banner';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

export function OfferBanner(): ReactElement | null {
  const { candidates } = useOffers('timetables');
  const { navigateTo } = useAppNavigation();
  if (!candidates?.length) return null;

  return (
    <Banner
      icon={CalendarSearchIcon}
      title={`${formatAssessmentCounts(candidates)} found in your timetable`}
      action={{
        label: 'Review',
        accessibilityLabel: 'Review and add',
        onPress: () => navigateTo('AssessmentOffers'),
      }}
    />
  );
}

/** Leads to the deadlines that need an answer or, just after set-up, to connecting a platform. */
export function PlatformBanner(): ReactElement | null {
  const { feeds, candidates = [] } = useOffers('platforms');
  const { store } = useAppContext().assessmentSync;
  const { isPlatformSuggested } = useStore(store);
  const { navigateTo } = useAppNavigation();
  const [candidate] = candidates;

  function openSources(): void {
    store.setState({ isPlatformSuggested: false });
    navigateTo('DeadlineSources');
  }

  if (candidate) {
    return (
      <Banner
        icon={InboxIcon}
        title={`${formatAssessmentCounts(candidates)} to check from ${getPlatformName(candidate.sourceId)}`}
        action={{
          label: 'Review',
          accessibilityLabel: 'Review deadlines',
          onPress: () => navigateTo('DeadlineReview', { feeds, isLimitedToOffers: true }),
        }}
      />
    );
  }
  if (!isPlatformSuggested || feeds.length > 0) return null;
  return (
    <Banner
      icon={InboxIcon}
      title="Add your deadlines too"
      message="From Canvas, Moodle, Blackboard or Brightspace."
      action={{
        label: 'Connect',
        accessibilityLabel: 'Connect your course site',
        onPress: openSources,
      }}
    />
  );
}
