import CheckIcon from 'lucide-react-native/icons/check';
import CornerDownRightIcon from 'lucide-react-native/icons/corner-down-right';
import PinIcon from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { GuardedTouchable } from '@/ui/GuardedTouchable';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ModuleCaption } from '@/ui/ModuleCaption';
import { Section } from '@/ui/Section';
import { showToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { editPlanSteps } from '@/use-cases/planning/editPlan';
import { type NextStep, nextStepQuery } from '@/use-cases/planning/loadNextStep';

import { PlanProgressBar } from './PlanProgressBar';
import { SubstepRow } from './steps/SubstepRow';
import { useStepActions } from '../hooks/useStepActions';

function NextStepCard({ plan, step }: NextStep): ReactElement {
  const { openPlan } = usePlanNavigation();
  const { isNextStepPinned } = useSettings();
  const updateSettings = useUpdateSettings();
  const editAction = useAction(editPlanSteps);
  const actions = useStepActions((edit) => editAction.run(plan.id, edit));
  const substepIndex = step.substeps.findIndex(({ isCompleted }) => !isCompleted);
  const substep = step.substeps[substepIndex];
  const doneLabel = substep ? 'Whole step done' : 'Done';
  const isSplit = step.substeps.length > 0;
  // At large text, the label "First move" would fill the pinned row.
  const isCompact = useWindowLayout().isLargeText && isNextStepPinned;

  function completeStep(): void {
    actions.setState(step, 'done');
    showToast({
      message: 'Step done',
      icon: CheckIcon,
      hapticKind: 'success',
      actions: [{ label: 'Undo', onPress: () => actions.setState(step, step.state) }],
    });
  }

  const titleButtonProps = {
    accessibilityLabel: `${step.title}, ${plan.title}`,
    accessibilityHint: 'Opens the plan',
    style: styles.labels,
    onPress: () => openPlan(plan.id),
  };
  const pinButton = (
    <IconButton
      variant="plain"
      icon={PinIcon}
      color="secondaryText"
      accessibilityLabel={isNextStepPinned ? 'Unpin next step' : 'Pin next step'}
      isSelected={isNextStepPinned}
      onPress={() => updateSettings({ isNextStepPinned: !isNextStepPinned })}
    />
  );
  const substepRow = substep && (
    <SubstepRow
      isGuarded
      substep={substep}
      isFirst={substepIndex === 0 && !isCompact}
      tone={plan.module?.color}
      lineCount={isNextStepPinned ? 2 : undefined}
      onToggle={() => actions.toggleSubstep(step, substepIndex)}
    />
  );

  // A pinned card covers the list behind it, so its height is bounded at any text size.
  if (isNextStepPinned) {
    return (
      <Card isPadded={false}>
        <View style={styles.pinnedContent}>
          <View style={styles.pinnedRow}>
            <Touchable {...titleButtonProps}>
              <Text variant="headline" numberOfLines={isCompact ? 1 : 2}>
                {step.title}
              </Text>
            </Touchable>
            {pinButton}
          </View>
          {substepRow}
          <View style={styles.pinnedRow}>
            <View style={styles.labels}>
              <PlanProgressBar plan={plan} />
            </View>
            {!isSplit && (
              <IconButton
                variant="plain"
                icon={CornerDownRightIcon}
                color="accent"
                accessibilityLabel="Make it smaller"
                onPress={() => actions.splitStep(step)}
              />
            )}
            <GuardedTouchable
              accessibilityLabel={doneLabel}
              style={styles.doneIcon}
              onPress={completeStep}
            >
              <Icon icon={CheckIcon} color="accent" size={24} />
            </GuardedTouchable>
          </View>
        </View>
      </Card>
    );
  }

  return (
    <Section title="Next step">
      <Card>
        <View style={styles.header}>
          <Touchable {...titleButtonProps}>
            <ModuleCaption module={plan.module} detail={plan.title} />
            <Text variant="headline">{step.title}</Text>
          </Touchable>
          {pinButton}
        </View>
        {substepRow}
        <PlanProgressBar plan={plan} />
        <View style={styles.buttons}>
          <Button isGuarded label={doneLabel} style={styles.doneButton} onPress={completeStep} />
          {!isSplit && (
            <Button
              variant="tinted"
              label="Make it smaller"
              style={styles.splitButton}
              onPress={() => actions.splitStep(step)}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

/** The next planned step. Renders nothing, `style` included, when no step is left. */
export function NextStepPanel({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const nextStep = useDatabaseQuery(nextStepQuery);
  if (!nextStep) return null;

  return (
    <View style={style}>
      <NextStepCard {...nextStep} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labels: { flex: 1, gap: 2, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pinnedContent: { paddingVertical: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  pinnedRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  doneIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  doneButton: { flexGrow: 3 },
  splitButton: { flexGrow: 1 },
});
