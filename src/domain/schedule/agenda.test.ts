import { buildTodo } from '@test/support/buildTodo';
import { buildClass } from '@test/support/classFixtures';

import { buildAgenda } from './agenda';

const NOW = new Date(2027, 1, 3, 10, 24);

function listEntryIds(sources) {
  return buildAgenda({ classes: [], todos: [], exams: [], ...sources }, NOW, 4).map(
    ({ item }) => item.id,
  );
}

function buildExam(dayOfMonth) {
  return { id: `exam-${dayOfMonth}`, startsAt: new Date(2027, 1, dayOfMonth, 9), isAllDay: false };
}

describe('buildAgenda', () => {
  it('lists only today’s classes after the current one', () => {
    const starts = ['03T09:00', '03T10:00', '03T14:00', '04T09:00'];
    const classes = starts.map((start) => buildClass(`2027-02-${start}`));

    expect(listEntryIds({ classes })).toEqual(['2027-02-03T14:00']);
  });

  it('lists the exams of the next two weeks', () => {
    expect(listEntryIds({ exams: [2, 17, 18].map(buildExam) })).toEqual(['exam-17']);
  });

  it('keeps the last line for an exam on a day full of classes', () => {
    const classes = [10, 11, 12, 13, 14, 15].map((hour) => buildClass(`2027-02-03T${hour}:00`));

    expect(listEntryIds({ classes, exams: [buildExam(6)] }).slice(3)).toEqual(['exam-6']);
  });

  it.each([
    ['open', {}, ['essay']],
    ['completed', { completedAt: NOW }, []],
    ['cancelled', { isCancelled: true }, []],
    ['past', { dueAt: new Date(2027, 1, 3, 9) }, []],
  ])('filters a deadline that is %s', (_, overrides, expectedIds) => {
    const todos = [buildTodo({ id: 'essay', dueDate: '2027-02-03', ...overrides })];

    expect(listEntryIds({ todos })).toEqual(expectedIds);
  });
});
