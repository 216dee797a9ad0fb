import { findShareModuleId } from './findShareModule';

const createTime = (hour, minute = 0) => new Date(2027, 1, 3, hour, minute);
const buildClass = (moduleId, startHour, endHour) => ({
  moduleId,
  startsAt: createTime(startHour),
  endsAt: createTime(endHour),
});

const CLASSES = [
  buildClass('law', 9, 10),
  buildClass('economics', 10, 11),
  buildClass('statistics', 13, 15),
  buildClass('law', 14, 16),
];

it.each([
  ['the class in progress', createTime(9, 59), 'law'],
  ['the class that starts as another ends', createTime(10), 'economics'],
  ['the class that ended most recently', createTime(11, 30), 'economics'],
  ['the class that starts soonest', createTime(12, 30), 'statistics'],
  ['a class exactly two hours away', createTime(18), 'law'],
  ['null beyond two hours', createTime(18, 1), null],
  ['null midway between two modules', createTime(12), null],
  ['null during overlapping classes', createTime(14, 30), null],
])('returns %s', (_, time, expectedModuleId) => {
  expect(findShareModuleId(CLASSES, time)).toBe(expectedModuleId);
});
