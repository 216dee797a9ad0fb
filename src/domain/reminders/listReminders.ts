import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';

import { groupByKey } from '../collections';
import {
  CLASS_REMINDER_LEAD_MINUTES,
  isReminderKindEnabled,
  type RecallNote,
  type Reminder,
  type ReminderSettings,
  type ScheduledTimes,
} from './reminder';
import {
  getExamCountdownTimes,
  getExamReminderTimes,
  getRecallTimes,
  getRenewalNoticeTime,
  getTodoReminderTimes,
  type ReminderTimes,
} from './reminderTimes';
import type { CalendarDate } from '../calendar/calendarDate';
import type { Exam } from '../exams/exam';
import { getSlotKey, type ModuleClass } from '../modules/moduleClass';
import { compareDeadlines } from '../todos/deadline';
import type { Todo } from '../todos/todo';

const CATCH_UP_DELAY_MINUTES = 15;

export interface ReminderSources {
  openTodos: readonly Todo[];
  /** The open and completed occurrences of every series that are due today or later. */
  occurrences: readonly Todo[];
  exams: readonly Exam[];
  classes?: readonly ModuleClass[];
  notes: readonly RecallNote[];
  settings: ReminderSettings;
  scheduledTimes: ScheduledTimes;
  /** The next renewal of a yearly subscription. */
  renewsAt?: Date | null;
}

/** The reminders of one kind about one subject. */
interface ReminderSequence extends ReminderTimes, Pick<Reminder, 'kind' | 'subject'> {
  /** Changes with the subject's date, but not with the time zone. */
  subjectKey: string;
}

/** Returns, by to-do id, the latest earlier day on which its series is due. */
function indexPreviousDueDates(occurrences: readonly Todo[]): Map<string, CalendarDate | null> {
  const previousDueDates = new Map<string, CalendarDate | null>();
  const sortedOccurrences = [...occurrences].sort(compareDeadlines);
  for (const series of groupByKey(sortedOccurrences, ({ seriesId }) => seriesId).values()) {
    let previousDueDate: CalendarDate | null = null;
    for (const [dueDate, todos] of groupByKey(series, (todo) => todo.dueDate)) {
      for (const { id } of todos) previousDueDates.set(id, previousDueDate);
      previousDueDate = dueDate;
    }
  }
  return previousDueDates;
}

function listTodoSequences({ openTodos, occurrences }: ReminderSources): ReminderSequence[] {
  const previousDueDates = indexPreviousDueDates(occurrences);
  return openTodos
    .filter(({ isCancelled }) => !isCancelled)
    .sort(compareDeadlines)
    .map((todo) => ({
      kind: todo.type,
      subject: { type: 'todo', todo },
      subjectKey: `${todo.id}:${todo.dueAt?.getTime() ?? todo.dueDate}`,
      ...getTodoReminderTimes(todo, previousDueDates.get(todo.id)),
    }));
}

function listExamSequences({ exams, openTodos }: ReminderSources): ReminderSequence[] {
  const revisionTodos = openTodos.filter(({ type }) => type === 'revision');
  const revisionTodosByExamId = groupByKey(revisionTodos, ({ examId }) => examId);

  return exams.flatMap((exam): ReminderSequence[] => {
    const openTodoCount = revisionTodosByExamId.get(exam.id)?.length ?? 0;
    const subjectKey = `${exam.id}:${exam.startsAt.getTime()}`;
    return [
      {
        kind: 'revision',
        subject: { type: 'examCountdown', exam, openTodoCount },
        subjectKey,
        times: openTodoCount > 0 ? getExamCountdownTimes(exam.startsAt) : [],
      },
      { kind: 'exam', subject: { type: 'exam', exam }, subjectKey, ...getExamReminderTimes(exam) },
    ];
  });
}

/** A module's simultaneous classes are for different groups, so they share one reminder. */
function listClassSequences({ classes = [] }: ReminderSources): ReminderSequence[] {
  return [...groupByKey(classes, getSlotKey)].map(([subjectKey, group]) => {
    const locations = new Set(group.flatMap(({ location }) => location ?? []));
    const moduleClass = { ...group[0], location: [...locations].join(' or ') || null };
    return {
      kind: 'class',
      subject: { type: 'class', moduleClass },
      subjectKey,
      times: [addMinutes(moduleClass.startsAt, -CLASS_REMINDER_LEAD_MINUTES)],
    };
  });
}

function listRecallSequences({ notes }: ReminderSources): ReminderSequence[] {
  return notes.map((note) => ({
    kind: 'recall',
    subject: { type: 'recall', note },
    subjectKey: `${note.id}:${note.createdAt.getTime()}`,
    times: getRecallTimes(note.createdAt),
  }));
}

function listRenewalSequences({ renewsAt }: ReminderSources): ReminderSequence[] {
  if (!renewsAt) return [];
  return [
    {
      kind: 'renewal',
      subject: { type: 'renewal', renewsAt },
      subjectKey: String(renewsAt.getTime()),
      times: [getRenewalNoticeTime(renewsAt)],
    },
  ];
}

/**
 * `localTime` differs from `scheduledTimeMs` only after a time zone change. A delivered reminder
 * then stays in the past, and an undelivered one whose local time has passed fires soon.
 */
function resolveFireTime(localTime: Date, scheduledTimeMs: number | undefined, now: Date): Date {
  if (scheduledTimeMs === undefined) return localTime;
  if (scheduledTimeMs <= now.getTime()) return new Date(scheduledTimeMs);
  if (localTime > now) return localTime;
  return min([scheduledTimeMs, addMinutes(now, CATCH_UP_DELAY_MINUTES)]);
}

function expandSequence(
  { kind, subject, subjectKey, times, fallbackTimes = [] }: ReminderSequence,
  scheduledTimes: ScheduledTimes,
  now: Date,
): Reminder[] {
  function createReminders(localTimes: Date[], role: 'regular' | 'fallback'): Reminder[] {
    return localTimes.map((localTime, index) => {
      // Counted from the last, because a sequence can omit its earliest times.
      const key = `${kind}:${subjectKey}:${role}:${localTimes.length - index}`;
      return { key, kind, subject, fireAt: resolveFireTime(localTime, scheduledTimes[key], now) };
    });
  }

  const reminders = createReminders(times, 'regular');
  if (reminders.some(({ fireAt }) => fireAt > now)) return reminders;

  const fallbacks = createReminders(fallbackTimes, 'fallback');
  const deliveredFallback = fallbacks.find(
    ({ key, fireAt }) => key in scheduledTimes && fireAt <= now,
  );
  const fallback = deliveredFallback ?? fallbacks.find(({ fireAt }) => fireAt > now);
  return fallback ? [...reminders, fallback] : reminders;
}

/** Returns the past and future reminders of every enabled kind, the most important kind first. */
export function listReminders(sources: ReminderSources, now: Date): Reminder[] {
  return [
    ...listRenewalSequences(sources),
    ...listExamSequences(sources),
    ...listTodoSequences(sources),
    ...listClassSequences(sources),
    ...listRecallSequences(sources),
  ]
    .filter(({ kind }) => isReminderKindEnabled(kind, sources.settings))
    .flatMap((sequence) => expandSequence(sequence, sources.scheduledTimes, now));
}
