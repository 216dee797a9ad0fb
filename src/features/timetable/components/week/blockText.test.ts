import { getBlockTextLayout, splitBlockLines } from './blockText';

const CONTENT = { font: { fontId: 'inter', fontSize: 11, lineHeight: 14 }, indent: 4 };

function splitLines(width, height) {
  return splitBlockLines(
    'ECON201',
    ['Market failure', 'LT 1'],
    getBlockTextLayout({ width, height }, CONTENT),
  );
}

it('rotates the text of a block that shares its day', () => {
  expect(getBlockTextLayout({ width: 32, height: 60 }, CONTENT).isRotated).toBe(true);
});

it('keeps a line for the room before wrapping the topic', () => {
  expect(splitLines(67, 50).detailLines).toEqual(['Market failure', 'LT 1']);
});

it('wraps between words in a tall block', () => {
  expect(splitLines(67, 120).detailLines).toEqual(['Market', 'failure', 'LT 1']);
});

it.each([
  [67, ['ECON201']],
  [47, ['ECON', '201']],
])('shows a code in a block of width %i as %j', (width, expectedLines) => {
  expect(splitLines(width, 120).titleLines).toEqual(expectedLines);
});

it.each([
  [120, ['Microeco-', 'nomics']],
  [36, ['Microeconomics']],
])('breaks a long word in a block of height %i as %j', (height, expectedLines) => {
  const layout = getBlockTextLayout({ width: 67, height }, CONTENT);

  expect(splitBlockLines('ECON201', ['Microeconomics'], layout).detailLines).toEqual(expectedLines);
});
