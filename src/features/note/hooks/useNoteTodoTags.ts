import { useMemo } from 'react';

import { noteTodosQuery } from '@/database/todos';
import type { TodoTag } from '@/domain/bridge/appMessage';
import { joinDetails } from '@/domain/text/formatText';
import { formatShortDeadline, isOverdue } from '@/domain/todos/deadline';
import { TODO_TYPE_LABELS } from '@/domain/todos/todo';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

/** Returns the tags of a note's linked checkboxes. A note that is not stored yet has no `noteId`. */
export function useNoteTodoTags(noteId: string | null | undefined): TodoTag[] {
  const now = useNow();
  const formatter = useDateFormatter();
  const todos = useDatabaseQuery(noteTodosQuery, noteId);

  return useMemo(
    () =>
      (todos ?? []).map((todo) => ({
        todoId: todo.id,
        label: joinDetails([
          TODO_TYPE_LABELS[todo.type],
          formatShortDeadline(todo, now, formatter),
        ]),
        isOverdue: todo.completedAt === null && isOverdue(todo, now),
      })),
    [todos, now, formatter],
  );
}
