import { subHours } from 'date-fns/subHours';

import { groupByKey } from '../collections';
import {
  isReminderKindEnabled,
  type RecallNote,
  type Reminder,
  type ReminderKind,
  type ReminderSettings,
  type ReminderSubject,
} from './reminder';
import {
  getExamCountdownTimes,
  getExamReminderTime,
  getRecallTimes,
  getRenewalNoticeTime,
  getTodoReminderTimes,
} from './reminderTimes';
import type { Exam } from '../exams/exam';
import type { Todo } from '../todos/todo';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_PENDING_REMINDER_COUNT = 60;
/** Android's inexact alarms can be this late. */
const MAX_DELIVERY_DELAY_HOURS = 1;

export interface ReminderSources {
  openTodos: readonly Todo[];
  exams: readonly Exam[];
  notes: readonly RecallNote[];
  settings: ReminderSettings;
  /** The next renewal of a yearly subscription. */
  renewsAt?: Date | null;
}

export interface ReminderSchedule {
  /** In ascending order of `fireAt`. */
  reminders: Reminder[];
  /** `true` when the limit left out a reminder other than recall. */
  hasOmittedDeadlines: boolean;
  /** Reminders that are due but that the system may not have delivered yet. */
  recentlyDueReminders: Reminder[];
}

function createReminders(kind: ReminderKind, times: Date[], subject: ReminderSubject): Reminder[] {
  return times.map((fireAt) => ({ kind, fireAt, subject }));
}

function listExamReminders({ exams, openTodos }: ReminderSources): Reminder[] {
  const revisionTodos = openTodos.filter(({ type }) => type === 'revision');
  const revisionTodosByExamId = groupByKey(revisionTodos, ({ examId }) => examId);

  return exams.flatMap((exam) => {
    const openTodoCount = revisionTodosByExamId.get(exam.id)?.length ?? 0;
    const countdownTimes = openTodoCount > 0 ? getExamCountdownTimes(exam.startsAt) : [];
    return [
      ...createReminders('revision', countdownTimes, {
        type: 'examCountdown',
        exam,
        openTodoCount,
      }),
      ...createReminders('exam', [getExamReminderTime(exam.startsAt)], { type: 'exam', exam }),
    ];
  });
}

/** Returns the past and future reminders of every enabled kind, in no particular order. */
function listEnabledReminders(sources: ReminderSources): Reminder[] {
  const { openTodos, notes, renewsAt, settings } = sources;
  const todoReminders = openTodos.flatMap((todo) =>
    createReminders(todo.type, getTodoReminderTimes(todo), { type: 'todo', todo }),
  );
  const recallReminders = notes.flatMap((note) =>
    createReminders('recall', getRecallTimes(note.createdAt), { type: 'recall', note }),
  );
  const renewalReminders = renewsAt
    ? createReminders('renewal', [getRenewalNoticeTime(renewsAt)], { type: 'renewal', renewsAt })
    : [];

  return [
    ...renewalReminders,
    ...listExamReminders(sources),
    ...todoReminders,
    ...recallReminders,
  ].filter(({ kind }) => isReminderKindEnabled(kind, settings));
}

function compareFireTimes(first: Reminder, second: Reminder): number {
  return first.fireAt.getTime() - second.fireAt.getTime();
}

/**
 * Returns the reminders that should be pending at `now`: the nearest ones up to the limit. Recall
 * takes only the capacity that the other kinds leave.
 */
export function deriveReminders(sources: ReminderSources, now: Date): ReminderSchedule {
  const enabledReminders = listEnabledReminders(sources);
  const earliestUndeliveredAt = subHours(now, MAX_DELIVERY_DELAY_HOURS);
  const upcoming = enabledReminders.filter(({ fireAt }) => fireAt > now).sort(compareFireTimes);
  const deadlineReminders = upcoming.filter(({ kind }) => kind !== 'recall');
  const recallReminders = upcoming.filter(({ kind }) => kind === 'recall');

  return {
    reminders: [...deadlineReminders, ...recallReminders]
      .slice(0, MAX_PENDING_REMINDER_COUNT)
      .sort(compareFireTimes),
    hasOmittedDeadlines: deadlineReminders.length > MAX_PENDING_REMINDER_COUNT,
    recentlyDueReminders: enabledReminders.filter(
      ({ fireAt }) => fireAt >= earliestUndeliveredAt && fireAt <= now,
    ),
  };
}
