import { findCourseModule, getSimilarityKey, inferDeadlineType } from './platformCourses';

const MODULES = [
  { code: 'LAW204', title: 'Contract Law' },
  { code: null, title: 'Statistics' },
  { code: 'STAT310', title: 'Applied Statistics' },
];

it.each([
  ['LAW--204-001, 2027-SP', 'Contract Law'],
  ['Spring 2027 Applied Statistics', 'Applied Statistics'],
  ['Statistics (STAT-310-A)', 'Applied Statistics'],
  ['26/27 Contract L...', 'Contract Law'],
  ['LAW2041', undefined],
])('matches the course "%s" to %s', (courseName, expected) => {
  expect(findCourseModule(courseName, MODULES)?.title).toBe(expected);
});

it.each([
  ['Reading quiz 3', 'task'],
  ['Essay 1', 'assignment'],
  ['Problem question – 25%', 'assignment'],
  ['Moot bundle', 'assignment'],
  ['Read chapter 4', 'reading'],
])('infers that "%s" has the type %s', (title, expected) => {
  expect(inferDeadlineType(title)).toBe(expected);
});

it.each([
  ['Quiz 1', 'Quiz 2b: Circuits', 1],
  ['Week 1A: Reading', 'Week 2C: Reading', 1],
  ['Week 1A: Reading', 'Week 1B: Video', 2],
])('puts "%s" and "%s" in %i groups', (first, second, expected) => {
  const keys = [first, second].map((title) => getSimilarityKey({ title, module: null }));

  expect(new Set(keys).size).toBe(expected);
});
