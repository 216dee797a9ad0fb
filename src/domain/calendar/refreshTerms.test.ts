import { buildTerm } from '@test/support/timetableFixtures';

import { refreshTerms } from './refreshTerms';

const TODAY = '2026-10-28';
const autumn = buildTerm('2026-10-05', 8);
const longerAutumn = buildTerm('2026-10-05', 10);

describe('refreshTerms', () => {
  it('adds newly published weeks to a renamed term', () => {
    const term = { ...autumn, name: 'First term', editScope: 'details' };

    expect(refreshTerms([term], [longerAutumn], TODAY)).toEqual([{ ...term, weekCount: 10 }]);
  });

  it('keeps an end that the student set', () => {
    const term = { ...autumn, editScope: 'endDate' };

    expect(refreshTerms([term], [longerAutumn], TODAY)).toEqual([term]);
  });

  it('does not shorten a term that has started', () => {
    expect(refreshTerms([autumn], [buildTerm('2026-10-26', 2)], TODAY)).toEqual([autumn]);
  });

  it('adopts only the breaks that lie ahead', () => {
    const derivedTerm = { ...autumn, breakStartDates: ['2026-10-12', '2026-11-09'] };

    expect(refreshTerms([autumn], [derivedTerm], TODAY)[0].breakStartDates).toEqual(['2026-11-09']);
  });

  it('moves a term that has not started', () => {
    const [term] = refreshTerms(
      [buildTerm('2027-01-11', 10)],
      [buildTerm('2027-01-18', 10)],
      TODAY,
    );

    expect(term).toMatchObject({ id: '2027-01-11', startDate: '2027-01-18' });
  });

  it('does not extend a term into the next', () => {
    const terms = [autumn, buildTerm('2026-12-07', 2, { editScope: 'endDate' })];

    expect(refreshTerms(terms, [longerAutumn], TODAY)).toEqual(terms);
  });
});
