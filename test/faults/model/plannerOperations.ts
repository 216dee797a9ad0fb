import { addDays } from 'date-fns/addDays';

import { listExams } from '@/database/exams';
import { findPlan } from '@/database/plans';
import { listPlanStepItems } from '@/database/planSteps';
import { listTodos } from '@/database/todos';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { deleteExam } from '@/use-cases/exams/deleteExam';
import { saveExam } from '@/use-cases/exams/saveExam';
import { acceptPlan } from '@/use-cases/planning/acceptPlan';
import { deletePlan } from '@/use-cases/planning/deletePlan';
import { editPlanSteps, reschedulePlan } from '@/use-cases/planning/editPlan';
import { addTodo, deleteTodo } from '@/use-cases/todos/editTodos';

import { chooseModule } from './noteOperations';
import { buildTodo } from '../../support/buildTodo';
import { buildStep } from '../../support/planningFixtures';

const DAYS_UNTIL_DUE = 21;

async function chooseExam(simulation) {
  return simulation.chooseFrom(await listExams(simulation.context.database));
}

async function chooseAssignment(simulation) {
  const todos = await listTodos(simulation.context.database);
  return simulation.chooseFrom(todos.filter(({ type }) => type === 'assignment'));
}

async function chooseStep(simulation) {
  return simulation.chooseFrom(await listPlanStepItems(simulation.context.database));
}

async function saveRandomExam(simulation, examId) {
  const fields = {
    moduleId: (await chooseModule(simulation)).id,
    startsAt: addDays(simulation.now, DAYS_UNTIL_DUE),
    location: simulation.createToken(),
  };
  const input = { ...fields, isAllDay: false, format: 'essay' };
  simulation.model.planner.updateRecord(await saveExam(simulation.context, input, examId), fields);
}

async function acceptNewBrief(simulation, request) {
  const { dueDate } = request;
  const briefText = simulation.createToken();
  const stepTitles = [simulation.createToken(), simulation.createToken()];
  const planId = await acceptPlan(simulation.context, {
    ...request,
    briefText,
    steps: stepTitles.map((token) => buildStep(token, { title: token, dueDate })),
    outline: { workKind: 'essay', wordCount: null, parts: [] },
    includesHolidays: false,
    interimDeadlines: [],
  });
  const stepStates = Object.fromEntries(stepTitles.map((token) => [token, 'todo']));
  simulation.model.planner.updateRecord(planId, { briefText, stepStates });
  return planId;
}

/** Each of these is one transaction, so one that rejects must change nothing. */
export const plannerOperations = {
  addExam: (simulation) => saveRandomExam(simulation),

  editExam: async (simulation) => saveRandomExam(simulation, (await chooseExam(simulation)).id),

  async deleteExam(simulation) {
    const { id } = await chooseExam(simulation);
    await deleteExam(simulation.context, id);
    simulation.model.deletionTimes.set(id, simulation.now);
  },

  async addAssignment(simulation) {
    const fields = {
      moduleId: (await chooseModule(simulation)).id,
      title: simulation.createToken(),
      dueDate: toCalendarDate(addDays(simulation.now, DAYS_UNTIL_DUE)),
    };
    const id = await addTodo(simulation.context, buildTodo({ ...fields, type: 'assignment' }));
    simulation.model.planner.updateRecord(id, fields);
  },

  async deleteAssignment(simulation) {
    const { id } = await chooseAssignment(simulation);
    await deleteTodo(simulation.context, id);
    simulation.model.deletionTimes.set(id, simulation.now);
  },

  async acceptPlan(simulation) {
    const { id: todoId, title, moduleId, dueDate } = await chooseAssignment(simulation);
    const planId = await acceptNewBrief(simulation, { todoId, title, moduleId, dueDate });
    simulation.model.planner.updateRecord(planId, { todoId });
    simulation.model.deleteSiblings(planId, simulation.now);
  },

  /** Another brief with the title, module and date of a planned assignment replaces no plan. */
  acceptPlanWithSameTitle: (simulation) =>
    simulation.device.faults.runWithoutFaults(async () => {
      const { database } = simulation.context;
      const plan = await findPlan(database, (await chooseStep(simulation)).planId);
      const fields = { title: plan.title, moduleId: plan.module.id, dueDate: plan.dueDate };
      const planId = await acceptNewBrief(simulation, { ...fields, todoId: null });
      const { todoId } = await findPlan(database, planId);
      simulation.model.planner.updateRecord(todoId, fields);
      simulation.model.planner.updateRecord(planId, { todoId });
    }),

  async deletePlan(simulation) {
    const { planId } = await chooseStep(simulation);
    await deletePlan(simulation.context, planId);
    simulation.model.deletionTimes.set(planId, simulation.now);
  },

  async reschedulePlan(simulation) {
    await reschedulePlan(simulation.context, (await chooseStep(simulation)).planId);
  },

  async addStep(simulation) {
    const { planId, dueDate } = await chooseStep(simulation);
    const title = simulation.createToken();
    const input = { title, dueDate, estimatedMinutes: 30 };
    await editPlanSteps(simulation.context, planId, { type: 'add', stepId: title, input });
    simulation.model.planner.setStepState(planId, title, 'todo');
  },

  async completeStep(simulation) {
    const { id: stepId, planId, title } = await chooseStep(simulation);
    const edit = { type: 'setState', stepId, state: 'done', now: simulation.now };
    await editPlanSteps(simulation.context, planId, edit);
    simulation.model.planner.setStepState(planId, title, 'done');
  },

  async deleteStep(simulation) {
    const { id: stepId, planId, title, state } = await chooseStep(simulation);
    await editPlanSteps(simulation.context, planId, { type: 'delete', stepId });
    simulation.model.planner.setStepState(planId, title, null);
    simulation.model.planner.updateRecord(stepId, { planId, title, state });
    simulation.model.deletionTimes.set(stepId, simulation.now);
  },
};
