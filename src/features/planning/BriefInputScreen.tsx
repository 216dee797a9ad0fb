import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { todoQuery } from '@/database/todos';
import { getSourceText } from '@/domain/brief-analysis/briefForm';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { formatCount } from '@/domain/text/formatText';
import { createDeadline, getTimeOfDay } from '@/domain/todos/deadline';
import { type Deadline, NO_DEADLINE } from '@/domain/todos/todo';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';
import { useBackHandler } from '@/ui/useBackHandler';
import { type PlanProposal, proposePlan } from '@/use-cases/planning/proposePlan';

import { BriefForm } from './components/brief/BriefForm';
import { PartsEditor } from './components/parts/PartsEditor';
import { ProposalEditor } from './components/ProposalEditor';
import { useBriefForm } from './hooks/useBriefForm';
import { useOutlineDraft } from './hooks/useOutlineDraft';

const NO_SUGGESTIONS_MESSAGE =
  'No separate parts stood out. Pick your own, or carry on for the usual steps.';

/** "Break it down": the form, the parts, then the proposal. Accepting replaces this screen with the plan. */
export function BriefInputScreen({ route }: ScreenProps<'BriefInput'>): ReactElement {
  const { todoId } = route.params;
  const { goBack, navigateTo } = useAppNavigation();
  const todo = useDatabaseQuery(todoQuery, todoId);
  const form = useBriefForm(todo ?? null);
  const [proposal, setProposal] = useState<PlanProposal | null>(null);
  const [acceptedPlanId, setAcceptedPlanId] = useState<string | null>(null);
  const proposeAction = useAction(proposePlan, { onSuccess: setProposal });
  const { draft, isSuggesting, openDraft, closeDraft, setOutline } = useOutlineDraft();
  useBackHandler(draft !== null && proposal === null, closeDraft);

  // Navigation waits for the render that releases the guard below.
  const showPlan = useEffectEvent((planId: string) => {
    goBack();
    navigateTo('Plan', { planId });
  });
  useEffect(() => {
    if (acceptedPlanId) showPlan(acceptedPlanId);
  }, [acceptedPlanId]);

  function requestParts(): void {
    const request = form.submitForm();
    if (request) openDraft(request.analysis);
  }

  function requestProposal(): void {
    const request = form.submitForm();
    if (request && draft) proposeAction.run({ ...request, outline: draft.outline });
  }

  function setDeadline({ dueDate, dueAt }: Deadline): void {
    form.updateDetails({ dueDate, dueTime: dueAt && getTimeOfDay(dueAt) });
  }

  function renderStage(): ReactElement {
    if (proposal) {
      return (
        <ProposalEditor
          initialProposal={proposal}
          onAccept={setAcceptedPlanId}
          onBack={() => setProposal(null)}
        />
      );
    }
    if (!draft) return <BriefForm form={form} isPlanning={isSuggesting} onSubmit={requestParts} />;

    const { dueDate, dueTime } = form.details;
    const partCount = draft.outline.parts.length;
    return (
      <PartsEditor
        lines={draft.analysis.lines}
        outline={draft.outline}
        deadline={dueDate ? createDeadline(parseCalendarDate(dueDate), dueTime) : NO_DEADLINE}
        description={draft.hasSuggestions ? undefined : NO_SUGGESTIONS_MESSAGE}
        submitLabel={
          partCount > 0 ? `Plan ${formatCount(partCount, 'part')}` : 'Plan without parts'
        }
        isSubmitting={proposeAction.isPending}
        onChangeOutline={setOutline}
        onChangeDeadline={setDeadline}
        onSubmit={requestProposal}
        onBack={closeDraft}
      />
    );
  }

  return (
    <>
      {renderStage()}
      <UnsavedChangesGuard
        hasUnsavedChanges={!acceptedPlanId && getSourceText(form.source) !== ''}
      />
    </>
  );
}
