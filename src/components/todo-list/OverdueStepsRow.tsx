import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/text/formatText';
import type { OverdueSteps } from '@/domain/todos/collapseOverdueSteps';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { CHECKBOX_LABEL_PADDING } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { showToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { reschedulePlan } from '@/use-cases/planning/editPlan';

export function OverdueStepsRow({ item }: { item: OverdueSteps }): ReactElement {
  const { id: planId, assignmentTitle, stepCount } = item;
  const { openPlan } = usePlanNavigation();
  const { requirePlus } = useEntitlement();
  const rescheduleAction = useAction(reschedulePlan, {
    onSuccess: () =>
      showToast({ message: 'Steps spread over the time left', icon: CalendarClockIcon }),
  });
  const summary = `${formatCount(stepCount, 'step')} overdue`;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${summary}, ${assignmentTitle}`}
        accessibilityHint="Opens the plan"
        style={styles.button}
        onPress={() => openPlan(planId)}
      >
        <View style={styles.icon}>
          <Icon icon={CalendarClockIcon} color="danger" size={22} />
        </View>
        <View style={styles.labels}>
          <Text numberOfLines={2}>{assignmentTitle}</Text>
          <Text variant="caption" color="danger">
            {summary}
          </Text>
        </View>
      </Touchable>
      <Button
        variant="plain"
        label="Spread"
        accessibilityLabel={`Spread the steps of ${assignmentTitle}`}
        isLoading={rescheduleAction.isPending}
        onPress={() => requirePlus(() => rescheduleAction.run(planId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  labels: { flex: 1, paddingVertical: CHECKBOX_LABEL_PADDING },
});
