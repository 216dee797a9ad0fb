import { Fragment, type ReactElement, useState } from 'react';

import { sortTodoItems } from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useShownAt } from '@/hooks/useShownAt';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';

import { useTodoRows } from './useTodoRows';

const PAGE_SIZE = 12;

interface TodoListProps {
  items: readonly TodoListItem[];
  /** Shown when `items` is empty. */
  emptyRow?: ReactElement;
}

/** A card of to-dos within another screen's scroll view. It is not virtualized, so it is paged. */
export function TodoList({ items, emptyRow }: TodoListProps): ReactElement {
  const { collapseItems, renderRow, sheets } = useTodoRows();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = collapseItems(sortTodoItems(items, useShownAt()));
  const visibleRows = rows.slice(0, visibleCount);
  const hiddenCount = rows.length - visibleRows.length;

  return (
    <>
      <ListGroup>
        {items.length === 0 && emptyRow}
        {visibleRows.map((row) => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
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
