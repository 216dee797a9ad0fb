import type { ReactElement } from 'react';

import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/domain/calendar/calendarDate';
import { isSameRule, listRepeatOptions } from '@/domain/todos/repeatRule';
import { describeSeries } from '@/domain/todos/seriesSchedule';
import type { RepeatRule } from '@/domain/todos/todo';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

import type { TodoForm } from './useTodoForm';
import { useUpcomingClasses } from './useUpcomingClasses';
import { WeekdayPicker } from '../classes/RecurrencePickers';

interface RepeatSheetProps {
  form: TodoForm;
  onClose: () => void;
}

function EndDateRows({
  form,
  repeatRule,
}: {
  form: TodoForm;
  repeatRule: RepeatRule;
}): ReactElement {
  const today = useToday();
  const initialDate = form.seriesDeadlines?.at(-1)?.dueDate ?? form.input.dueDate ?? today;
  const setEndDate = (endDate?: CalendarDate): void =>
    form.setRepeatRule({ ...repeatRule, endDate });

  return (
    <ListGroup>
      <SwitchRow
        title="Until the end of term"
        isOn={!repeatRule.endDate}
        onChange={(isOn) => setEndDate(isOn ? undefined : initialDate)}
      />
      {repeatRule.endDate && (
        <DateTimeRow
          title="End date"
          mode="date"
          value={parseCalendarDate(repeatRule.endDate)}
          onChange={(date) => setEndDate(toCalendarDate(date))}
        />
      )}
    </ListGroup>
  );
}

export function RepeatSheet({ form, onClose }: RepeatSheetProps): ReactElement {
  const { input, seriesDeadlines, setRepeatRule } = form;
  const { repeatRule = null } = input;
  const [firstWeek] = useWeeks();
  const formatter = useDateFormatter();
  const options = listRepeatOptions(input, useUpcomingClasses());

  return (
    <Sheet title="Repeat" primaryAction={{ label: 'Done', onPress: onClose }} onClose={onClose}>
      <ListGroup>
        {options.map(({ label, rule }) => (
          <OptionRow
            key={label}
            role="radio"
            title={label}
            isChecked={isSameRule(rule, repeatRule)}
            onPress={() => setRepeatRule(rule)}
          />
        ))}
      </ListGroup>
      {repeatRule?.kind === 'weekly' && firstWeek && (
        <WeekdayPicker
          week={firstWeek}
          weekdays={repeatRule.weekdayIndexes}
          onChange={(weekdayIndexes) => {
            if (weekdayIndexes.length > 0) setRepeatRule({ ...repeatRule, weekdayIndexes });
          }}
        />
      )}
      {repeatRule && <EndDateRows form={form} repeatRule={repeatRule} />}
      {seriesDeadlines && <Footnote>{describeSeries(input, seriesDeadlines, formatter)}</Footnote>}
      {!repeatRule && input.moduleId === null && (
        <Footnote>Choose a module to repeat before each of its classes.</Footnote>
      )}
    </Sheet>
  );
}
