import { buildTerm } from '@test/support/timetableFixtures';

import { refreshTerms } from './refreshTerms';

const TODAY = '2026-10-28';
const autumn = buildTerm('2026-10-05', 8);
const longerAutumn = buildTerm('2026-10-05', 10);

function applySync(terms, next) {
  return refreshTerms(terms, { previous: terms, next }, TODAY);
}

describe('refreshTerms', () => {
  it('adds newly published weeks to a renamed term', () => {
    const term = { ...autumn, name: 'First term', editScope: 'details' };

    expect(applySync([term], [longerAutumn])).toEqual([{ ...term, weekCount: 10 }]);
  });

  it('keeps an end that the student set', () => {
    const term = { ...autumn, editScope: 'endDate' };

    expect(applySync([term], [longerAutumn])).toEqual([term]);
  });

  it('does not shorten a term that has started', () => {
    expect(applySync([autumn], [buildTerm('2026-10-26', 2)])).toEqual([autumn]);
  });

  it('adopts only future breaks', () => {
    const derivedTerm = { ...autumn, breakStartDates: ['2026-10-12', '2026-11-09'] };

    expect(applySync([autumn], [derivedTerm])[0].breakStartDates).toEqual(['2026-11-09']);
  });

  it('moves a term that has not started', () => {
    const [term] = applySync([buildTerm('2027-01-11', 10)], [buildTerm('2027-01-18', 10)]);

    expect(term).toMatchObject({ id: '2027-01-11', startDate: '2027-01-18' });
  });

  it('does not extend a term into the next', () => {
    const terms = [autumn, buildTerm('2026-12-07', 2, { editScope: 'endDate' })];

    expect(applySync(terms, [longerAutumn])).toEqual(terms);
  });
});
