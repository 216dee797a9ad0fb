import { buildCalendarEvent } from '@test/support/buildCalendarEvents';

import { detectTimetable } from '../detectTimetable';

const OSCE = { title: 'MED201 OSCE', startsAt: new Date(2027, 0, 12, 13) };
const CHECK_IN = {
  title: 'MED201 OSCE (check-in)',
  startsAt: new Date(2027, 0, 12, 12, 50),
  endsAt: OSCE.startsAt,
};

function listExamTitles(...events) {
  return detectTimetable(events.map(buildCalendarEvent)).exams.map(({ title }) => title);
}

it('omits the check-in before an exam', () => {
  expect(listExamTitles(CHECK_IN, OSCE)).toEqual(['MED201 OSCE']);
});

it('keeps a check-in that is the only event of its exam', () => {
  expect(listExamTitles(CHECK_IN)).toEqual(['MED201 OSCE (check-in)']);
});

it('adds the groups of all bookings to the title', () => {
  const titles = listExamTitles({ ...OSCE, notes: 'Group: A' }, { ...OSCE, notes: 'Group: B' });

  expect(titles).toEqual(['MED201 OSCE (Group A, B)']);
});

it('names no group if one booking is for every student', () => {
  const titles = listExamTitles({ ...OSCE, notes: 'Group: A' }, { ...OSCE, notes: 'Group: All' });

  expect(titles).toEqual(['MED201 OSCE']);
});
