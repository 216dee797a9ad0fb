import { updateExam } from '@/database/exams';
import { toCalendarDate } from '@/domain/calendar/calendarDate';

import { answerDailyQueue } from './flashcards.scenarios';
import { seedGrades } from './grades.scenarios';
import { findNoteKey, seedMidTerm, seedNote } from './midTerm';
import { seedSlidesWithInk } from './pdf.scenarios';
import { seedPlus } from './plus.scenarios';
import { createSampleDrawing, seedDrawing } from './sampleDrawing';
import { DEFAULT_TIME, type ScenarioContext, type ScenarioMap } from './scenario';
import { seedSeries } from './todos.scenarios';

const MODULE_CODES = ['ECON201', 'STAT210', 'LAW204', 'PSY230'];

/** The notes for Spring, Weeks 1 to 4. They are assets, so only this scenario loads them. */
const noteAssets = require.context('./showcase', true, /\.md$/);

/** One for each week, later than the edits of `seedMidTerm` that it replaces. */
const EDIT_TIMES = ['2027-01-15T17:00', '2027-01-22T17:00', '2027-01-29T17:00', '2027-02-02T17:00'];

/** Writes each week's notes after reviewing the flashcards of the weeks before it. */
async function seedWeeklyNotes(context: ScenarioContext): Promise<void> {
  const { clock, fileStorage } = context.services;
  for (const [weekIndex, localTime] of EDIT_TIMES.entries()) {
    const editedAt = new Date(localTime);
    clock.setCurrentTime(editedAt);
    await answerDailyQueue(context);
    for (const moduleCode of MODULE_CODES) {
      const asset = noteAssets<number>(`./${moduleCode}/week-${weekIndex + 1}.md`);
      const markdown = new TextDecoder().decode(await fileStorage.loadBundledAsset(asset));
      await seedNote(context, moduleCode, toCalendarDate(editedAt), markdown);
    }
  }
  clock.setCurrentTime(DEFAULT_TIME);
}

/** The student of `seedMidTerm` with full notes, slides, flashcards, grades and an exam next week. */
async function seedShowcase(context: ScenarioContext): Promise<void> {
  const { database } = context;
  await seedMidTerm(context);
  await seedPlus(context);
  await updateExam(database, 'exam-statistics', {
    startsAt: new Date('2027-02-09T13:00'),
    firstWeekId: (await findNoteKey(context, 'STAT210', '2027-01-11')).weekId,
  });
  await updateExam(database, 'exam-economics', { name: 'Final exam' });
  await seedWeeklyNotes(context);
  await seedSlidesWithInk(context);
  await seedDrawing(context, await findNoteKey(context, 'ECON201'), createSampleDrawing());
  await seedSeries(context);
  await seedGrades(context);
}

export const scenarios: ScenarioMap = { showcase: seedShowcase };
