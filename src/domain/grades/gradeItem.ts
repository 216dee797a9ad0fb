import type { CalendarDate } from '../calendar/calendarDate';

export interface Score {
  points: number;
  /** Null if `points` is a percentage. */
  maxPoints: number | null;
}

interface PartKey {
  /** The id of a series' to-do. Null for any other item. */
  occurrenceId: string | null;
  occurrenceDate: CalendarDate | null;
}

export interface Grade extends Score, PartKey {
  id: string;
  itemId: string;
}

/** What receives one grade. The parts of an item share its weight equally. */
export interface GradePart extends PartKey {
  score: Score | null;
}

/** What an item takes from its to-do, series or exam. */
export interface GradeSource {
  sourceKind: 'todo' | 'series' | 'exam' | null;
  sourceId: string | null;
  /** False if the item was added by hand or its source is deleted. Its title is then editable. */
  isLinked: boolean;
  isCancelled: boolean;
  moduleId: string;
  title: string;
  date: CalendarDate | null;
  parts: GradePart[];
}

/** A weighted piece of a module's work, which students call an assessment. */
export interface GradeItem extends GradeSource {
  id: string;
  /** A percentage of the module. */
  weight: number;
}

/** An item, or a source that has no weight yet. */
export type EditableGradeItem = GradeSource & Partial<GradeItem>;

export interface GradeItemInput {
  title: string;
  weight: number;
  /** An omitted part keeps its grade. */
  parts: GradePart[];
}

export const UNGRADED_PART: GradePart = { occurrenceId: null, occurrenceDate: null, score: null };

export function createManualItem(moduleId: string): GradeSource {
  return {
    sourceKind: null,
    sourceId: null,
    isLinked: false,
    isCancelled: false,
    moduleId,
    title: '',
    date: null,
    parts: [UNGRADED_PART],
  };
}

export function listScores({ parts }: Pick<GradeSource, 'parts'>): Score[] {
  return parts.flatMap(({ score }) => score ?? []);
}

/** Two items are duplicates if they record the same results under the same title and weight. */
export function isDuplicateItem(first: GradeItem, second: GradeItem): boolean {
  const getKey = (item: GradeItem): string =>
    JSON.stringify([item.title.toLowerCase(), item.weight, listScores(item)]);
  const haveDifferentDates =
    first.date !== null && second.date !== null && first.date !== second.date;
  return !haveDifferentDates && listScores(first).length > 0 && getKey(first) === getKey(second);
}

/** Maps each weighted to-do and exam to its share of the module. */
export function getWeightsById(items: readonly GradeItem[]): Map<string | null, number> {
  return new Map(
    items.flatMap(({ sourceId, weight, parts }) =>
      parts.map(({ occurrenceId }) => [occurrenceId ?? sourceId, weight / parts.length] as const),
    ),
  );
}
