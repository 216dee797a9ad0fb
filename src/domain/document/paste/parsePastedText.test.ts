import { getTableRows } from '../documentText';
import { parsePastedText } from './parsePastedText';

function parseRows(text) {
  return getTableRows(parsePastedText(text).content[0]);
}

it.each([
  'Price\tCups\n£2\t90',
  'Price\tCups\r\n£2\t90\r\n',
  '\ufeffPrice\tCups\n\t\n £2 \t90\n\n',
])('reads the cells of %j', (text) => {
  expect(parseRows(text)).toEqual([
    ['Price', 'Cups'],
    ['£2', '90'],
  ]);
});

it('keeps an empty corner cell', () => {
  expect(parseRows('\t2026\nTea\t5')[0]).toEqual(['', '2026']);
});

it('fills a row whose trailing tabs were trimmed', () => {
  expect(parseRows('a\tb\tc\n1\t2')[1]).toEqual(['1', '2', '']);
});

it('reads a quoted cell that contains a line break', () => {
  expect(parseRows('a\tb\n"one\n""two"""\t3')[1]).toEqual(['one "two"', '3']);
});

it('keeps Markdown in a cell as text', () => {
  expect(parseRows('a\tb\n**1**\t$5$')[1]).toEqual(['**1**', '$5$']);
});

it.each([
  '\tindented\n\tcode',
  '•\tone\n•\ttwo',
  '1.\tone\n2.\ttwo',
  'one\tline',
  'a\tb\nprose\nmore prose',
])('makes no table from %j', (text) => {
  expect(parsePastedText(text).content[0].type).not.toBe('table');
});

it('makes no table from short rows under one very wide row', () => {
  const text = `${'a\t'.repeat(5000)}\n${'b\tc\n'.repeat(5000)}`;

  expect(parsePastedText(text).content[0].type).toBe('paragraph');
});

it('puts a title row above the table', () => {
  const blocks = parsePastedText('Sales\t\n\t\nPrice\tCups\n£2\t90').content;

  expect(blocks.map(({ type }) => type)).toEqual(['paragraph', 'table']);
});

it('omits trailing empty columns', () => {
  expect(parseRows('a\tb\t\n1\t2\t')[0]).toEqual(['a', 'b']);
});
