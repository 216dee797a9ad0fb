import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { type CalendarDate, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate, type Week } from '@/domain/calendar/week';
import type { StepEdit } from '@/domain/plans/editSteps';
import { formatMinutes, type PlanStep, sumMinutes } from '@/domain/plans/plan';
import { findOverload, groupStepsByWeek, listWeekOptions } from '@/domain/plans/planWeeks';
import { joinDetails } from '@/domain/text/formatText';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useServices } from '@/services/ServicesContext';
import type { ToneName } from '@/theme/colors';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { StepEditorSheet } from './StepEditorSheet';
import { StepMenuSheet } from './StepMenuSheet';
import { StepRow } from './StepRow';
import { useStepActions } from '../../hooks/useStepActions';

interface StepListProps {
  steps: readonly PlanStep[];
  weeks: readonly Week[];
  dueDate: CalendarDate;
  /** The steps of a proposal have no states. */
  isAccepted: boolean;
  /** The module's colour. */
  tone?: ToneName;
  onEdit: (edit: StepEdit) => void;
}

type OpenSheet = { name: 'menu' | 'editor'; step: PlanStep } | { name: 'newStep' } | null;

const NEW_STEP_MINUTES = 60;

/** The steps of a proposal or a plan by week, with every way to change them. */
export function StepList({
  steps,
  weeks,
  dueDate,
  isAccepted,
  tone,
  onEdit,
}: StepListProps): ReactElement {
  const { idGenerator } = useServices();
  const { requirePlus } = useEntitlement();
  const { formatDateRange } = useDateFormatter();
  const { isLargeText } = useWindowLayout();
  const today = useToday();
  const actions = useStepActions(onEdit);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setSheet(null);
  const weekOptions = listWeekOptions(weeks, today, dueDate);
  const formatWeekDates = (week: Week): string =>
    formatDateRange(parseCalendarDate(week.startDate), parseCalendarDate(getWeekEndDate(week)));

  return (
    <>
      {groupStepsByWeek(steps, weeks).map(({ week, steps: weekSteps }) => (
        <Section
          key={week.id}
          title={week.label}
          detail={joinDetails([
            !isLargeText && formatWeekDates(week),
            formatMinutes(sumMinutes(weekSteps)),
            findOverload({ week, steps: weekSteps }, today) && 'won’t fit',
          ])}
        >
          <ListGroup>
            {weekSteps.map((step) => (
              <SwipeToDelete
                key={step.id}
                onDelete={() => actions.deleteStep(step, steps.indexOf(step))}
              >
                <StepRow
                  step={step}
                  tone={tone}
                  isAccepted={isAccepted}
                  actions={actions}
                  onOpenMenu={() => setSheet({ name: 'menu', step })}
                />
              </SwipeToDelete>
            ))}
          </ListGroup>
        </Section>
      ))}
      <Button
        variant="tinted"
        icon={PlusIcon}
        label="Add a step"
        onPress={() => requirePlus(() => setSheet({ name: 'newStep' }))}
      />

      {sheet?.name === 'menu' && (
        <StepMenuSheet
          step={sheet.step}
          steps={steps}
          isAccepted={isAccepted}
          actions={actions}
          onOpenEditor={() => requirePlus(() => setSheet({ ...sheet, name: 'editor' }))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'editor' && (
        <StepEditorSheet
          title="Edit step"
          initialInput={sheet.step}
          weekOptions={weekOptions}
          onSave={(input) => onEdit({ type: 'update', stepId: sheet.step.id, input })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'newStep' && (
        <StepEditorSheet
          title="New step"
          initialInput={{
            title: '',
            estimatedMinutes: NEW_STEP_MINUTES,
            dueDate: weekOptions[0]?.stepDueDate ?? today,
          }}
          weekOptions={weekOptions}
          onSave={(input) => onEdit({ type: 'add', stepId: idGenerator.createId(), input })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
