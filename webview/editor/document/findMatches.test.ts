import { getSchema } from '@tiptap/core';

import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';

import { findMatches } from './findMatches';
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
