import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAssessmentCounts } from '@/domain/exams/describeAssessments';
import { getPlatformName } from '@/domain/exams/platformCourses';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useOffers } from '@/hooks/useOffers';
import { Banner } from '@/ui/Banner';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { setPlatformSuggested } from '@/use-cases/exams/setPlatformSuggested';

// `useOffers` hashes every feed as its query key on each render, so its banners are memoized.

export const OfferBanner = memo(function OfferBanner(): ReactElement | null {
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
});

/** Leads to the deadlines that need an answer, or to a source that is too large to sync. */
export const PlatformBanner = memo(function PlatformBanner(): ReactElement | null {
  const { feeds, candidates = [] } = useOffers('platforms');
  const { hasOversizedSource } = useStore(useAppContext().assessmentSync.store);
  const { navigateTo } = useAppNavigation();
  const [candidate] = candidates;
  const openSources = (): void => navigateTo('DeadlineSources');

  if (hasOversizedSource) {
    return (
      <Banner
        icon={CircleAlertIcon}
        tone="danger"
        title="Your deadlines aren’t updating"
        message="A calendar has over 5,000. Connect one with just your own courses."
        action={{ label: 'Fix', accessibilityLabel: 'Fix your course site', onPress: openSources }}
      />
    );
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
  return null;
});

/** Suggests connecting a platform, from set-up until the student answers or the app closes. */
export function PlatformSuggestionBanner(): ReactElement | null {
  const context = useAppContext();
  const { feeds, isPlatformSuggested } = useStore(context.assessmentSync.store);
  const { navigateTo } = useAppNavigation();
  if (!isPlatformSuggested || feeds.some(({ platform }) => platform)) return null;

  return (
    <Banner
      icon={InboxIcon}
      title="Add your deadlines too"
      message="From Canvas, Moodle, Blackboard or Brightspace."
      action={{
        label: 'Connect',
        accessibilityLabel: 'Connect your course site',
        onPress: () => navigateTo('DeadlineSources'),
      }}
      onDismiss={() => setPlatformSuggested(context, false)}
    />
  );
}
