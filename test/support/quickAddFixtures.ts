import { lightFormat } from 'date-fns/lightFormat';

import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { parseQuickAdd } from '@/domain/quick-add/parseQuickAdd';

export function buildTermWeeks(termId, startDate, firstNumber = 1) {
  return Array.from({ length: 11 }, (_, index) => ({
    termId,
    number: firstNumber + index,
    startDate: addCalendarDays(startDate, index * 7),
  }));
}

export const OPTIONS = {
  // Wednesday of week 4.
  now: new Date(2027, 1, 3, 10, 24),
  locale: 'en-GB',
  weeks: [...buildTermWeeks('spring', '2027-01-11'), ...buildTermWeeks('summer', '2027-04-26')],
  upcomingClasses: [
    { moduleId: 'statistics', classType: 'Lecture', startsAt: new Date(2027, 1, 3, 14) },
    { moduleId: 'law', classType: 'Lecture', startsAt: new Date(2027, 1, 4, 9) },
    { moduleId: 'law', classType: 'Seminar', startsAt: new Date(2027, 1, 5, 11) },
  ],
  modules: [
    { id: 'law', code: 'LAW204', title: 'Contract Law' },
    { id: 'statistics', code: 'STAT210', title: 'Statistics' },
    { id: 'appliedStatistics', code: 'STAT 310', title: 'Applied Statistics' },
    { id: 'theatre', code: null, title: 'Théâtre' },
  ],
};

export function parseDeadline(text, options = {}) {
  const { deadline } = parseQuickAdd(text, { ...OPTIONS, ...options });
  return deadline?.dueAt ? lightFormat(deadline.dueAt, 'yyyy-MM-dd HH:mm') : deadline?.dueDate;
}
