import { collapseOverdueSteps } from './collapseOverdueSteps';

const TODAY = '2027-02-10';

function buildItem(id, overrides) {
  return {
    kind: 'step',
    id,
    planId: 'plan',
    assignmentTitle: 'Essay',
    dueDate: '2027-02-07',
    completedAt: null,
    ...overrides,
  };
}

describe('collapseOverdueSteps', () => {
  it('replaces the overdue steps of a plan with one row', () => {
    expect(collapseOverdueSteps([buildItem('a'), buildItem('b')], TODAY)).toEqual([
      { kind: 'overdueSteps', id: 'plan', assignmentTitle: 'Essay', stepCount: 2 },
    ]);
  });

  it.each([
    ['a step that is due today', { dueDate: TODAY }],
    ['a completed step', { completedAt: new Date(2027, 1, 10) }],
    ['a step of another plan', { planId: 'other' }],
    ['the assignment', { kind: 'todo' }],
  ])('does not count %s', (_, overrides) => {
    const items = [buildItem('a'), buildItem('b', overrides)];

    expect(collapseOverdueSteps(items, TODAY)).toEqual(items);
  });
});
