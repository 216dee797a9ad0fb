import { strFromU8 } from 'fflate';

import { findNodes } from '@/domain/document/documentContent';
import { getCheckboxStates } from '@/domain/todos/linkedCheckboxes';

// Plain SQL, so that a fault in one of the app's queries cannot hide a fault in its writes.
const QUERIES = {
  assets: 'SELECT id, path FROM assets',
  notes: `SELECT notes.id, module_id, week_id, deleted_at, has_body, body
          FROM notes LEFT JOIN note_bodies ON note_id = notes.id`,
  elements: `SELECT note_id, id, data ->> 'assetId' FROM drawing_elements`,
  undoEntries: 'SELECT note_id, id, node FROM undo_entries',
  linkedTodos: 'SELECT note_id, id, completed_at FROM todos WHERE note_id IS NOT NULL',
  shares: `SELECT value FROM device_state WHERE key = 'pendingShares'`,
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

/** A picture's token is the content of its file. An empty paragraph has none. */
export function getBlockToken(block, assetTokens) {
  const assetId = block.attrs?.assetId;
  if (assetId) return assetTokens.get(assetId) ?? `missing asset ${assetId}`;
  return findNodes(block, ({ text }) => text !== undefined)[0]?.text;
}

function listInconsistencies(tables, notes, assetTokens) {
  const unlistedNotes = [...notes].filter(([, { hasBody, body }]) => hasBody !== (body !== null));
  const brokenPictures = tables.elements.filter(([, , id]) => id !== null && !assetTokens.has(id));
  const conflictingTodos = tables.linkedTodos.filter(([noteId, id, completedAt]) => {
    const { body } = notes.get(noteId);
    return !body || getCheckboxStates(body).get(id) !== (completedAt !== null);
  });
  return [
    ...unlistedNotes.map(([id]) => `note ${id}: has_body disagrees with note_bodies`),
    ...brokenPictures.map(([, id]) => `drawing element ${id}: its asset is missing`),
    ...conflictingTodos.map(([, id]) => `todo ${id}: completed_at disagrees with its checkbox`),
  ];
}

/** Returns every location of each token, and the inconsistencies between tables. */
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
  for (const [id, moduleId, weekId, deletedAt, hasBody, bodyJson] of tables.notes) {
    const location = { container: 'note', moduleId, weekId, deletedNoteId: deletedAt && id };
    const body = JSON.parse(bodyJson);
    notes.set(id, { location, body, hasBody: hasBody === 1 });
    for (const block of body?.content ?? []) addItem(getBlockToken(block, assetTokens), location);
  }
  for (const [noteId, id] of tables.elements) addItem(id, notes.get(noteId).location);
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

  return { items, assetTokens, inconsistencies: listInconsistencies(tables, notes, assetTokens) };
}
