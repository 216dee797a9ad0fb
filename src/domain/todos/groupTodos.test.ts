import { buildTodoListItem } from '@test/support/buildTodo';

import {
  filterTodoItems,
  formatRemainingCount,
  getDueRange,
  getThisWeekEndDate,
  groupByCompletionDate,
  groupTodoItems,
  searchTodoItems,
  sortTodoItems,
} from './groupTodos';

const WEDNESDAY = new Date(2027, 1, 3, 10, 24);
const WEEKS = ['2027-01-25', '2027-02-01', '2027-02-08'].map((startDate) => ({
  id: startDate,
  termId: 'spring',
  startDate,
}));

function getGroupId(overrides, now = WEDNESDAY) {
  return groupTodoItems([buildTodoListItem(overrides)], { now, shownAt: now, weeks: WEEKS })[0]?.id;
}

describe('groupTodoItems', () => {
  it('lists only the next occurrence of a series under later', () => {
    const items = ['2027-02-19', '2027-02-12', '2027-02-05', '2027-01-29'].map((dueDate) =>
      buildTodoListItem({ seriesId: 'series', dueDate }),
    );

    const groups = groupTodoItems(items, { now: WEDNESDAY, shownAt: WEDNESDAY, weeks: WEEKS });

    expect(groups.map((group) => group.items.map(({ dueDate }) => dueDate))).toEqual([
      ['2027-01-29'],
      ['2027-02-05'],
      ['2027-02-12'],
    ]);
  });

  it('does not list a cancelled item as overdue', () => {
    expect(getGroupId({ dueDate: '2027-02-02', isCancelled: true })).toBe('thisWeek');
  });

  it.each([
    ['2027-02-02', 'overdue'],
    ['2027-02-03', 'thisWeek'],
    ['2027-02-07', 'thisWeek'],
    ['2027-02-08', 'later'],
    [null, 'later'],
  ])('puts dueDate %s in %s', (dueDate, expectedGroupId) => {
    expect(getGroupId({ dueDate })).toBe(expectedGroupId);
  });

  it('treats a time earlier today as overdue', () => {
    expect(getGroupId({ dueDate: '2027-02-03', dueAt: new Date(2027, 1, 3, 10) })).toBe('overdue');
  });

  it('puts a Monday deadline in thisWeek on Sunday night', () => {
    expect(getGroupId({ dueDate: '2027-02-08' }, new Date(2027, 1, 7, 22))).toBe('thisWeek');
  });

  it('puts revision for a past exam in overdue', () => {
    expect(getGroupId({ examStartsAt: new Date(2027, 1, 2, 9) })).toBe('overdue');
  });

  it('omits a plan step that is due after this week', () => {
    expect(getGroupId({ kind: 'step', dueDate: '2027-02-08' })).toBeUndefined();
  });

  it('keeps a just-completed item in its group', () => {
    expect(getGroupId({ dueDate: '2027-02-02', completedAt: WEDNESDAY })).toBe('overdue');
  });

  it('moves an item completed before shownAt to thisWeek', () => {
    const completedAt = new Date(2027, 1, 3, 9);

    expect(getGroupId({ dueDate: '2027-02-02', completedAt })).toBe('thisWeek');
  });
});

describe('formatRemainingCount', () => {
  it.each([
    ['reading', '1 left this week'],
    ['assignment', '2 left this week'],
  ])('counts two overdue occurrences of type %s as "%s"', (type, expectedText) => {
    const items = ['a', 'b'].map((id) => buildTodoListItem({ id, type, seriesId: 'series' }));

    expect(formatRemainingCount([{ id: 'overdue', items }])).toBe(expectedText);
  });
});

describe('sortTodoItems', () => {
  it('orders timed, untimed, undated, then completed items', () => {
    const items = [
      { id: 'completed', dueDate: '2027-02-03', completedAt: new Date(2027, 1, 3, 9) },
      { id: 'undated' },
      { id: 'untimed', dueDate: '2027-02-04' },
      { id: 'timed', dueDate: '2027-02-04', dueAt: new Date(2027, 1, 4, 17) },
    ].map(buildTodoListItem);

    const sortedIds = sortTodoItems(items, WEDNESDAY).map(({ id }) => id);

    expect(sortedIds).toEqual(['timed', 'untimed', 'undated', 'completed']);
  });
});

describe('getThisWeekEndDate', () => {
  it('ends on Saturday when weeks start on Sunday', () => {
    expect(getThisWeekEndDate([{ startDate: '2027-01-10' }], '2027-02-01')).toBe('2027-02-06');
  });

  it('ends on Sunday when there are no weeks', () => {
    expect(getThisWeekEndDate([], '2027-02-01')).toBe('2027-02-07');
  });
});

describe('getDueRange', () => {
  it('includes earlier to-dos in the current week', () => {
    expect(getDueRange(WEEKS[1], WEEKS, '2027-02-03')).toMatchObject({
      endDate: '2027-02-07',
      includesEarlier: true,
    });
  });

  it('covers only the days of another week', () => {
    expect(getDueRange(WEEKS[2], WEEKS, '2027-02-03')).toEqual({
      startDate: '2027-02-08',
      endDate: '2027-02-14',
      includesEarlier: false,
    });
  });

  it('follows today after the last term', () => {
    expect(getDueRange(WEEKS[2], WEEKS, '2027-05-04').endDate).toBe('2027-05-09');
  });

  it('reaches the end of the first week before the first term', () => {
    expect(getDueRange(WEEKS[0], WEEKS, '2027-01-05').endDate).toBe('2027-01-31');
  });
});

describe('filterTodoItems', () => {
  it('keeps the items that match every set field', () => {
    const items = [
      { id: 'match', type: 'reading', module: { id: 'law' } },
      { id: 'otherType', type: 'task', module: { id: 'law' } },
      { id: 'noModule', type: 'reading' },
    ].map(buildTodoListItem);

    const matches = filterTodoItems(items, { moduleId: 'law', type: 'reading' });

    expect(matches.map(({ id }) => id)).toEqual(['match']);
  });
});

describe('groupByCompletionDate', () => {
  it('lists the latest day first', () => {
    const items = [new Date(2027, 1, 1), null, new Date(2027, 1, 3)].map((completedAt) =>
      buildTodoListItem({ completedAt }),
    );

    expect([...groupByCompletionDate(items).keys()]).toEqual(['2027-02-03', '2027-02-01']);
  });
});

describe('searchTodoItems', () => {
  it.each([
    ['C++', 'Learn C++', 'Read chapter C'],
    ['3.14', 'Exercise 3.14', 'Read chapter 3, 14 pages'],
    ['CO2', 'Plot CO₂ levels', 'Plot CO levels'],
    ['ion', 'Sodium ions', 'Introduction'],
  ])('for %j returns %j but not %j', (query, expectedTitle, otherTitle) => {
    const items = [expectedTitle, otherTitle].map((title) => buildTodoListItem({ title }));

    expect(searchTodoItems(items, query)).toMatchObject([{ title: expectedTitle }]);
  });

  it.each([
    ['MOLIERE', 1],
    ["play moliere's", 1],
    ['moliere essay', 0],
    [' ', 0],
  ])('for "%s" returns %i items', (query, expectedCount) => {
    const items = [buildTodoListItem({ title: 'Read Molière’s plays' })];

    expect(searchTodoItems(items, query)).toHaveLength(expectedCount);
  });
});
