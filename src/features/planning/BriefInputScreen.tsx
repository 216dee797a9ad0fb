import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { todoQuery } from '@/database/todos';
import { getSourceText } from '@/domain/brief-analysis/briefForm';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';
import { type PlanProposal, proposePlan } from '@/use-cases/planning/proposePlan';

import { BriefForm } from './components/brief/BriefForm';
import { ProposalEditor } from './components/ProposalEditor';
import { useBriefForm } from './hooks/useBriefForm';

/** "Break it down": the form, then the proposal. Accepting replaces this screen with the plan. */
export function BriefInputScreen({ route }: ScreenProps<'BriefInput'>): ReactElement {
  const { todoId } = route.params;
  const { goBack, navigateTo } = useAppNavigation();
  const todo = useDatabaseQuery(todoQuery, todoId);
  const form = useBriefForm(todo ?? null);
  const [proposal, setProposal] = useState<PlanProposal | null>(null);
  const [acceptedPlanId, setAcceptedPlanId] = useState<string | null>(null);
  const proposeAction = useAction(proposePlan, { onSuccess: setProposal });

  // Navigation waits for the render that releases the guard below.
  const showPlan = useEffectEvent((planId: string) => {
    goBack();
    navigateTo('Plan', { planId });
  });
  useEffect(() => {
    if (acceptedPlanId) showPlan(acceptedPlanId);
  }, [acceptedPlanId]);

  function requestProposal(): void {
    const request = form.submitForm();
    if (request) proposeAction.run(request);
  }

  return (
    <>
      {proposal ? (
        <ProposalEditor
          initialProposal={proposal}
          onAccept={setAcceptedPlanId}
          onBack={() => setProposal(null)}
        />
      ) : (
        <BriefForm form={form} isPlanning={proposeAction.isPending} onSubmit={requestProposal} />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={!acceptedPlanId && getSourceText(form.source) !== ''}
      />
    </>
  );
}
