import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { IconButton } from '@/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showUndoToast } from '@/ui/showToast';
import { deletePlan, restorePlan } from '@/use-cases/planning/deletePlan';

interface PlanMenuButtonProps {
  planId: string;
  onReschedule: () => void;
  onChangeDeadline: () => void;
}

export function PlanMenuButton({
  planId,
  onReschedule,
  onChangeDeadline,
}: PlanMenuButtonProps): ReactElement {
  const { goBack, navigateTo } = useAppNavigation();
  const { requirePlus } = useEntitlement();
  const [isOpen, setIsOpen] = useState(false);
  const restoreAction = useAction(restorePlan);
  const deleteAction = useAction(deletePlan, {
    onSuccess: () => {
      goBack();
      showUndoToast('Plan deleted', () => restoreAction.run(planId));
    },
  });

  const items: MenuItem[] = [
    {
      title: 'Read the brief',
      icon: FileTextIcon,
      onPress: () => navigateTo('BriefText', { planId }),
    },
    {
      title: 'Change the parts',
      icon: ListChecksIcon,
      onPress: () => requirePlus(() => navigateTo('PlanParts', { planId })),
    },
    { title: 'Change the deadline', icon: CalendarIcon, onPress: onChangeDeadline },
    { title: 'Spread what’s left', icon: CalendarClockIcon, onPress: onReschedule },
    {
      title: 'Delete plan',
      subtitle: 'The assignment and its reminders stay',
      icon: TrashIcon,
      tone: 'danger',
      onPress: () => deleteAction.run(planId),
    },
  ];

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        accessibilityLabel="Plan options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="Plan" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
