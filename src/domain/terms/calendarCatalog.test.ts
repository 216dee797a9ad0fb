import { getCalendarCatalog, getCalendarSystem, getRegionName } from './calendarCatalog';
import { createCalendarProfile } from './calendarProfile';
import { listNominalTerms } from './nominalTerms';
import { listSystemsByRegion, searchUniversities } from './searchCatalog';

const { systems, universities, clinicalPatterns } = getCalendarCatalog();

describe('getCalendarCatalog', () => {
  it('has 23 regional systems', () => {
    expect(systems.filter(({ regionCode }) => regionCode !== null)).toHaveLength(23);
  });

  it('names 14 countries and territories', () => {
    expect(new Set(systems.filter(({ regionCode }) => regionCode).map(getRegionName)).size).toBe(
      14,
    );
  });

  it('has 111 universities', () => {
    expect(universities).toHaveLength(111);
  });

  it('gives each university a distinct id', () => {
    const ids = universities.map(({ id }) => id);

    expect([...new Set(ids)]).toEqual(ids);
  });

  it('has three clinical patterns', () => {
    expect(clinicalPatterns.map(({ id }) => id)).toEqual(['medicine', 'dentistry', 'veterinary']);
  });

  it('gives each domain to one university', () => {
    const domains = universities.flatMap((university) => university.domains);

    expect([...new Set(domains)]).toEqual(domains);
  });

  it('overrides only terms that the system has', () => {
    const invalidUniversities = universities.filter(
      ({ systemId, terms = [] }) => terms.length > getCalendarSystem(systemId).terms.length,
    );

    expect(invalidUniversities).toEqual([]);
  });

  it('lists the terms of every university in date order', () => {
    for (const { id, systemId } of universities) {
      const profile = createCalendarProfile({ systemId, universityId: id });

      const startDates = listNominalTerms(profile, '2027-01-01').map(({ startDate }) => startDate);

      expect(startDates).toEqual([...startDates].sort());
    }
  });
});

describe('searchUniversities', () => {
  it.each([
    ['kings col', 'kcl'],
    ['ZÜRICH eth', 'eth'],
    ['lse', 'lse'],
    ['  st. andrews ', 'st-andrews'],
  ])('finds "%s"', (query, expectedId) => {
    expect(searchUniversities(query, 'GB').map(({ id }) => id)).toEqual([expectedId]);
  });

  it('lists the universities of the device region first', () => {
    const ids = searchUniversities('', 'SG').map(({ id }) => id);

    expect(ids.slice(0, 3)).toEqual(['ntu', 'nus', 'smu']);
  });
});

describe('listSystemsByRegion', () => {
  it('lists regional systems before general ones', () => {
    const ids = listSystemsByRegion('CA').map(({ id }) => id);

    expect(ids.slice(0, 2)).toEqual(['ca-terms', 'general-semesters']);
  });
});
