import { getCurrentTimetableWeek, listTimetableWeeks } from './timetableWeeks';

const WEEKS = [{ id: 'last', termId: 'spring', startDate: '2027-03-22', label: 'Week 11' }];
const EXAMS = [{ startsAt: new Date(2027, 3, 6, 9) }];

describe('listTimetableWeeks', () => {
  it('continues to the week of the last exam', () => {
    expect(listTimetableWeeks(WEEKS, EXAMS).map(({ label }) => label)).toEqual([
      'Week 11',
      'Break',
      'Exams',
    ]);
  });

  it('ignores an exam that is years away', () => {
    expect(listTimetableWeeks(WEEKS, [{ startsAt: new Date(2037, 3, 6) }])).toEqual(WEEKS);
  });
});

describe('getCurrentTimetableWeek', () => {
  it('follows today into an exam week after the last term', () => {
    expect(getCurrentTimetableWeek(listTimetableWeeks(WEEKS, EXAMS), '2027-04-05').label).toBe(
      'Exams',
    );
  });
});
