import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { ClassEditorSheet } from '@/components/classes/ClassEditorSheet';
import {
  findSeriesTermId,
  suggestClassModule,
  suggestClassPattern,
} from '@/domain/schedule/classInput';
import { getWeekday, listWeekDates } from '@/domain/schedule/classSeries';
import type { SeriesInput } from '@/domain/schedule/editSeries';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/TimeProvider';
import { addClassSeries } from '@/use-cases/classes/editClasses';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

import type { GridSlot } from './HourRows';

function NoModulesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { navigateTo } = useAppNavigation();

  function addModule(): void {
    onClose();
    navigateTo('ModulesAndTerms', { action: 'addModule' });
  }

  return (
    <Sheet
      title="Add a class"
      primaryAction={{ label: 'Add a module', onPress: addModule }}
      onClose={onClose}
    >
      <Text color="secondaryText">A class belongs to a module, so add one first.</Text>
    </Sheet>
  );
}

interface AddClassSheetProps {
  overview: WeekOverview;
  /** The tapped slot of the grid. It is empty for the Add button. */
  slot: Partial<GridSlot>;
  onClose: () => void;
}

export function AddClassSheet({ overview, slot, onClose }: AddClassSheetProps): ReactElement {
  const { week, classes, moduleIds } = overview;
  const weeks = useWeeks();
  const modules = useModules();
  const today = useToday();
  const termId = findSeriesTermId(weeks, week.startDate);
  const addAction = useAction(addClassSeries, { onSuccess: (_id, [input]) => handleAdded(input) });

  function handleAdded({ pattern: { recurrence } }: SeriesInput): void {
    const termName = weeks.find((termWeek) => termWeek.termId === termId)?.termName;
    onClose();
    // A weekly class appears in this week, which is confirmation enough.
    if (recurrence.kind === 'everyWeek' && week.isTeaching) return;
    const message = recurrence.kind === 'once' ? 'Class added' : `Classes added to ${termName}`;
    showToast({ message, icon: CalendarCheckIcon });
  }

  const weekModules = modules.filter(({ id }) => moduleIds.includes(id));
  const module = suggestClassModule(weekModules, classes) ?? modules[0];
  if (!module || !termId) return <NoModulesSheet onClose={onClose} />;

  const weekday = slot.weekday ?? getWeekday(today);
  const date = listWeekDates(week).find((weekDate) => getWeekday(weekDate) === weekday) ?? today;
  const existingPatterns = classes.flatMap(({ occurrence }) => occurrence?.series.segments ?? []);
  const pattern = suggestClassPattern(existingPatterns, slot.weekday, slot.startMinute);
  // A weekly class would skip the slot that was tapped in a break.
  const isSingleClass = !week.isTeaching && slot.weekday !== undefined;

  return (
    <ClassEditorSheet
      title="Add a class"
      mode="add"
      initialInput={{
        moduleId: module.id,
        termId,
        pattern: isSingleClass ? { ...pattern, recurrence: { kind: 'once', date } } : pattern,
      }}
      defaultDate={date}
      modules={modules}
      weeks={weeks}
      isSaving={addAction.isPending}
      onSubmit={addAction.run}
      onClose={onClose}
    />
  );
}
