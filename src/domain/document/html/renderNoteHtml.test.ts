import {
  buildDocument,
  buildNode,
  buildParagraph,
  buildText,
} from '@test/support/documentBuilders';

import { renderNoteHtml } from './renderNoteHtml';
import { parsePastedText } from '../paste/parsePastedText';

const MARKUP = '"><script>';
const RESOURCES = { getEmbedHtml: () => '', getImageSource: () => 'data:image/png;base64,AA' };

function renderBlock(block, resources = RESOURCES) {
  return renderNoteHtml({ body: buildDocument(block) }, resources);
}

function buildLink(href) {
  return buildParagraph(buildText('a', { type: 'link', attrs: { href } }));
}

it.each([
  ['text', buildParagraph(MARKUP)],
  ['code', buildNode('codeBlock', [MARKUP])],
  ['a prompt', buildNode('paragraph', [], { prompt: MARKUP })],
  ['a URL', buildLink(`https://example.com/${MARKUP}`)],
  ['alternative text', buildNode('image', [], { assetId: 'a', alt: MARKUP })],
  ['a file name', buildNode('attachment', [], { fileName: MARKUP })],
])('escapes markup in %s', (_name, block) => {
  expect(renderBlock(block)).toContain('&quot;&gt;&lt;script&gt;');
});

it('escapes markup in the header', () => {
  const header = {
    module: { code: `A${MARKUP}`, title: MARKUP, color: 'blue' },
    weekTitle: MARKUP,
  };

  expect(renderNoteHtml({ header, body: buildDocument() }, RESOURCES)).not.toContain('<script>');
});

it('omits a link with a forbidden scheme', () => {
  expect(renderBlock(buildLink('javascript:f()'))).toBe('<div class="note"><p>a</p></div>');
});

it('says that an image is missing', () => {
  const html = renderBlock(buildNode('image', [], { assetId: 'a' }), {
    getImageSource: () => null,
  });

  expect(html).toContain('This picture is missing');
});

it('marks the numeric columns after the first', () => {
  const [table] = parsePastedText('Year\tName\tMark\n2026\tAda\t71%').content;

  expect(renderBlock(table)).toContain('data-numeric-columns="3"');
});
