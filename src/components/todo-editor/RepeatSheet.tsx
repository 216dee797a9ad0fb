import type { ReactElement } from 'react';

import { isSameRule, listRepeatOptions } from '@/domain/todos/repeatRule';
import { describeSeries } from '@/domain/todos/seriesSchedule';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { useDateFormatter } from '@/ui/TimeProvider';

import type { TodoForm } from './useTodoForm';
import { useUpcomingClasses } from './useUpcomingClasses';
import { WeekdayPicker } from '../classes/RecurrencePickers';

interface RepeatSheetProps {
  form: TodoForm;
  onClose: () => void;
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
      {seriesDeadlines && <Footnote>{describeSeries(input, seriesDeadlines, formatter)}</Footnote>}
      {!repeatRule && input.moduleId === null && (
        <Footnote>Choose a module to repeat before each of its classes.</Footnote>
      )}
    </Sheet>
  );
}
