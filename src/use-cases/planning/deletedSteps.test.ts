import { listSteps } from '@/database/plans';
import { listPlanStepItems } from '@/database/planSteps';
import { seedAcceptedPlan } from '@dev/scenarios/planning.scenarios';
import { createTestContext } from '@test/support/createTestContext';

import { deletePlan } from './deletePlan';
import { editPlanSteps } from './editPlan';
import { listDeletedItems, restoreDeletedItem } from '../deleted-items/deletedItems';

let context;
let planId;
let steps;

beforeEach(async () => {
  context = await createTestContext();
  await seedAcceptedPlan(context, 2);
  [{ planId }] = await listPlanStepItems(context.database);
  steps = await listSteps(context.database, planId);
  await editPlanSteps(context, planId, { type: 'delete', stepId: steps[1].id });
});

it('restores a deleted step unchanged at its index', async () => {
  const [item] = await listDeletedItems(context);

  await restoreDeletedItem(context, item);

  expect(await listSteps(context.database, planId)).toEqual(steps);
});

it('stops listing a deleted step after Undo', async () => {
  const step = steps[1];

  await editPlanSteps(context, planId, { type: 'restore', stepId: step.id, step, index: 1 });

  expect(await listDeletedItems(context)).toEqual([]);
});

it('hides a deleted step with its deleted plan', async () => {
  await deletePlan(context, planId);

  expect(await listDeletedItems(context)).toMatchObject([{ id: planId }]);
});
