import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';

import { storedCalendarQuery } from '@/database/calendarProfiles';
import { type RenumberedWeek, listRenumberedWeeks } from '@/domain/terms/compareTerms';
import { describeTermChange, formatTermDates } from '@/domain/terms/formatTerm';
import { sortTerms } from '@/domain/terms/term';
import { applyTermChanges } from '@/domain/terms/termChanges';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

import { ChangeSection, type ChangeSectionsProps } from './ChangeSection';
import { RenumberedWeeksTable } from './RenumberedWeeksTable';

function renderPreview(weeks: RenumberedWeek[]): ReactElement | null {
  return weeks.length > 0 ? <RenumberedWeeksTable weeks={weeks} /> : null;
}

export function TermChangeSections({
  changes,
  onToggle,
}: ChangeSectionsProps): ReactElement | null {
  const calendar = useDatabaseQuery(storedCalendarQuery);
  const today = useToday();
  const formatter = useDateFormatter();
  if (!calendar) return null;

  const addedTerms = changes.terms.filter(({ isSelected }) => isSelected);
  return (
    <>
      {calendar.terms.map((term) => {
        const termChanges = changes.termChanges.filter(({ termId }) => termId === term.id);
        const selectedChanges = termChanges.filter(({ isSelected }) => isSelected);
        return (
          <ChangeSection
            key={term.id}
            title={term.name}
            items={termChanges}
            getRowProps={(change) => describeTermChange(change, term, formatter)}
            onToggle={onToggle}
          >
            {selectedChanges.length > 0 &&
              renderPreview(
                listRenumberedWeeks(calendar, applyTermChanges(calendar.terms, selectedChanges)),
              )}
          </ChangeSection>
        );
      })}
      <ChangeSection
        title="Terms to add"
        items={changes.terms}
        getRowProps={(term) => ({
          icon: CalendarRangeIcon,
          title: term.name,
          subtitle: joinDetails([
            formatTermDates(term, today, formatter),
            formatCount(term.weekCount, 'week'),
          ]),
        })}
        onToggle={onToggle}
      >
        {renderPreview(
          listRenumberedWeeks(calendar, sortTerms([...calendar.terms, ...addedTerms])),
        )}
      </ChangeSection>
    </>
  );
}
