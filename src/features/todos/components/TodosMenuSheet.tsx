import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import InboxIcon from 'lucide-react-native/icons/inbox';
import ListTreeIcon from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';

import type { TodoFilter } from '@/domain/todos/groupTodos';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { MenuSheet } from '@/ui/MenuSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Tag } from '@/ui/Tag';

interface TodosMenuSheetProps {
  /** Applies to the completed to-dos too. */
  filter: TodoFilter;
  onClose: () => void;
}

export function TodosMenuSheet({ filter, onClose }: TodosMenuSheetProps): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { openBriefInput } = usePlanNavigation();
  const { isPlus } = useEntitlement();

  return (
    <MenuSheet
      title="To-dos"
      items={[
        {
          title: 'Completed',
          icon: CheckCheckIcon,
          onPress: () => navigateTo('CompletedTodos', filter),
        },
        {
          title: 'Course site',
          subtitle: 'Deadlines from Canvas, Moodle and more',
          icon: InboxIcon,
          onPress: () => navigateTo('DeadlineSources'),
        },
        {
          title: 'Break it down',
          subtitle: 'Turn an assignment brief into steps',
          icon: ListTreeIcon,
          accessory: isPlus ? undefined : <Tag label="Plus" />,
          onPress: () => openBriefInput(),
        },
      ]}
      onClose={onClose}
    />
  );
}
