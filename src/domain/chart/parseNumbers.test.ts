import { parseNumberColumn } from './parseNumbers';

it.each([
  ['1,200', 1200],
  ['3,5', 3.5],
  ['0,125', 0.125],
  ['1.200', 1.2],
  ['£4', 4],
  ['4 €', 4],
  ['12%', 12],
  ['−3', -3],
  ['-£1,200.50', -1200.5],
  ['$-4', -4],
  ['(250)', -250],
  ['1.200,5', 1200.5],
  ['1\u202f200', 1200],
  ['1’200', 1200],
  ['1,20,000', 120_000],
  ['.5', 0.5],
  ['１２．５', 12.5],
  ['1.5e-3', 0.0015],
  ['9.8 m/s²', 9.8],
])('reads %j as %d', (cell, expected) => {
  expect(parseNumberColumn([cell]).values).toEqual([expected]);
});

it.each([
  [
    ['1,200', '3,5'],
    [1.2, 3.5],
  ],
  [
    ['1,200', '3.5'],
    [1200, 3.5],
  ],
  [
    ['1.200', '3,5'],
    [1200, 3.5],
  ],
  [
    ['1.5', '3,5'],
    [1.5, 3.5],
  ],
])('decides the decimal mark of %j', (cells, expected) => {
  expect(parseNumberColumn(cells).values).toEqual(expected);
});

it('reads a missing value as a gap', () => {
  expect(parseNumberColumn(['0', '', '–', 'N/A']).values).toEqual([0, null, null, null]);
});

it('allows a currency symbol in only some cells', () => {
  expect(parseNumberColumn(['£4', '5']).values).toEqual([4, 5]);
});

it.each(['lots', '1-2', '1/2', '10:30', '1.2.3', '1e999', '10²'])(
  'reports %j as not a number',
  (cell) => {
    expect(parseNumberColumn(['1', cell])).toEqual({ type: 'notNumber', cell });
  },
);

it.each([
  ['1.2k', '900'],
  ['2 kg', '500 g'],
  ['£4', '$5'],
])('reports the mixed units of %j and %j', (firstCell, cell) => {
  expect(parseNumberColumn([firstCell, cell])).toEqual({ type: 'mixedUnits', cell });
});

it('reports the ambiguous cell of a column with both decimal marks', () => {
  expect(parseNumberColumn(['1.5', '3,5', '1,200'])).toEqual({
    type: 'mixedDecimalMarks',
    cell: '1,200',
  });
});
