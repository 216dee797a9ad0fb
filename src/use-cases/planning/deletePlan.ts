import { deleteAssignmentPlan, findPlanTodoId, updatePlan } from '@/database/plans';

import type { AppContext } from '../AppContext';

/** The assignment and its reminders stay. */
export function deletePlan({ database, services }: AppContext, planId: string): Promise<void> {
  return updatePlan(database, planId, { deletedAt: services.clock.getCurrentTime() });
}

/** An assignment has one plan, so a newer plan moves to Recently deleted in exchange. */
export function restorePlan({ database, services }: AppContext, planId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const todoId = await findPlanTodoId(transaction, planId);
    if (todoId === null) throw new Error(`No plan has planId=${planId}`);
    await deleteAssignmentPlan(transaction, todoId, services.clock.getCurrentTime());
    await updatePlan(transaction, planId, { deletedAt: null });
  });
}
