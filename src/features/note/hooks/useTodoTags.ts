import { useMemo } from 'react';

import { noteTodosQuery } from '@/database/todos';
import type { TodoTag } from '@/domain/bridge/appMessage';
import { joinDetails } from '@/domain/text/formatText';
import { formatShortDeadline, isOverdue } from '@/domain/todos/deadline';
import { TODO_TYPE_LABELS } from '@/domain/todos/todo';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

import { usePane } from './PaneContext';
import { useNoteSummary } from './useNoteDetails';

/** Returns the tags of the open note's linked checkboxes. */
export function useTodoTags(): TodoTag[] {
  const noteId = useNoteSummary(usePane().noteKey)?.id;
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
