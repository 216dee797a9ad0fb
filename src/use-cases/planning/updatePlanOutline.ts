import { insertDeletedStep } from '@/database/deletedPlanSteps';
import { findPlanBrief, listSteps, replaceSteps, updatePlan } from '@/database/plans';
import { updateTodo } from '@/database/todos';
import { type BriefContent, composeSteps } from '@/domain/brief-analysis/steps/composeSteps';
import { createPlanStep } from '@/domain/plans/editSteps';
import { mergeSteps } from '@/domain/plans/mergeSteps';
import type { WorkOutline } from '@/domain/plans/plan';
import type { DatedDeadline } from '@/domain/todos/todo';

import type { AppContext } from '../AppContext';
import { rescheduleSteps } from './editPlan';

interface OutlineChanges {
  brief: BriefContent;
  outline: WorkOutline;
  deadline: DatedDeadline;
}

/** Changes an accepted plan's parts, keeping its progress. Removed steps go to Recently deleted. */
export function updatePlanOutline(
  { database, services }: AppContext,
  planId: string,
  { brief, outline, deadline }: OutlineChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedBrief = await findPlanBrief(transaction, planId);
    if (!storedBrief) throw new Error(`No plan has planId=${planId}`);
    const steps = await listSteps(transaction, planId);
    const mergedSteps = mergeSteps(
      steps,
      {
        oldDrafts: composeSteps(brief, storedBrief.outline),
        newDrafts: composeSteps(brief, outline),
      },
      (draft) => createPlanStep(draft, services.idGenerator.createId(), deadline.dueDate),
    );

    const keptIds = new Set(mergedSteps.map(({ id }) => id));
    for (const step of steps.filter(({ id }) => !keptIds.has(id))) {
      await insertDeletedStep(transaction, step.id, services.clock.getCurrentTime());
    }
    await replaceSteps(transaction, planId, mergedSteps);
    await updatePlan(transaction, planId, outline);
    await updateTodo(transaction, storedBrief.todoId, deadline);
    await rescheduleSteps(transaction, services, planId);
  });
}
