import FileTextIcon from 'lucide-react-native/icons/file-text';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { planQuery } from '@/database/plans';
import type { Plan } from '@/domain/plans/plan';
import { getScheduleStatus } from '@/domain/plans/scheduleStatus';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useEntitlement } from '@/hooks/useEntitlement';
import { SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { Footnote } from '@/ui/Footnote';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useToday } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { editPlanSteps, reschedulePlan } from '@/use-cases/planning/editPlan';
import { setTodoCompleted } from '@/use-cases/todos/setTodoCompleted';

import { HolidaySwitch } from './components/HolidaySwitch';
import { PlanDeadlineSheet } from './components/PlanDeadlineSheet';
import { PlanHeader } from './components/PlanHeader';
import { PlanMenuButton } from './components/PlanMenuButton';
import { PlanProgressBar } from './components/PlanProgressBar';
import { ScheduleBanner } from './components/ScheduleBanner';
import { StepList } from './components/steps/StepList';

function PlanDetails({ plan }: { plan: Plan }): ReactElement {
  const { id: planId, steps, dueDate, includesHolidays } = plan;
  const today = useToday();
  const weeks = useWeeks();
  const { isPlus, requirePlus } = useEntitlement();
  const editAction = useAction(editPlanSteps);
  const rescheduleAction = useAction(reschedulePlan);
  const completeAction = useAction(setTodoCompleted);
  const [isChangingDeadline, setIsChangingDeadline] = useState(false);
  const changeDeadline = (): void => setIsChangingDeadline(true);
  const rescheduleSteps = (): void => requirePlus(() => rescheduleAction.run(planId));

  return (
    <ScrollScreen
      compactTitle={plan.title}
      topBar={
        <TopBar>
          <PlanMenuButton
            planId={planId}
            onReschedule={rescheduleSteps}
            onChangeDeadline={changeDeadline}
          />
        </TopBar>
      }
    >
      <PlanHeader {...plan} />
      {steps.length > 0 && (
        <>
          <View style={styles.progress}>
            <PlanProgressBar plan={plan} />
          </View>
          <ScheduleBanner
            status={getScheduleStatus(plan, weeks, today)}
            onReschedule={rescheduleSteps}
            onChangeDeadline={changeDeadline}
            onComplete={() => completeAction.run(plan.todoId, true)}
          />
        </>
      )}
      <StepList
        isAccepted
        tone={plan.module?.color}
        steps={steps}
        weeks={weeks}
        dueDate={dueDate}
        onEdit={(edit) => editAction.run(planId, edit)}
      />
      {isPlus ? (
        <HolidaySwitch
          options={{ weeks, today, dueDate, includesHolidays }}
          onChange={(isOn) => rescheduleAction.run(planId, { includesHolidays: isOn })}
        />
      ) : (
        <Footnote>You can still tick off these steps. Changing them needs Plus.</Footnote>
      )}
      {isChangingDeadline && (
        <PlanDeadlineSheet plan={plan} onClose={() => setIsChangingDeadline(false)} />
      )}
    </ScrollScreen>
  );
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { planId } = route.params;
  const { goBack } = useAppNavigation();
  const plan = useDatabaseQuery(planQuery, planId);
  if (plan) return <PlanDetails plan={plan} />;

  return (
    <ScrollScreen topBar={<TopBar />}>
      {plan === null && (
        <EmptyState
          icons={[FileTextIcon, ListChecksIcon, TrashIcon]}
          title="This plan was deleted"
          message="Recently deleted, in Settings, keeps it for 30 days."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: SPACING.xs } });
