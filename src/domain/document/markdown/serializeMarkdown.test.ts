import { readFileSync } from 'node:fs';

import {
  buildDocument,
  buildNode,
  buildParagraph,
  buildText,
} from '@test/support/documentBuilders';

import { parseMarkdown } from './parseMarkdown';
import { serializeMarkdown } from './serializeMarkdown';

const IMAGE = buildNode('image', [], { assetId: 'asset-1', alt: 'Board' });

function serializeParagraph(...children) {
  return serializeMarkdown(buildDocument(buildParagraph(...children)));
}

it('reproduces a typical note exactly', () => {
  const markdown = readFileSync('test/fixtures/markdown/lecture.txt', 'utf8').trimEnd();

  expect(serializeMarkdown(parseMarkdown(markdown))).toBe(markdown);
});

it.each([
  ['# not a heading', '\\# not a heading'],
  ['1. not a list', '1\\. not a list'],
  ['3.5 kg & row_count', '3.5 kg & row_count'],
  ['trailing space ', 'trailing space'],
])('writes the text %j as %j', (text, expected) => {
  expect(serializeParagraph(text)).toBe(expected);
});

it('uses a tag where asterisks would not parse', () => {
  expect(serializeParagraph(buildText('Key: ', 'bold'), 'value')).toBe(
    '<strong>Key: </strong>value',
  );
});

it('omits an image that has no path', () => {
  expect(serializeMarkdown(buildDocument(IMAGE, buildParagraph('a')))).toBe('a');
});

it('links an image to its path', () => {
  expect(serializeMarkdown(buildDocument(IMAGE), { getAssetPath: () => 'files/a b.jpg' })).toBe(
    '![Board](files/a%20b.jpg)',
  );
});

it('omits a link with a forbidden scheme', () => {
  expect(
    serializeParagraph(buildText('a', { type: 'link', attrs: { href: 'javascript:f()' } })),
  ).toBe('a');
});

it.each(['- a\n\n  -', '-\n  - a', '- [ ]\n- [x] a'])(
  'keeps the empty list item in %j',
  (markdown) => {
    expect(serializeMarkdown(parseMarkdown(markdown))).toBe(markdown);
  },
);

it('joins the paragraphs of a table cell with a line break', () => {
  const cell = buildNode('tableHeader', [buildParagraph('a'), buildParagraph('b')]);
  const table = buildNode('table', [buildNode('tableRow', [cell])]);

  expect(serializeMarkdown(buildDocument(table))).toBe('| a<br>b |\n| --- |');
});

it('closes a mark before a marked line break', () => {
  const lineBreak = { type: 'hardBreak', marks: [{ type: 'bold' }] };

  expect(serializeParagraph(buildText('a', 'bold'), lineBreak, buildText('b', 'bold'))).toBe(
    '**a**  \n**b**',
  );
});
