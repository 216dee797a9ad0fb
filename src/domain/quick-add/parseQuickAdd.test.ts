import fc from 'fast-check';

import { buildTermWeeks, OPTIONS, parseDeadline } from '@test/support/quickAddFixtures';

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

  it.each([
    ['read ch 3 week 6', '2027-02-19'],
    ['read ch 3 wk6', '2027-02-19'],
    ['essay w6', '2027-02-19'],
    ['essay wk 6', '2027-02-19'],
    ['essay wk. 6', '2027-02-19'],
    ['essay start of week 6', '2027-02-15'],
    ['essay 6th week', '2027-02-19'],
    ['essay tue week 6', '2027-02-16'],
    ['essay week 6 tue 4pm', '2027-02-16 16:00'],
    ['essay week 6 noon', '2027-02-19 12:00'],
    ['week 6 reading by 10 feb', '2027-02-10'],
    ['revise week 2 by week 5', '2027-02-12'],
    ['read ch 3 fri', '2027-02-05'],
    ['read ch 3 tomorrow', '2027-02-04'],
    ['read ch 3 feb 26', '2027-02-26'],
    ['problem set 3 feb 26', '2027-02-26'],
    ['problem set 3 26 feb', '2027-02-26'],
    ['problem set 26 feb 5pm', '2027-02-26 17:00'],
    ['essay 26 feb 12:00', '2027-02-26 12:00'],
    ['essay 26 feb 2000 words', '2027-02-26'],
    ['essay 5/3', '2027-03-05'],
    ['essay 26.2', '2027-02-26'],
    ['essay law204 5.3', '2027-03-05'],
    ['essay 26.2 12 noon', '2027-02-26 12:00'],
    ['problem sheet 26.2', '2027-02-26'],
    ['dentist 12.03', '2027-03-12'],
    ['read 4.1 by 12.2', '2027-02-12'],
    ['lab fri 9.05', '2027-02-05 09:05'],
    ['essay 2027-03-04', '2027-03-04'],
    ['essay today', '2027-02-03'],
    ['essay friday', '2027-02-05'],
    ['essay fri midnight', '2027-02-05 23:59'],
    ['essay by midnight', '2027-02-03 23:59'],
    ['essay tomorrow midnight', '2027-02-04 23:59'],
    ['essay fri at 4', '2027-02-05 16:00'],
    ['essay fri 4 p.m', '2027-02-05 16:00'],
    ['essay fri 07:30', '2027-02-05 07:30'],
    ['essay fri law204 5pm', '2027-02-05 17:00'],
    ['essay in 2 weeks', '2027-02-17'],
    ['essay next week', '2027-02-10'],
    ['call tutor 9am', '2027-02-04 09:00'],
    ['call tutor 3pm', '2027-02-03 15:00'],
    ['prepare friday seminar by thu', '2027-02-04'],
    ['essay 1 feb', '2027-02-01'],
    ['essay 1 nov', '2027-11-01'],
    ['essay tommorow', '2027-02-04'],
    ['essay this evening', '2027-02-03'],
    ['essay weds week 6', '2027-02-17'],
    ['essay this week', '2027-02-05'],
    ['essay by end of the week', '2027-02-05'],
    ['essay end of next week', '2027-02-12'],
    ['essay next week fri', '2027-02-12'],
    ['essay 4pm fri next week', '2027-02-12 16:00'],
    ['essay a week on friday', '2027-02-12'],
    ['essay friday week', '2027-02-12'],
    ['essay in a fortnight', '2027-02-17'],
    ['essay friday the 19th', '2027-02-19'],
    ['essay by the 1st', '2027-03-01'],
    ['essay by the 31st', '2027-03-31'],
    ['essay by the 15th of march', '2027-03-15'],
    ['essay 15th', '2027-02-15'],
    ['essay 15th 5pm', '2027-02-15 17:00'],
    ['essay 15th law204', '2027-02-15'],
    ['2nd draft 15th', '2027-02-15'],
    ['essay march 15th', '2027-03-15'],
    ['essay march the 15th', '2027-03-15'],
    ['essay next month', '2027-03-03'],
    ['essay 15th of next month', '2027-03-15'],
    ['essay in 2 months', '2027-04-03'],
    ['essay in 2 wks', '2027-02-17'],
    ['essay end of the month', '2027-02-28'],
    ['essay end of next month', '2027-03-31'],
    ['essay end of march', '2027-03-31'],
    ['essay end of term', '2027-03-26'],
    ['essay fri eod', '2027-02-05 23:59'],
    ['essay at 12 tomorrow', '2027-02-04 12:00'],
    ['watch lecture 12 tomorrow', '2027-02-04'],
    ['read McKendrick 10-12 fri', '2027-02-05'],
    ['read para 4.30 fri', '2027-02-05'],
    ['read s 14 SGA 1979 mon', '2027-02-08'],
    ['read art 10 feb 26', '2027-02-26'],
    ['problem question 26 feb', '2027-02-26'],
    ['essay 26 feb 12 noon', '2027-02-26 12:00'],
    ['essay feb 26 12noon', '2027-02-26 12:00'],
    ['essay 26 feb 12 midnight', '2027-02-26 23:59'],
    ['report due Fri 26 Feb 11.59pm', '2027-02-26 23:59'],
    ['report 26 feb 11 p.m.', '2027-02-26 23:00'],
    ['essay 26 feb 14.00', '2027-02-26 14:00'],
    ['essay 26 feb 9.05', '2027-02-26 09:05'],
    ['essay feb 26th, 14.30', '2027-02-26 14:30'],
    ['essay 26/2 14.00', '2027-02-26 14:00'],
    ['talk 5 march 10 mins', '2027-03-05'],
    ['talk 5 march 30 mins', '2027-03-05'],
    ['essay due 5 march 30%', '2027-03-05'],
    ['essay 5 march 25%', '2027-03-05'],
    ['essay 5 march 30 credits', '2027-03-05'],
    ['talk 5 march 30', '2027-03-05'],
    ['talk 5 march 28', '2028-03-05'],
    ['march 5 stats quiz', '2027-03-05'],
    ['essay sunday 14 17:00', '2027-02-14 17:00'],
    ['essay sun 14 at 5pm', '2027-02-14 17:00'],
    ['essay sunday 14 noon', '2027-02-14 12:00'],
    ['essay sunday 14', '2027-02-14'],
    ['essay fri 12 noon', '2027-02-05 12:00'],
    ['essay due 2 weeks today', '2027-02-17'],
    ['essay feb 26 12 noon', '2027-02-26 12:00'],
    ['problem set 3 feb 26 stats', '2027-02-26'],
    ['quiz 3 feb 26 physics', '2027-02-26'],
    ['quiz 3 feb 26 contracts', '2027-02-26'],
    ['assessment 2 march 5', '2027-03-05'],
    ['hw #3 feb 26', '2027-02-26'],
    ['essay 26 feb 12', '2027-02-26'],
    ['essay 26 feb 1400', '2027-02-26 14:00'],
    ['essay 26 feb 2027 0900', '2027-02-26 09:00'],
    ['essay 26/2 1415hrs', '2027-02-26 14:15'],
    ['essay fri at 2000', '2027-02-05 20:00'],
    ['essay fri 1500 words', '2027-02-05'],
    ['essay fri 1000-1500 words', '2027-02-05'],
    ['essay fri by 4', '2027-02-05 16:00'],
    ['hw sunday by 11:59', '2027-02-07 23:59'],
    ['hw sunday 11:59am', '2027-02-07 11:59'],
    ['gym tomorrow morning at 7', '2027-02-04 07:00'],
    ['essay a week today', '2027-02-10'],
    ['essay tomorrow week', '2027-02-11'],
    ['essay two weeks on friday', '2027-02-19'],
    ['essay 2 weeks on friday', '2027-02-19'],
    ['essay fri fortnight', '2027-02-19'],
    ['essay fri in 2 weeks', '2027-02-19'],
    ['essay in 2 weeks on mon', '2027-02-15'],
    ['essay nxt fri', '2027-02-12'],
    ['essay mon 15th week 6', '2027-02-15'],
    ['plan the week on sunday', '2027-02-07'],
    ['essay friday after class', '2027-02-05'],
    ['week 6 slides', '2027-02-19'],
    ['ESSAY 26 FEB', '2027-02-26'],
    ['essay\u00a026\u00a0feb', '2027-02-26'],
  ])('reads the deadline of "%s" as %s', (text, expectedDeadline) => {
    expect(parseDeadline(text)).toBe(expectedDeadline);
  });

  it.each([
    'read ch 3',
    'read ch 3/4',
    'read pp 10-12',
    'read John 3:16',
    'past paper 2025',
    'past paper may 2024',
    'essay on 11 sep 2001',
    'look at 5 cases',
    'study for 2 hours',
    '10 min presentation',
    'read the sun also rises',
    'tidy friday’s notes',
    'read C-1/05 Jia',
    'read R v May 2008',
    'read Sunday Times v UK',
    'read Sun Alliance case',
    'read 1/2 of ch 4',
    'essay on the 5th amendment',
    '2nd draft',
    '2nd law204 essay',
    '19th century novel',
    'read the 1st, 2nd and 3rd',
    'read Treitel (15th)',
    'present for Sam’s 21st',
    'aim for a 1st',
    'essay on Henry the 8th',
    'read section 2.3',
    'Stewart 14.3',
    'lab report 2.1',
    'essay on Hamlet 5.2',
    'watch lecture 21.2',
    'redraw fig 22.1',
    'run 26.2 miles',
    'pay Sam 5.05',
    'pay next month’s rent',
    'revise w5-w8',
    'SAT practice',
    'do it now',
    'morning run',
    'revise week 2',
    'revise week 5-8',
    'essay week 40',
    'essay 31 feb',
    'essay 31 feb 5pm',
    'essay fri 25 feb',
    'essay fri 13th',
    'essay on 28 june 1914',
    'essay first monday of march',
    'essay friday after easter 5pm',
    'essay thursday after next',
    'essay day before 26 feb',
    'essay week 6 next term',
    'essay sem 2 week 6',
    'assignment 5 mar 27',
    'buy sun cream',
  ])('finds no deadline in "%s"', (text) => {
    expect(parseDeadline(text)).toBeUndefined();
  });

  it('reads the module of a quiz from its abbreviation', () => {
    const options = { ...OPTIONS, modules: OPTIONS.modules.slice(0, 2) };

    expect(parseQuickAdd('stats quiz thursday', options).moduleId).toBe('statistics');
  });

  it('reads the month first in a month-first locale', () => {
    expect(parseDeadline('essay 5/3', { locale: 'en-US' })).toBe('2027-05-03');
  });

  it.each(['econ 10 march 5', 'CS 101 march 5'])(
    'reads the number after the month of "%s" as the day in a month-first locale',
    (text) => {
      expect(parseDeadline(text, { locale: 'en-US' })).toBe('2027-03-05');
    },
  );

  it('reads a week number in a vacation as a week of the next term', () => {
    expect(parseDeadline('essay week 2', { now: new Date(2027, 3, 7) })).toBe('2027-05-07');
  });

  it('finds a week of a later term when numbers continue', () => {
    const weeks = [
      ...buildTermWeeks('spring', '2027-01-11'),
      ...buildTermWeeks('summer', '2027-04-26', 12),
    ];

    expect(parseDeadline('essay week 12', { weeks })).toBe('2027-04-30');
  });

  it('reads the current week as today once its Friday has passed', () => {
    expect(parseDeadline('essay week 4', { now: new Date(2027, 1, 6) })).toBe('2027-02-06');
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
