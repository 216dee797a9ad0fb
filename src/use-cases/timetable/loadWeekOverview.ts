import { addWeeks } from 'date-fns/addWeeks';

import { CLASS_TABLES, listTimetableClasses } from '@/database/classes';
import { defineQuery } from '@/database/defineQuery';
import { listTermModuleIds } from '@/database/modules';
import { listWeekNotes, NOTE_SUMMARY_TABLES } from '@/database/notes';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import type { NoteSummary } from '@/domain/notes/note';
import { isCancelled, type TimetableClass } from '@/domain/schedule/classSeries';

import type { AppContext } from '../AppContext';

export interface WeekOverview {
  week: Week;
  notes: NoteSummary[];
  classes: TimetableClass[];
  cancelledClasses: TimetableClass[];
  /** The modules that get a card: those taught in the week, and any with a note in it. */
  moduleIds: string[];
}

export async function loadWeekOverview(
  { database }: AppContext,
  week: Week,
): Promise<WeekOverview> {
  const weekStart = parseCalendarDate(week.startDate);
  const notes = await listWeekNotes(database, week.id);
  const allClasses = await listTimetableClasses(database, weekStart, addWeeks(weekStart, 1));
  const weekClasses = allClasses.filter((timetableClass) => !isCancelled(timetableClass));
  const taughtModuleIds =
    week.isTeaching && week.termId !== null
      ? await listTermModuleIds(database, week.termId)
      : weekClasses.map(({ moduleId }) => moduleId);

  return {
    week,
    notes,
    classes: weekClasses,
    cancelledClasses: allClasses.filter(isCancelled),
    moduleIds: [...new Set([...taughtModuleIds, ...notes.map(({ moduleId }) => moduleId)])],
  };
}

export const weekOverviewQuery = defineQuery(
  [...NOTE_SUMMARY_TABLES, ...CLASS_TABLES],
  async (context: AppContext, week: Week | undefined) => week && loadWeekOverview(context, week),
);
