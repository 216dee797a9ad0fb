import { isReminderKindEnabled, REMINDER_SCHEDULE_LABELS, type ReminderSettings } from './reminder';
import { getExamCountdownTimes, getTodoReminderTimes } from './reminderTimes';
import { isOverdue } from '../todos/deadline';
import type { Todo } from '../todos/todo';

/** Tells the student, before saving, when a to-do will remind them or why it will not. */
export function describeTodoReminders(
  todo: Pick<Todo, 'type' | 'dueDate' | 'dueAt' | 'examStartsAt'>,
  settings: ReminderSettings,
  now: Date,
): string {
  if (!isReminderKindEnabled(todo.type, settings)) {
    return 'These reminders are switched off in Settings';
  }
  const isRevision = todo.type === 'revision';
  const examStartsAt = isRevision ? todo.examStartsAt : null;
  const times = examStartsAt ? getExamCountdownTimes(examStartsAt) : getTodoReminderTimes(todo);
  if (times.length === 0) {
    return isRevision ? 'Link an exam to count down to it' : 'Add a date to get a reminder';
  }
  if (times.every((fireAt) => fireAt <= now)) {
    return isOverdue(todo, now)
      ? 'Choose a new date to get a reminder'
      : 'Due too soon for a reminder';
  }
  // Revision with no exam reminds on the due morning, as reading does.
  const scheduleKind = isRevision && !examStartsAt ? 'reading' : todo.type;
  return REMINDER_SCHEDULE_LABELS[scheduleKind];
}
