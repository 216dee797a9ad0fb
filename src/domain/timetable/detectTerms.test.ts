import fc from 'fast-check';

import { setTimeZone } from '@test/support/setTimeZone';

import { detectModuleTerms, detectTerms } from './detectTerms';
import { addCalendarDays, parseCalendarDate } from '../calendar/calendarDate';

/** `pattern` has one character a week from 5 October 2026, and "x" marks a week with a class. */
function buildModule(pattern, matchKey = 'algebra', classType = 'Lecture') {
  const classes = [...pattern].flatMap((mark, index) =>
    mark === 'x' ? { classType, startsAt: new Date(2026, 9, 7 + 7 * index, 9) } : [],
  );
  return { matchKey, classes };
}

function listStartDates(modules) {
  return detectModuleTerms(modules).map(({ startDate }) => startDate);
}

describe('detectModuleTerms', () => {
  it('reads a gap of two weeks as a break', () => {
    expect(detectModuleTerms([buildModule('xxx..xxx')])).toEqual([
      {
        startDate: '2026-10-05',
        lastTeachingWeekStartDate: '2026-11-23',
        nonTeachingWeekStartDates: ['2026-10-26', '2026-11-02'],
      },
    ]);
  });

  it('reads a gap of four weeks as a vacation', () => {
    expect(listStartDates([buildModule('xxxx....xxxx')])).toEqual(['2026-10-05', '2026-11-30']);
  });

  it('continues a term when its modules resume briefly after three weeks', () => {
    expect(listStartDates([buildModule('xxxxxxxx...xxx')])).toEqual(['2026-10-05']);
  });

  it('starts a term when a full one follows three weeks', () => {
    expect(listStartDates([buildModule('xxxxxxxx...xxxxxxxx')])).toEqual([
      '2026-10-05',
      '2026-12-21',
    ]);
  });

  it('starts a semester when the modules change across a short gap', () => {
    const modules = [buildModule('xxxxxxxxxxx'), buildModule('.............xxxxxx', 'optics')];

    expect(listStartDates(modules)).toEqual(['2026-10-05', '2027-01-04']);
  });

  it('makes no term of one class in a vacation', () => {
    expect(listStartDates([buildModule('xxxx......x')])).toEqual(['2026-10-05']);
  });

  it('does not extend a term with a test', () => {
    const [term] = detectModuleTerms([buildModule('xxx'), buildModule('...x', 'algebra', 'Test')]);

    expect(term.lastTeachingWeekStartDate).toBe('2026-10-19');
  });

  it('counts a project week that belongs to no module as teaching', () => {
    const [term] = detectModuleTerms(
      [buildModule('xx.xx')],
      [buildModule('..x', 'other', 'Project')],
    );

    expect(term.nonTeachingWeekStartDates).toEqual([]);
  });
});

describe.each([
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Asia/Kolkata',
])('detectTerms in %s', (timeZone) => {
  it('finds the same weeks whatever the day and hour of the classes', () => {
    setTimeZone(timeZone);

    fc.assert(
      fc.property(fc.nat(260), fc.nat(6), fc.nat(23), (weekOffset, weekday, hour) => {
        const monday = addCalendarDays('2024-01-01', 7 * weekOffset);
        const classes = [0, 1, 3, 4].map((week) => {
          const startsAt = parseCalendarDate(addCalendarDays(monday, 7 * week + weekday));
          startsAt.setHours(hour);
          return { startsAt };
        });

        expect(detectTerms(classes)).toEqual([
          {
            startDate: monday,
            lastTeachingWeekStartDate: addCalendarDays(monday, 28),
            nonTeachingWeekStartDates: [addCalendarDays(monday, 14)],
          },
        ]);
      }),
    );
  });
});
