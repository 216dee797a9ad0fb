import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import type { QueryExecutor } from '@/database/Database';
import { listModules } from '@/database/modules';
import { addModuleTerms } from '@/database/moduleTerms';
import { addNoteVersion } from '@/database/noteVersions';
import { classes, modules } from '@/database/schema/modules';
import { todos } from '@/database/schema/todos';
import { upsertTerm } from '@/database/terms';
import { addCalendarDays, parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { createDocument, createParagraph } from '@/domain/document/documentContent';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { MODULE_COLORS } from '@/theme/appearance';
import { getOrCreateNoteId, writeNoteBody } from '@/use-cases/note-storage/noteStorage';
import { ensureWeeksThrough, reconcileWeeks } from '@/use-cases/terms/ensureWeeks';

import { CURRENT_WEEK_DATE, findNoteKey, seedTimetable } from './midTerm';
import type { ScenarioContext } from './scenario';
import { seedTodos } from './seedTodos';

const SYLLABLES = 'con pre ta mi lo ver sta in de ra tion ment al ex po li ne us'.split(' ');
const VOCABULARY_SIZE = 20_000;
const PAST_WEEK_COUNT = 200;
const NOTE_COUNT_PER_MODULE = 25;
const PAST_TERM_COUNT = PAST_WEEK_COUNT / NOTE_COUNT_PER_MODULE;
const VERSION_COUNT_PER_NOTE = 2;
const CLASS_COUNT_PER_NOTE = 4;

/** Returns 1,000 words with Zipf-distributed frequencies, the same for each `noteIndex`. */
function generateBody(noteIndex: number): NoteDocument {
  let randomState = noteIndex + 1;
  function generateWord(): string {
    randomState = (randomState * 48_271) % 2_147_483_647;
    const rank = Math.floor(VOCABULARY_SIZE ** (randomState / 2_147_483_647));
    return [...rank.toString(SYLLABLES.length)]
      .map((digit) => SYLLABLES[parseInt(digit, SYLLABLES.length)])
      .reverse()
      .join('');
  }
  const paragraphs = Array.from({ length: 20 }, () =>
    Array.from({ length: 50 }, generateWord).join(' '),
  );
  return createDocument(paragraphs.map((text) => createParagraph(text)));
}

async function insertGeneratedNote(
  context: ScenarioContext,
  transaction: QueryExecutor,
  noteKey: NoteKey,
  noteIndex: number,
  savedAt: Date,
): Promise<void> {
  const noteId = await getOrCreateNoteId(context, transaction, noteKey);
  const body = generateBody(noteIndex);
  await writeNoteBody(transaction, noteId, body, savedAt);
  for (let index = 0; index < VERSION_COUNT_PER_NOTE; index += 1) {
    await addNoteVersion(
      transaction,
      noteId,
      createDocument(body.content.slice(index)),
      addHours(savedAt, index),
    );
  }
}

/** Inserts four classes, and one or two completed to-dos in alternate calls. */
async function insertPlannerRows(
  transaction: QueryExecutor,
  moduleId: string,
  week: Week,
  noteIndex: number,
): Promise<void> {
  const weekStart = parseCalendarDate(week.startDate);
  await transaction.insert(classes).values(
    Array.from({ length: CLASS_COUNT_PER_NOTE }, (_, day) => ({
      id: `class-${noteIndex}-${day}`,
      moduleId,
      startsAt: addHours(addDays(weekStart, day), 9),
      endsAt: addHours(addDays(weekStart, day), 10),
    })),
  );
  await transaction.insert(todos).values(
    Array.from({ length: 1 + (noteIndex % 2) }, (_, index) => ({
      id: `todo-${noteIndex}-${index}`,
      title: `Read chapter ${noteIndex}`,
      type: 'reading' as const,
      moduleId,
      dueDate: week.startDate,
      createdAt: weekStart,
      completedAt: weekStart,
    })),
  );
}

/** Inserts a term for each run of weeks that a past module's notes cover. */
async function insertPastTerms(transaction: QueryExecutor, weeks: Week[]): Promise<void> {
  const firstWeeks = weeks
    .slice(0, PAST_WEEK_COUNT)
    .filter((_, index) => index % NOTE_COUNT_PER_MODULE === 0);
  for (const [termIndex, { startDate }] of firstWeeks.entries()) {
    await upsertTerm(transaction, {
      id: `term-${termIndex}`,
      name: termIndex % 2 === 0 ? 'Autumn' : 'Spring',
      startDate,
      weekCount: NOTE_COUNT_PER_MODULE,
      breakStartDates: [],
      firstWeekNumber: null,
      editScope: 'endDate',
    });
  }
}

/** Seeds the current week, then `pastNoteCount` older notes with 1.5 to-dos and 4 classes for each. */
export async function seedGeneratedDataset(
  context: ScenarioContext,
  pastNoteCount: number,
): Promise<void> {
  const { database, services } = context;
  const now = services.clock.getCurrentTime();
  await seedTimetable(context);
  await seedTodos(context);
  const { weekId } = await findNoteKey(context, 'ECON201');

  await database.runTransaction(async (transaction) => {
    for (const [index, { id }] of (await listModules(transaction)).entries()) {
      await insertGeneratedNote(context, transaction, { moduleId: id, weekId }, index + 1, now);
    }
    if (pastNoteCount === 0) return;

    const weeks = await ensureWeeksThrough(
      transaction,
      services.idGenerator,
      addCalendarDays(CURRENT_WEEK_DATE, -7 * (PAST_WEEK_COUNT + 20)),
    );
    await insertPastTerms(transaction, weeks);
    await reconcileWeeks(transaction, services.idGenerator);
    for (let noteIndex = 0; noteIndex < pastNoteCount; noteIndex += 1) {
      const moduleIndex = Math.floor(noteIndex / NOTE_COUNT_PER_MODULE);
      const moduleId = `module-${moduleIndex}`;
      const week = weeks[noteIndex % PAST_WEEK_COUNT];
      if (!week) throw new Error(`No week exists for noteIndex ${noteIndex}`);

      const indexInTerm = Math.floor(moduleIndex / PAST_TERM_COUNT);
      const color = MODULE_COLORS[indexInTerm % MODULE_COLORS.length] ?? 'blue';
      await transaction
        .insert(modules)
        .values({
          id: moduleId,
          code: `OLD${100 + moduleIndex}`,
          title: `Past module ${moduleIndex}`,
          color,
          sortIndex: moduleIndex - pastNoteCount,
        })
        .onConflictDoNothing();
      await addModuleTerms(transaction, [
        { moduleId, termId: `term-${moduleIndex % PAST_TERM_COUNT}` },
      ]);
      services.clock.setCurrentTime(parseCalendarDate(week.startDate));
      await insertGeneratedNote(
        context,
        transaction,
        { moduleId, weekId: week.id },
        noteIndex,
        services.clock.getCurrentTime(),
      );
      await insertPlannerRows(transaction, moduleId, week, noteIndex);
    }
  });
  services.clock.setCurrentTime(now);
}
