import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactElement, useState } from 'react';

import { AgendaRow } from '@/components/agenda/AgendaRow';
import { TodoEditorSheet } from '@/components/todo-editor/TodoEditorSheet';
import { examsQuery } from '@/database/exams';
import { formatExamTitle } from '@/domain/exams/exam';
import { getModuleShortName } from '@/domain/modules/module';
import { type AgendaEntry, buildAgenda } from '@/domain/schedule/agenda';
import {
  formatClassName,
  getClassTopic,
  shortenLocation,
  shortenTopic,
} from '@/domain/schedule/classLabels';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ToneName } from '@/theme/colors';
import { ListGroup } from '@/ui/ListGroup';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { agendaTodosQuery } from '@/use-cases/classes/agendaTodosQuery';
import type { WeekOverview } from '@/use-cases/timetable/loadWeekOverview';

const MAX_ROW_COUNT = 4;
/** Leaves room for the modules on a small phone and at large text sizes. */
const MAX_COMPACT_ROW_COUNT = 3;

interface EntryLabels {
  leading: string;
  tone: ToneName;
  title: string;
  detail: string | null;
}

function useEntryLabels({ kind, item, time }: AgendaEntry): EntryLabels {
  const modules = useModules();
  const { formatDayMonth, formatTime, formatWeekday } = useDateFormatter();
  const dayCount = differenceInCalendarDays(time, useNow());
  const dayText = dayCount === 0 ? 'Today' : formatWeekday(time);

  if (kind === 'exam') {
    const labels = { tone: item.module.color, title: formatExamTitle(item) };
    if (dayCount === 0)
      return {
        ...labels,
        leading: item.isAllDay ? dayText : formatTime(time),
        detail: item.location,
      };
    const detail = dayCount === 1 ? 'Tomorrow' : `In ${formatCount(dayCount, 'day')}`;
    return { ...labels, leading: dayCount < daysInWeek ? dayText : formatDayMonth(time), detail };
  }
  const module = modules.find(({ id }) => id === item.moduleId);
  const tone = module?.color ?? 'slate';
  if (kind === 'deadline') {
    const detail = item.dueAt ? `Due ${formatTime(item.dueAt)}` : 'Due';
    const title = joinDetails([item.title, module && getModuleShortName(module)]);
    return { leading: dayText, tone, title, detail };
  }
  const labels = {
    leading: formatTime(time),
    tone,
    detail: item.location && shortenLocation(item.location),
  };
  if (!module) return { ...labels, title: 'Class' };
  const topic = getClassTopic(item, module);
  return { ...labels, title: topic ? shortenTopic(topic, module) : formatClassName(item, module) };
}

function EntryRow({ entry, onPress }: { entry: AgendaEntry; onPress: () => void }): ReactElement {
  const labels = useEntryLabels(entry);
  const accessibilityLabel = joinDetails([labels.leading, labels.title, labels.detail]);
  return <AgendaRow {...labels} accessibilityLabel={accessibilityLabel} onPress={onPress} />;
}

interface AgendaCardProps {
  overview: WeekOverview;
  /** `false` where the screen has its own section of exams. */
  includesExams: boolean;
  /** Another feature's `AgendaRow`. It is the last line and counts towards the limit. */
  extraRow?: ReactElement | null;
  onClassPress: (classId: string) => void;
}

/** Today's later classes, and the nearest deadlines and exams. */
export function AgendaCard({
  overview: { classes },
  includesExams,
  extraRow,
  onClassPress,
}: AgendaCardProps): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { isNarrow, isLargeText } = useWindowLayout();
  const todos = useDatabaseQuery(agendaTodosQuery) ?? [];
  const exams = useDatabaseQuery(examsQuery) ?? [];
  const [editedTodoId, setEditedTodoId] = useState<string | null>(null);
  const maxRowCount = isNarrow || isLargeText ? MAX_COMPACT_ROW_COUNT : MAX_ROW_COUNT;
  const entries = buildAgenda(
    { classes, todos, exams: includesExams ? exams : [] },
    useNow(),
    extraRow ? maxRowCount - 1 : maxRowCount,
  );

  function openEntry({ kind, item }: AgendaEntry): void {
    if (kind === 'class') onClassPress(item.id);
    else if (kind === 'deadline') setEditedTodoId(item.id);
    else navigateTo('Exam', { examId: item.id });
  }

  return (
    <>
      {(entries.length > 0 || Boolean(extraRow)) && (
        <ListGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.item.id} entry={entry} onPress={() => openEntry(entry)} />
          ))}
          {extraRow}
        </ListGroup>
      )}
      {editedTodoId !== null && (
        <TodoEditorSheet todoId={editedTodoId} onClose={() => setEditedTodoId(null)} />
      )}
    </>
  );
}
