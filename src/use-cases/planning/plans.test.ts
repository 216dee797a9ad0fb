import { listDeletedPlans } from '@/database/deletedItems';
import { findPlan } from '@/database/plans';
import { getPlanProgressByTodoId, listPlanStepItems } from '@/database/planSteps';
import { getTodo, listOpenTodos, updateTodo } from '@/database/todos';
import { ESSAY_BRIEF, PROJECT_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines } from '@test/support/planningFixtures';
import { createTimetableContext, findModuleByCode } from '@test/support/timetableFixtures';

import { acceptPlan, findReplacedPlanId } from './acceptPlan';
import { deletePlan, restorePlan } from './deletePlan';
import { editPlanSteps, movePlanDeadline, reschedulePlan } from './editPlan';
import { loadNextStep } from './loadNextStep';
import { pickBriefFile } from './pickBriefFile';
import { proposePlan } from './proposePlan';
import { listDeletedItems, restoreDeletedItem } from '../deleted-items/deletedItems';
import { deleteModule } from '../modules/deleteModule';
import { addTodo, deleteTodo } from '../todos/editTodos';
import { loadActiveTodoItems } from '../todos/loadTodoListItems';

// Today is Wednesday 28 October 2026, and the term ends on 13 December.
let context;
beforeEach(async () => {
  context = await createTimetableContext();
});

function proposeTestPlan({ briefText = ESSAY_BRIEF, ...overrides } = {}) {
  const request = {
    todoId: null,
    title: 'Essay',
    moduleId: null,
    dueDate: '2026-11-18',
    briefText,
  };
  const analysis = analyzeLines(briefText);
  return proposePlan(context, { ...request, analysis, outline: analysis.outline, ...overrides });
}

async function createPlan(overrides) {
  return findPlan(context.database, await acceptPlan(context, await proposeTestPlan(overrides)));
}

function setStepState(plan, index, state) {
  const now = context.services.clock.getCurrentTime();
  return editPlanSteps(context, plan.id, {
    type: 'setState',
    stepId: plan.steps[index].id,
    state,
    now,
  });
}

const listTodoTitles = async () =>
  (await listOpenTodos(context.database)).map(({ title }) => title).sort();

describe('acceptPlan', () => {
  const PROJECT = { briefText: PROJECT_BRIEF, title: 'Project', dueDate: '2027-04-30' };

  it('stores the proposed steps', async () => {
    const proposal = await proposeTestPlan();

    const plan = await findPlan(context.database, await acceptPlan(context, proposal));

    expect(plan.steps).toEqual(proposal.steps);
  });

  it('adds an assignment for the plan', async () => {
    const { todoId } = await createPlan();

    expect(await getTodo(context.database, todoId)).toMatchObject({
      type: 'assignment',
      title: 'Essay',
      dueDate: '2026-11-18',
    });
  });

  it('gives the assignment the requested time', async () => {
    const { todoId } = await createPlan({ dueTime: { hours: 9, minutes: 0 } });

    expect((await getTodo(context.database, todoId)).dueAt).toEqual(new Date(2026, 10, 18, 9));
  });

  it('keeps the due time of an existing assignment whose date changes', async () => {
    const dueAt = new Date(2026, 10, 10, 12);
    const todoId = await addTodo(context, {
      title: 'Essay',
      type: 'assignment',
      dueDate: '2026-11-10',
      dueAt,
    });

    await createPlan({ todoId });

    expect((await getTodo(context.database, todoId)).dueAt).toEqual(new Date(2026, 10, 18, 12));
  });

  it('adds only the selected interim deadlines', async () => {
    const proposal = await proposeTestPlan(PROJECT);
    proposal.interimDeadlines[1].isSelected = false;

    await acceptPlan(context, proposal);

    expect(await listTodoTitles()).toEqual(['Project', 'Proposal']);
  });

  it('does not duplicate assignments when a brief is planned twice', async () => {
    await createPlan(PROJECT);

    await createPlan(PROJECT);

    expect(await listTodoTitles()).toEqual(['Poster', 'Project', 'Proposal']);
  });

  it('keeps the plan of a different brief with the same title', async () => {
    const firstPlan = await createPlan({ title: 'Report' });

    await createPlan({ title: 'Report', briefText: PROJECT_BRIEF });

    expect(await findPlan(context.database, firstPlan.id)).toEqual(firstPlan);
  });

  it('uses an equal assignment that has no plan', async () => {
    const todoId = await addTodo(context, {
      title: 'Essay',
      type: 'assignment',
      dueDate: '2026-11-18',
      dueAt: null,
    });

    expect((await createPlan()).todoId).toBe(todoId);
  });

  it('identifies the plan that the same brief would replace', async () => {
    const firstPlan = await createPlan();

    expect(await findReplacedPlanId(context, await proposeTestPlan())).toBe(firstPlan.id);
  });

  it('works in the holidays when few teaching weeks remain', async () => {
    expect((await createPlan(PROJECT)).includesHolidays).toBe(true);
  });
});

describe('plan steps in lists', () => {
  it('numbers each step within its plan', async () => {
    await createPlan();

    const items = await listPlanStepItems(context.database);

    expect(items[1]).toMatchObject({ workKind: 'essay', stepNumber: 2, stepCount: 9 });
  });

  it('names the assignment of a step that has no module', async () => {
    await createPlan({ title: 'Tariffs' });

    const items = await loadActiveTodoItems(context);

    expect(items.find(({ kind }) => kind === 'step').description).toBe(
      'Tariffs · Essay step 1 of 9',
    );
  });

  it('counts finished steps for the assignment', async () => {
    const plan = await createPlan();
    await setStepState(plan, 0, 'done');

    const progress = await getPlanProgressByTodoId(context.database);

    expect(progress.get(plan.todoId)).toEqual({
      planId: plan.id,
      stepCount: 9,
      completedStepCount: 1,
    });
  });

  it.each([
    ['plan', (plan) => deletePlan(context, plan.id)],
    ['assignment', (plan) => deleteTodo(context, plan.todoId)],
    ['module', (plan) => deleteModule(context, plan.module.id)],
  ])('hides the steps of a deleted %s', async (_, deleteOwner) => {
    const module = await findModuleByCode(context, 'ECON201');

    await deleteOwner(await createPlan({ moduleId: module.id }));

    expect(await listPlanStepItems(context.database)).toEqual([]);
  });
});

describe('loadNextStep', () => {
  it('returns the first unfinished step', async () => {
    await setStepState(await createPlan(), 0, 'done');

    expect((await loadNextStep(context)).step.title).toBe('Find sources for the essay');
  });

  it('prefers a step in progress', async () => {
    await setStepState(await createPlan(), 4, 'doing');

    expect((await loadNextStep(context)).step.title).toBe('Part A: The theory');
  });
});

describe('reschedulePlan', () => {
  it('moves overdue steps into the time that is left', async () => {
    const { id } = await createPlan();
    context.services.clock.setCurrentTime(new Date(2026, 10, 10));

    await reschedulePlan(context, id);

    expect((await findPlan(context.database, id)).steps[0].dueDate).toBe('2026-11-15');
  });

  it('finishes two days before a moved deadline', async () => {
    const { id, todoId } = await createPlan();
    await updateTodo(context.database, todoId, { dueDate: '2026-11-07' });

    await reschedulePlan(context, id);

    expect((await findPlan(context.database, id)).steps.at(-1).dueDate).toBe('2026-11-05');
  });
});

describe('movePlanDeadline', () => {
  it('keeps the time of day of the assignment', async () => {
    const plan = await createPlan();
    await updateTodo(context.database, plan.todoId, { dueAt: new Date(2026, 10, 18, 12) });

    await movePlanDeadline(context, plan, { dueDate: '2026-11-25', shouldReschedule: true });

    expect((await getTodo(context.database, plan.todoId)).dueAt).toEqual(
      new Date(2026, 10, 25, 12),
    );
  });

  it('spreads the steps to the new deadline', async () => {
    const plan = await createPlan();

    await movePlanDeadline(context, plan, { dueDate: '2026-11-25', shouldReschedule: true });

    expect((await findPlan(context.database, plan.id)).steps.at(-1).dueDate).toBe('2026-11-23');
  });

  it('leaves the steps unchanged if shouldReschedule is false', async () => {
    const plan = await createPlan();

    await movePlanDeadline(context, plan, { dueDate: '2026-11-25', shouldReschedule: false });

    expect((await findPlan(context.database, plan.id)).steps).toEqual(plan.steps);
  });
});

describe('restorePlan', () => {
  it('restores a deleted plan unchanged', async () => {
    const plan = await createPlan();
    await deletePlan(context, plan.id);

    await restorePlan(context, plan.id);

    expect(await findPlan(context.database, plan.id)).toEqual(plan);
  });

  it('moves a newer plan for the assignment to the deleted plans', async () => {
    const olderPlan = await createPlan();
    const newerPlan = await createPlan({ todoId: olderPlan.todoId });

    await restorePlan(context, olderPlan.id);

    expect(await listDeletedPlans(context.database)).toMatchObject([{ id: newerPlan.id }]);
  });

  it('reports to Recently deleted that a newer plan was replaced', async () => {
    await createPlan({ todoId: (await createPlan()).todoId });
    const [item] = await listDeletedItems(context);

    expect(await restoreDeletedItem(context, item)).toEqual({ hasReplacedItem: true });
  });

  it('reports no replacement when the assignment has no plan', async () => {
    await deletePlan(context, (await createPlan()).id);
    const [item] = await listDeletedItems(context);

    expect(await restoreDeletedItem(context, item)).toEqual({ hasReplacedItem: false });
  });
});

describe('pickBriefFile', () => {
  it('rejects a file over 50 MB', async () => {
    context.services.filePicker.queueFile({
      fileName: 'brief.pdf',
      content: new Uint8Array(50 * 1024 * 1024 + 1),
    });

    await expect(pickBriefFile(context)).rejects.toMatchObject({ failure: 'fileTooLarge' });
  });
});
