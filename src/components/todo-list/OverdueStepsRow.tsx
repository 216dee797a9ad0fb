import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text/formatText';
import type { OverdueSteps } from '@/domain/todos/collapseOverdueSteps';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { showToast } from '@/ui/showToast';
import { reschedulePlan } from '@/use-cases/planning/editPlan';

import { OverdueSummaryRow } from './OverdueSummaryRow';

export function OverdueStepsRow({ item }: { item: OverdueSteps }): ReactElement {
  const { id: planId, assignmentTitle, stepCount } = item;
  const { openPlan } = usePlanNavigation();
  const { requirePlus } = useEntitlement();
  const rescheduleAction = useAction(reschedulePlan, {
    onSuccess: () =>
      showToast({ message: 'Steps spread over the time left', icon: CalendarClockIcon }),
  });

  return (
    <OverdueSummaryRow
      icon={CalendarClockIcon}
      title={assignmentTitle}
      summary={`${formatCount(stepCount, 'step')} overdue`}
      accessibilityHint="Opens the plan"
      onPress={() => openPlan(planId)}
      action={{
        label: 'Spread',
        accessibilityLabel: `Spread the steps of ${assignmentTitle}`,
        isLoading: rescheduleAction.isPending,
        onPress: () => requirePlus(() => rescheduleAction.run(planId)),
      }}
    />
  );
}
