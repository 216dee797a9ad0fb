import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';

import { WeekNumberSheet } from '@/components/terms/WeekNumberSheet';
import { isCurrentWeekUncertain, type SetupDraft } from '@/domain/setup/setupDraft';
import type { Term } from '@/domain/terms/term';
import { Banner } from '@/ui/Banner';
import { useToday } from '@/ui/TimeProvider';

interface WeekQuestionBannerProps {
  draft: SetupDraft;
  onSaveTerm: (term: Term) => void;
}

/** Asks for the current week number when the timetable seems to start mid-term. */
export function WeekQuestionBanner({
  draft,
  onSaveTerm,
}: WeekQuestionBannerProps): ReactElement | null {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAnswered, setIsAnswered] = useState(false);
  if (isAnswered || !isCurrentWeekUncertain(draft, today)) return null;

  function saveAnswer(term: Term): void {
    setIsAnswered(true);
    onSaveTerm(term);
  }

  return (
    <>
      <Banner
        icon={CalendarClockIcon}
        title="Which week is it?"
        message="Your timetable seems to start mid-term."
        action={{ label: 'Set week', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <WeekNumberSheet
          terms={draft.terms}
          profile={draft.profile}
          onSaveTerm={saveAnswer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
