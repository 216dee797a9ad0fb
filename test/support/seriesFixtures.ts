import { lightFormat } from 'date-fns/lightFormat';

import { terms } from '@/database/schema/calendar';
import { classes, moduleTerms } from '@/database/schema/modules';
import { listTodos } from '@/database/todos';
import { upsertWeeks } from '@/database/weeks';
import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { compareDeadlines } from '@/domain/todos/deadline';
import { addTodo } from '@/use-cases/todos/editTodos';

import { buildTodo } from './buildTodo';
import { createTodoTestContext } from './createTodoTestContext';

export const EVERY_FRIDAY = { kind: 'weekly', intervalWeekCount: 1, weekdayIndexes: [5] };
export const BEFORE_EACH_SEMINAR = { kind: 'beforeClass', classType: 'Seminar' };

const TERM_IDS = { T: 'spring', B: 'spring', N: 'summer', '-': null };

/** One letter a week from 1 February: Teaching, Break, Next term, or "-" for the vacation. */
export function setWeeks({ database }, pattern) {
  const rows = [...pattern].map((letter, index) => ({
    id: `week${index + 4}`,
    termId: TERM_IDS[letter],
    startDate: addCalendarDays('2027-02-01', index * 7),
    isTeaching: 'TN'.includes(letter),
    number: index + 4,
    label: `Week ${index + 4}`,
  }));
  return upsertWeeks(database, rows);
}

/** Replaces every class with law seminars at `times`, such as "02-04 11:00". */
export async function setSeminars({ database }, times) {
  const rows = times.map((time) => {
    const startsAt = new Date(`2027-${time}`);
    return { id: time, moduleId: 'law', classType: 'Seminar', startsAt, endsAt: startsAt };
  });
  await database.delete(classes);
  await database.insert(classes).values(rows);
}

/** The term has a break in the week of 15 February, and ends on 7 March. */
export async function createSeriesTestContext() {
  const context = await createTodoTestContext();
  await context.database.insert(terms).values([
    { id: 'spring', name: 'Spring', startDate: '2027-02-01', weekCount: 5 },
    { id: 'summer', name: 'Summer', startDate: '2027-03-15', weekCount: 2 },
  ]);
  await context.database.insert(moduleTerms).values({ moduleId: 'law', termId: 'spring' });
  await setWeeks(context, 'TTBTT-NN');
  return context;
}

export async function listSortedTodos({ database }) {
  return (await listTodos(database)).sort(compareDeadlines);
}

/** Returns the occurrences. */
export async function addSeries(context, overrides = {}) {
  await addTodo(context, buildTodo({ moduleId: 'law', repeatRule: EVERY_FRIDAY, ...overrides }));
  return listSortedTodos(context);
}

/** Returns, for example, "02-05" or "02-05 23:59" for each to-do. */
export async function listDeadlines(context) {
  return (await listSortedTodos(context)).map(({ dueDate, dueAt }) =>
    dueAt ? lightFormat(dueAt, 'MM-dd HH:mm') : dueDate.slice(5),
  );
}
