import { findPlanBrief, listSteps, replaceSteps, updatePlan } from '@/database/plans';
import { listPlanStepItems } from '@/database/planSteps';
import { seedAcceptedPlan } from '@dev/scenarios/planning.scenarios';
import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { createTestContext } from '@test/support/createTestContext';
import { analyzeLines } from '@test/support/planningFixtures';

import { editPlanSteps } from './editPlan';
import { updatePlanOutline } from './updatePlanOutline';
import { listDeletedItems } from '../deleted-items/deletedItems';

const BRIEF = analyzeLines(ESSAY_BRIEF);
const [PART_A, PART_B] = BRIEF.outline.parts;
const TYPED_PART = { lineIndex: null, text: 'Interview a trader' };

let context;
let planId;
let steps;

// The first five steps, which end with Part A, are done.
beforeEach(async () => {
  context = await createTestContext();
  await seedAcceptedPlan(context, 5);
  [{ planId }] = await listPlanStepItems(context.database);
  steps = await listSteps(context.database, planId);
});

async function updateParts(parts) {
  await updatePlanOutline(context, planId, {
    brief: BRIEF,
    outline: { ...BRIEF.outline, parts },
    deadline: { dueDate: '2027-02-24', dueAt: null },
  });
  return listSteps(context.database, planId);
}

const listIds = (items) => items.map(({ id }) => id);

describe('updatePlanOutline', () => {
  it('stores the parts', async () => {
    await updateParts([PART_A, TYPED_PART]);

    expect((await findPlanBrief(context.database, planId)).outline.parts).toEqual([
      PART_A,
      TYPED_PART,
    ]);
  });

  it('inserts a new part after the preceding one', async () => {
    const newSteps = await updateParts([PART_A, PART_B, TYPED_PART]);

    expect(newSteps.slice(5, 7)).toMatchObject([
      { id: steps[5].id },
      { title: 'Interview a trader' },
    ]);
  });

  it('keeps the finished step of a removed part', async () => {
    const newSteps = await updateParts([PART_B, TYPED_PART]);

    expect(newSteps[4]).toMatchObject({ id: steps[4].id, state: 'done' });
  });

  it('moves the unstarted step of a removed part to the deleted items', async () => {
    await updateParts([PART_A, TYPED_PART]);

    expect(listIds(await listDeletedItems(context))).toEqual([steps[5].id]);
  });

  it('does not recreate a step that the student deleted', async () => {
    await editPlanSteps(context, planId, { type: 'delete', stepId: steps[6].id });

    expect(await updateParts([PART_A, PART_B])).toHaveLength(8);
  });

  it('keeps every step of a plan that was stored without parts', async () => {
    await updatePlan(context.database, planId, { parts: [] });
    await replaceSteps(
      context.database,
      planId,
      steps.map((step) => ({ ...step, sourceKey: null })),
    );

    const newSteps = await updateParts([TYPED_PART]);

    expect(listIds(newSteps)).toEqual([
      ...listIds(steps.slice(0, 8)),
      expect.any(String),
      steps[8].id,
    ]);
  });
});
