import { listModules } from '@/database/modules';
import { listWeeks } from '@/database/weeks';
import type { CalendarDate } from '@/domain/calendar/calendarDate';
import { findWeekContaining } from '@/domain/calendar/week';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { MODULE_COLORS } from '@/theme/appearance';
import type { AppContext } from '@/use-cases/AppContext';
import { completeSetup } from '@/use-cases/timetable/completeSetup';
import { createDraftFromCalendars } from '@/use-cases/timetable/readTimetable';

import { editNote } from './editNote';
import { SAMPLE_NOTES } from './sampleNotes';
import { addSampleCalendars, SAMPLE_CALENDAR, SAMPLE_CLASSES } from './sampleTimetable';
import type { ScenarioContext } from './scenario';
import { seedExams } from './seedExams';
import { seedTodos } from './seedTodos';

/** The Monday of Spring, Week 4. */
export const CURRENT_WEEK_DATE = '2027-02-01';

/** Completes set-up from the sample timetable. The modules keep the order of `weeklyClasses`. */
export async function seedTimetable(
  context: ScenarioContext,
  weeklyClasses = SAMPLE_CLASSES,
): Promise<void> {
  const { calendar, notifications } = context.services;
  calendar.permissionStatus = 'granted';
  notifications.permissionStatus = 'granted';
  addSampleCalendars(context, weeklyClasses);

  const calendars = (await calendar.listCalendars()).filter(({ id }) => id === SAMPLE_CALENDAR.id);
  const draft = await createDraftFromCalendars(context, calendars);
  const getClassIndex = (code: string | null): number =>
    weeklyClasses.findIndex(([title]) => title.startsWith(code ?? ''));
  const modules = [...draft.modules]
    .sort((left, right) => getClassIndex(left.code) - getClassIndex(right.code))
    .map((module, index) => ({ ...module, color: MODULE_COLORS[index] ?? 'blue' }));
  await completeSetup(context, { ...draft, modules });
}

export async function findNoteKey(
  { database }: AppContext,
  moduleCode: string,
  date: CalendarDate = CURRENT_WEEK_DATE,
): Promise<NoteKey> {
  const module = (await listModules(database)).find(({ code }) => code === moduleCode);
  const week = findWeekContaining(await listWeeks(database), date);
  if (!module || !week)
    throw new Error(`No note key exists for moduleCode=${moduleCode}, date=${date}`);
  return { moduleId: module.id, weekId: week.id };
}

export async function seedNote(
  context: AppContext,
  moduleCode: string,
  date: CalendarDate,
  markdown: string,
): Promise<void> {
  await editNote(context, await findNoteKey(context, moduleCode, date), parseMarkdown(markdown));
}

/** A student in Spring, Week 4, with notes, exams and to-dos. */
export async function seedMidTerm(context: ScenarioContext): Promise<void> {
  const { clock } = context.services;
  const now = clock.getCurrentTime();
  await seedTimetable(context);
  for (const [moduleCode, date, markdown] of SAMPLE_NOTES) {
    clock.setCurrentTime(new Date(`${date}T11:50`));
    await seedNote(context, moduleCode, date, markdown);
  }
  clock.setCurrentTime(now);
  await seedExams(context);
  await seedTodos(context);
}
