import { getPlainText, summarizeDocument } from './documentText';
import { parseMarkdown } from './markdown/parseMarkdown';

function summarizeMarkdown(markdown) {
  return summarizeDocument(parseMarkdown(markdown));
}

describe('getPlainText', () => {
  it('writes one line for each block or table row', () => {
    const body = parseMarkdown('# A\n\nun**bold**ed\n\n- c\n\n|d|e|\n|-|-|');

    expect(getPlainText(body)).toBe('A\nunbolded\nc\nd e');
  });
});

describe('summarizeDocument', () => {
  it('prefers body text to headings', () => {
    expect(summarizeMarkdown('# Cues\nPrices rose.\n- supply\n- demand').preview).toBe(
      'Prices rose. supply · demand',
    );
  });

  it('previews headings when there is no body text', () => {
    expect(summarizeMarkdown('# Cues\n# Summary').preview).toBe('Cues · Summary');
  });

  it('keeps LaTeX markup out of the preview', () => {
    expect(summarizeMarkdown('Use $F = ma$ and $\\frac{1}{2}$').preview).toBe(
      'Use F = ma and (formula)',
    );
  });

  it('does not cut the preview inside an emoji', () => {
    expect(summarizeMarkdown(`${'a'.repeat(159)}🙂`).preview).toBe(`${'a'.repeat(159)}…`);
  });

  it('truncates a long preview after a whole word', () => {
    expect(summarizeMarkdown('consideration '.repeat(20)).preview).toMatch(/ consideration…$/);
  });

  it('leaves no separator at the end of a truncated preview', () => {
    expect(summarizeMarkdown('- misrepresentation\n'.repeat(20)).preview).toMatch(
      / misrepresentation…$/,
    );
  });

  it.each([
    ['It’s 3.5 – état', 3],
    ['需要と供給', 5],
    ['Спрос и предложение', 3],
  ])('counts the words of %j', (text, expected) => {
    expect(summarizeMarkdown(text).wordCount).toBe(expected);
  });

  it('counts only the tables that have a chart', () => {
    expect(summarizeMarkdown('|a|\n|-|\n\n|b|\n|-|\n<!-- chart: bar -->').chartCount).toBe(1);
  });
});
