import { type ReactElement, useCallback, useState } from 'react';

import { collapseByWeek, type WeekRow } from '@/domain/todos/collapseByWeek';
import {
  collapseMissedOccurrences,
  type MissedOccurrences,
} from '@/domain/todos/collapseMissedOccurrences';
import { collapseOverdueSteps, type OverdueSteps } from '@/domain/todos/collapseOverdueSteps';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { useShownAt } from '@/hooks/useShownAt';
import { DisclosureRow } from '@/ui/DisclosureRow';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

import { MissedOccurrencesRow } from './MissedOccurrencesRow';
import { OverdueStepsRow } from './OverdueStepsRow';
import { TodoRow } from './TodoRow';
import { useTodoRowActions } from './useTodoRowActions';

type Row = TodoListItem | WeekRow | OverdueSteps | MissedOccurrences;

interface TodoRows {
  /** Replaces runs of related `items` with one row each. */
  collapseItems: (items: readonly TodoListItem[], isGroupedByWeek?: boolean) => readonly Row[];
  renderRow: (row: Row) => ReactElement;
  /** The sheets that the rows open, which the list must render. */
  sheets: ReactElement;
}

export function useTodoRows(): TodoRows {
  const { actions, sheets } = useTodoRowActions();
  const today = useToday();
  const shownAt = useShownAt();
  const weeks = useWeeks();
  const formatter = useDateFormatter();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  const collapseItems = useCallback<TodoRows['collapseItems']>(
    (items, isGroupedByWeek) => {
      if (isGroupedByWeek) return collapseByWeek(items, { weeks, expandedIds, formatter });
      const rows = collapseOverdueSteps(items, today);
      return collapseMissedOccurrences(rows, { today, shownAt, expandedIds });
    },
    [today, shownAt, weeks, formatter, expandedIds],
  );

  function toggleRow({ id, isExpanded }: WeekRow | MissedOccurrences): void {
    setExpandedIds((ids) => (isExpanded ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case 'overdueSteps':
        return <OverdueStepsRow item={row} />;
      case 'missedOccurrences':
        return <MissedOccurrencesRow item={row} onToggle={() => toggleRow(row)} />;
      case 'week':
        return (
          <DisclosureRow
            title={row.title}
            summary={row.summary}
            value={`${row.openCount} due`}
            isExpanded={row.isExpanded}
            onPress={() => toggleRow(row)}
          />
        );
      default:
        return <TodoRow item={row} actions={actions} />;
    }
  }

  return { collapseItems, renderRow, sheets };
}
