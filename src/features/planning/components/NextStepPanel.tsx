import CheckIcon from 'lucide-react-native/icons/check';
import PinIcon from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { ModuleCaption } from '@/ui/ModuleCaption';
import { Section } from '@/ui/Section';
import { showToast } from '@/ui/showToast';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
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

  function completeStep(): void {
    actions.setState(step, 'done');
    showToast({
      message: 'Step done',
      icon: CheckIcon,
      hapticKind: 'success',
      actions: [{ label: 'Undo', onPress: () => actions.setState(step, step.state) }],
    });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          accessibilityLabel={`${step.title}, ${plan.title}`}
          accessibilityHint="Opens the plan"
          style={styles.labels}
          onPress={() => openPlan(plan.id)}
        >
          <ModuleCaption module={plan.module} detail={plan.title} />
          <Text variant="headline">{step.title}</Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon={PinIcon}
          color="secondaryText"
          accessibilityLabel={isNextStepPinned ? 'Unpin next step' : 'Pin next step'}
          isSelected={isNextStepPinned}
          onPress={() => updateSettings({ isNextStepPinned: !isNextStepPinned })}
        />
      </View>
      {substep && (
        <SubstepRow
          isGuarded
          substep={substep}
          isFirst={substepIndex === 0}
          onToggle={() => actions.toggleSubstep(step, substepIndex)}
        />
      )}
      <PlanProgressBar plan={plan} />
      <View style={styles.buttons}>
        <Button
          isGuarded
          label={substep ? 'Whole step done' : 'Done'}
          style={styles.doneButton}
          onPress={completeStep}
        />
        {step.substeps.length === 0 && (
          <Button
            variant="tinted"
            label="Make it smaller"
            style={styles.splitButton}
            onPress={() => actions.splitStep(step)}
          />
        )}
      </View>
    </Card>
  );
}

/** The next planned step. Renders nothing, `style` included, when no step is left. */
export function NextStepPanel({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const nextStep = useDatabaseQuery(nextStepQuery);
  if (!nextStep) return null;

  return (
    <View style={style}>
      <Section title="Next step">
        <NextStepCard {...nextStep} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labels: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  doneButton: { flexGrow: 3 },
  splitButton: { flexGrow: 1 },
});
