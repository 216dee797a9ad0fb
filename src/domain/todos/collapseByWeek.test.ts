import { buildTodoListItem } from '@test/support/buildTodo';

import { collapseByWeek } from './collapseByWeek';
import { addCalendarDays } from '../calendar/calendarDate';
import { createDateFormatter } from '../text/dateFormatter';

const WEEKS = [{ termId: 'spring', startDate: '2027-02-08', label: 'Week 5' }];

/** One item a day from 8 February, then one with no date. */
function listTitles(datedCount, expandedIds = []) {
  const dates = Array.from({ length: datedCount }, (_, index) =>
    addCalendarDays('2027-02-08', index),
  );
  const items = [...dates, null].map((dueDate) =>
    buildTodoListItem({ dueDate, title: dueDate?.slice(8) ?? 'Undated' }),
  );
  const options = { weeks: WEEKS, expandedIds, formatter: createDateFormatter('en-GB') };
  return collapseByWeek(items, options).map(({ title }) => title);
}

it('leaves a short list unchanged', () => {
  expect(listTitles(3)).toEqual(['08', '09', '10', 'Undated']);
});

it('replaces the dated items of a long list with their weeks', () => {
  expect(listTitles(15)).toEqual(['Week 5', '15–21 Feb', '22–28 Feb', 'Undated']);
});

it('lists the items of an expanded week after its row', () => {
  expect(listTitles(16, ['2027-02-22']).slice(2)).toEqual(['22–28 Feb', '22', '23', 'Undated']);
});
