import { CLASS_TABLES } from '@/database/classes';
import { defineQuery } from '@/database/defineQuery';
import { listExams } from '@/database/exams';
import { findListedNoteKey } from '@/database/findListedNoteKey';
import { PLAN_TABLES, getPlanProgressByTodoId } from '@/database/planSteps';
import { drawingElements } from '@/database/schema/drawings';
import { notes } from '@/database/schema/notes';
import { TODO_TABLES, getTodo } from '@/database/todos';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Exam } from '@/domain/exams/exam';
import type { OccurrencePosition } from '@/domain/todos/seriesSchedule';
import type { Todo } from '@/domain/todos/todo';

import type { AppContext } from '../AppContext';
import { findSeriesTodo } from './editSeries';
import { loadSeriesCalendar } from './refreshSeries';

export interface TodoEditorData {
  /** Null for a new to-do. */
  todo: Todo | null;
  /** Null unless the to-do belongs to a series. */
  position: OccurrencePosition | null;
  planId: string | null;
  exams: Exam[];
}

export const todoEditorQuery = defineQuery(
  [...TODO_TABLES, ...PLAN_TABLES, notes, drawingElements],
  async ({ database }, todoId: string | undefined): Promise<TodoEditorData> => {
    const todo = todoId === undefined ? null : await getTodo(database, todoId);
    const progress = todo && (await getPlanProgressByTodoId(database)).get(todo.id);
    const noteKey = todo?.noteId && (await findListedNoteKey(database, todo.noteId));
    return {
      // The editor must not offer to open a deleted note.
      todo: todo && { ...todo, noteId: noteKey ? todo.noteId : null },
      position: todo && (await findSeriesTodo(database, todo.id)),
      planId: progress?.planId ?? null,
      exams: await listExams(database),
    };
  },
);

/** The classes from the start of today. */
export const upcomingClassesQuery = defineQuery(
  CLASS_TABLES,
  async ({ database, services }: AppContext) =>
    (await loadSeriesCalendar(database, toCalendarDate(services.clock.getCurrentTime()))).classes,
);
