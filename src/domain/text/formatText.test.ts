import { formatList } from './formatText';

it.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
