import ListTreeIcon from 'lucide-react-native/icons/list-tree';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import type { MenuItem } from '@/ui/MenuSheet';

/** Returns "Open plan" for an item that has one, "Break it down" for other assignments, or null. */
export function usePlanMenuItem({
  id,
  type,
  planId,
}: Pick<TodoListItem, 'id' | 'type' | 'planId'>): MenuItem | null {
  const { openPlan, openBriefInput } = usePlanNavigation();
  if (planId !== null)
    return { title: 'Open plan', icon: ListTreeIcon, onPress: () => openPlan(planId) };
  if (type !== 'assignment') return null;
  return { title: 'Break it down', icon: ListTreeIcon, onPress: () => openBriefInput(id) };
}
