import { getSchema } from '@tiptap/core';

import { getPlainText } from '@/domain/document/documentText';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { buildMatchPattern } from '@/domain/search/matchPattern';
import { parseSearchTerms } from '@/domain/search/searchTerms';
import { buildIndexText } from '@/domain/search/searchText';
import { getSearchMatch } from '@/domain/search/snippet';

import { findMatches, findMatchIndex } from './findMatches';
import { SCHEMA_EXTENSIONS } from '../schema/schemaExtensions';

const schema = getSchema(SCHEMA_EXTENSIONS);

describe('findMatches', () => {
  it.each([
    ['Café and CAFE', 'cafe', ['Café', 'CAFE']],
    ['Cafe\u0301 cafe\u0301', 'café', ['Cafe\u0301', 'cafe\u0301']],
    ['한국 😀 tax', 'tax', ['tax']],
    ['Hooke’s law', "hooke's", ['Hooke’s']],
    ['C++ or C', 'c++', ['C++']],
    ['**price** rise', 'price rise', ['price rise']],
    ['$x$ then tax', 'tax', ['tax']],
    ['$\\alpha$ is alpha', 'alpha', ['\\alpha', 'alpha']],
    ['price\n\nrise', 'pricerise', []],
    ['CO₂ and a ﬁrm', 'co2 and a fir', ['CO₂ and a ﬁr']],
    ['mono\u00adpoly', 'monopoly', ['mono\u00adpoly']],
    ['$x + x$', 'x', ['x + x']],
    ['any text', ' ', []],
  ])('in %j, matches %j as %j', (markdown, query, expected) => {
    const doc = schema.nodeFromJSON(parseMarkdown(markdown));

    const matches = findMatches(doc, query);

    const texts = matches.map(({ from, to }) =>
      doc.textBetween(from, to, '', (node) => node.attrs.latex),
    );
    expect(texts).toEqual(expected);
  });
});

describe('the match of a search result', () => {
  it.each([
    ['ion', '# Introduction\n\nA sodium ion here'],
    ['marginal cost', 'Fixed cost\n\nThe **marginal** cost here'],
    ['ion', '$action + motion$ ﬁction 細胞\n\n- Nation\n  - An ion here'],
    ['marginal cost', '|cost|b|\n|-|-|\n|marginal|cost here|'],
  ])('for %j is the active match in %j', (query, markdown) => {
    const body = parseMarkdown(markdown);
    const doc = schema.nodeFromJSON(body);
    const plainText = getPlainText(body);
    const { matchText, matchOffset } = getSearchMatch(
      { plainText, indexText: buildIndexText(plainText) },
      buildMatchPattern(parseSearchTerms(query)),
    );

    const matches = findMatches(doc, matchText);
    const { from } = matches[findMatchIndex(matches, matchOffset)];

    expect(doc.textBetween(from, doc.content.size, ' ')).toBe(`${query} here`);
  });
});
