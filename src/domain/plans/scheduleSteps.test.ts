import fc from 'fast-check';

import { buildStep, buildWeeks } from '@test/support/planningFixtures';

import { getFirstWorkDate, scheduleSteps, shouldIncludeHolidays } from './scheduleSteps';
import { addCalendarDays } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';

const OPTIONS = {
  weeks: buildWeeks('TTTT'),
  today: '2027-02-01',
  dueDate: '2027-02-23',
  includesHolidays: false,
};
const STEPS = ['a', 'b', 'c'].map((id) => buildStep(id));

const listDates = (steps, options) =>
  scheduleSteps(steps, { ...OPTIONS, ...options }).map(({ dueDate }) => dueDate);

describe('scheduleSteps', () => {
  it('gives equal steps a week each', () => {
    expect(listDates(STEPS)).toEqual(['2027-02-07', '2027-02-14', '2027-02-21']);
  });

  it('spreads by effort, not by count', () => {
    const steps = [30, 30, 60, 60].map((estimatedMinutes) => buildStep('a', { estimatedMinutes }));

    expect(listDates(steps)).toEqual(['2027-02-07', '2027-02-07', '2027-02-14', '2027-02-21']);
  });

  it('skips a holiday week', () => {
    expect(listDates(STEPS, { weeks: buildWeeks('T-TT') })).not.toContain('2027-02-14');
  });

  it('uses a holiday week when asked to', () => {
    expect(listDates(STEPS, { weeks: buildWeeks('T-TT'), includesHolidays: true })).toContain(
      '2027-02-14',
    );
  });

  it('puts every step on today with under three days left', () => {
    expect(listDates(STEPS, { dueDate: '2027-02-03' })).toEqual(Array(3).fill('2027-02-01'));
  });

  it('finishes a step two days before its interim deadline', () => {
    const steps = [
      buildStep('a'),
      buildStep('b', { interimDueDate: '2027-02-06' }),
      buildStep('c'),
    ];

    expect(listDates(steps).slice(0, 2)).toEqual(['2027-02-04', '2027-02-04']);
  });

  it('ends two days early when teaching ends weeks before the deadline', () => {
    const options = { weeks: buildWeeks('TTTTTT-----'), dueDate: '2027-04-17' };

    expect(listDates(STEPS, options).at(-1)).toBe('2027-04-15');
  });

  it('keeps the date of a finished step', () => {
    const steps = [buildStep('a', { state: 'done', dueDate: '2027-01-24' }), buildStep('b')];

    expect(listDates(steps)[0]).toBe('2027-01-24');
  });
});

describe('scheduleSteps over random calendars', () => {
  const toDate = (dayOffset) => addCalendarDays('2027-02-01', dayOffset);
  const step = fc.record({
    estimatedMinutes: fc.integer({ min: 5, max: 1200 }),
    interimDueDate: fc.option(fc.nat(200).map(toDate), { freq: 2 }),
  });
  const schedule = fc
    .record({
      pattern: fc.string({ unit: fc.constantFrom('T', '-'), maxLength: 30, size: 'max' }),
      firstWeekOffset: fc.nat(20),
      todayOffset: fc.nat(80),
      dayCount: fc.integer({ min: 2, max: 200 }),
      includesHolidays: fc.boolean(),
      stepFields: fc.array(step, { minLength: 1, maxLength: 18 }),
    })
    .map(({ pattern, firstWeekOffset, todayOffset, dayCount, includesHolidays, stepFields }) => ({
      steps: stepFields.map((fields, index) => buildStep(String(index), fields)),
      options: {
        weeks: buildWeeks(pattern, toDate(firstWeekOffset)),
        today: toDate(todayOffset),
        dueDate: toDate(todayOffset + dayCount),
        includesHolidays,
      },
    }));

  it('orders the dates from today to two days before the due date', () => {
    fc.assert(
      fc.property(schedule, ({ steps, options }) => {
        const dates = [
          options.today,
          ...listDates(steps, options),
          addCalendarDays(options.dueDate, -2),
        ];

        expect(dates).toEqual([...dates].sort());
      }),
    );
  });

  it('keeps every step in order', () => {
    fc.assert(
      fc.property(schedule, ({ steps, options }) => {
        expect(scheduleSteps(steps, options).map(({ id }) => id)).toEqual(
          steps.map(({ id }) => id),
        );
      }),
    );
  });

  it('uses only teaching weeks before the last step when today is in one', () => {
    fc.assert(
      fc.property(schedule, ({ steps, options }) => {
        const isTeachingDay = (date) =>
          findWeekContaining(options.weeks, date)?.isTeaching === true;
        fc.pre(isTeachingDay(options.today));

        expect(
          listDates(steps, { ...options, includesHolidays: false })
            .slice(0, -1)
            .every(isTeachingDay),
        ).toBe(true);
      }),
    );
  });
});

describe('getFirstWorkDate', () => {
  it.each([
    [10, '2027-02-16', '2027-02-07'],
    [20, '2027-02-16', '2027-02-08'],
    [20, '2027-02-09', '2027-02-07'],
  ])('at %i:00 on Sunday, for work due on %s, returns %s', (hours, dueDate, expectedDate) => {
    expect(getFirstWorkDate(new Date(2027, 1, 7, hours), dueDate)).toBe(expectedDate);
  });
});

describe('shouldIncludeHolidays', () => {
  it.each([
    ['the Monday of a reading week', { today: '2027-02-08', dueDate: '2027-02-17' }],
    ['the Sunday before a reading week', { today: '2027-02-07', dueDate: '2027-02-16' }],
  ])('is true on %s', (_, dates) => {
    expect(shouldIncludeHolidays(STEPS, { weeks: buildWeeks('T-T'), ...dates })).toBe(true);
  });

  it('is true when each teaching day would need over four hours', () => {
    const steps = [buildStep('a', { estimatedMinutes: 57 * 60 })];

    expect(shouldIncludeHolidays(steps, { ...OPTIONS, weeks: buildWeeks('T-T') })).toBe(true);
  });

  it.each([
    ['T---', true],
    ['TT--', false],
  ])('returns for the weeks %s: %s', (pattern, expected) => {
    expect(
      shouldIncludeHolidays(STEPS, {
        ...OPTIONS,
        weeks: buildWeeks(pattern),
        dueDate: '2027-02-28',
      }),
    ).toBe(expected);
  });
});
