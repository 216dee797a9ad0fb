import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/domain/plans/plan';
import { SPACING } from '@/theme/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

/** `plan` must have at least one step. */
export function PlanProgressBar({ plan }: { plan: Plan }): ReactElement {
  const { steps, module } = plan;
  const completedStepCount = steps.filter(({ state }) => state === 'done').length;

  return (
    <View style={styles.row}>
      <ProgressBar
        accessibilityLabel="Plan progress"
        fraction={completedStepCount / steps.length}
        tone={module?.color}
        style={styles.bar}
      />
      <Text variant="caption" color="secondaryText">
        {completedStepCount} of {steps.length} done
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
