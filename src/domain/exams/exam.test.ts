import { buildExam } from '@test/support/examFixtures';

import { inferExamFormat } from './assessment';
import { formatDaysToExam, isExamOver } from './exam';

describe('formatDaysToExam', () => {
  it.each([
    [new Date(2027, 1, 3, 10, 24), '12 days'],
    [new Date(2027, 1, 13, 23, 59), '2 days'],
    [new Date(2027, 1, 14, 23, 59), 'Tomorrow'],
    [new Date(2027, 1, 15, 0, 0), 'Today'],
  ])('counts calendar days from %s', (now, expected) => {
    expect(formatDaysToExam(buildExam({ startsAt: new Date(2027, 1, 15, 9, 30) }), now)).toBe(
      expected,
    );
  });
});

describe('isExamOver', () => {
  const startsAt = new Date(2027, 1, 15, 12);

  it('is false during the exam', () => {
    expect(isExamOver({ startsAt, isAllDay: false }, new Date(2027, 1, 15, 15))).toBe(false);
  });

  it('is true more than three hours after the start', () => {
    expect(isExamOver({ startsAt, isAllDay: false }, new Date(2027, 1, 15, 15, 1))).toBe(true);
  });

  it('is false all day for an exam with no time', () => {
    expect(isExamOver({ startsAt, isAllDay: true }, new Date(2027, 1, 15, 23))).toBe(false);
  });
});

describe('inferExamFormat', () => {
  it.each([
    ['Anatomy OSCE', 'Anatomy', 'practical'],
    ['French Oral Exam', 'French', 'oral'],
    ['Cognition MCQ', 'Cognition', 'multipleChoice'],
    ['Oral Biology Exam', 'Oral Biology', 'other'],
  ])('reads "%s"', (title, moduleTitle, expected) => {
    expect(inferExamFormat({ title, module: { title: moduleTitle } })).toBe(expected);
  });
});
