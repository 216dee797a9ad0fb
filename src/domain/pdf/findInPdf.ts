import { findOccurrences, normalizeSearchText, type TextRange } from '../search/searchText';

/** One letter can occur 100,000 times in a textbook. */
const MAX_MATCH_COUNT = 500;

export interface PdfMatch extends TextRange {
  pageIndex: number;
}

interface SearchablePage {
  text: string;
  normalizedText: string;
}

/** A PDF breaks lines wherever they wrap, so a line break matches a space. */
export function createSearchablePages(pageTexts: readonly string[]): SearchablePage[] {
  return pageTexts.map((pageText) => {
    const text = pageText.replaceAll('\n', ' ');
    return { text, normalizedText: normalizeSearchText(text) };
  });
}

/** Returns the matches in reading order. If there are too many, keeps those from `startPageIndex`. */
export function findPdfMatches(
  pages: readonly SearchablePage[],
  findText: string,
  startPageIndex: number,
): PdfMatch[] {
  const query = normalizeSearchText(findText).trim();
  if (!query) return [];
  let matches: PdfMatch[] = [];
  for (let offset = 0; offset < pages.length && matches.length < MAX_MATCH_COUNT; offset += 1) {
    const pageIndex = (startPageIndex + offset) % pages.length;
    const page = pages[pageIndex];
    if (!page?.normalizedText.includes(query)) continue;
    const ranges = findOccurrences(page.text, query);
    matches = matches.concat(ranges.map((range) => ({ ...range, pageIndex })));
  }
  return matches
    .slice(0, MAX_MATCH_COUNT)
    .sort((first, second) => first.pageIndex - second.pageIndex || first.start - second.start);
}

interface FindProgress {
  findText: string;
  pageTexts: readonly string[];
  pageCount: number;
  matchCount: number;
  activeIndex: number;
}

export function formatFindStatus(progress: FindProgress): string {
  const { findText, pageTexts, pageCount, matchCount, activeIndex } = progress;
  const isIndexing = pageTexts.length < pageCount;
  const mayHaveMore = isIndexing || matchCount === MAX_MATCH_COUNT;
  if (matchCount > 0) return `${activeIndex + 1} of ${matchCount}${mayHaveMore ? '+' : ''}`;
  if (isIndexing) return `Reading page ${pageTexts.length + 1} of ${pageCount}…`;
  if (pageTexts.every((text) => text.trim() === '')) return 'This scan has no text to search';
  return findText.trim() ? 'No matches' : '';
}
