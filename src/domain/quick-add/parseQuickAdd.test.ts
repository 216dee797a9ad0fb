import fc from 'fast-check';

import { OPTIONS } from '@test/support/quickAddFixtures';

import { parseQuickAdd } from './parseQuickAdd';
import { removeSpans } from './quickAddResult';

describe('parseQuickAdd', () => {
  it('reads every field of "essay law204 26 feb noon"', () => {
    expect(parseQuickAdd('essay law204 26 feb noon', OPTIONS)).toEqual({
      type: 'assignment',
      moduleId: 'law',
      deadline: { dueDate: '2027-02-26', dueAt: new Date(2027, 1, 26, 12) },
      repeatRule: null,
      spans: [
        { field: 'module', startIndex: 6, endIndex: 12, isPartOfTitle: false },
        { field: 'deadline', startIndex: 13, endIndex: 24, isPartOfTitle: false },
      ],
    });
  });

  it('reads the module of a quiz from its abbreviation', () => {
    const options = { ...OPTIONS, modules: OPTIONS.modules.slice(0, 2) };

    expect(parseQuickAdd('stats quiz thursday', options).moduleId).toBe('statistics');
  });

  it.each([
    ['essay LAW 204', 'law'],
    ['essay stat310', 'appliedStatistics'],
    ['revise contract law', 'law'],
    ['revise applied statistics', 'appliedStatistics'],
    ['statistics essay law204', 'law'],
    ['theatre essay', 'theatre'],
    ['contract essay', 'law'],
    ['law essay fri', 'law'],
    ['essays for law', 'law'],
    ['applied quiz thursday', 'appliedStatistics'],
    ['email law tutor', 'law'],
    ['essay on the law of demand', null],
    ['applied stats problem set', 'appliedStatistics'],
    ['stats problem set', null],
    ['sign housing contract', null],
    ['essay law2045', null],
    ['essay on Boyle’s law', null],
  ])('reads the module of "%s" as %s', (text, expectedModuleId) => {
    expect(parseQuickAdd(text, OPTIONS).moduleId).toBe(expectedModuleId);
  });

  it.each([
    ['Case note', 'assignment'],
    ['lab write-up fri', 'assignment'],
    ['stat210 project 5 march', 'assignment'],
    ['essays for law', 'assignment'],
    ['project meeting', null],
    ['book review', 'assignment'],
    ['read the annual report', 'reading'],
    ['Past paper 2025', 'revision'],
    ['email tutor about essay', 'task'],
    ['book a room for the presentation', 'task'],
    ['formative problem question', 'assignment'],
    ['study for the quiz', 'revision'],
    ['laundry', null],
  ])('reads the type of "%s" as %s', (text, expectedType) => {
    expect(parseQuickAdd(text, OPTIONS).type).toBe(expectedType);
  });

  it.each([
    ['read ch 3 week 6', 'read ch 3'],
    ['essay for law204 due by fri', 'essay'],
    ['Essay (LAW204), 26 feb', 'Essay'],
    ['law204: essay', 'essay'],
    ['2nd draft 26.2', '2nd draft'],
    ['essay by the end of w6', 'essay'],
    ['essay w/c 15 feb', 'essay'],
    ['essay @law204 fri @ 12 noon', 'essay'],
    ['essay no later than fri 12th', 'essay'],
    ['essay: due 26 feb!', 'essay!'],
    ['watch lecture 12 tomorrow', 'watch lecture 12'],
    ['revise statistics tomorrow', 'revise statistics'],
    ['essay 5 march, 25%', 'essay, 25%'],
    ['essay 26 feb 12 noon', 'essay'],
    ['essay hand in fri', 'essay hand in'],
  ])('leaves the title of "%s" as "%s"', (text, expectedTitle) => {
    expect(removeSpans(text, parseQuickAdd(text, OPTIONS).spans)).toBe(expectedTitle);
  });

  it('returns spans that do not overlap for any text', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'law204 for by in week 6 26 feb fri noon 5pm ch - / : @ read contract end of term 12th every weekly before next seminar until from at 1400'.split(
          ' ',
        ),
      ),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );

    fc.assert(
      fc.property(fc.array(word), (words) => {
        const text = words.join(' ');
        const { spans } = parseQuickAdd(text, OPTIONS);
        const bounds = [
          0,
          ...spans.flatMap((span) => [span.startIndex, span.endIndex]),
          text.length,
        ];

        expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
      }),
      { numRuns: 1000 },
    );
  });
});
