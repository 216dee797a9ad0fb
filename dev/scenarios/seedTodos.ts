import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';

import { listExams } from '@/database/exams';
import { listModules } from '@/database/modules';
import { insertTodo } from '@/database/todos';
import { createDeadline } from '@/domain/todos/deadline';
import { NO_DEADLINE, type TodoType } from '@/domain/todos/todo';
import type { AppContext } from '@/use-cases/AppContext';

interface SampleTodo {
  id: string;
  title: string;
  type: TodoType;
  moduleCode: string;
  dueDayOffset?: number;
  hoursSinceCompletion?: number;
}

const SAMPLE_TODOS: SampleTodo[] = [
  {
    id: 'todo-email',
    title: 'Email lab partner',
    type: 'task',
    moduleCode: 'PSY230',
    dueDayOffset: -1,
  },
  {
    id: 'todo-problem-set-3',
    title: 'Problem set 3',
    type: 'assignment',
    moduleCode: 'STAT210',
    dueDayOffset: 1,
  },
  {
    id: 'todo-chapter-6',
    title: 'Read chapter 6',
    type: 'reading',
    moduleCode: 'LAW204',
    dueDayOffset: 2,
  },
  {
    id: 'todo-essay',
    title: 'Market failure essay',
    type: 'assignment',
    moduleCode: 'ECON201',
    dueDayOffset: 13,
  },
  { id: 'todo-past-paper', title: 'Past paper 2025', type: 'revision', moduleCode: 'STAT210' },
  {
    id: 'todo-handout',
    title: 'Print seminar handout',
    type: 'task',
    moduleCode: 'LAW204',
    dueDayOffset: 0,
    hoursSinceCompletion: 1,
  },
  {
    id: 'todo-chapter-5',
    title: 'Read chapter 5',
    type: 'reading',
    moduleCode: 'LAW204',
    dueDayOffset: -5,
    hoursSinceCompletion: 140,
  },
  {
    id: 'todo-problem-set-2',
    title: 'Problem set 2',
    type: 'assignment',
    moduleCode: 'STAT210',
    dueDayOffset: -6,
    hoursSinceCompletion: 144,
  },
];

/** Adds sample to-dos around the clock's time. Call it after seeding modules and exams. */
export function seedTodos({ database, services }: AppContext): Promise<void> {
  const now = services.clock.getCurrentTime();

  return database.runTransaction(async (transaction) => {
    const modules = await listModules(transaction);
    const exams = await listExams(transaction);

    for (const { moduleCode, dueDayOffset, hoursSinceCompletion, ...todo } of SAMPLE_TODOS) {
      const nextExam = exams.find(
        ({ module, startsAt }) => module.code === moduleCode && startsAt > now,
      );
      await insertTodo(transaction, {
        ...todo,
        ...(dueDayOffset === undefined ? NO_DEADLINE : createDeadline(addDays(now, dueDayOffset))),
        moduleId: modules.find(({ code }) => code === moduleCode)?.id,
        examId: todo.type === 'revision' ? nextExam?.id : null,
        createdAt: now,
        completedAt:
          hoursSinceCompletion === undefined ? null : subHours(now, hoursSinceCompletion),
      });
    }
  });
}

/** Adds `rows`, giving them each module in turn. */
function seedAcrossModules(
  { database, services }: AppContext,
  rows: Omit<Parameters<typeof insertTodo>[1], 'id' | 'createdAt'>[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const modules = await listModules(transaction);
    for (const [index, row] of rows.entries()) {
      await insertTodo(transaction, {
        ...row,
        id: services.idGenerator.createId(),
        moduleId: modules[index % modules.length]?.id,
        createdAt: services.clock.getCurrentTime(),
      });
    }
  });
}

/** Adds `todoCount` open assignments, five a day from tomorrow. */
export function seedManyTodos(context: AppContext, todoCount: number): Promise<void> {
  const now = context.services.clock.getCurrentTime();
  return seedAcrossModules(
    context,
    Array.from({ length: todoCount }, (_, index) => ({
      title: `Worksheet ${index + 1}`,
      type: 'assignment',
      ...createDeadline(addDays(now, 1 + Math.floor(index / 5))),
    })),
  );
}

/** Adds `todoCount` deadlines from a learning platform, two a day. */
export function seedImportedTodos(context: AppContext, todoCount: number): Promise<void> {
  const now = context.services.clock.getCurrentTime();
  return seedAcrossModules(
    context,
    Array.from({ length: todoCount }, (_, index) => ({
      title: `${index % 3 === 0 ? 'Worksheet' : 'Quiz'} ${1 + Math.floor(index / 4)}`,
      type: index % 3 === 0 ? 'assignment' : 'task',
      ...createDeadline(addDays(now, 3 + Math.floor(index / 2)), { hours: 23, minutes: 59 }),
      url: `https://canvas.example.edu/assignments/${index}`,
      platformName: 'Canvas',
    })),
  );
}
