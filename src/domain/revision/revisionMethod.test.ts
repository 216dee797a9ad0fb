import { getRevisionMethod } from './revisionMethod';
import { EXAM_FORMATS } from '../exams/exam';

describe('getRevisionMethod', () => {
  it.each([
    [22, 'recall'],
    [21, 'practice'],
    [8, 'practice'],
    [7, 'timed'],
    [0, 'timed'],
  ])('with %i days left is %s', (daysLeft, expected) => {
    expect(getRevisionMethod('essay', daysLeft).phase).toBe(expected);
  });

  it('has a different instruction for each format in each phase', () => {
    const instructions = EXAM_FORMATS.flatMap((format) =>
      [30, 14, 3].map((daysLeft) => getRevisionMethod(format, daysLeft).instruction),
    );

    expect(new Set(instructions).size).toBe(18);
  });
});
