import { lightFormat } from 'date-fns/lightFormat';

import { buildTodo } from '@test/support/buildTodo';

import { deriveReminders } from './deriveReminders';
import { addCalendarDays } from '../calendar/calendarDate';

const NOW = new Date(2027, 1, 3, 10, 24);
const EXAM = { id: 'exam', startsAt: new Date(2027, 1, 15, 9, 30) };
const SETTINGS = { isRecallEnabled: true, disabledReminderKinds: [] };

function deriveSchedule(sources) {
  return deriveReminders(
    { openTodos: [], exams: [], notes: [], settings: SETTINGS, ...sources },
    NOW,
  );
}

function listFireTimes(sources) {
  return deriveSchedule(sources).reminders.map(({ fireAt }) => lightFormat(fireAt, 'MM-dd HH:mm'));
}

function listTodoFireTimes(overrides) {
  return listFireTimes({ openTodos: [buildTodo(overrides)] });
}

/** One reminder a day from 1 April. */
function buildReadings(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTodo({ type: 'reading', dueDate: addCalendarDays('2027-04-01', index) }),
  );
}

describe('to-do reminders', () => {
  it('omits times that are in the past', () => {
    const fireTimes = listTodoFireTimes({ type: 'assignment', dueDate: '2027-02-06' });

    expect(fireTimes).toEqual(['02-05 09:00', '02-06 09:00']);
  });

  it('stays at 09:00 across a daylight saving change', () => {
    const fireTimes = listTodoFireTimes({ type: 'assignment', dueDate: '2027-03-29' });

    expect(fireTimes).toEqual([
      '03-15 09:00',
      '03-22 09:00',
      '03-26 09:00',
      '03-28 09:00',
      '03-29 09:00',
    ]);
  });

  it.each([
    ['task', '02-09 09:00'],
    ['reading', '02-10 09:00'],
    ['revision', '02-10 09:00'],
  ])('reminds of %s due on 10 February at %s', (type, expectedTime) => {
    expect(listTodoFireTimes({ type, dueDate: '2027-02-10' })).toEqual([expectedTime]);
  });

  it.each([
    [10, 0, '02-10 09:00'],
    [9, 30, '02-10 08:30'],
    [0, 30, '02-09 23:30'],
  ])('reminds of a deadline at hour %i, minute %i at %s', (hour, minute, expectedTime) => {
    const dueAt = new Date(2027, 1, 10, hour, minute);

    expect(listTodoFireTimes({ type: 'reading', dueDate: '2027-02-10', dueAt })).toEqual([
      expectedTime,
    ]);
  });

  it('has none without a date', () => {
    expect(listTodoFireTimes({ type: 'assignment' })).toEqual([]);
  });
});

describe('exam reminders', () => {
  it('fires only on the evening before when there is no revision', () => {
    expect(listFireTimes({ exams: [EXAM] })).toEqual(['02-14 18:00']);
  });

  it('counts down once however many revision to-dos are linked', () => {
    const todo = buildTodo({ type: 'revision', examId: 'exam', examStartsAt: EXAM.startsAt });

    const { reminders } = deriveSchedule({
      exams: [EXAM],
      openTodos: [todo, { ...todo, id: '2' }],
    });

    const countdown = reminders.filter(({ kind }) => kind === 'revision');
    expect(countdown.map(({ fireAt }) => fireAt.getDate())).toEqual([8, 9, 10, 11, 12, 13, 14]);
  });
});

describe('recall reminders', () => {
  it.each([
    [14, '14:15'],
    [2, '09:00'],
    [23, '21:00'],
  ])('brings back a note written in hour %i at %s', (hour, time) => {
    const fireTimes = listFireTimes({ notes: [{ createdAt: new Date(2027, 1, 2, hour, 15) }] });

    expect(fireTimes).toEqual([`02-09 ${time}`, `02-16 ${time}`, `03-02 ${time}`]);
  });

  it('has none when recall is off', () => {
    const settings = { ...SETTINGS, isRecallEnabled: false };

    expect(listFireTimes({ notes: [{ createdAt: NOW }], settings })).toEqual([]);
  });
});

describe('deriveReminders', () => {
  it('gives notice 7 days before a renewal', () => {
    expect(listFireTimes({ renewsAt: new Date(2027, 9, 10, 15) })).toEqual(['10-03 09:00']);
  });

  it('omits a disabled kind', () => {
    const settings = { ...SETTINGS, disabledReminderKinds: ['reading'] };

    expect(listFireTimes({ openTodos: buildReadings(1), exams: [EXAM], settings })).toEqual([
      '02-14 18:00',
    ]);
  });

  it('keeps the nearest 60', () => {
    const fireTimes = listFireTimes({ openTodos: buildReadings(200).reverse() });

    expect(fireTimes).toHaveLength(60);
    expect(fireTimes.at(-1)).toBe('05-30 09:00');
  });

  it('gives recall only the capacity that later reminders leave', () => {
    const { reminders } = deriveSchedule({
      openTodos: buildReadings(58),
      renewsAt: new Date(2027, 9, 10),
      notes: [{ createdAt: NOW }],
    });

    const kinds = reminders.map(({ kind }) => kind).filter((kind) => kind !== 'reading');
    expect(kinds).toEqual(['recall', 'renewal']);
  });

  it.each([
    [60, false],
    [61, true],
  ])('with %i deadline reminders sets hasOmittedDeadlines to %s', (count, expected) => {
    const sources = { openTodos: buildReadings(count), notes: [{ createdAt: NOW }] };

    expect(deriveSchedule(sources).hasOmittedDeadlines).toBe(expected);
  });
});
