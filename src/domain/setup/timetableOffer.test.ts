import { buildEconomicsEvents, buildTerm } from '@test/support/timetableFixtures';

import { listDependentIds, NO_CHANGES } from './timetableOffer';

describe('listDependentIds', () => {
  it('omits a module that also has classes outside the term', () => {
    const terms = [buildTerm('2026-10-05', 10, { id: 'autumn' })];
    const modules = [
      { id: 'inside', classes: buildEconomicsEvents(10) },
      { id: 'outside', classes: buildEconomicsEvents(20) },
    ];

    expect(listDependentIds({ ...NO_CHANGES, terms, modules }, 'autumn')).toEqual(['inside']);
  });
});
