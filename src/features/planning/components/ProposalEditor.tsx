import { type ReactElement, useState } from 'react';

import { applyStepEdit, type StepEdit } from '@/domain/plans/editSteps';
import { getScheduleStatus } from '@/domain/plans/scheduleStatus';
import { getFirstWorkDate, scheduleSteps } from '@/domain/plans/scheduleSteps';
import { formatCount } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { Button } from '@/ui/Button';
import { DiscardChangesSheet } from '@/ui/DiscardChangesSheet';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useNow, useToday } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { useBackHandler } from '@/ui/useBackHandler';
import type { PlanProposal } from '@/use-cases/planning/proposePlan';

import { HolidaySwitch } from './HolidaySwitch';
import { InterimDeadlineList } from './InterimDeadlineList';
import { PlanHeader } from './PlanHeader';
import { ScheduleBanner } from './ScheduleBanner';
import { StepList } from './steps/StepList';
import { useAcceptPlan } from '../hooks/useAcceptPlan';

interface ProposalEditorProps {
  initialProposal: PlanProposal;
  onAccept: (planId: string) => void;
  onBack: () => void;
}

export function ProposalEditor({
  initialProposal,
  onAccept,
  onBack,
}: ProposalEditorProps): ReactElement {
  const today = useToday();
  const [proposal, setProposal] = useState(initialProposal);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const acceptAction = useAcceptPlan(onAccept);
  const { title, outline, dueDate, steps, weeks, includesHolidays } = proposal;
  const module = useModules().find(({ id }) => id === proposal.moduleId) ?? null;
  const scheduleOptions = {
    weeks,
    today: getFirstWorkDate(useNow(), dueDate),
    dueDate,
    includesHolidays,
  };

  function requestBack(): void {
    if (proposal === initialProposal) onBack();
    else setIsConfirmingBack(true);
  }
  useBackHandler(true, requestBack);

  function editSteps(edit: StepEdit): void {
    setProposal((current) => ({ ...current, steps: applyStepEdit(current.steps, edit) }));
  }

  function rescheduleSteps(isOn: boolean): void {
    const options = { ...scheduleOptions, includesHolidays: isOn };
    setProposal({ ...proposal, includesHolidays: isOn, steps: scheduleSteps(steps, options) });
  }

  return (
    <ScrollScreen
      compactTitle={title}
      hasFooterBorder
      topBar={<TopBar onBack={requestBack} />}
      footer={
        <Button
          isGuarded
          label={`Add ${formatCount(steps.length, 'step')} to my weeks`}
          isDisabled={steps.length === 0}
          isLoading={acceptAction.isPending}
          onPress={() => acceptAction.run(proposal)}
        />
      }
    >
      <PlanHeader title={title} module={module} wordCount={outline.wordCount} dueDate={dueDate} />
      {steps.length > 0 && (
        <ScheduleBanner
          status={getScheduleStatus({ steps, dueDate, scheduledDueDate: dueDate }, weeks, today)}
          onReschedule={() => rescheduleSteps(includesHolidays)}
          onChangeDeadline={requestBack}
        />
      )}
      <HolidaySwitch options={scheduleOptions} onChange={rescheduleSteps} />
      <InterimDeadlineList
        offers={proposal.interimDeadlines}
        onChange={(interimDeadlines) => setProposal({ ...proposal, interimDeadlines })}
      />
      <StepList
        steps={steps}
        weeks={weeks}
        dueDate={dueDate}
        isAccepted={false}
        onEdit={editSteps}
      />
      {isConfirmingBack && (
        <DiscardChangesSheet onDiscard={onBack} onClose={() => setIsConfirmingBack(false)} />
      )}
    </ScrollScreen>
  );
}
