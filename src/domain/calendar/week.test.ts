import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { setTimeZone } from '@test/support/setTimeZone';
import { buildSystemProfile, buildTerm } from '@test/support/timetableFixtures';

import { countDaysBetween, parseCalendarDate, toCalendarDate } from './calendarDate';
import { findWeekContaining, formatWeekTitle, getCurrentWeek } from './week';
import { alignWeekStartDate, getWeekStartDate } from './weekGrid';
import { labelWeeks } from '../terms/labelWeeks';

const weekdayArbitrary = fc.integer({ min: 0, max: 6 });

function buildWeeks() {
  const terms = [buildTerm('2026-10-05', 10), buildTerm('2027-01-11', 10)];
  return labelWeeks(terms, buildSystemProfile('uk-terms'), ['2026-08-01', '2027-09-01']);
}

describe('getCurrentWeek', () => {
  it.each([
    ['the first term week before the first term', '2026-09-02', '2026-10-05'],
    ['the same week on its last day', '2026-11-01', '2026-10-26'],
    ['the next week on its first day', '2026-11-02', '2026-11-02'],
    ['a vacation week between terms', '2026-12-25', '2026-12-21'],
    ['the last term week although later weeks exist', '2027-05-05', '2027-03-15'],
  ])('returns %s', (_, today, expectedStartDate) => {
    expect(getCurrentWeek(buildWeeks(), today).startDate).toBe(expectedStartDate);
  });
});

describe('formatWeekTitle', () => {
  it('names the term', () => {
    expect(formatWeekTitle({ termName: 'Spring', label: 'Week 4' })).toBe('Spring, Week 4');
  });

  it('uses the label alone in a vacation', () => {
    expect(formatWeekTitle({ termName: null, label: 'Break' })).toBe('Break');
  });
});

describe('alignWeekStartDate', () => {
  it('returns to the same week after any sequence of first weekdays', () => {
    fc.assert(
      fc.property(fc.array(weekdayArbitrary), (weekdays) => {
        const startDate = [...weekdays, 1].reduce(alignWeekStartDate, '2026-10-26');

        expect(startDate).toBe('2026-10-26');
      }),
    );
  });
});

// Santiago skips midnight when its clocks change, and Lord Howe changes by half an hour.
describe.each([
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Asia/Kolkata',
])('weeks in %s', (timeZone) => {
  it('equal the weeks computed in UTC', () => {
    setTimeZone('UTC');
    const expectedWeeks = buildWeeks();
    setTimeZone(timeZone);

    expect(buildWeeks()).toEqual(expectedWeeks);
  });

  it('contain every instant between their local midnights', () => {
    setTimeZone(timeZone);
    const weeks = buildWeeks();
    fc.assert(
      fc.property(fc.nat(52), fc.integer({ min: -90, max: 90 }), (weekIndex, minuteOffset) => {
        const instant = addMinutes(new Date(2026, 7, 10 + weekIndex * 7), minuteOffset);

        const start = parseCalendarDate(
          findWeekContaining(weeks, toCalendarDate(instant)).startDate,
        );

        expect(start <= instant && instant < addDays(start, 7)).toBe(true);
      }),
    );
  });

  it('start on the first weekday within the last seven days', () => {
    setTimeZone(timeZone);
    fc.assert(
      fc.property(fc.nat(365), weekdayArbitrary, (dayIndex, firstWeekday) => {
        const day = new Date(2026, 7, 1 + dayIndex, 12);

        const startDate = getWeekStartDate(toCalendarDate(day), firstWeekday);

        expect(countDaysBetween(startDate, toCalendarDate(day))).toBe(
          (day.getDay() - firstWeekday + 7) % 7,
        );
      }),
    );
  });
});
