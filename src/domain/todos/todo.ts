import type { CalendarDate } from '../calendar/calendarDate';
import { formatCount } from '../text/formatText';
import { collapseWhitespace } from '../text/normalizeText';
import { UserFacingError } from '../UserFacingError';

export const TODO_TYPES = ['task', 'assignment', 'reading', 'revision'] as const;
export type TodoType = (typeof TODO_TYPES)[number];

export const TODO_TYPE_LABELS: Record<TodoType, string> = {
  task: 'Task',
  assignment: 'Assignment',
  reading: 'Reading',
  revision: 'Revision',
};

export const MAX_TODO_TITLE_LENGTH = 500;
const MAX_DETAILS_LENGTH = 20_000;

export interface Deadline {
  /** When `dueAt` is set, its day in the device's current time zone. */
  dueDate: CalendarDate | null;
  /** Set when the deadline has a time. It is an instant, so it does not move with the time zone. */
  dueAt: Date | null;
}

export interface DatedDeadline extends Deadline {
  dueDate: CalendarDate;
}

export const NO_DEADLINE: Deadline = { dueDate: null, dueAt: null };

interface BoundedRule {
  /** The last day that can have an occurrence. If absent, the series ends with its term. */
  endDate?: CalendarDate;
}

export interface WeeklyRule extends BoundedRule {
  kind: 'weekly';
  /** 1 is every teaching week, and 2 is every other. */
  intervalWeekCount: number;
  /** 0 is Sunday. */
  weekdayIndexes: number[];
}

/** Each occurrence is due when a class of the to-do's module starts. */
export interface ClassRule extends BoundedRule {
  kind: 'beforeClass';
  /** Null matches every class. */
  classType: string | null;
}

export type RepeatRule = WeeklyRule | ClassRule;

/** The fields that a student edits. */
export interface TodoInput extends Deadline {
  title: string;
  type: TodoType;
  moduleId: string | null;
  examId: string | null;
  /** If absent, an edit keeps the stored text. */
  details?: string;
  repeatRule?: RepeatRule | null;
}

export interface Todo extends TodoInput {
  id: string;
  details: string;
  /** The page of an imported to-do on its learning platform. */
  url: string | null;
  /** "Canvas" */
  platformName: string | null;
  /** Its source has cancelled it. It stays listed, but has no reminder and is never overdue. */
  isCancelled: boolean;
  /** Set on each occurrence of a repeating to-do. */
  seriesId: string | null;
  repeatRule: RepeatRule | null;
  /** The note that holds this to-do as a checkbox. */
  noteId: string | null;
  /** The start of the linked exam, or null if there is none or it is deleted. */
  examStartsAt: Date | null;
  completedAt: Date | null;
}

/** Returns the fields of a to-do row, with a single-line title. Throws `UserFacingError` if invalid. */
export function validateTodoInput(input: TodoInput): Omit<TodoInput, 'repeatRule'> {
  const title = collapseWhitespace(input.title);
  if (title === '') {
    throw new UserFacingError('title must not be empty', {
      userMessage: 'Give this to-do a name.',
    });
  }
  if (title.length > MAX_TODO_TITLE_LENGTH) {
    throw new UserFacingError(
      `title must have at most ${MAX_TODO_TITLE_LENGTH} characters, received ${title.length}`,
      { userMessage: `Shorten the name to ${MAX_TODO_TITLE_LENGTH} characters.` },
    );
  }
  const details = input.details?.trim();
  if (details && details.length > MAX_DETAILS_LENGTH) {
    throw new UserFacingError(
      `details must have at most ${MAX_DETAILS_LENGTH} characters, received ${details.length}`,
      { userMessage: `Shorten the details to ${formatCount(MAX_DETAILS_LENGTH, 'character')}.` },
    );
  }
  const { type, dueDate, dueAt, moduleId, examId } = input;
  return { title, details, type, dueDate, dueAt, moduleId, examId };
}
