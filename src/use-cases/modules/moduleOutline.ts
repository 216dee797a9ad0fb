import { CLASS_TABLES, listClassesBetween } from '@/database/classes';
import { defineQuery } from '@/database/defineQuery';
import { listModuleNotes, NOTE_SUMMARY_TABLES } from '@/database/notes';
import { listNoteTopics } from '@/database/noteTopics';
import { noteTopics } from '@/database/schema/revision';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { DAYS_PER_WEEK, findWeekContaining, type Week } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import type { NoteSummary } from '@/domain/notes/note';
import { getClassTopic } from '@/domain/schedule/classLabels';

export interface OutlinedNote extends NoteSummary {
  title: string | null;
  headings: string[];
}

/** The module's notes, earliest week first. It reads no bodies. */
export const moduleOutlineQuery = defineQuery(
  [...NOTE_SUMMARY_TABLES, noteTopics],
  async ({ database }, moduleId: string): Promise<OutlinedNote[]> => {
    const topicRows = await listNoteTopics(database, [moduleId]);
    return (await listModuleNotes(database, moduleId)).map((note) => {
      const row = topicRows.find(({ noteId }) => noteId === note.id);
      return { ...note, title: row?.title ?? null, headings: row?.headings?.filter(Boolean) ?? [] };
    });
  },
);

/** By week id, the first topic that the timetable gives a class of `module`. `weeks` is sorted. */
export const classTopicsQuery = defineQuery(
  CLASS_TABLES,
  async ({ database }, { module, weeks }: { module: Module; weeks: Week[] }) => {
    const topicsByWeekId: Record<string, string | null> = {};
    const [firstWeek] = weeks;
    const lastWeek = weeks.at(-1);
    if (!firstWeek || !lastWeek) return topicsByWeekId;

    const classes = await listClassesBetween(
      database,
      parseCalendarDate(firstWeek.startDate),
      parseCalendarDate(addCalendarDays(lastWeek.startDate, DAYS_PER_WEEK)),
    );
    for (const moduleClass of classes.filter(({ moduleId }) => moduleId === module.id)) {
      const week = findWeekContaining(weeks, toCalendarDate(moduleClass.startsAt));
      if (week) topicsByWeekId[week.id] ??= getClassTopic(moduleClass, module);
    }
    return topicsByWeekId;
  },
);
