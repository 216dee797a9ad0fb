import { strFromU8 } from 'fflate';

import { findNodes } from '@/domain/document/documentContent';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { getCheckboxStates } from '@/domain/todos/linkedCheckboxes';

import { readClassesByDate } from './classRecords';

// Plain SQL, so that a fault in one of the app's queries cannot hide a fault in its writes.
const QUERIES = {
  assets: 'SELECT id, path FROM assets',
  links: 'SELECT id, deleted_at, url, ics_text FROM calendar_links',
  notes: `SELECT notes.id, module_id, week_id, deleted_at, has_body, body
          FROM notes LEFT JOIN note_bodies ON note_id = notes.id`,
  elements: `SELECT note_id, id, data ->> 'assetId' FROM drawing_elements`,
  undoEntries: 'SELECT note_id, id, node FROM undo_entries',
  deletedElements: `SELECT note_id, value ->> 'id', value ->> 'assetId', deleted_selections.id
                    FROM deleted_selections, json_each(elements)`,
  pdfStrokes: 'SELECT id FROM pdf_strokes',
  deletedPdfStrokes: `SELECT value ->> 'id', deleted_pdf_selections.id
                      FROM deleted_pdf_selections, json_each(elements)`,
  deletedSteps: 'SELECT id, deleted_at, plan_id, title, state FROM deleted_plan_steps',
  classSeries: `SELECT id, deleted_at, module_id, term_id, split_from_id, segments, moved_classes,
                cancelled_dates FROM class_series`,
  deletedTerms: 'SELECT id, deleted_at, name FROM terms WHERE deleted_at IS NOT NULL',
  linkedTodos: 'SELECT note_id, id, completed_at FROM todos WHERE note_id IS NOT NULL',
  flashcards: 'SELECT note_id, id FROM flashcards ORDER BY sort_index',
  reviewLogs: `SELECT flashcard_id, json_group_array(action ORDER BY id), coalesce(answer_count, 0)
               FROM flashcard_reviews LEFT JOIN flashcard_schedules USING (flashcard_id)
               GROUP BY flashcard_id`,
  suspensions: 'SELECT flashcard_id FROM suspended_flashcards',
  shares: `SELECT value FROM device_state WHERE key = 'pendingShares'`,
  exams: 'SELECT id, deleted_at, module_id, starts_at, location FROM exams',
  assignments: `SELECT id, deleted_at, module_id, title, due_date, series_id, deleted_with_id
                FROM todos LEFT JOIN todo_occurrences ON todo_id = id WHERE type = 'assignment'`,
  gradeItems: 'SELECT id, deleted_at, module_id, source_id, weight FROM grade_items',
  grades: 'SELECT id, deleted_at, item_id, occurrence_id, points FROM grades',
  plans: `SELECT id, deleted_at, todo_id, brief_text,
            (SELECT json_group_object(title, state) FROM plan_steps WHERE plan_id = plans.id)
          FROM plans`,
};

function readTables(database) {
  return database.runExclusive(async (connection) => {
    const tables = {};
    for (const [name, sql] of Object.entries(QUERIES)) {
      tables[name] = await connection.executeStatement(sql);
    }
    return tables;
  });
}

export function readDeletedIds({ database }) {
  return database.runExclusive(async (connection) => {
    const tableNames = await connection.executeStatement(
      `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name = 'deleted_at'`,
    );
    const queries = tableNames.map(([name]) => `SELECT id FROM ${name} WHERE deleted_at NOT NULL`);
    return new Set((await connection.executeStatement(queries.join(' UNION '))).flat());
  });
}

/** An image's token is the content of its file. An empty paragraph has none. */
export function getBlockToken(block, assetTokens) {
  const assetId = block.attrs?.assetId;
  if (assetId) return assetTokens.get(assetId) ?? `missing asset ${assetId}`;
  return findNodes(block, ({ text }) => text !== undefined)[0]?.text;
}

function countStandingAnswers(actions) {
  return actions.reduce((count, action) => Math.max(count + (action === 'undo' ? -1 : 1), 0), 0);
}

function listFlashcardInconsistencies({ flashcards, reviewLogs }, notes) {
  const misindexedNotes = [...notes].filter(([noteId, { body }]) => {
    const indexedIds = flashcards.filter((row) => row[0] === noteId).map(([, id]) => id);
    const expectedIds = body ? findFlashcards(body).map(({ id }) => id) : [];
    return indexedIds.join() !== expectedIds.join();
  });
  const outdatedLogs = reviewLogs.filter(
    ([, actionsJson, answerCount]) => countStandingAnswers(JSON.parse(actionsJson)) !== answerCount,
  );
  return [
    ...misindexedNotes.map(([id]) => `note ${id}: flashcards disagrees with its body`),
    ...outdatedLogs.map(([id]) => `flashcard ${id}: its schedule disagrees with its log`),
  ];
}

function listInconsistencies(tables, notes, assetTokens) {
  const unlistedNotes = [...notes].filter(([, { hasBody, body }]) => hasBody !== (body !== null));
  const brokenImages = [...tables.elements, ...tables.deletedElements].filter(
    ([, , id]) => id !== null && !assetTokens.has(id),
  );
  const conflictingTodos = tables.linkedTodos.filter(([noteId, id, completedAt]) => {
    const { body } = notes.get(noteId);
    return !body || getCheckboxStates(body).get(id) !== (completedAt !== null);
  });
  return [
    ...unlistedNotes.map(([id]) => `note ${id}: has_body disagrees with note_bodies`),
    ...brokenImages.map(([, id]) => `drawing element ${id}: its asset is missing`),
    ...listFlashcardInconsistencies(tables, notes),
    ...conflictingTodos.map(([, id]) => `todo ${id}: completed_at disagrees with its checkbox`),
  ];
}

function getPlannerRecords({
  reviewLogs,
  suspensions,
  gradeItems,
  grades,
  classSeries,
  links,
  exams,
  assignments,
  plans,
  deletedSteps,
  deletedTerms,
}) {
  const records = new Map();
  function addRecord(id, deletedAt, fields) {
    records.set(id, { ...fields, isDeleted: deletedAt !== null });
  }

  for (const [id, deletedAt, url, icsText] of links) addRecord(id, deletedAt, { url, icsText });
  for (const [id, deletedAt, moduleId, startsAt, location] of exams)
    addRecord(id, deletedAt, { moduleId, startsAt: new Date(startsAt), location });
  for (const [id, deletedAt, moduleId, title, dueDate, seriesId, deletedWithId] of assignments)
    addRecord(id, deletedAt, {
      moduleId,
      title,
      dueDate,
      ...(seriesId && { seriesId, deletedWithId }),
    });
  for (const [id, deletedAt, todoId, briefText, stepsJson] of plans)
    addRecord(id, deletedAt, { todoId, briefText, stepStates: JSON.parse(stepsJson) });
  for (const [id, deletedAt, planId, title, state] of deletedSteps)
    addRecord(id, deletedAt, { planId, title, state });
  for (const [id, deletedAt, termName] of deletedTerms) addRecord(id, deletedAt, { termName });
  for (const [id, actionsJson] of reviewLogs)
    addRecord(`log of ${id}`, null, { entryCount: JSON.parse(actionsJson).length });
  for (const [id] of suspensions) addRecord(`suspension of ${id}`, null, {});
  for (const [id, deletedAt, moduleId, termId, splitFromId, ...jsonTexts] of classSeries) {
    const [segments, movedClasses, cancelledDates] = jsonTexts.map((text) => JSON.parse(text));
    const classesByDate = readClassesByDate({ segments, movedClasses, cancelledDates });
    addRecord(id, deletedAt, { moduleId, termId, splitFromId, classesByDate });
  }
  for (const [id, deletedAt, moduleId, sourceId, weight] of gradeItems)
    addRecord(id, deletedAt, { moduleId, sourceId, weight });
  for (const [id, deletedAt, gradeItemId, occurrenceId, points] of grades)
    addRecord(id, deletedAt, { gradeItemId, occurrenceId, points });
  return records;
}

/**
 * Returns every location of each token, the order of each note's blocks, the planner's records and
 * the inconsistencies between tables.
 */
export async function readStorage({ database, services }) {
  const tables = await readTables(database);
  const assetTokens = new Map();
  for (const [id, path] of tables.assets) {
    const bytes = services.fileStorage.findBytes(path);
    if (bytes) assetTokens.set(id, strFromU8(bytes));
  }

  const items = new Map();
  function addItem(token, location) {
    if (token) items.set(token, [...(items.get(token) ?? []), location]);
  }

  const notes = new Map();
  const blockLists = [];
  for (const [id, moduleId, weekId, deletedAt, hasBody, bodyJson] of tables.notes) {
    const location = { container: 'note', moduleId, weekId, deletedNoteId: deletedAt && id };
    const body = JSON.parse(bodyJson);
    notes.set(id, { location, body, hasBody: hasBody === 1 });
    const tokens = (body?.content ?? []).flatMap(
      (block) => getBlockToken(block, assetTokens) ?? [],
    );
    tokens.forEach((token, index) => addItem(token, { ...location, sortKey: index + 1 }));
    blockLists.push(tokens);
  }
  for (const [noteId, id] of tables.elements) addItem(id, notes.get(noteId).location);
  for (const [noteId, id, , entryId] of tables.deletedElements)
    addItem(id, { ...notes.get(noteId).location, container: 'undoEntry', entryId });
  for (const [id] of tables.pdfStrokes) addItem(id, { container: 'pdfInk' });
  for (const [id, entryId] of tables.deletedPdfStrokes)
    addItem(id, { container: 'pdfSelection', entryId });
  for (const [noteId, entryId, nodeJson] of tables.undoEntries) {
    const location = { ...notes.get(noteId).location, container: 'undoEntry', entryId };
    addItem(getBlockToken(JSON.parse(nodeJson), assetTokens), location);
  }

  const heldItems = tables.shares.flatMap(([json]) =>
    JSON.parse(json).flatMap((share) => share.items),
  );
  for (const { text, fileName } of heldItems)
    addItem(text ?? fileName, { container: 'shareInbox' });
  for (const { text, fileName } of await services.share.getSharedPayloads()) {
    // The system's slot keeps a stored share until the app clears it.
    if (!items.has(text ?? fileName)) addItem(text ?? fileName, { container: 'shareSlot' });
  }

  return {
    items,
    blockLists,
    assetTokens,
    records: getPlannerRecords(tables),
    inconsistencies: listInconsistencies(tables, notes, assetTokens),
  };
}
