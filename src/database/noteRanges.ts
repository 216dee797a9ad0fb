import { startOfDay } from 'date-fns/startOfDay';
import { and, desc, eq, gte, inArray, isNotNull, isNull, lte, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { type CalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { isExamOver } from '@/domain/exams/exam';
import { createModuleRange, type ExamRange, type NoteRange } from '@/domain/flashcards/flashcard';

import type { QueryExecutor } from './Database';
import { weeks } from './schema/calendar';
import { examModules, exams } from './schema/exams';
import { modules, moduleTerms } from './schema/modules';

export const NOTE_RANGE_TABLES = [exams, examModules, modules, moduleTerms, weeks];

const firstWeeks = alias(weeks, 'first_weeks');
const lastWeeks = alias(weeks, 'last_weeks');

/** Returns what each exam to come covers, earliest exam first. */
export async function listExamRanges(executor: QueryExecutor, now: Date): Promise<ExamRange[]> {
  const rows = await executor
    .select({ exam: exams, firstWeekDate: firstWeeks.startDate, lastWeekDate: lastWeeks.startDate })
    .from(exams)
    .innerJoin(modules, eq(modules.id, exams.moduleId))
    .leftJoin(firstWeeks, eq(firstWeeks.id, exams.firstWeekId))
    .leftJoin(lastWeeks, eq(lastWeeks.id, exams.lastWeekId))
    .where(
      and(
        gte(exams.startsAt, startOfDay(now)),
        not(exams.isCancelled),
        isNull(exams.deletedAt),
        isNull(modules.deletedAt),
      ),
    )
    .orderBy(exams.startsAt);
  const examIds = rows.map(({ exam }) => exam.id);
  const extraModules = await executor
    .select()
    .from(examModules)
    .where(inArray(examModules.examId, examIds));

  return rows
    .filter(({ exam }) => !isExamOver(exam, now))
    .map(({ exam, ...weekDates }) => ({
      ...weekDates,
      examId: exam.id,
      examDate: toCalendarDate(exam.startsAt),
      moduleIds: [exam, ...extraModules.filter(({ examId }) => examId === exam.id)].map(
        ({ moduleId }) => moduleId,
      ),
    }));
}

/** Returns the modules of the latest term that has started, or of every term before the first. */
export async function getCurrentTermRange(
  executor: QueryExecutor,
  today: CalendarDate,
): Promise<NoteRange> {
  const [week] = await executor
    .select({ termId: weeks.termId })
    .from(weeks)
    .where(and(lte(weeks.startDate, today), isNotNull(weeks.termId)))
    .orderBy(desc(weeks.startDate))
    .limit(1);
  const rows = await executor
    .selectDistinct({ moduleId: moduleTerms.moduleId })
    .from(moduleTerms)
    .where(week?.termId ? eq(moduleTerms.termId, week.termId) : undefined);
  return createModuleRange(...rows.map(({ moduleId }) => moduleId));
}
