import { sortModulesByTerm } from './listedModules';

const TERMS = ['first', 'second', 'current', 'next'].map((name) => ({
  termId: name,
  termName: name,
}));

function sortModules(termIdsByModuleId) {
  const entries = Object.entries(termIdsByModuleId);
  const moduleTerms = entries.flatMap(([moduleId, termIds]) =>
    termIds.map((termId) => ({ moduleId, termId })),
  );
  return sortModulesByTerm(
    entries.map(([id]) => ({ id })),
    moduleTerms,
    TERMS,
    'current',
  );
}

it('orders the terms as current, later, earlier from the latest, none', () => {
  const modules = sortModules({ a: [], b: ['first'], c: ['second'], d: ['next'], e: ['current'] });

  expect(modules.map(({ termName }) => termName)).toEqual([
    'current',
    'next',
    'second',
    'first',
    null,
  ]);
});

it('lists a module of several terms once, under the current term', () => {
  expect(sortModules({ a: ['second', 'current', 'next'] })).toEqual([
    { id: 'a', termName: 'current' },
  ]);
});

it('keeps the stored order within a term', () => {
  const modules = sortModules({ b: ['current'], a: ['current'] });

  expect(modules.map(({ id }) => id)).toEqual(['b', 'a']);
});
