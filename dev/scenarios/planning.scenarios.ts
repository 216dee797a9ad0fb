import { updateTodo } from '@/database/todos';
import { analyzeBrief } from '@/domain/brief-analysis/analyzeBrief';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { runToCompletion } from '@/domain/computation';
import { acceptPlan } from '@/use-cases/planning/acceptPlan';
import { editPlanSteps } from '@/use-cases/planning/editPlan';
import { proposePlan } from '@/use-cases/planning/proposePlan';

import { findNoteKey, seedMidTerm } from './midTerm';
import { ESSAY_BRIEF } from './sampleBriefs';
import type { ScenarioContext, ScenarioMap } from './scenario';

const ESSAY_TODO_ID = 'todo-essay';

/** A mid-term student whose essay has a plan. It does not grant Plus. */
export async function seedAcceptedPlan(
  context: ScenarioContext,
  completedStepCount = 1,
): Promise<void> {
  await seedMidTerm(context);
  const now = context.services.clock.getCurrentTime();
  const analysis = runToCompletion(
    analyzeBrief(ESSAY_BRIEF, { today: toCalendarDate(now), isMonthFirst: false }),
  );
  const proposal = await proposePlan(context, {
    todoId: ESSAY_TODO_ID,
    title: analysis.title,
    moduleId: (await findNoteKey(context, 'ECON201')).moduleId,
    dueDate: '2027-02-24',
    briefText: ESSAY_BRIEF,
    analysis,
    outline: analysis.outline,
  });
  const planId = await acceptPlan(context, proposal);
  for (const { id: stepId } of proposal.steps.slice(0, completedStepCount)) {
    await editPlanSteps(context, planId, { type: 'setState', stepId, state: 'done', now });
  }
}

export const scenarios: ScenarioMap = {
  'plan-accepted': seedAcceptedPlan,
  'plan-behind': async (context) => {
    await seedAcceptedPlan(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 10, 10, 24));
  },
  'plan-deadline-passed': async (context) => {
    await seedAcceptedPlan(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 25, 10, 24));
  },
  'plan-steps-completed': (context) => seedAcceptedPlan(context, Infinity),
  'plan-deadline-moved': async (context) => {
    await seedAcceptedPlan(context);
    await updateTodo(context.database, ESSAY_TODO_ID, { dueDate: '2027-03-10' });
  },
};
