import { type ReactElement, useState } from 'react';

import { findWeekContaining } from '@/domain/calendar/week';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { canRenumberWeek } from '@/domain/terms/editTerms';
import { labelWeeks } from '@/domain/terms/labelWeeks';
import type { Term } from '@/domain/terms/term';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useToday } from '@/ui/TimeProvider';

import { NumberingSheet } from './NumberingSheet';
import { WeekNumberSheet } from './WeekNumberSheet';

interface WeeksSectionProps {
  terms: readonly Term[];
  profile: CalendarProfile;
  onSaveTerm: (term: Term) => void;
  onSaveProfile: (profile: CalendarProfile) => void;
}

export function WeeksSection({
  terms,
  profile,
  onSaveTerm,
  onSaveProfile,
}: WeeksSectionProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'weekNumber' | 'numbering' | null>(null);
  const currentWeek = findWeekContaining(labelWeeks(terms, profile), useToday());
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title="Weeks">
      <ListGroup>
        {currentWeek && canRenumberWeek(currentWeek, profile) && (
          <ListRow
            title="This week is"
            value={currentWeek.label}
            onPress={() => setOpenSheet('weekNumber')}
          />
        )}
        <ListRow
          title="Week numbering"
          subtitle="First day, breaks and clinical terms"
          onPress={() => setOpenSheet('numbering')}
        />
      </ListGroup>
      {openSheet === 'weekNumber' && (
        <WeekNumberSheet
          terms={terms}
          profile={profile}
          onSaveTerm={onSaveTerm}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'numbering' && (
        <NumberingSheet
          terms={terms}
          profile={profile}
          onSave={onSaveProfile}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
