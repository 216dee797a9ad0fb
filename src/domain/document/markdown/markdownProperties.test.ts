import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { assertEditorAccepts } from '@test/support/assertEditorAccepts';
import { documentArbitrary, MARKDOWN_FRAGMENTS } from '@test/support/documentArbitrary';

import { parseMarkdown } from './parseMarkdown';
import { serializeMarkdown } from './serializeMarkdown';

const LECTURE_MARKDOWN = readFileSync('test/fixtures/markdown/lecture.txt', 'utf8');

const mutation = fc.record({
  index: fc.nat(LECTURE_MARKDOWN.length),
  deleteCount: fc.nat(40),
  text: fc.constantFrom(...MARKDOWN_FRAGMENTS, '\n', '\r', '\0', '\ud800'),
});

function applyMutation(markdown, { index, deleteCount, text }) {
  return markdown.slice(0, index) + text + markdown.slice(index + deleteCount);
}

it('parses every serialized document back to itself', () => {
  fc.assert(
    fc.property(documentArbitrary, (body) => {
      expect(parseMarkdown(serializeMarkdown(body))).toEqual(body);
    }),
    { numRuns: 1000 },
  );
});

it('returns a valid document for a mutated file', () => {
  fc.assert(
    fc.property(fc.array(mutation, { maxLength: 30 }), (mutations) => {
      const body = parseMarkdown(mutations.reduce(applyMutation, LECTURE_MARKDOWN));

      expect(() => assertEditorAccepts(body)).not.toThrow();
    }),
  );
});
