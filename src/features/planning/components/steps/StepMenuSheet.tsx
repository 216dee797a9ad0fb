import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import CornerDownRightIcon from 'lucide-react-native/icons/corner-down-right';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { canReorderStep } from '@/domain/plans/editSteps';
import type { PlanStep } from '@/domain/plans/plan';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useToday } from '@/ui/TimeProvider';

import type { StepActions } from '../../hooks/useStepActions';

interface StepMenuSheetProps {
  step: PlanStep;
  steps: readonly PlanStep[];
  isAccepted: boolean;
  actions: StepActions;
  onOpenEditor: () => void;
  onClose: () => void;
}

export function StepMenuSheet({
  step,
  steps,
  isAccepted,
  actions,
  onOpenEditor,
  onClose,
}: StepMenuSheetProps): ReactElement {
  const today = useToday();
  const index = steps.findIndex(({ id }) => id === step.id);
  const isSplit = step.substeps.length > 0;
  const isDoing = step.state === 'doing';

  const items: (MenuItem | false)[] = [
    step.state !== 'done' && {
      title: isSplit ? 'Remove the smaller steps' : 'Make it smaller',
      subtitle: isSplit ? undefined : 'Start with a five-minute move',
      icon: CornerDownRightIcon,
      onPress: () => (isSplit ? actions.removeSubsteps(step) : actions.splitStep(step)),
    },
    isAccepted && {
      title: isDoing ? 'Mark as to do' : 'Mark as doing',
      icon: isDoing ? PauseIcon : PlayIcon,
      onPress: () => actions.setState(step, isDoing ? 'todo' : 'doing'),
    },
    { title: 'Edit or change week', icon: PencilIcon, onPress: onOpenEditor },
    canReorderStep(steps, index, -1, today) && {
      title: 'Move up',
      icon: ArrowUpIcon,
      onPress: () => actions.reorderStep(step, -1),
    },
    canReorderStep(steps, index, 1, today) && {
      title: 'Move down',
      icon: ArrowDownIcon,
      onPress: () => actions.reorderStep(step, 1),
    },
    {
      title: 'Delete step',
      icon: TrashIcon,
      tone: 'danger',
      onPress: () => actions.deleteStep(step, index),
    },
  ];

  return (
    <MenuSheet
      title={step.title}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
