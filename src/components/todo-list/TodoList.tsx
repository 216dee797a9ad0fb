import { type ReactElement, useState } from 'react';

import { collapseOverdueSteps } from '@/domain/todos/collapseOverdueSteps';
import { sortTodoItems } from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useShownAt } from '@/hooks/useShownAt';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { useToday } from '@/ui/TimeProvider';

import { OverdueStepsRow } from './OverdueStepsRow';
import { TodoRow } from './TodoRow';
import { useTodoRowActions } from './useTodoRowActions';

const PAGE_SIZE = 12;

interface TodoListProps {
  items: readonly TodoListItem[];
  /** Shown when `items` is empty. */
  emptyRow?: ReactElement;
}

/** A card of to-dos within another screen's scroll view. It is not virtualized, so it is paged. */
export function TodoList({ items, emptyRow }: TodoListProps): ReactElement {
  const { actions, sheets } = useTodoRowActions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = collapseOverdueSteps(sortTodoItems(items, useShownAt()), useToday());
  const visibleItems = rows.slice(0, visibleCount);
  const hiddenCount = rows.length - visibleItems.length;

  return (
    <>
      <ListGroup>
        {items.length === 0 && emptyRow}
        {visibleItems.map((item) =>
          item.kind === 'overdueSteps' ? (
            <OverdueStepsRow key={item.id} item={item} />
          ) : (
            <TodoRow key={item.id} item={item} actions={actions} />
          ),
        )}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={`Show more (${hiddenCount})`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
      {sheets}
    </>
  );
}
