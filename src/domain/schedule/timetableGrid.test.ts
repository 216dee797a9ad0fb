import { buildClass } from '@test/support/classFixtures';

import { buildTimetableDays, getHourRange } from './timetableGrid';

function buildDays(contents) {
  return buildTimetableDays(
    { startDate: '2027-02-01' },
    { classes: [], exams: [], deadlines: [], ...contents },
  );
}

function listMondayBlocks(startTimes) {
  return buildDays({ classes: startTimes.map((time) => buildClass(`2027-02-01T${time}`)) })[0]
    .blocks;
}

function listLanes(startTimes) {
  return listMondayBlocks(startTimes).map(
    ({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`,
  );
}

describe('buildTimetableDays', () => {
  it('omits an empty weekend', () => {
    expect(buildDays({}).at(-1).date).toBe('2027-02-05');
  });

  it('includes a Saturday with a class', () => {
    expect(buildDays({ classes: [buildClass('2027-02-06T10:00')] }).at(-1).date).toBe('2027-02-06');
  });

  it('omits a completed deadline', () => {
    const deadlines = [{ dueDate: '2027-02-01', completedAt: new Date(0) }];

    expect(buildDays({ deadlines })[0].deadlines).toEqual([]);
  });

  it('gives no slot to an exam without a time', () => {
    const exams = [{ startsAt: new Date(2027, 1, 1, 12), isAllDay: true }];

    expect(buildDays({ exams })[0]).toMatchObject({ blocks: [], allDayEvents: [{ kind: 'exam' }] });
  });

  it.each([
    [90, 630],
    [null, 720],
  ])('ends a 09:00 exam of %j minutes at minute %i', (durationMinutes, endMinute) => {
    const exams = [{ startsAt: new Date(2027, 1, 1, 9), isAllDay: false, durationMinutes }];

    expect(buildDays({ exams })[0].blocks).toMatchObject([{ endMinute }]);
  });

  it('gives consecutive classes the whole width', () => {
    expect(listLanes(['09:00', '10:00'])).toEqual(['0/1', '0/1']);
  });

  it('does not treat a short class as overlapping the next', () => {
    const classes = [
      buildClass('2027-02-01T12:50', { durationMinutes: 10 }),
      buildClass('2027-02-01T13:00'),
    ];

    expect(buildDays({ classes })[0].blocks).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
  });

  it('reuses a free lane in a chain of overlaps', () => {
    expect(listLanes(['09:00', '09:30', '10:00'])).toEqual(['0/2', '1/2', '0/2']);
  });

  it('ends an overnight class at midnight', () => {
    expect(listMondayBlocks(['23:30'])[0].endMinute).toBe(1440);
  });
});

describe('getHourRange', () => {
  it.each([
    [['11:00'], 9, 18],
    [['07:30', '19:30'], 7, 21],
    [['20:00'], 12, 21],
  ])('covers classes at %j with the hours %i to %i', (startTimes, startHour, endHour) => {
    expect(getHourRange(listMondayBlocks(startTimes))).toEqual({ startHour, endHour });
  });
});
