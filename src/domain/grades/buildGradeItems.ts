import { sort } from 'd3-array';

import {
  createManualItem,
  type Grade,
  type GradeItem,
  type GradePart,
  type GradeSource,
  UNGRADED_PART,
} from './gradeItem';
import { toCalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import type { Exam } from '../exams/exam';
import { parseTitleWeight } from '../todos/parseTitleWeight';
import type { Todo } from '../todos/todo';

export interface SourceRecords {
  todos: readonly Todo[];
  exams: readonly Exam[];
}

type StoredItem = Pick<
  GradeItem,
  'id' | 'moduleId' | 'title' | 'weight' | 'sourceKind' | 'sourceId'
>;
type SourceState = Pick<GradeSource, 'isLinked' | 'isCancelled' | 'date' | 'parts'>;

/** A to-do that had its own weight before it began to repeat keeps it, and leaves the series' parts. */
function getSourceStatesById(
  { todos, exams }: SourceRecords,
  items: readonly StoredItem[],
): Map<string | null, SourceState> {
  const states = new Map<string | null, SourceState>();
  const defaults = { isLinked: true, isCancelled: false, date: null, parts: [UNGRADED_PART] };
  for (const { id, isCancelled, dueDate } of todos) {
    states.set(id, { ...defaults, isCancelled, date: dueDate });
  }
  for (const { id, isCancelled, startsAt } of exams) {
    states.set(id, { ...defaults, isCancelled, date: toCalendarDate(startsAt) });
  }

  const weightedIds = new Set(items.map(({ sourceId }) => sourceId));
  const occurrences = todos.filter(({ id, seriesId }) => seriesId !== null && !weightedIds.has(id));
  for (const [seriesId, group] of groupByKey(occurrences, (todo) => todo.seriesId)) {
    const parts = group.map(({ id, dueDate }) => ({
      occurrenceId: id,
      occurrenceDate: dueDate,
      score: null,
    }));
    states.set(seriesId, { ...defaults, parts });
  }
  return states;
}

/** A graded occurrence stays a part after it is deleted or cancelled. */
function applyGrades(parts: readonly GradePart[], grades: readonly Grade[]): GradePart[] {
  const partsById = new Map(parts.map((part) => [part.occurrenceId, part]));
  for (const { occurrenceId, occurrenceDate, points, maxPoints } of grades) {
    const part = partsById.get(occurrenceId) ?? { occurrenceId, occurrenceDate };
    partsById.set(occurrenceId, { ...part, score: { points, maxPoints } });
  }
  return sort(partsById.values(), ({ occurrenceDate }) => occurrenceDate);
}

export function buildGradeItems(
  storedItems: readonly StoredItem[],
  grades: readonly Grade[],
  records: SourceRecords,
): GradeItem[] {
  const statesById = getSourceStatesById(records, storedItems);
  const gradesByItemId = groupByKey(grades, ({ itemId }) => itemId);
  return storedItems.map((storedItem) => {
    const state = statesById.get(storedItem.sourceId);
    const defaultParts = storedItem.sourceKind === 'series' ? [] : [UNGRADED_PART];
    return {
      ...createManualItem(storedItem.moduleId),
      ...state,
      ...storedItem,
      parts: applyGrades(state?.parts ?? defaultParts, gradesByItemId.get(storedItem.id) ?? []),
    };
  });
}

/** Returns the assessed to-dos, series and exams that have a module and none of `items`. */
export function listUnweightedSources(
  records: SourceRecords,
  series: readonly Pick<Todo, 'id' | 'title' | 'moduleId'>[],
  items: readonly GradeItem[],
): GradeSource[] {
  const statesById = getSourceStatesById(records, items);
  for (const { sourceId } of items) statesById.delete(sourceId);

  function createSources(
    sourceKind: GradeSource['sourceKind'],
    rows: typeof series,
  ): GradeSource[] {
    return rows.flatMap(({ id, title, moduleId }) => {
      const state = statesById.get(id);
      return state && moduleId !== null
        ? { ...state, sourceKind, sourceId: id, title, moduleId }
        : [];
    });
  }

  const assessedTodos = records.todos.filter(
    ({ type, title, seriesId }) =>
      seriesId === null && (type === 'assignment' || parseTitleWeight(title) !== undefined),
  );
  const exams = records.exams.map(({ id, name, module }) => ({
    id,
    title: name ?? 'Exam',
    moduleId: module.id,
  }));
  return [
    ...createSources('exam', exams),
    ...createSources('series', series),
    ...createSources('todo', assessedTodos),
  ];
}
