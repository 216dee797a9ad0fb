import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text/formatText';
import type { MissedOccurrences } from '@/domain/todos/collapseMissedOccurrences';
import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import { deleteTodos, restoreTodos } from '@/use-cases/todos/editTodos';

import { OverdueSummaryRow } from './OverdueSummaryRow';

interface MissedOccurrencesRowProps {
  item: MissedOccurrences;
  onToggle: () => void;
}

export function MissedOccurrencesRow({ item, onToggle }: MissedOccurrencesRowProps): ReactElement {
  const { title, module, openTodoIds, isExpanded } = item;
  const restoreAction = useAction(restoreTodos);
  const deleteAction = useAction(deleteTodos, {
    onSuccess: (_, [todoIds]) =>
      showUndoToast(`${formatCount(todoIds.length, 'missed to-do')} cleared`, () =>
        restoreAction.run(todoIds),
      ),
  });
  const hasOpenTodos = openTodoIds.length > 0;
  const clearButton = {
    label: 'Clear',
    accessibilityLabel: `Clear ${openTodoIds.length} missed: ${title}`,
    isLoading: deleteAction.isPending,
    onPress: () => deleteAction.run(openTodoIds),
  };

  return (
    <OverdueSummaryRow
      icon={isExpanded ? ChevronDownIcon : ChevronRightIcon}
      title={title}
      moduleTitle={module?.title}
      summary={hasOpenTodos ? `${openTodoIds.length}\u00a0missed` : 'All done'}
      aria-expanded={isExpanded}
      action={hasOpenTodos ? clearButton : undefined}
      onPress={onToggle}
    />
  );
}
