import { createSearchablePages, findPdfMatches, formatFindStatus } from './findInPdf';

describe('findPdfMatches', () => {
  it('matches a phrase across a line break', () => {
    const pages = createSearchablePages(['Supply', 'The ﬁrm’s\nRevenue']);

    expect(findPdfMatches(pages, "firm's revenue", 0)).toEqual([
      { pageIndex: 1, start: 4, end: 17 },
    ]);
  });

  it('keeps the matches from the start page when there are too many', () => {
    const pages = createSearchablePages(Array(600).fill('tax'));

    expect(findPdfMatches(pages, 'tax', 100)[0].pageIndex).toBe(100);
  });
});

it.each([
  ['1 of 3', { pageTexts: ['tax', 'tax'], matchCount: 3 }],
  ['1 of 3+', { pageTexts: ['tax'], matchCount: 3 }],
  ['Reading page 2 of 2…', { pageTexts: ['rent'], matchCount: 0 }],
  ['No matches', { pageTexts: ['rent', ''], matchCount: 0 }],
  ['This scan has no text to search', { pageTexts: ['', ' '], matchCount: 0 }],
])('formatFindStatus says "%s"', (expected, progress) => {
  expect(formatFindStatus({ findText: 'tax', pageCount: 2, activeIndex: 0, ...progress })).toBe(
    expected,
  );
});
