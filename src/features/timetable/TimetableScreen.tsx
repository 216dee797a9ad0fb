import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClassDetailsSheet } from '@/components/classes/ClassDetailsSheet';
import { TodoList } from '@/components/todo-list/TodoList';
import { WeekSwipeArea } from '@/components/weeks/WeekSwipeArea';
import { examsQuery } from '@/database/exams';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { buildTimetableDays, type TimetableEvent } from '@/domain/schedule/timetableGrid';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SCREEN_MARGIN } from '@/theme/layout';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen } from '@/ui/Screen';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Sheet } from '@/ui/Sheet';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter } from '@/ui/TimeProvider';
import { activeTodoItemsQuery } from '@/use-cases/todos/loadTodoListItems';

import { AddClassSheet } from './components/week/AddClassSheet';
import type { GridSlot } from './components/week/HourRows';
import { NoClassesState } from './components/week/NoClassesState';
import { TimetableHeader } from './components/week/TimetableHeader';
import { WeekGrid } from './components/week/WeekGrid';
import { WeekList } from './components/week/WeekList';
import { useTimetableLayout } from './hooks/useTimetableLayout';
import { useTimetableSelection } from './hooks/useTimetableSelection';

export function TimetableScreen({ route }: ScreenProps<'Timetable'>): ReactElement {
  const exams = useDatabaseQuery(examsQuery);
  const selection = useTimetableSelection(exams, route.params);
  const todoItems = useDatabaseQuery(activeTodoItemsQuery);
  const [layout, setLayout] = useTimetableLayout();
  const { navigateTo } = useAppNavigation();
  const { colorScheme } = useTheme();
  const { formatDate } = useDateFormatter();
  const [openClassId, setOpenClassId] = useState<string | null>(null);
  const [openDueDate, setOpenDueDate] = useState<CalendarDate | null>(null);
  const [newClassSlot, setNewClassSlot] = useState<Partial<GridSlot> | null>(null);
  if (!selection || !exams || !todoItems || !layout) {
    return (
      <ScrollScreen>
        <LoadingState label="Loading your timetable" />
      </ScrollScreen>
    );
  }

  function openEvent({ kind, item }: TimetableEvent): void {
    if (kind === 'exam') navigateTo('Exam', { examId: item.id });
    else setOpenClassId(item.id);
  }

  const { overview } = selection;
  const classes = [...overview.classes, ...overview.cancelledClasses];
  const deadlines = todoItems.filter(({ kind }) => kind === 'todo');
  const days = buildTimetableDays(overview.week, { classes, exams, deadlines });
  const viewProps = { days, onEventPress: openEvent, onDeadlinesPress: setOpenDueDate };
  const addClass = (): void => setNewClassSlot({});
  const emptyState = <NoClassesState week={overview.week} onAddClass={addClass} />;
  const header = (
    <TimetableHeader
      selection={selection}
      layout={layout}
      onLayoutChange={setLayout}
      onAddClass={addClass}
    />
  );

  return (
    <WeekSwipeArea selection={selection}>
      {layout === 'grid' ? (
        <Screen surface={colorScheme === 'light' ? 'surface' : 'background'}>
          <View style={styles.gridHeader}>{header}</View>
          <WeekGrid {...viewProps} emptyState={emptyState} onSlotPress={setNewClassSlot} />
        </Screen>
      ) : (
        <ScrollScreen compactTitle="Timetable">
          {header}
          <WeekList {...viewProps} classes={overview.classes} />
          {days.every(({ blocks }) => blocks.length === 0) && emptyState}
        </ScrollScreen>
      )}
      {openClassId !== null && (
        <ClassDetailsSheet
          overview={overview}
          classId={openClassId}
          onClose={() => setOpenClassId(null)}
        />
      )}
      {openDueDate !== null && (
        <Sheet
          title={`Due ${formatDate(parseCalendarDate(openDueDate))}`}
          onClose={() => setOpenDueDate(null)}
        >
          <TodoList items={deadlines.filter(({ dueDate }) => dueDate === openDueDate)} />
        </Sheet>
      )}
      {newClassSlot && (
        <AddClassSheet
          overview={overview}
          slot={newClassSlot}
          onClose={() => setNewClassSlot(null)}
        />
      )}
    </WeekSwipeArea>
  );
}

const styles = StyleSheet.create({
  gridHeader: { paddingHorizontal: SCREEN_MARGIN },
});
