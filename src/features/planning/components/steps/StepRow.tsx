import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStepSize, type PlanStep } from '@/domain/plans/plan';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Checkbox, CHECKBOX_LABEL_PADDING } from '@/ui/Checkbox';
import { GuardedTouchable } from '@/ui/GuardedTouchable';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/TimeProvider';

import { StepDetails } from './StepDetails';
import { SubstepRow } from './SubstepRow';
import type { StepActions } from '../../hooks/useStepActions';

interface StepRowProps {
  step: PlanStep;
  isAccepted: boolean;
  tone?: ToneName;
  actions: StepActions;
  onOpenMenu: () => void;
}

export function StepRow({
  step,
  isAccepted,
  tone,
  actions,
  onOpenMenu,
}: StepRowProps): ReactElement {
  const today = useToday();
  const isDone = step.state === 'done';
  const isOverdue = !isDone && step.dueDate < today;
  const statusLabel = joinDetails([isOverdue && 'Overdue', step.state === 'doing' && 'Doing']);
  const size = formatStepSize(step);

  return (
    <View>
      <View style={[styles.row, isAccepted && styles.rowWithCheckbox]}>
        {isAccepted && (
          <Checkbox
            accessibilityLabel={step.title}
            tone={tone}
            isChecked={isDone}
            onChange={(isChecked) => actions.setState(step, isChecked ? 'done' : 'todo')}
          />
        )}
        <GuardedTouchable
          accessibilityLabel={`${step.title}, ${joinDetails([statusLabel, size])}`}
          accessibilityHint="Shows options for this step"
          style={styles.button}
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
        >
          <View style={styles.labels}>
            <Text color={isDone ? 'secondaryText' : 'text'}>{step.title}</Text>
            <Text variant="caption" color="secondaryText">
              {statusLabel !== '' && (
                <Text variant="caption" weight={600} color={isOverdue ? 'danger' : 'accent'}>
                  {`${statusLabel} · `}
                </Text>
              )}
              {preventDetailBreaks(size)}
            </Text>
          </View>
          <Icon icon={EllipsisIcon} color="secondaryText" size={20} />
        </GuardedTouchable>
      </View>
      {!isDone && step.details.length > 0 && (
        <View style={[styles.substeps, isAccepted && styles.detailsUnderCheckbox]}>
          <StepDetails details={step.details} />
        </View>
      )}
      {!isDone && step.substeps.length > 0 && (
        <View style={[styles.substeps, isAccepted && styles.substepsUnderCheckbox]}>
          {step.substeps.map((substep, index) => (
            <SubstepRow
              key={substep.title}
              tone={tone}
              substep={substep}
              isFirst={index === 0}
              onToggle={isAccepted ? () => actions.toggleSubstep(step, index) : undefined}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  rowWithCheckbox: { paddingLeft: SPACING.xs },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: CHECKBOX_LABEL_PADDING,
    paddingRight: SPACING.lg,
  },
  labels: { flex: 1 },
  substeps: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  detailsUnderCheckbox: { paddingLeft: MIN_TOUCH_SIZE + SPACING.xs },
  substepsUnderCheckbox: { paddingLeft: MIN_TOUCH_SIZE - SPACING.xs },
});
