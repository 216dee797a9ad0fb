import { isReminderKindEnabled, REMINDER_SCHEDULE_LABELS, type ReminderSettings } from './reminder';
import { getExamCountdownTimes, getTodoReminderTimes } from './reminderTimes';
import type { DateFormatter } from '../text/dateFormatter';
import { isOverdue } from '../todos/deadline';
import type { Todo } from '../todos/todo';

interface DescribedTodo extends Pick<Todo, 'type' | 'dueDate' | 'dueAt' | 'examStartsAt'> {
  isRepeating: boolean;
}

function describeMissingReminder(todo: DescribedTodo, now: Date): string {
  if (isOverdue(todo, now)) return 'Choose a new date to get a reminder';
  if (todo.dueDate !== null) return 'Due too soon for a reminder';
  const needsExam = todo.type === 'revision' && todo.examStartsAt === null;
  return needsExam ? 'Link an exam to count down to it' : 'Add a date to get a reminder';
}

function describeOwnReminders(
  todo: DescribedTodo,
  now: Date,
  { formatRelativeDay, formatTime }: DateFormatter,
): string | undefined {
  const { times, fallbackTimes } = getTodoReminderTimes(todo);
  if (times.every((fireAt) => fireAt <= now)) {
    const fireAt = fallbackTimes?.find((fallbackTime) => fallbackTime > now);
    return fireAt && `Reminder: ${formatRelativeDay(fireAt, now)} at ${formatTime(fireAt)}`;
  }
  if (todo.isRepeating && todo.type === 'assignment') return 'In the days before each one is due';
  // The date of revision reminds on its morning, as that of reading does.
  return REMINDER_SCHEDULE_LABELS[todo.type === 'revision' ? 'reading' : todo.type];
}

/** Tells the student, before saving, when a to-do will remind them or why it will not. */
export function describeTodoReminders(
  todo: DescribedTodo,
  settings: ReminderSettings,
  now: Date,
  formatter: DateFormatter,
): string {
  if (!isReminderKindEnabled(todo.type, settings)) {
    return 'These reminders are switched off in Settings';
  }
  const ownText = describeOwnReminders(todo, now, formatter);
  const hasCountdown =
    todo.type === 'revision' &&
    todo.examStartsAt !== null &&
    getExamCountdownTimes(todo.examStartsAt).some((fireAt) => fireAt > now);
  if (!hasCountdown) return ownText ?? describeMissingReminder(todo, now);
  return ownText ? `${ownText}, and daily before the exam` : REMINDER_SCHEDULE_LABELS.revision;
}
