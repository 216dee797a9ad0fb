import { listWeekNotes } from '@/database/notes';
import { listOpenTodos } from '@/database/todos';
import { createAssetNode } from '@/domain/notes/asset';
import { findNoteKey, seedMidTerm } from '@dev/scenarios/midTerm';
import { createTestContext } from '@test/support/createTestContext';
import { openInEditor } from '@test/support/noteFixtures';

import {
  listDeletedItems,
  purgeDeletedItems,
  purgeExpiredItems,
  restoreDeletedItem,
} from './deletedItems';
import { importImage } from '../assets/importAsset';
import { deleteModule } from '../modules/deleteModule';
import { appendToNote } from '../notes/applyNoteEdit';
import { deleteNote } from '../notes/deleteNote';
import { deleteTodo } from '../todos/editTodos';

let context;
let noteKey;

beforeEach(async () => {
  context = await createTestContext();
  await seedMidTerm(context);
  noteKey = await findNoteKey(context, 'ECON201');
});

const countWeekNotes = async () => (await listWeekNotes(context.database, noteKey.weekId)).length;

async function purgeAt(time) {
  context.services.clock.setCurrentTime(time);
  await purgeExpiredItems(context);
}

it('lists the latest deletion first', async () => {
  const [todo] = await listOpenTodos(context.database);
  await deleteNote(context, noteKey);
  context.services.clock.advanceTime(1000);

  await deleteTodo(context, todo.id);

  expect((await listDeletedItems(context)).map(({ kind }) => kind.name)).toEqual(['todo', 'note']);
});

it('restores a module with its notes on the thirtieth day', async () => {
  await deleteModule(context, noteKey.moduleId);
  await purgeAt(new Date(2027, 2, 5, 10, 24));
  const [item] = await listDeletedItems(context);

  await restoreDeletedItem(context, item);

  expect(await countWeekNotes()).toBe(3);
});

it('stops listing an item after thirty days', async () => {
  await deleteModule(context, noteKey.moduleId);

  await purgeAt(new Date(2027, 2, 5, 10, 25));

  expect(await listDeletedItems(context)).toEqual([]);
});

it('lists an item again after the clock was 35 days ahead', async () => {
  await deleteNote(context, noteKey);

  await purgeAt(new Date(2027, 2, 10));
  await purgeAt(new Date(2027, 1, 3, 11));

  expect(await listDeletedItems(context)).toHaveLength(1);
});

it('gives thirty days to an item deleted while the clock was a year behind', async () => {
  await purgeAt(new Date(2026, 1, 3));
  await deleteNote(context, noteKey);

  for (const day of [3, 4, 5]) await purgeAt(new Date(2027, 1, day));

  expect(await listDeletedItems(context)).toMatchObject([{ expiresAt: new Date(2027, 2, 5) }]);
});

it('deletes the image files of a purged note', async () => {
  const { fileStorage } = context.services;
  const asset = await importImage(
    context,
    fileStorage.addPickedFile({ fileName: 'board.jpg', content: 'pixels' }),
  );
  await appendToNote(context, noteKey, [createAssetNode(asset)]);
  await deleteNote(context, noteKey);

  for (const day of [1, 2, 3]) await purgeAt(new Date(2027, 3, day));

  expect(await fileStorage.listFiles('assets')).toEqual([]);
});

it('does not purge an item that has been restored', async () => {
  await deleteNote(context, noteKey);
  const [item] = await listDeletedItems(context);
  await restoreDeletedItem(context, item);

  await purgeDeletedItems(context, [item]);

  expect(await countWeekNotes()).toBe(3);
});

it('does not list a deleted block that purging its deleted note would remove', async () => {
  (await openInEditor(context, noteKey)).deleteBlock(0, 'deletion');

  await deleteNote(context, noteKey);

  expect(await listDeletedItems(context)).toMatchObject([{ kind: { name: 'note' } }]);
});
