import { buildEconomicsEvents, buildTerm } from '@test/support/timetableFixtures';

import { extendTermToClasses, listOutsideClasses } from './outsideClasses';

const classes = buildEconomicsEvents();
const timetable = { classes, derivedTerms: [buildTerm('2026-10-05', 10)], otherTerms: [] };
const shortTerm = buildTerm('2026-10-12', 8);

describe('listOutsideClasses', () => {
  it('returns the classes on both sides of the term', () => {
    expect(listOutsideClasses(shortTerm, timetable)).toEqual([classes[0], classes[9]]);
  });

  it('omits a class that is in another term', () => {
    const otherTerms = [buildTerm('2026-12-07', 4)];

    expect(listOutsideClasses(shortTerm, { ...timetable, otherTerms })).toEqual([classes[0]]);
  });
});

describe('extendTermToClasses', () => {
  it('adds weeks at both ends', () => {
    expect(extendTermToClasses(shortTerm, classes)).toMatchObject({
      startDate: '2026-10-05',
      weekCount: 10,
    });
  });
});
