import { buildEconomicsEvents, buildLawEvents } from '@test/support/timetableFixtures';

import { createDraftModules, formatClassFrequency } from './draftModule';

function buildGroups(length, { title, isLikelyModule, weekCount }) {
  const classes = buildEconomicsEvents(weekCount);
  return Array.from({ length }, (_, index) => ({
    matchKey: `${title} ${index}`,
    code: null,
    title,
    isLikelyModule,
    classes,
  }));
}

describe('createDraftModules', () => {
  it.each([
    [25, 25],
    [0, 26],
  ])('selects %d of %d modules that share a week', (selectedCount, moduleCount) => {
    const groups = buildGroups(moduleCount, { title: 'Law', isLikelyModule: true, weekCount: 3 });

    const modules = createDraftModules(groups, '2026-10-05');

    expect(modules.filter(({ isSelected }) => isSelected)).toHaveLength(selectedCount);
  });

  it('selects none of the rest of a department’s modules at a later sync', () => {
    const groups = buildGroups(26, { title: 'Law', isLikelyModule: true, weekCount: 3 });
    const known = { modules: [], matchKeys: new Set(['Law 0', 'Law 1']) };

    const modules = createDraftModules(groups, '2026-10-05', known);

    expect(modules.filter(({ isSelected }) => isSelected)).toEqual([]);
  });

  it('lists a series in place of the one-off events beyond 150', () => {
    const groups = [
      ...buildGroups(500, { title: 'Errand', isLikelyModule: false, weekCount: 1 }),
      ...buildGroups(1, { title: 'Mooting', isLikelyModule: false, weekCount: 5 }),
    ];

    const modules = createDraftModules(groups, '2026-10-05');

    expect(modules.slice(149)).toMatchObject([{ title: 'Mooting' }]);
  });
});

describe('formatClassFrequency', () => {
  it('gives the weekly count of a weekly module', () => {
    expect(formatClassFrequency([...buildEconomicsEvents(), ...buildLawEvents()])).toBe(
      '2 classes a week',
    );
  });

  it('gives the total of a fortnightly module', () => {
    expect(formatClassFrequency(buildEconomicsEvents(7, { skippedWeeks: [2, 4, 6] }))).toBe(
      '4 classes',
    );
  });
});
