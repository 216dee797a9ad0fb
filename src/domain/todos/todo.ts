import type { CalendarDate } from '../calendar/calendarDate';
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

export interface Deadline {
  /** When `dueAt` is set, its day in the device's current time zone. */
  dueDate: CalendarDate | null;
  /** Set when the deadline has a time. It is an instant, so it does not move with the time zone. */
  dueAt: Date | null;
}

export const NO_DEADLINE: Deadline = { dueDate: null, dueAt: null };

/** The fields that a student edits. */
export interface TodoInput extends Deadline {
  title: string;
  type: TodoType;
  moduleId: string | null;
  examId: string | null;
}

export interface Todo extends TodoInput {
  id: string;
  details: string;
  /** The page of an imported to-do on its learning platform. */
  url: string | null;
  /** Set on each occurrence of a repeating to-do. */
  seriesId: string | null;
  /** The note that holds this to-do as a checkbox. */
  noteId: string | null;
  /** The start of the linked exam, or null if there is none or it is deleted. */
  examStartsAt: Date | null;
  completedAt: Date | null;
}

/** Returns `input` with a single-line title. Throws `UserFacingError` if the title is invalid. */
export function validateTodoInput(input: TodoInput): TodoInput {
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
  const { type, dueDate, dueAt, moduleId, examId } = input;
  return { title, type, dueDate, dueAt, moduleId, examId };
}
