import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekStartDate } from '@/domain/calendar/weekGrid';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import {
  listBreakNames,
  MAX_TERM_WEEK_COUNT,
  moveTermStart,
  type TermErrors,
  toggleBreakWeek,
  WEEK_NUMBER_RANGE,
} from '@/domain/terms/editTerms';
import { getBreakName, isSingleWeekBreak, labelWeeks } from '@/domain/terms/labelWeeks';
import type { Term } from '@/domain/terms/term';
import { SPACING } from '@/theme/layout';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { PickerRow } from '@/ui/PickerRow';
import { StepperRow } from '@/ui/StepperRow';
import { Text } from '@/ui/Text';

import { BreakWeekPicker } from './BreakWeekPicker';

interface TermDatesFieldsProps {
  term: Term;
  /** Continuous numbering depends on them. */
  earlierTerms?: readonly Term[];
  profile: CalendarProfile;
  errors: TermErrors;
  onChange: (term: Term) => void;
  /** Shown below the dates. */
  children?: ReactNode;
}

/** Edits a term's start, length, first week number and breaks. */
export function TermDatesFields({
  term,
  earlierTerms = [],
  profile,
  errors,
  onChange,
  children,
}: TermDatesFieldsProps): ReactElement {
  const { firstWeekday, labelStyle } = profile.numbering;
  // The picker keeps showing the picked day, although the term starts with that day's week.
  const [pickedDate, setPickedDate] = useState(term.startDate);
  const isPickedDateCurrent = getWeekStartDate(pickedDate, firstWeekday) === term.startDate;
  const weeks = labelWeeks([...earlierTerms, term], profile).filter(
    ({ termId }) => termId === term.id,
  );
  const singleBreakDate = term.breakStartDates.find((date) => isSingleWeekBreak(term, date));
  const errorMessage = errors.startDate ?? errors.weekCount;

  function changeStartDate(value: Date): void {
    const date = toCalendarDate(value);
    setPickedDate(date);
    onChange(moveTermStart(term, getWeekStartDate(date, firstWeekday)));
  }

  return (
    <>
      <ListGroup>
        <DateTimeRow
          title="Starts"
          mode="date"
          value={parseCalendarDate(isPickedDateCurrent ? pickedDate : term.startDate)}
          onChange={changeStartDate}
        />
        <StepperRow
          title="Weeks"
          value={term.weekCount}
          minimum={1}
          maximum={MAX_TERM_WEEK_COUNT}
          onChange={(weekCount) => onChange({ ...term, weekCount })}
        />
        {labelStyle !== 'iso' && (
          <StepperRow
            title="First week number"
            value={weeks.find(({ number }) => number !== null)?.number ?? 1}
            {...WEEK_NUMBER_RANGE}
            onChange={(firstWeekNumber) => onChange({ ...term, firstWeekNumber })}
          />
        )}
      </ListGroup>
      {Boolean(errorMessage) && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      {children}
      <Footnote>Tap a week to mark a reading week or break.</Footnote>
      <BreakWeekPicker
        weeks={weeks}
        onToggle={({ startDate }) => onChange(toggleBreakWeek(term, startDate, profile))}
      />
      {singleBreakDate !== undefined && (
        <ListGroup>
          <PickerRow
            title="Break name"
            options={listBreakNames(profile).map((name) => ({ value: name, label: name }))}
            selectedValue={getBreakName(term, singleBreakDate, profile)}
            onSelect={(breakName) => onChange({ ...term, breakName })}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.xs },
});
