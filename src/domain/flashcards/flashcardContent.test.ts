import { parseWithFlashcardIds } from '@test/support/flashcardFixtures';

import { findFlashcards } from './findFlashcards';
import {
  containsAnswer,
  getFindTarget,
  getFlashcardContent,
  getQuestionDocument,
} from './flashcardContent';
import { createDocument, createFlashcardNode } from '../document/documentContent';
import { getPlainText } from '../document/documentText';
import { serializeMarkdown } from '../document/markdown/serializeMarkdown';

const TABLE_HEADER = '| Drug | Target |\n|-|-|\n';

function listSides(markdown) {
  return findFlashcards(parseWithFlashcardIds(markdown))
    .map(getFlashcardContent)
    .map((content) => [
      getPlainText(getQuestionDocument(content, '?')),
      serializeMarkdown(createDocument(content.answer)),
    ]);
}

it.each([
  ['Aspirin blocks ==COX==.', 'Aspirin blocks ?.', 'COX'],
  ['Area is ==**about** $r^2$ `pi` units==', 'Area is ?', '**about** $r^2$ `pi` units'],
  ['Area is ==$r^2$==', 'Area is ?', '$r^2$'],
  [`${TABLE_HEADER}| Aspirin | ==COX== |`, 'Drug: Aspirin\nTarget: ?', 'COX'],
  ['- Aspirin\n  - Blocks ==COX==', 'Aspirin\nBlocks ?', 'COX'],
  ['Aspirin ==blocks== :: *COX*', 'Aspirin blocks', '*COX*'],
])('derives one flashcard from %j', (markdown, expectedQuestion, expectedAnswer) => {
  expect(listSides(markdown)).toEqual([[expectedQuestion, expectedAnswer]]);
});

it.each([
  '==Learn this==',
  '- ==Learn $x$ first==!',
  'First line\n==Second line==',
  `${TABLE_HEADER}| ==Aspirin== | ==COX== |`,
])('derives no flashcard from the wholly highlighted %j', (markdown) => {
  expect(listSides(markdown)).toEqual([]);
});

it('derives no flashcard from a question without an answer', () => {
  const node = createFlashcardNode([{ type: 'text', text: 'Why?' }]);

  expect(findFlashcards(createDocument([{ ...node, attrs: { flashcardId: 'id' } }]))).toEqual([]);
});

it('hides one highlight of a sentence at a time', () => {
  expect(listSides('==Aspirin== blocks ==COX==')).toEqual([
    ['? blocks COX', 'Aspirin'],
    ['Aspirin blocks ?', 'COX'],
  ]);
});

it('lists the headings above each flashcard', () => {
  const body = parseWithFlashcardIds('# Drugs\n\n## Pain\n\nA :: B\n\n## Clots need ==warfarin==');

  expect(findFlashcards(body).map(({ headings }) => headings)).toEqual([
    ['Drugs', 'Pain'],
    ['Drugs'],
  ]);
});

it.each([
  ['Beta blockers', true],
  ['Hypertension', false],
])('for the heading %j, containsAnswer is %s', (heading, expected) => {
  const [source] = findFlashcards(parseWithFlashcardIds('Atenolol is a ==beta blocker==.'));

  expect(containsAnswer(heading, getFlashcardContent(source))).toBe(expected);
});

it('finds a cloze after an earlier occurrence of its text', () => {
  const body = parseWithFlashcardIds('COX: aspirin blocks ==COX==');

  expect(getFindTarget(body, findFlashcards(body)[0])).toEqual({ findText: 'COX', findOffset: 20 });
});
