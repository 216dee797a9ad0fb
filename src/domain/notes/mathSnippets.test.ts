import { getNextGroupIndex, insertMathSnippet, MATH_SNIPPETS } from './mathSnippets';

const getSnippet = (name) => MATH_SNIPPETS.find((snippet) => snippet.name === name);

describe('insertMathSnippet', () => {
  it('puts the caret in the numerator of a new fraction', () => {
    expect(insertMathSnippet('y=', { start: 2, end: 2 }, getSnippet('Fraction'))).toEqual({
      latex: 'y=\\frac{}{}',
      caretIndex: 8,
    });
  });

  it('puts the caret in the denominator after wrapping a selection', () => {
    expect(insertMathSnippet('a+b', { start: 0, end: 3 }, getSnippet('Fraction'))).toEqual({
      latex: '\\frac{a+b}{}',
      caretIndex: 11,
    });
  });

  it('replaces a selection with a symbol', () => {
    expect(insertMathSnippet('2pr', { start: 1, end: 2 }, getSnippet('Pi'))).toEqual({
      latex: '2\\pi r',
      caretIndex: 5,
    });
  });
});

describe('getNextGroupIndex', () => {
  it.each([
    ['the denominator from the numerator', 7, 9],
    ['the end of the fraction from the denominator', 10, 11],
    ['the end of the formula from outside any group', 11, 13],
  ])('returns %s', (_description, caretIndex, expectedIndex) => {
    expect(getNextGroupIndex('\\frac{a}{b}+c', caretIndex)).toBe(expectedIndex);
  });
});
