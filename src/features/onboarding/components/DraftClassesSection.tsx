import { setDay } from 'date-fns/setDay';
import ClockIcon from 'lucide-react-native/icons/clock';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ClassEditorSheet } from '@/components/classes/ClassEditorSheet';
import type { Module } from '@/domain/modules/module';
import { suggestClassModule, suggestClassPattern } from '@/domain/schedule/classInput';
import { formatClassName } from '@/domain/schedule/classLabels';
import { type ClassPattern, createInstant } from '@/domain/schedule/classSeries';
import type { SeriesInput } from '@/domain/schedule/editSeries';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { labelWeeks } from '@/domain/terms/labelWeeks';
import type { Term } from '@/domain/terms/term';
import { joinDetails } from '@/domain/text/formatText';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

interface DraftClassesSectionProps {
  modules: readonly Module[];
  term: Term;
  profile: CalendarProfile;
  seriesInputs: readonly SeriesInput[];
  onChange: (seriesInputs: SeriesInput[]) => void;
}

/** Appears once a module has been typed. */
export function DraftClassesSection({
  modules,
  term,
  profile,
  seriesInputs,
  onChange,
}: DraftClassesSectionProps): ReactElement | null {
  const today = useToday();
  const { formatDateTime, formatWeekday, formatTime } = useDateFormatter();
  const [editedInput, setEditedInput] = useState<SeriesInput | null>(null);
  const suggestedModule = suggestClassModule(modules, seriesInputs);
  if (!suggestedModule) return null;

  const isAdding = editedInput !== null && !seriesInputs.includes(editedInput);
  const suggestedInput = {
    moduleId: suggestedModule.id,
    termId: term.id,
    pattern: suggestClassPattern(seriesInputs.map(({ pattern }) => pattern)),
  };

  function formatSchedule({ recurrence, weekdays, startMinute }: ClassPattern): string {
    if (recurrence.kind === 'once')
      return formatDateTime(createInstant(recurrence.date, startMinute));
    const time = createInstant(today, startMinute);
    const dayNames = [...weekdays].sort().map((weekday) => formatWeekday(setDay(time, weekday)));
    return `${dayNames.join(', ')} ${formatTime(time)}`;
  }

  /** An empty `replacements` removes the edited class. */
  function replaceEditedInput(replacements: SeriesInput[]): void {
    const editedInputs = seriesInputs.flatMap((input) =>
      input === editedInput ? replacements : input,
    );
    onChange(isAdding ? [...seriesInputs, ...replacements] : editedInputs);
    setEditedInput(null);
  }

  return (
    <Section title="Classes" detail="Optional">
      <ListGroup>
        {seriesInputs.map((input, index) => {
          const module = modules.find(({ id }) => id === input.moduleId);
          return (
            module && (
              <ListRow
                key={index}
                icon={ClockIcon}
                tone={module.color}
                title={formatClassName(input.pattern, module)}
                subtitle={joinDetails([formatSchedule(input.pattern), input.pattern.location])}
                onPress={() => setEditedInput(input)}
              />
            )
          );
        })}
        <ListRow
          icon={PlusIcon}
          title="Add a class"
          titleColor="accent"
          hasChevron={false}
          onPress={() => setEditedInput(suggestedInput)}
        />
      </ListGroup>
      {editedInput && (
        <ClassEditorSheet
          title={isAdding ? 'Add a class' : 'Edit class'}
          mode={isAdding ? 'add' : 'edit'}
          action={isAdding ? undefined : { label: 'Remove', onPress: () => replaceEditedInput([]) }}
          initialInput={editedInput}
          defaultDate={today}
          modules={modules.map((module) => ({ ...module, termName: term.name }))}
          weeks={labelWeeks([term], profile)}
          onSubmit={(input) => replaceEditedInput([input])}
          onClose={() => setEditedInput(null)}
        />
      )}
    </Section>
  );
}
