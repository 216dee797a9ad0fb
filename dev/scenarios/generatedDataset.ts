import { range } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import type { QueryExecutor } from '@/database/Database';
import { listModules } from '@/database/modules';
import { addModuleTerms } from '@/database/moduleTerms';
import { classes, modules } from '@/database/schema/modules';
import { todos } from '@/database/schema/todos';
import { upsertTerm } from '@/database/terms';
import { writeInChunks } from '@/database/writeInChunks';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { MODULE_COLORS } from '@/theme/appearance';
import { ensureWeeksThrough, reconcileWeeks } from '@/use-cases/terms/ensureWeeks';

import { insertRichNotes, insertTextNotes, type NoteRow } from './generatedNotes';
import { CURRENT_WEEK_DATE, findNoteKey, seedTimetable } from './midTerm';
import type { ScenarioContext } from './scenario';
import { seedTodos } from './seedTodos';

const PAST_WEEK_COUNT = 200;
const NOTE_COUNT_PER_MODULE = 25;
const PAST_TERM_COUNT = PAST_WEEK_COUNT / NOTE_COUNT_PER_MODULE;
const CLASS_COUNT_PER_NOTE = 4;

/** Inserts 4 classes and 1.5 completed to-dos for each note. */
async function insertPlannerRows(
  transaction: QueryExecutor,
  noteRows: readonly NoteRow[],
): Promise<void> {
  const classRows = noteRows.flatMap(({ id, moduleId, createdAt }) =>
    range(CLASS_COUNT_PER_NOTE).map((day) => ({
      id: `${id}-class-${day}`,
      moduleId,
      startsAt: addHours(addDays(createdAt, day), 9),
      endsAt: addHours(addDays(createdAt, day), 10),
    })),
  );
  const todoRows = noteRows.flatMap(({ id, moduleId, createdAt }, noteIndex) =>
    range(1 + (noteIndex % 2)).map((index) => ({
      id: `${id}-todo-${index}`,
      title: `Read chapter ${noteIndex}`,
      type: 'reading' as const,
      moduleId,
      dueDate: toCalendarDate(createdAt),
      createdAt,
      completedAt: createdAt,
    })),
  );
  await writeInChunks(classRows, (chunk) => transaction.insert(classes).values(chunk));
  await writeInChunks(todoRows, (chunk) => transaction.insert(todos).values(chunk));
}

async function insertPastModules(transaction: QueryExecutor, moduleCount: number): Promise<void> {
  for (const index of range(moduleCount)) {
    const moduleId = `module-${index}`;
    const indexInTerm = Math.floor(index / PAST_TERM_COUNT);
    await transaction.insert(modules).values({
      id: moduleId,
      code: `OLD${100 + index}`,
      title: `Past module ${index}`,
      color: MODULE_COLORS[indexInTerm % MODULE_COLORS.length] ?? 'blue',
      sortIndex: index - moduleCount,
    });
    await addModuleTerms(transaction, [{ moduleId, termId: `term-${index % PAST_TERM_COUNT}` }]);
  }
}

function buildPastNote(weeks: readonly Week[], noteIndex: number): NoteRow {
  const week = weeks[noteIndex % PAST_WEEK_COUNT];
  if (!week) throw new Error(`No week exists for noteIndex ${noteIndex}`);
  const createdAt = parseCalendarDate(week.startDate);
  const moduleId = `module-${Math.floor(noteIndex / NOTE_COUNT_PER_MODULE)}`;
  return { id: `note-${noteIndex}`, moduleId, weekId: week.id, createdAt, updatedAt: createdAt };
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

/** Seeds the current week, then older notes with their to-dos and classes. */
export async function seedGeneratedDataset(
  context: ScenarioContext,
  { richNoteCount = 0, textNoteCount = 0 }: { richNoteCount?: number; textNoteCount?: number },
): Promise<void> {
  const { database, services } = context;
  const now = services.clock.getCurrentTime();
  await seedTimetable(context);
  await seedTodos(context);
  const { weekId } = await findNoteKey(context, 'ECON201');

  await database.runTransaction(async (transaction) => {
    const currentNotes = (await listModules(transaction)).map(({ id: moduleId }) => ({
      id: services.idGenerator.createId(),
      moduleId,
      weekId,
      createdAt: now,
      updatedAt: now,
    }));
    await insertTextNotes(transaction, currentNotes);

    const weeks = await ensureWeeksThrough(
      transaction,
      services.idGenerator,
      addCalendarDays(CURRENT_WEEK_DATE, -7 * (PAST_WEEK_COUNT + 20)),
    );
    await insertPastTerms(transaction, weeks);
    await reconcileWeeks(transaction, services.idGenerator);
    const pastNotes = range(richNoteCount + textNoteCount).map((index) =>
      buildPastNote(weeks, index),
    );
    await insertPastModules(transaction, Math.ceil(pastNotes.length / NOTE_COUNT_PER_MODULE));
    await insertRichNotes(transaction, services.fileStorage, pastNotes.slice(0, richNoteCount));
    await insertTextNotes(transaction, pastNotes.slice(richNoteCount));
    await insertPlannerRows(transaction, pastNotes);
  });
}
