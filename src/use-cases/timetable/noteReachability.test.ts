import fc from 'fast-check';

import { getCalendarProfile } from '@/database/calendarProfiles';
import { listModules } from '@/database/modules';
import { listWeekNotes } from '@/database/notes';
import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import { addCalendarDays, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { findWeekContaining } from '@/domain/calendar/week';
import { addCalendarWeeks, getWeekThursday, listWeekStartDates } from '@/domain/calendar/weekGrid';
import { createParagraph } from '@/domain/document/documentContent';
import { UserFacingError } from '@/domain/UserFacingError';
import { getStoredText } from '@test/support/noteFixtures';
import {
  buildTerm,
  buildUniversityProfile,
  buildWeeklyEvents,
  createTimetableContext,
  syncEvents,
} from '@test/support/timetableFixtures';

import { confirmTimetableOffer } from './syncTimetable';
import { mergeModules } from '../modules/mergeModules';
import { appendToNote } from '../notes/applyNoteEdit';
import { deleteTerm, saveCalendarProfile, saveTerm } from '../terms/editTerms';
import { getOrCreateWeekForDate } from '../terms/ensureWeeks';

function pickItem(items, index) {
  return items[index % items.length];
}

const OPERATIONS = {
  async writeNote(context, { index, date }, expectedNotes) {
    const module = pickItem(await listModules(context.database), index);
    const week = await getOrCreateWeekForDate(context.database, context.services.idGenerator, date);
    const text = `[note ${expectedNotes.length}]`;
    await appendToNote(context, { moduleId: module.id, weekId: week.id }, [createParagraph(text)]);
    expectedNotes.push({ text, date: getWeekThursday(week.startDate) });
  },
  async syncFeed(context, { index, date, weekCount }) {
    const title = pickItem(['ECON201 Microeconomics Lecture', 'STAT210 Statistics Lecture'], index);
    const { offer, problem } = await syncEvents(
      context,
      buildWeeklyEvents(title, `${date}T10:00`, weekCount),
    );
    expect(problem).toBeNull();
    await confirmTimetableOffer(context, offer);
  },
  async moveTerm(context, { index, weekCount }) {
    const term = pickItem(await listTerms(context.database), index);
    await saveTerm(context, {
      ...term,
      startDate: addCalendarWeeks(term.startDate, index - 3),
      weekCount,
    });
  },
  async addTerm(context, { date, weekCount }) {
    await saveTerm(context, buildTerm(date, weekCount));
  },
  async deleteTerm(context, { index }) {
    await deleteTerm(context, pickItem(await listTerms(context.database), index).id);
  },
  async changeFirstWeekday(context, { index }) {
    const profile = await getCalendarProfile(context.database);
    await saveCalendarProfile(context, {
      ...profile,
      numbering: { ...profile.numbering, firstWeekday: index },
    });
  },
  async changeUniversity(context, { index }) {
    const universityId = pickItem(
      ['oxford', 'cambridge', 'bristol', 'uva', 'kth', 'nus', 'ucla'],
      index,
    );
    await saveCalendarProfile(context, buildUniversityProfile(universityId));
  },
  async mergeModules(context) {
    const [source, target] = await listModules(context.database);
    if (target) await mergeModules(context, { sourceId: source.id, targetId: target.id });
  },
  async moveClock(context, { date }) {
    context.services.clock.setCurrentTime(parseCalendarDate(date));
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(6),
  date: fc.nat(500).map((dayIndex) => addCalendarDays('2026-08-01', dayIndex)),
  weekCount: fc.integer({ min: 1, max: 20 }),
});

const INITIAL_STEPS = [
  { operation: 'writeNote', index: 0, date: '2026-10-05' },
  { operation: 'writeNote', index: 1, date: '2026-10-05' },
  { operation: 'writeNote', index: 1, date: '2026-12-10' },
];

async function runStep(context, step, expectedNotes) {
  try {
    await OPERATIONS[step.operation](context, step, expectedNotes);
  } catch (error) {
    // A refused edit, such as an overlapping term, is a valid step.
    if (!(error instanceof UserFacingError)) throw error;
  }
}

async function readWeekText(context, week) {
  const notes = await listWeekNotes(context.database, week.id);
  return (await Promise.all(notes.map((note) => getStoredText(context, note)))).join();
}

it('keeps every note in its week, among contiguous weeks, after any syncs and edits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 12 }), async (steps) => {
      const context = await createTimetableContext();
      const expectedNotes = [];

      for (const step of [...INITIAL_STEPS, ...steps]) await runStep(context, step, expectedNotes);

      const weeks = await listWeeks(context.database);
      expect(weeks.map(({ startDate }) => startDate)).toEqual(
        listWeekStartDates(weeks[0].startDate, weeks.length),
      );
      for (const { date, text } of expectedNotes) {
        expect(await readWeekText(context, findWeekContaining(weeks, date))).toContain(text);
      }
      await context.database.close();
    }),
    { numRuns: 40 },
  );
}, 120_000);
