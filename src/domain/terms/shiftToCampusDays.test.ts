import { shiftToCampusDays } from './shiftToCampusDays';

/** Each of `slots` is a weekday, from 0 for Sunday, and an hour. */
function listShiftedWeekdays(...slots) {
  const classes = slots.map(([weekday, hour]) => ({
    startsAt: new Date(2027, 1, 7 + weekday, hour),
  }));
  return shiftToCampusDays(classes).map(({ startsAt }) => startsAt.getDay());
}

describe('shiftToCampusDays', () => {
  it('moves a week that starts on Sunday afternoon to Monday', () => {
    expect(listShiftedWeekdays([0, 14], [2, 18], [4, 21])).toEqual([1, 3, 5]);
  });

  it('keeps a week that is taught from Sunday morning to Thursday', () => {
    expect(listShiftedWeekdays([0, 9], [4, 15])).toEqual([0, 4]);
  });

  it('keeps a Sunday class that is outside a full working week', () => {
    expect(listShiftedWeekdays([0, 14], [1, 9], [5, 11])).toEqual([0, 1, 5]);
  });
});
