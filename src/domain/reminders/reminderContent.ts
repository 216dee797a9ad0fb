import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Reminder, ReminderGroup, ReminderTarget } from './reminder';
import { parseCalendarDate, toCalendarDate } from '../calendar/calendarDate';
import { DAYS_PER_WEEK } from '../calendar/week';
import { formatExamListTitle, formatExamTitle } from '../exams/exam';
import { getModuleShortName, type Module } from '../modules/module';
import { formatClassName } from '../schedule/classLabels';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount, joinDetails } from '../text/formatText';
import { formatExamCountdown, formatFullDeadline } from '../todos/deadline';
import type { Todo } from '../todos/todo';

const MAX_LISTED_REMINDER_COUNT = 5;

export interface ReminderContent {
  title: string;
  body: string;
  target: ReminderTarget;
}

/** Returns "Due tomorrow at 12:00" or "Due in 7 days, Fri 26 Feb", as read at `fireAt`. */
function formatDueText(todo: Todo, fireAt: Date, formatter: DateFormatter): string | null {
  if (todo.dueDate === null) return null;
  const dueDay = parseCalendarDate(todo.dueDate);
  const dayCount = differenceInCalendarDays(dueDay, fireAt);
  if (dayCount > 1)
    return `Due in ${dayCount} days, ${formatFullDeadline(todo, fireAt, formatter)}`;

  const dayText = `Due ${formatter.formatRelativeDay(dueDay, fireAt).toLowerCase()}`;
  return todo.dueAt ? `${dayText} at ${formatter.formatTime(todo.dueAt)}` : dayText;
}

function getReminderContent(
  { subject, fireAt }: Reminder,
  modules: readonly Module[],
  formatter: DateFormatter,
): ReminderContent {
  switch (subject.type) {
    case 'todo': {
      const { todo } = subject;
      const module = modules.find(({ id }) => id === todo.moduleId);
      return {
        title: todo.title,
        body: joinDetails([
          module && getModuleShortName(module),
          formatDueText(todo, fireAt, formatter),
        ]),
        target: { type: 'todo', todoId: todo.id },
      };
    }
    case 'examCountdown': {
      const { exam, openTodoCount } = subject;
      return {
        title: formatExamCountdown(exam.startsAt, fireAt),
        body: joinDetails([
          formatExamListTitle(exam),
          `${formatCount(openTodoCount, 'revision to-do')} left`,
        ]),
        target: { type: 'exam', examId: exam.id },
      };
    }
    case 'exam': {
      const { exam } = subject;
      const dayText = formatter.formatRelativeDay(exam.startsAt, fireAt).toLowerCase();
      const timeText = exam.isAllDay ? 'Check the start time' : formatter.formatTime(exam.startsAt);
      return {
        title: `${formatExamTitle(exam)} ${dayText}`,
        body: joinDetails([timeText, exam.location]),
        target: { type: 'exam', examId: exam.id },
      };
    }
    case 'class': {
      const { moduleId, startsAt, location } = subject.moduleClass;
      const module = modules.find(({ id }) => id === moduleId);
      const name = module ? formatClassName(subject.moduleClass, module) : 'Class';
      return {
        title: `${name} at ${formatter.formatTime(startsAt)}`,
        body: location ?? 'Tap to open your note.',
        target: { type: 'class', moduleId, date: toCalendarDate(startsAt) },
      };
    }
    case 'recall': {
      const { note } = subject;
      const weekCount = Math.round(
        differenceInCalendarDays(fireAt, note.createdAt) / DAYS_PER_WEEK,
      );
      return {
        title: `${note.moduleTitle}, ${note.weekLabel}`,
        body: `You wrote this ${formatCount(weekCount, 'week')} ago. How much do you remember?`,
        target: { type: 'note', noteId: note.id },
      };
    }
    case 'renewal':
      return {
        title: 'Plus renews in a week',
        body: `Your yearly plan renews on ${formatter.formatDate(subject.renewsAt)}. You can change or cancel it before then.`,
        target: { type: 'subscription' },
      };
  }
}

/** A shared notification has a line for each reminder. It opens To-dos if any is about a to-do. */
export function getNotificationContent(
  group: ReminderGroup,
  modules: readonly Module[],
  formatter: DateFormatter,
): ReminderContent {
  const firstContent = getReminderContent(group[0], modules, formatter);
  if (group.length === 1) return firstContent;

  const lines = group.slice(0, MAX_LISTED_REMINDER_COUNT).map((reminder) => {
    const { title, body } = getReminderContent(reminder, modules, formatter);
    return joinDetails([title, body]);
  });
  if (group.length > lines.length) lines.push(`and ${group.length - lines.length} more`);
  const todoIds = group.flatMap(({ subject }) => (subject.type === 'todo' ? subject.todo.id : []));
  return {
    title: `${group.length} ${todoIds.length === group.length ? 'to-dos coming up' : 'reminders'}`,
    body: lines.join('\n'),
    target:
      todoIds.length > 0 ? { type: 'todoList', todoIds: todoIds.join() } : firstContent.target,
  };
}
