import { assertEditorAccepts } from '@test/support/assertEditorAccepts';
import {
  buildDocument,
  buildMath,
  buildNode,
  buildParagraph,
  buildText,
} from '@test/support/documentBuilders';

import { parseMarkdown } from './parseMarkdown';
import { serializeMarkdown } from './serializeMarkdown';
import { createFlashcardNode, findNodes } from '../documentContent';
import { getPlainText } from '../documentText';

function parseSides(markdown) {
  const body = parseMarkdown(markdown);
  assertEditorAccepts(body);
  const flashcards = findNodes(body, ({ type }) => type === 'flashcard');
  return flashcards.map(({ content }) => content.map(getPlainText));
}

it.each([
  ['lines', 'Aspirin :: COX\nWarfarin :: Vitamin K'],
  ['Windows lines', '\ufeffAspirin :: COX\r\nWarfarin :: Vitamin K\r\n'],
  ['uneven spaces', 'Aspirin   ::\u00a0COX  \n\nWarfarin ::  Vitamin K'],
  ['bullets', '- Aspirin :: COX\n- Other\n- Warfarin :: Vitamin K'],
  ['nested bullets', '- Drugs\n  - Aspirin :: COX\n  - Warfarin :: Vitamin K'],
  ['a bold line', '**Aspirin :: COX**\nWarfarin :: Vitamin K'],
])('reads flashcards from %s', (_title, markdown) => {
  expect(parseSides(markdown)).toEqual([
    ['Aspirin', 'COX'],
    ['Warfarin', 'Vitamin K'],
  ]);
});

it.each([
  'Use std::vector here',
  '`map :: a -> b`',
  '1 :: 2 :: Nil',
  'Question ::',
  '$a :: b$',
  '## Title :: subtitle',
  '- [ ] Learn a :: b',
  '[Site :: page](https://example.com)',
])('reads no flashcard from %j', (markdown) => {
  expect(parseSides(markdown)).toEqual([]);
});

it('keeps the lines around a flashcard as paragraphs', () => {
  const { content } = parseMarkdown('One\nTwo\nQ :: A\nThree');

  expect(content.map(getPlainText)).toEqual(['One\nTwo', 'Q\nA', 'Three']);
});

it('round-trips a flashcard with formatting', () => {
  const body = buildDocument(createFlashcardNode([buildText('Area', 'bold')], [buildMath('r^2')]));

  expect(parseMarkdown(serializeMarkdown(body))).toEqual(body);
});

it('round-trips a highlighted formula', () => {
  const markdown = 'Area is <mark data-color="pink">$r^2$</mark>';

  expect(serializeMarkdown(parseMarkdown(markdown))).toBe(markdown);
});

it('writes the blocks of both sides on one line', () => {
  const image = { type: 'image', attrs: { assetId: 'graph' } };
  const flashcard = buildNode('flashcard', [
    buildNode('flashcardSide', [buildParagraph('Which curve?'), image]),
    buildNode('flashcardSide', [buildMath('y=x^2', 'blockMath')]),
  ]);

  const markdown = serializeMarkdown(buildDocument(flashcard), { getAssetPath: () => 'a.jpg' });

  expect(markdown).toBe('Which curve?<br>![](a.jpg) :: $y=x^2$');
});
