import * as z from 'zod/mini';

import type { Exam } from '../exams/exam';
import type { ModuleClass } from '../modules/moduleClass';
import type { Settings } from '../settings';
import type { Todo } from '../todos/todo';

export const REMINDER_KINDS = [
  'assignment',
  'task',
  'reading',
  'revision',
  'exam',
  'class',
  'recall',
  'renewal',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const CLASS_REMINDER_LEAD_MINUTES = 15;

/** When each kind fires, as students read it. */
export const REMINDER_SCHEDULE_LABELS: Record<ReminderKind, string> = {
  assignment: '14, 7, 3 and 1 days before, and on the morning',
  task: 'The morning before it’s due',
  reading: 'On the morning it’s due',
  revision: 'Daily in the week before the exam',
  exam: 'The evening before the exam',
  class: `${CLASS_REMINDER_LEAD_MINUTES} minutes before, with the room`,
  recall: '1, 2 and 4 weeks after each note',
  renewal: 'A week before yearly renewal',
};

export type ReminderSettings = Pick<
  Settings,
  'isRecallEnabled' | 'isClassReminderEnabled' | 'disabledReminderKinds'
>;

export interface RecallNote {
  id: string;
  moduleTitle: string;
  weekLabel: string;
  createdAt: Date;
}

export type ReminderSubject =
  | { type: 'todo'; todo: Todo }
  | { type: 'examCountdown'; exam: Exam; openTodoCount: number }
  | { type: 'exam'; exam: Exam }
  | { type: 'class'; moduleClass: ModuleClass }
  | { type: 'recall'; note: RecallNote }
  | { type: 'renewal'; renewsAt: Date };

export interface Reminder {
  /** Identifies the reminder in every time zone. */
  key: string;
  kind: ReminderKind;
  fireAt: Date;
  subject: ReminderSubject;
}

/** The reminders that one notification delivers. They have the same `fireAt`. */
export type ReminderGroup = [Reminder, ...Reminder[]];

/** The epoch milliseconds of each pending or recently delivered reminder, by `Reminder.key`. */
export type ScheduledTimes = Record<string, number>;

/** What a notification opens. It is stored by the system, so it is validated when it returns. */
export const reminderTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('todo'), todoId: z.string() }),
  // `todoIds` is comma-separated, because a notification's data holds only strings.
  z.object({ type: z.literal('todoList'), todoIds: z.string() }),
  z.object({ type: z.literal('exam'), examId: z.string() }),
  z.object({ type: z.literal('class'), moduleId: z.string(), date: z.string() }),
  z.object({ type: z.literal('note'), noteId: z.string() }),
  z.object({ type: z.literal('subscription') }),
]);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export function isReminderKindEnabled(kind: ReminderKind, settings: ReminderSettings): boolean {
  if (kind === 'class') return settings.isClassReminderEnabled;
  if (kind === 'recall') return settings.isRecallEnabled;
  return !settings.disabledReminderKinds.includes(kind);
}

/** Returns the settings to store so that `kind` is switched on or off. */
export function getReminderKindChanges(
  settings: ReminderSettings,
  kind: ReminderKind,
  isEnabled: boolean,
): Partial<ReminderSettings> {
  if (kind === 'class') return { isClassReminderEnabled: isEnabled };
  if (kind === 'recall') return { isRecallEnabled: isEnabled };
  const otherKinds = settings.disabledReminderKinds.filter((otherKind) => otherKind !== kind);
  return { disabledReminderKinds: isEnabled ? otherKinds : [...otherKinds, kind] };
}
