import { addWeeks } from 'date-fns/addWeeks';

import { listClassesBetween } from '@/database/classes';
import { defineQuery } from '@/database/defineQuery';
import { listTermModuleIds } from '@/database/modules';
import { listWeekNotes, NOTE_SUMMARY_TABLES } from '@/database/notes';
import { classes, moduleTerms } from '@/database/schema/modules';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import type { ModuleClass } from '@/domain/modules/moduleClass';
import type { NoteSummary } from '@/domain/notes/note';

import type { AppContext } from '../AppContext';

export interface WeekOverview {
  week: Week;
  notes: NoteSummary[];
  classes: ModuleClass[];
  /** The modules that get a card: those taught in the week, and any with a note in it. */
  moduleIds: string[];
}

export async function loadWeekOverview(
  { database }: AppContext,
  week: Week,
): Promise<WeekOverview> {
  const weekStart = parseCalendarDate(week.startDate);
  const notes = await listWeekNotes(database, week.id);
  const weekClasses = await listClassesBetween(database, weekStart, addWeeks(weekStart, 1));
  // A module that the student took out of a term has no card, even if its classes remain.
  const taughtModuleIds =
    week.isTeaching && week.termId !== null
      ? await listTermModuleIds(database, week.termId)
      : weekClasses.map(({ moduleId }) => moduleId);

  return {
    week,
    notes,
    classes: weekClasses,
    moduleIds: [...new Set([...taughtModuleIds, ...notes.map(({ moduleId }) => moduleId)])],
  };
}

export const weekOverviewQuery = defineQuery(
  [...NOTE_SUMMARY_TABLES, classes, moduleTerms],
  async (context: AppContext, week: Week | undefined) => week && loadWeekOverview(context, week),
);
