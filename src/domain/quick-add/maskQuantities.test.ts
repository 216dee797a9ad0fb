import fc from 'fast-check';

import { parseDeadline } from '@test/support/quickAddFixtures';

const TITLES = ['essay', 'talk', 'problem set 3', 'read ch 3', 'report due', 'quiz law204'];
const DATES = `5 march, march 5, 5th of march, fri 26 feb, 26 feb 2028, 5/3, 26.2, 15th, by the 1st,
  friday, next friday, friday week, tomorrow, next week, this week, in 2 weeks, week 6, tue week 6,
  end of march, end of term, fri at 4, 26 feb 14.00, 26 feb 12 noon, sunday 14, 5pm, `.split(
  /,\s+/,
);
const UNITS =
  '%, %, percent, mins, min,-minute,min, hours,h, words,k words, pages, marks, credits, slides, sources, questions'.split(
    ',',
  );

const quantityArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constantFrom(100, 500)),
    fc.constantFrom(...UNITS),
  )
  .map((parts) => parts.join(''));
const OTHER_QUANTITIES = [
  '2000 words',
  '2028 words',
  '2,500 words',
  '1.5 hours',
  '12.5%',
  '10-15 mins',
  '£30',
  '(30%)',
];

it('reads the same deadline after any quantity is appended', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TITLES),
      fc.constantFrom(...DATES),
      fc.oneof(quantityArbitrary, fc.constantFrom(...OTHER_QUANTITIES)),
      fc.constantFrom('en-GB', 'en-US'),
      (title, date, quantity, locale) => {
        // "friday week 6 slides" also names the Friday of week 6.
        fc.pre(date !== 'friday week' || !/slides|sources|questions/.test(quantity));
        const expectedDeadline = parseDeadline(`${title} ${date}`, { locale });

        expect(parseDeadline(`${title} ${date} ${quantity}`, { locale })).toBe(expectedDeadline);
      },
    ),
    { numRuns: 2000 },
  );
});

it.each(['750', '1000', '1500', '2000', '2500', '10000', '2,000', '2k', '1.5k', '1500w'])(
  'reads the same deadline for an essay after the word count %s is appended',
  (wordCount) => {
    const changedDates = DATES.filter(
      (date) => parseDeadline(`essay ${date} ${wordCount}`) !== parseDeadline(`essay ${date}`),
    );

    expect(changedDates).toEqual([]);
  },
);
