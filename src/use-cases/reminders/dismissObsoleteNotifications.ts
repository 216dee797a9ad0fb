import { listExams } from '@/database/exams';
import { listOpenTodos } from '@/database/todos';
import { reminderTargetSchema } from '@/domain/reminders/reminder';
import type { ScheduledNotification } from '@/services/NotificationService';

import type { AppContext } from '../AppContext';
import { waitForAll } from '../waitForAll';

/** Dismisses the delivered notifications of completed or deleted to-dos, and of deleted exams. */
export async function dismissObsoleteNotifications({
  database,
  services,
}: AppContext): Promise<void> {
  const deliveredNotifications = await services.notifications.listDeliveredNotifications();
  if (deliveredNotifications.length === 0) return;
  const [openTodos, exams] = await Promise.all([listOpenTodos(database), listExams(database)]);
  const openTodoIds = new Set(openTodos.map(({ id }) => id));
  const isOpen = (todoId: string): boolean => openTodoIds.has(todoId);

  function isObsolete({ data }: ScheduledNotification): boolean {
    const target = reminderTargetSchema.safeParse(data).data;
    if (target?.type === 'todo') return !isOpen(target.todoId);
    if (target?.type === 'todoList') return !target.todoIds.split(',').some(isOpen);
    if (target?.type === 'exam') return !exams.some(({ id }) => id === target.examId);
    return false;
  }

  const obsoleteNotifications = deliveredNotifications.filter(isObsolete);
  await waitForAll(
    obsoleteNotifications.map(({ id }) => services.notifications.dismissNotification(id)),
  );
}
