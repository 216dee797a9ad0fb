import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getTableName } from 'drizzle-orm';

import { defineQuery } from '@/database/defineQuery';
import { listExams } from '@/database/exams';
import { noteLocations } from '@/database/noteLocations';
import { exams } from '@/database/schema/exams';
import { notes } from '@/database/schema/notes';
import { plans } from '@/database/schema/plans';
import { StatementCache } from '@/database/StatementCache';
import { listWeeks } from '@/database/weeks';
import { createModuleRange } from '@/domain/flashcards/flashcard';
import { seedGrades } from '@dev/scenarios/grades.scenarios';
import { seedAcceptedPlan } from '@dev/scenarios/planning.scenarios';
import { buildLinkedNote } from '@test/support/buildLinkedNote';
import { createTestContext } from '@test/support/createTestContext';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const FEED = { sourceId: 'exams', assessments: [], cancellations: [] };
const DATE_RANGE = { startDate: '2027-02-01', endDate: '2027-02-07' };

/** One argument for each branch of a read. A query that takes an argument fails without an entry. */
const ARGUMENT_BUILDERS = {
  assetWithFileQuery: () => ['asset'],
  planBriefQuery: ({ plan }) => [plan.id],
  calendarLinksQuery: () => ['timetable'],
  classTopicsQuery: ({ exam, week }) => [{ module: exam.module, weeks: [week] }],
  deletedSelectionQuery: () => ['deletion'],
  deviceStateQuery: () => ['key'],
  dueTodoItemsQuery: () => [DATE_RANGE, { ...DATE_RANGE, includesEarlier: true }],
  examCoverageQuery: ({ exam }) => [exam.id],
  examProgressQuery: ({ exam }) => [exam.id],
  examTodoItemsQuery: ({ exam }) => [exam.id],
  examTopicsQuery: ({ exam }) => [[exam]],
  flashcardDetailsQuery: ({ note }) => [{ id: 'flashcard', noteId: note.id }],
  gradeSourcesQuery: ({ note }) => [note.moduleId],
  hasLinkedNoteQuery: ({ note }) => [{ noteKey: note, note: buildLinkedNote() }],
  imageUrisQuery: () => [['asset']],
  importReviewQuery: () => [[FEED]],
  linkedGradeItemQuery: ({ exam }) => [exam.id],
  moduleFlashcardsQuery: ({ note }) => [note.moduleId],
  moduleGradesQuery: ({ note }) => [note.moduleId],
  moduleNotesQuery: ({ note }) => [note.moduleId],
  noteAttachmentsQuery: ({ note }) => [note],
  moduleOutlineQuery: ({ note }) => [note.moduleId],
  noteHistoryQuery: ({ note }) => [note],
  noteSearchQuery: () => ['demand', 'C++'].map((query) => ({ query, moduleId: null })),
  noteSummaryQuery: ({ note }) => [note],
  noteTodosQuery: ({ note }) => [note.id],
  noteTypographyQuery: ({ note }) => [note],
  noteVersionQuery: () => [1],
  offeredCandidatesQuery: () => [[FEED]],
  pdfInkPagesQuery: () => ['asset'],
  pdfPageTextQuery: () => [{ assetId: 'asset', pageIndex: 0 }],
  pdfPageTextsQuery: () => ['asset'],
  pdfSearchQuery: () => ['demand', 'C++'].map((query) => ({ query, moduleId: null })),
  planQuery: ({ plan }) => [plan.id],
  rangeProgressQuery: ({ note }) => [createModuleRange(note.moduleId)],
  recentNotesQuery: () => [{ moduleId: null, limit: 1 }],
  reviewQueueQuery: () => [{ scope: 'daily', addedIds: [] }],
  searchSuggestionsQuery: () => [{ query: 'demend', moduleId: null }],
  todoEditorQuery: ({ plan }) => [plan.todoId],
  todoItemsByIdsQuery: ({ plan }) => [[plan.todoId]],
  todoQuery: ({ plan }) => [plan.todoId],
  weekNoteColorsQuery: ({ week }) => [[week.id]],
  weekOverviewQuery: ({ week }) => [week],
};

/** Matches `planQuery = defineQuery` and captures `planQuery`. */
const DECLARATION_PATTERN = /(\w+)\s*=\s*defineQuery\b/g;

function findDeclaredQueries() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => ['.ts', '.tsx'].includes(path.extname(fileName)))
    .filter((fileName) => !fileName.includes('.test.'))
    .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
    .flatMap((filePath) =>
      [...readFileSync(filePath, 'utf8').matchAll(DECLARATION_PATTERN)].map(([, name]) => ({
        name,
        query: jest.requireActual(filePath)[name],
      })),
    );
}

let context;
let connection;
let sampleRows;

beforeAll(async () => {
  context = await createTestContext();
  await seedAcceptedPlan(context);
  await seedGrades(context);
  const { database } = context;
  connection = await database.runExclusive(async (openConnection) => openConnection);
  const [exam] = await listExams(database);
  const [note] = await database.select().from(notes);
  const [plan] = await database.select().from(plans);
  const week = (await listWeeks(database)).find(({ id }) => id === note.weekId);
  sampleRows = { exam, note, plan, week };
});

afterEach(() => jest.restoreAllMocks());

function buildArguments(name, query) {
  if (name in ARGUMENT_BUILDERS) return ARGUMENT_BUILDERS[name](sampleRows);
  if (query.read.length > 1) throw new Error(`Add ${name} to ARGUMENT_BUILDERS`);
  return [undefined];
}

/** Returns the tables that SQLite's bytecode for `sql` opens, directly or through an index. */
async function listOpenedTables(sql) {
  const instructions = await connection.executeStatement(`EXPLAIN ${sql}`);
  const rootPages = instructions
    .filter(([, opcode, , , schemaIndex]) => opcode === 'OpenRead' && schemaIndex === 0)
    .map(([, , , rootPage]) => rootPage);
  const rows = await connection.executeStatement(
    `SELECT tbl_name FROM sqlite_schema WHERE rootpage IN (${rootPages.join()})`,
  );
  return rows.flat();
}

async function listUndeclaredTables(query, queryArguments) {
  const spies = [StatementCache.prototype, connection].map((executor) =>
    jest.spyOn(executor, 'executeStatement'),
  );
  for (const argument of queryArguments) await query.read(context, argument);
  const statements = spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
  if (statements.length === 0) throw new Error('query.read ran no SQL for queryArguments');

  const openedNames = (await Promise.all(statements.map(listOpenedTables))).flat();
  const declaredNames = query.tables.map((table) =>
    getTableName(table === noteLocations ? notes : table),
  );
  return [...new Set(openedNames)].filter((name) => !declaredNames.includes(name));
}

it.each(findDeclaredQueries())('$name reads only declared tables', async ({ name, query }) => {
  expect(await listUndeclaredTables(query, buildArguments(name, query))).toEqual([]);
});

it('detects an undeclared table in a join', async () => {
  const query = defineQuery([exams], ({ database }) => listExams(database));

  expect(await listUndeclaredTables(query, [undefined])).toEqual(['modules']);
});

it('detects an undeclared table in a transaction', async () => {
  const query = defineQuery([exams], ({ database }) => database.runTransaction(listExams));

  expect(await listUndeclaredTables(query, [undefined])).toEqual(['modules']);
});
