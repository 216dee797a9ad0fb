import { findDetailErrors, suggestDetails } from './briefForm';

const TODAY = '2027-02-03';
const MODULES = [
  { id: 'law', code: 'LAW204', title: 'Contract Law' },
  { id: 'stats', code: null, title: 'Statistics' },
];

function suggestTextDetails(pastedText, analysis = null) {
  return suggestDetails({ pastedText, attachment: null }, analysis, MODULES, TODAY);
}

describe('suggestDetails', () => {
  it.each(['Law 204 essay', 'CONTRACT LAW essay'])('finds the module in %j', (text) => {
    expect(suggestTextDetails(text).moduleId).toBe('law');
  });

  it('does not take a longer code for the module', () => {
    expect(suggestTextDetails('LAW2045 essay').moduleId).toBeNull();
  });

  it.each([
    ['Statistics coursework', 'stats'],
    ['Quote some statistics.', null],
  ])('matches a one-word module title in %j to %s', (text, expectedId) => {
    expect(suggestTextDetails(text).moduleId).toBe(expectedId);
  });

  it('adds the module to a generic title', () => {
    expect(suggestTextDetails('LAW204', { title: 'Report' }).title).toBe('Contract Law report');
  });

  it('does not suggest a deadline that has passed', () => {
    expect(suggestTextDetails('', { dueDate: '2026-03-05' }).dueDate).toBeNull();
  });
});

describe('findDetailErrors', () => {
  it('accepts a deadline of today', () => {
    expect(findDetailErrors({ title: 'Essay', dueDate: TODAY }, TODAY)).toEqual({});
  });

  it('rejects a deadline of yesterday', () => {
    expect(findDetailErrors({ title: 'Essay', dueDate: '2027-02-02' }, TODAY)).toEqual({
      dueDate: 'That date has passed. Choose a later one.',
    });
  });
});
