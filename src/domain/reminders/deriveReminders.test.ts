import { addMinutes } from 'date-fns/addMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { buildTodo } from '@test/support/buildTodo';

import { deriveReminders } from './deriveReminders';
import { addCalendarDays, toCalendarDate } from '../calendar/calendarDate';
import { isOverdue } from '../todos/deadline';
import { TODO_TYPES } from '../todos/todo';

const NOW = new Date(2027, 1, 3, 10, 24);
const EXAM = { id: 'exam', startsAt: new Date(2027, 1, 15, 9, 30) };
const SETTINGS = { isRecallEnabled: true, disabledReminderKinds: [] };

function deriveSchedule(sources, now = NOW) {
  return deriveReminders(
    {
      openTodos: [],
      exams: [],
      notes: [],
      occurrences: [],
      scheduledTimes: {},
      settings: SETTINGS,
      ...sources,
    },
    now,
  );
}

function listFireTimes(sources) {
  return deriveSchedule(sources)
    .groups.flat()
    .map(({ fireAt }) => lightFormat(fireAt, 'MM-dd HH:mm'));
}

function listTodoFireTimes(overrides) {
  return listFireTimes({ openTodos: [buildTodo(overrides)] });
}

/** Returns the delivery times if the app is opened after each one. */
function listDeliveredTimes(overrides) {
  const openTodos = [buildTodo(overrides)];
  const deliveredTimes = [];
  let schedule = deriveSchedule({ openTodos });
  while (schedule.groups.length > 0) {
    const [{ fireAt }] = schedule.groups[0];
    deliveredTimes.push(lightFormat(fireAt, 'MM-dd HH:mm'));
    const { scheduledTimes } = schedule;
    schedule = deriveSchedule({ openTodos, scheduledTimes }, addMinutes(fireAt, 1));
  }
  return deliveredTimes;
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

  it.each([
    ['tomorrow at 15:00', '2027-02-04', new Date(2027, 1, 4, 15), '02-04 09:00'],
    ['today at 15:00', '2027-02-03', new Date(2027, 1, 3, 15), '02-03 14:00'],
    ['today', '2027-02-03', null, '02-03 18:00'],
  ])('gives a task due %s a fallback reminder', (_, dueDate, dueAt, expectedTime) => {
    expect(listTodoFireTimes({ dueDate, dueAt })).toEqual([expectedTime]);
  });

  it.each([
    ['task', '2027-02-05', ['02-04 09:00', '02-05 09:00']],
    ['task', '2027-02-04', ['02-04 09:00']],
    ['task', '2027-02-03', ['02-03 18:00']],
    ['reading', '2027-02-05', ['02-05 09:00', '02-05 18:00']],
  ])('delivers only one fallback reminder for a %s due on %s', (type, dueDate, expectedTimes) => {
    expect(listDeliveredTimes({ type, dueDate })).toEqual(expectedTimes);
  });

  it.each([
    ['future', new Date(2027, 4, 20)],
    ['past', new Date(2027, 0, 8)],
  ])('reminds of revision for a %s exam on its own date', (_, examStartsAt) => {
    const fireTimes = listTodoFireTimes({ type: 'revision', dueDate: '2027-02-05', examStartsAt });

    expect(fireTimes).toEqual(['02-05 09:00']);
  });

  it.each([
    ['assignment', '2027-02-12', ['02-16 09:00', '02-18 09:00', '02-19 09:00']],
    ['task', '2027-02-18', ['02-19 09:00']],
  ])('reminds of a repeating %s only after the previous one on %s', (type, dueDate, expected) => {
    const todo = buildTodo({ type, seriesId: 'series', dueDate: '2027-02-19' });
    const occurrences = [todo, { ...todo, id: 'previous', dueDate, completedAt: NOW }];

    expect(listFireTimes({ openTodos: [todo], occurrences })).toEqual(expected);
  });

  it('reminds in time of every open to-do that is due over an hour from now', () => {
    const todoArbitrary = fc.record({
      type: fc.constantFrom(...TODO_TYPES),
      seriesId: fc.constantFrom(null, 'series'),
      examStartsAt: fc.constantFrom(null, new Date(2027, 0, 8), new Date(2027, 4, 20)),
      minuteOffset: fc.oneof(
        fc.integer({ min: 61, max: 3000 }),
        fc.integer({ min: 61, max: 90_000 }),
      ),
      hasTime: fc.boolean(),
    });

    fc.assert(
      fc.property(
        fc.array(todoArbitrary, { maxLength: 12 }),
        fc.nat(500_000),
        (values, elapsedMinutes) => {
          const now = addMinutes(NOW, elapsedMinutes);
          const openTodos = values.map(({ minuteOffset, hasTime, ...fields }, index) => {
            const instant = addMinutes(now, minuteOffset);
            const deadline = { dueDate: toCalendarDate(instant), dueAt: hasTime ? instant : null };
            return buildTodo({ id: `todo-${index}`, ...fields, ...deadline });
          });
          const occurrences = openTodos.filter(({ seriesId }) => seriesId);

          const reminders = deriveSchedule({ openTodos, occurrences }, now).groups.flat();

          const remindedTodos = reminders
            .filter(({ subject, fireAt }) => !isOverdue(subject.todo, fireAt))
            .map(({ subject }) => subject.todo);
          expect(new Set(remindedTodos)).toEqual(new Set(openTodos));
        },
      ),
      { numRuns: 300 },
    );
  });

  it('has none once it is cancelled', () => {
    expect(listTodoFireTimes({ dueDate: '2027-02-10', isCancelled: true })).toEqual([]);
  });

  it('has none without a date', () => {
    expect(listTodoFireTimes({ type: 'assignment' })).toEqual([]);
  });
});

describe('exam reminders', () => {
  it('fires only on the evening before when there is no revision', () => {
    expect(listFireTimes({ exams: [EXAM] })).toEqual(['02-14 18:00']);
  });

  it('reminds of an exam today an hour before it starts', () => {
    const exam = { ...EXAM, startsAt: new Date(2027, 1, 3, 14) };

    expect(listFireTimes({ exams: [exam] })).toEqual(['02-03 13:00']);
  });

  it('counts down once however many revision to-dos are linked', () => {
    const todo = buildTodo({ type: 'revision', examId: 'exam', examStartsAt: EXAM.startsAt });

    const { groups } = deriveSchedule({
      exams: [EXAM],
      openTodos: [todo, { ...todo, id: '2' }],
    });

    const countdown = groups.flat().filter(({ kind }) => kind === 'revision');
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

  it('keeps recall that is nearer than the deadlines', () => {
    const { groups } = deriveSchedule({
      openTodos: buildReadings(80),
      notes: [{ createdAt: NOW }],
    });

    expect(groups.flat().filter(({ kind }) => kind === 'recall')).toHaveLength(3);
  });

  it('limits recall to 30', () => {
    const notes = Array.from({ length: 25 }, (_, index) => ({ createdAt: addMinutes(NOW, index) }));

    expect(listFireTimes({ notes })).toHaveLength(30);
  });

  it.each([
    [2, [1, 1]],
    [3, [3]],
    [130, [130]],
  ])('delivers %i simultaneous reminders in groups of %j', (count, expectedSizes) => {
    const openTodos = buildReadings(count).map((todo) => ({ ...todo, dueDate: '2027-02-10' }));

    expect(deriveSchedule({ openTodos }).groups.map(({ length }) => length)).toEqual(expectedSizes);
  });

  it.each([
    [57, false],
    [58, true],
  ])(
    'with 3 recall and %i deadline reminders sets hasOmittedDeadlines to %s',
    (count, expected) => {
      const sources = { openTodos: buildReadings(count), notes: [{ createdAt: NOW }] };

      expect(deriveSchedule(sources).hasOmittedDeadlines).toBe(expected);
    },
  );
});
