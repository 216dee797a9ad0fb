import fc from 'fast-check';

import { assertEditorAccepts } from '@test/support/assertEditorAccepts';
import {
  buildIncompressibleText,
  buildLinkedNote,
  encodeWithoutLimits,
} from '@test/support/buildLinkedNote';

import { isNoteLink } from './isNoteLink';
import { decodeFragment, encodeFragment } from './linkFragment';
import { createNoteLink, parseNoteLink } from './noteLink';
import { formatRecipientNotice } from './omittedContent';
import { UserFacingError } from '../UserFacingError';

const BASE_URL = 'https://notes.example.com';
const NOTE = buildLinkedNote('## Café 🙂\n\n- [x] $x^2$');
const LINK = createNoteLink(NOTE, BASE_URL);
const [PAGE_URL, FRAGMENT] = LINK.split('#');

describe('parseNoteLink', () => {
  it('returns the note that was sent', () => {
    expect(parseNoteLink(LINK)).toEqual(NOTE);
  });

  it('tells the recipient what was omitted', () => {
    const omittedContent = { imageCount: 2, attachmentCount: 0, hasDrawing: true };

    const note = parseNoteLink(createNoteLink({ ...NOTE, omittedContent }, BASE_URL));

    expect(formatRecipientNotice(note.omittedContent)).toContain('2 pictures and a drawing');
  });

  it('ignores punctuation after the link', () => {
    expect(parseNoteLink(`${LINK}).`)).toEqual(NOTE);
  });

  it('ignores line breaks that a mail app inserted', () => {
    expect(parseNoteLink(`${LINK.slice(0, 76)}%0D%0A${LINK.slice(76)}`)).toEqual(NOTE);
  });

  it('reports every truncation', () => {
    for (let length = 2; length < FRAGMENT.length; length += 1) {
      expect(() => parseNoteLink(`${PAGE_URL}#${FRAGMENT.slice(0, length)}`)).toThrow('truncated');
    }
  });

  it('refuses every changed character', () => {
    fc.assert(
      fc.property(
        fc.nat(FRAGMENT.length - 1),
        fc.constantFrom(...'aZ09-_.%é'),
        (index, character) => {
          fc.pre(FRAGMENT[index] !== character);
          const fragment = FRAGMENT.slice(0, index) + character + FRAGMENT.slice(index + 1);

          expect(() => parseNoteLink(`${PAGE_URL}#${fragment}`)).toThrow(UserFacingError);
        },
      ),
      { numRuns: 1000 },
    );
  });

  it('returns a valid note or a UserFacingError for a mutated payload with a correct checksum', () => {
    const payload = decodeFragment(FRAGMENT);
    const mutation = fc.tuple(
      fc.nat(payload.length - 1),
      fc.constantFrom(...'a1 "\\{}[]:,#$*|<\0'),
    );

    fc.assert(
      fc.property(fc.array(mutation, { minLength: 1, maxLength: 3 }), (mutations) => {
        const characters = Object.assign(payload.split(''), Object.fromEntries(mutations));
        try {
          const { body } = parseNoteLink(`${PAGE_URL}#${encodeFragment(characters.join(''))}`);
          assertEditorAccepts(body);
          return true;
        } catch (error) {
          return error instanceof UserFacingError;
        }
      }),
      { numRuns: 500 },
    );
  });

  it.each([
    ['empty', ''],
    ['newerVersion', `2${FRAGMENT.slice(1)}`],
    ['damaged', encodeWithoutLimits('{"markdown":1}')],
    ['oversized', encodeWithoutLimits('a'.repeat(262_145))],
    ['oversized', `1.${'a'.repeat(8182)}.00000000`],
  ])('reports %s', (reason, fragment) => {
    expect(() => parseNoteLink(`${PAGE_URL}#${fragment}`)).toThrow(reason);
  });
});

describe('encodeFragment', () => {
  it('accepts 256 KB of text', () => {
    expect(decodeFragment(encodeFragment('a'.repeat(262_144)))).toHaveLength(262_144);
  });

  it('refuses more than 256 KB of text', () => {
    expect(encodeFragment('a'.repeat(262_145))).toBeNull();
  });

  // No base64 text has the 8,181 characters that would make a fragment of 8,192.
  it('accepts the longest fragment within 8 KB', () => {
    const text = buildIncompressibleText(6200);
    let length = text.length;
    while (encodeFragment(text.slice(0, length)) === null) length -= 1;

    expect(encodeFragment(text.slice(0, length))).toHaveLength(8191);
  });
});

describe('isNoteLink', () => {
  it.each([
    ['https://notes.example.com/n#1.a', true],
    ['https://notes.example.com/n/?fbclid=1#1.a', true],
    ['uninotes://n#1.a', true],
    ['uninotes://expo-sharing', false],
    ['https://notes.example.com/news', false],
  ])('classifies %s', (url, expected) => {
    expect(isNoteLink(url, { scheme: 'uninotes', sharePageBaseUrl: BASE_URL })).toBe(expected);
  });
});
