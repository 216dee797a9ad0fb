import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { type PlanBrief, planBriefQuery } from '@/database/plans';
import type { BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';
import { updatePlanOutline } from '@/use-cases/planning/updatePlanOutline';

import { PartsEditor } from './components/parts/PartsEditor';
import { useBriefAnalysis } from './hooks/useBriefAnalysis';

function PlanPartsForm({
  planId,
  planBrief,
  brief,
}: {
  planId: string;
  planBrief: PlanBrief;
  brief: BriefAnalysis;
}): ReactElement {
  const { goBack } = useAppNavigation();
  const [changes, setChanges] = useState<Partial<PlanBrief>>({});
  const [isSaved, setIsSaved] = useState(false);
  const updateAction = useAction(updatePlanOutline, { onSuccess: () => setIsSaved(true) });
  const { outline, deadline } = { ...planBrief, ...changes };

  // Navigation waits for the render that releases the guard below.
  const closeScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  function saveChanges(): void {
    const { dueDate, dueAt } = deadline;
    if (dueDate !== null)
      updateAction.run(planId, { brief, outline, deadline: { dueDate, dueAt } });
  }

  return (
    <>
      <PartsEditor
        lines={brief.lines}
        outline={outline}
        deadline={deadline}
        description="Steps that you’ve started or finished stay in the plan."
        submitLabel="Update the plan"
        isSubmitting={updateAction.isPending}
        onChangeOutline={(newOutline) => setChanges({ ...changes, outline: newOutline })}
        onChangeDeadline={(newDeadline) => setChanges({ ...changes, deadline: newDeadline })}
        onSubmit={saveChanges}
      />
      <UnsavedChangesGuard hasUnsavedChanges={!isSaved && Object.keys(changes).length > 0} />
    </>
  );
}

/** "What are the parts?" for an accepted plan. */
export function PlanPartsScreen({ route }: ScreenProps<'PlanParts'>): ReactElement {
  const { planId } = route.params;
  const planBrief = useDatabaseQuery(planBriefQuery, planId);
  const brief = useBriefAnalysis(planBrief?.briefText ?? null);
  if (planBrief && brief)
    return <PlanPartsForm planId={planId} planBrief={planBrief} brief={brief} />;
  return (
    <ScrollScreen topBar={<TopBar />}>
      <LoadingState label="Loading the brief" />
    </ScrollScreen>
  );
}
