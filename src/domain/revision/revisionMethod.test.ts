import { getRevisionMethod } from './revisionMethod';
import { EXAM_FORMATS } from '../exams/exam';

describe('getRevisionMethod', () => {
  it.each([
    [22, 'recall'],
    [21, 'practice'],
    [8, 'practice'],
    [7, 'timed'],
    [1, 'timed'],
    [0, 'recall'],
  ])('with %i days left is %s', (remainingDayCount, expected) => {
    expect(getRevisionMethod('essay', remainingDayCount).phase).toBe(expected);
  });

  it('has a different instruction for each format in each phase', () => {
    const instructions = EXAM_FORMATS.flatMap((format) =>
      [30, 14, 3].map(
        (remainingDayCount) => getRevisionMethod(format, remainingDayCount).instruction,
      ),
    );

    expect(new Set(instructions).size).toBe(18);
  });
});
