import { formatPdfPages } from './formatPdfPages';

function buildFragment(text, baseline, { left = 60, ...overrides } = {}) {
  return {
    text,
    baseline,
    left,
    right: left + text.length * 5,
    fontName: 'body',
    fontSize: 10,
    ...overrides,
  };
}

const listBlocks = (...pages) => formatPdfPages(pages).split('\n\n');

describe('formatPdfPages', () => {
  it('joins a word that is hyphenated at the end of a line', () => {
    expect(
      listBlocks([buildFragment('Plot the distri-', 100), buildFragment('bution.', 112)]),
    ).toEqual(['Plot the distribution.']);
  });

  it('joins a sentence across a running header and a page number', () => {
    const buildPage = (text, baseline, pageNumber) => [
      buildFragment('School of Geography', 30),
      buildFragment(text, baseline),
      buildFragment(pageNumber, 800),
    ];

    const blocks = listBlocks(
      buildPage('Compare the two', 760, '1'),
      buildPage('schemes.', 80, '2'),
    );

    expect(blocks.at(-1)).toBe('Compare the two schemes.');
  });

  it('keeps a running header on the first page only', () => {
    const buildPage = (text) => [buildFragment('Sheet 2, due 5 May', 30), buildFragment(text, 100)];

    expect(listBlocks(buildPage('Find the mass.'), buildPage('Find the speed.'))).toEqual([
      'Sheet 2, due 5 May',
      'Find the mass.',
      'Find the speed.',
    ]);
  });

  it('keeps a question heading at the top of each page', () => {
    expect(
      listBlocks([buildFragment('Question 1', 60)], [buildFragment('Question 2', 60)]),
    ).toEqual(['Question 1', 'Question 2']);
  });

  it('marks a label in another font as bold', () => {
    const fragments = [
      buildFragment('Aim:', 100, { fontName: 'bold' }),
      buildFragment('measure the slope', 100, { left: 83 }),
    ];

    expect(listBlocks(fragments)).toEqual(['**Aim:** measure the slope']);
  });

  it('reads a wide gap as a cell boundary', () => {
    expect(
      listBlocks([buildFragment('Deadline', 100), buildFragment('5 May', 100, { left: 300 })]),
    ).toEqual(['| Deadline | 5 May |']);
  });

  it('restores a bullet that was drawn as a shape', () => {
    const blocks = listBlocks([
      buildFragment('Cover:', 100),
      buildFragment('Costs', 124, { left: 72 }),
    ]);

    expect(blocks).toEqual(['Cover:', '  - Costs']);
  });

  it('indents a nested list item', () => {
    expect(
      listBlocks([buildFragment('1. Survey', 100), buildFragment('a) Depth', 112, { left: 84 })]),
    ).toEqual(['1. Survey', '    a) Depth']);
  });

  it('starts a paragraph at a gap wider than the document’s line spacing', () => {
    const fragments = [
      buildFragment('State the aim and the', 100),
      buildFragment('two main hypotheses', 112),
      buildFragment('Method', 129),
    ];

    expect(listBlocks(fragments)).toEqual(['State the aim and the two main hypotheses', 'Method']);
  });
});
