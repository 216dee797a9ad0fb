import BellIcon from 'lucide-react-native/icons/bell';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/EmptyState';

interface TodosEmptyStateProps {
  isFiltered: boolean;
  hasCompletedItems: boolean;
  onAdd: () => void;
  onClearFilter: () => void;
}

export function TodosEmptyState({
  isFiltered,
  hasCompletedItems,
  onAdd,
  onClearFilter,
}: TodosEmptyStateProps): ReactElement {
  const addAction = { label: 'Add a to-do', onPress: onAdd };

  if (isFiltered) {
    return (
      <EmptyState
        icons={[BookOpenIcon, ListFilterIcon, CircleCheckIcon]}
        title="Nothing left here"
        message="No open to-dos match this filter."
        action={{ label: 'Show everything', onPress: onClearFilter }}
      />
    );
  }
  if (hasCompletedItems) {
    return (
      <EmptyState
        icons={[CoffeeIcon, CheckCheckIcon, SparklesIcon]}
        tone="green"
        title="All done"
        message="You’ve ticked off everything."
        action={addAction}
      />
    );
  }
  return (
    <EmptyState
      icons={[BookOpenIcon, CircleCheckIcon, BellIcon]}
      title="Nothing to do"
      message="Add an essay, a reading or a small task and you’ll be reminded in good time."
      action={addAction}
    />
  );
}
