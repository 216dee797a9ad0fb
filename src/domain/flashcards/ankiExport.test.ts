import { parseWithFlashcardIds } from '@test/support/flashcardFixtures';

import { serializeAnkiFile } from './ankiExport';
import { findFlashcards } from './findFlashcards';
import { getFlashcardContent } from './flashcardContent';
import { runToCompletion } from '../computation';

function serializeRow(content) {
  const file = runToCompletion(
    serializeAnkiFile([{ id: 'id', content, tags: ['Spring, Week 4', 'a::b'] }], 'My "Law"'),
  );
  return file.trimEnd().split('\n').at(-1).split('\t');
}

function serializeMarkdownRow(markdown) {
  return serializeRow(getFlashcardContent(findFlashcards(parseWithFlashcardIds(markdown))[0]));
}

it('writes a two-sided flashcard as a Basic note', () => {
  expect(serializeMarkdownRow('**Area** :: $a<b$')).toEqual([
    '"id"',
    '"Basic"',
    '"My ""Law"""',
    '"<div><strong>Area</strong></div>"',
    '"<div>\\(a&lt;b\\)</div>"',
    '"Spring_Week_4 a_b"',
  ]);
});

it('writes a cloze that the braces of its formula do not end', () => {
  expect(serializeMarkdownRow('It is ==$e^{x^{2}}$==')[3]).toBe(
    '"<div>It is {{c1::\\(e^&#123;x^&#123;2&#125;&#125;\\)}}</div>"',
  );
});

it.each([
  ['<b>"a"</b>', '&lt;b&gt;&quot;a&quot;&lt;/b&gt;'],
  ['{{c1::a}}', '&#123;&#123;c1&#58;&#58;a&#125;&#125;'],
  ['[sound:a.mp3]', '&#91;sound&#58;a.mp3]'],
  ['\\(x', '<span>\\</span>(x'],
])('escapes the text %j', (text, expectedField) => {
  const row = serializeRow({ kind: 'twoSided', question: [{ type: 'text', text }], answer: [] });

  expect(row[3]).toBe(`"${expectedField}"`);
});
