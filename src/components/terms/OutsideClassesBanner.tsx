import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useMemo } from 'react';

import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { deriveTerms } from '@/domain/terms/deriveTerms';
import { formatTermDates } from '@/domain/terms/formatTerm';
import type { TermClass } from '@/domain/terms/observeTermDates';
import { extendTermToClasses, listOutsideClasses } from '@/domain/terms/outsideClasses';
import type { Term } from '@/domain/terms/term';
import { formatCount } from '@/domain/text/formatText';
import { Banner } from '@/ui/Banner';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

interface OutsideClassesBannerProps {
  term: Term;
  otherTerms: readonly Term[];
  classes: readonly TermClass[];
  profile: CalendarProfile;
  onChange: (term: Term) => void;
}

export function OutsideClassesBanner({
  term,
  otherTerms,
  classes,
  profile,
  onChange,
}: OutsideClassesBannerProps): ReactElement | null {
  const today = useToday();
  const formatter = useDateFormatter();
  const derivedTerms = useMemo(() => deriveTerms(classes, profile), [classes, profile]);
  const outsideClasses = listOutsideClasses(term, { classes, derivedTerms, otherTerms });
  if (outsideClasses.length === 0) return null;

  const extendedTerm = extendTermToClasses(term, outsideClasses);
  return (
    <Banner
      icon={CalendarXIcon}
      title={`${formatCount(outsideClasses.length, 'class falls', 'classes fall')} outside this term`}
      message={`With them, it would run ${formatTermDates(extendedTerm, today, formatter)}.`}
      action={{ label: 'Include', onPress: () => onChange(extendedTerm) }}
    />
  );
}
