import { buildTodoListItem } from '@test/support/buildTodo';

import { collapseMissedOccurrences } from './collapseMissedOccurrences';

const OPTIONS = { today: '2027-02-10', shownAt: new Date(2027, 1, 10, 12), expandedIds: [] };

function buildOccurrences(secondOverrides = {}) {
  const fields = { type: 'reading', seriesId: 'series', dueDate: '2027-02-05' };
  return [{ id: 'a' }, { id: 'b', ...secondOverrides }].map((overrides) =>
    buildTodoListItem({ ...fields, ...overrides }),
  );
}

it('replaces the overdue occurrences of a series with one row', () => {
  expect(collapseMissedOccurrences(buildOccurrences(), OPTIONS)).toMatchObject([
    { kind: 'missedOccurrences', openTodoIds: ['a', 'b'] },
  ]);
});

it('lists the occurrences after an expanded row', () => {
  const [{ id }] = collapseMissedOccurrences(buildOccurrences(), OPTIONS);

  const rows = collapseMissedOccurrences(buildOccurrences(), { ...OPTIONS, expandedIds: [id] });

  expect(rows).toMatchObject([{ isExpanded: true }, { id: 'a' }, { id: 'b' }]);
});

it('omits a just-completed occurrence from openTodoIds', () => {
  const items = buildOccurrences({ completedAt: new Date(2027, 1, 10, 13) });

  expect(collapseMissedOccurrences(items, OPTIONS)).toMatchObject([{ openTodoIds: ['a'] }]);
});

it.each([
  ['an assignment', { type: 'assignment' }],
  ['work with a weight', { isWeighted: true }],
  ['a renamed occurrence', { title: 'Present the case' }],
  ['an occurrence that is due today', { dueDate: '2027-02-10' }],
  ['an occurrence completed before shownAt', { completedAt: new Date(2027, 1, 10, 9) }],
  ['an occurrence of another series', { seriesId: 'other' }],
  ['a to-do that does not repeat', { seriesId: null }],
])('does not collapse %s', (_, overrides) => {
  const items = buildOccurrences(overrides);

  expect(collapseMissedOccurrences(items, OPTIONS)).toEqual(items);
});
