import { exams } from '@/database/schema/exams';
import { plans, planSteps } from '@/database/schema/plans';
import { todos } from '@/database/schema/todos';
import { updateSettings } from '@/database/settings';
import { updateTodo } from '@/database/todos';
import { createDeadline } from '@/domain/todos/deadline';
import { NO_DEADLINE } from '@/domain/todos/todo';
import { addTodo } from '@/use-cases/todos/editTodos';

import { findNoteKey, seedMidTerm, seedTimetable } from './midTerm';
import type { ScenarioContext, ScenarioMap } from './scenario';
import { seedImportedTodos, seedManyTodos, seedTodos } from './seedTodos';

const ESSAY_STEPS = [
  { title: 'Choose one of the three questions', dueDate: '2027-01-31' },
  { title: 'Find six sources', dueDate: '2027-02-07' },
  { title: 'Write the first draft', dueDate: '2027-02-14' },
];

async function seedEssayPlan({ database }: ScenarioContext): Promise<void> {
  const createdAt = new Date(2027, 0, 29, 15);
  await database.insert(plans).values({
    id: 'plan-essay',
    todoId: 'todo-essay',
    workKind: 'essay',
    scheduledDueDate: '2027-02-16',
    includesHolidays: false,
    createdAt,
    briefText: 'Write a 2,000-word essay on market failure.',
  });
  await database.insert(planSteps).values(
    ESSAY_STEPS.map((step, sortIndex): typeof planSteps.$inferInsert => ({
      ...step,
      id: `step-${sortIndex}`,
      planId: 'plan-essay',
      sortIndex,
      estimatedMinutes: 60,
      state: sortIndex === 0 ? 'done' : 'todo',
      completedAt: sortIndex === 0 ? createdAt : null,
      substeps: [],
    })),
  );
}

/** Every kind of row: each to-do type, revision for an exam, and an assignment with a plan. */
export async function seedTodoList(context: ScenarioContext): Promise<void> {
  await seedTimetable(context);
  const { moduleId } = await findNoteKey(context, 'STAT210');
  await context.database.insert(exams).values({
    id: 'exam-statistics',
    moduleId,
    startsAt: new Date(2027, 1, 15, 9, 30),
    format: 'problems',
    location: 'Sports Hall',
  });
  await seedTodos(context);
  await seedEssayPlan(context);
}

export async function seedSeries(context: ScenarioContext): Promise<void> {
  await addTodo(context, {
    title: 'Problem sheet',
    type: 'assignment',
    moduleId: (await findNoteKey(context, 'STAT210')).moduleId,
    examId: null,
    ...createDeadline(context.services.clock.getCurrentTime(), { hours: 23, minutes: 59 }),
    repeatRule: { kind: 'weekly', intervalWeekCount: 1, weekdayIndexes: [5] },
  });
  await addTodo(context, {
    title: 'Seminar reading',
    type: 'reading',
    moduleId: (await findNoteKey(context, 'LAW204')).moduleId,
    examId: null,
    ...NO_DEADLINE,
    repeatRule: { kind: 'beforeClass', classType: 'Seminar' },
  });
}

export const scenarios: ScenarioMap = {
  todos: seedTodoList,
  'todos-repeating': async (context) => {
    await seedTodoList(context);
    await seedSeries(context);
    await updateTodo(context.database, 'todo-essay', {
      details: '2,000 words, Harvard style. Start from https://library.example.edu/econ201',
      url: 'https://canvas.example.edu/courses/201/assignments/7',
      platformName: 'Canvas',
    });
  },
  'todos-missed': async (context) => {
    await seedTimetable(context);
    await seedSeries(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 15, 10, 24));
  },
  'todos-120-imported': async (context) => {
    await seedTimetable(context);
    await seedImportedTodos(context, 120);
  },
  'todos-empty': seedTimetable,
  'todos-all-done': async (context) => {
    await seedTimetable(context);
    await seedManyTodos(context, 2);
    await context.database.update(todos).set({ completedAt: new Date(2027, 1, 3, 9) });
  },
  'todos-1500': async (context) => {
    await seedTimetable(context);
    await seedManyTodos(context, 1500);
  },
  'todos-permission-required': async (context) => {
    await seedTodoList(context);
    context.services.notifications.permissionStatus = 'undetermined';
  },
  'todos-permission-denied': async (context) => {
    await seedTodoList(context);
    context.services.notifications.permissionStatus = 'denied';
  },
  'todos-scheduling-failed': async (context) => {
    await seedTodoList(context);
    context.services.notifications.failures.inject('schedule', { failureCount: Infinity });
  },
  'reminders-recall': async (context) => {
    await seedMidTerm(context);
    await updateSettings(context.database, { isRecallEnabled: true });
  },
};
