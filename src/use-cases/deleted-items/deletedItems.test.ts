import { listDeletedItems } from '@/database/deletedItems';
import { listWeekNotes } from '@/database/notes';
import { listOpenTodos } from '@/database/todos';
import { createAssetNode } from '@/domain/notes/asset';
import { findNoteKey, seedMidTerm } from '@dev/scenarios/midTerm';
import { createTestContext } from '@test/support/createTestContext';
import { openInEditor } from '@test/support/noteFixtures';

import { purgeDeletedItems, purgeExpiredItems, restoreDeletedItem } from './deletedItems';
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

  expect((await listDeletedItems(context.database)).map(({ kind }) => kind)).toEqual([
    'todo',
    'note',
  ]);
});

it('restores a module with its notes on the thirtieth day', async () => {
  await deleteModule(context, noteKey.moduleId);
  await purgeAt(new Date(2027, 2, 5, 10, 24));
  const [item] = await listDeletedItems(context.database);

  await restoreDeletedItem(context, item);

  expect(await countWeekNotes()).toBe(3);
});

it('purges an item after thirty days', async () => {
  await deleteModule(context, noteKey.moduleId);

  await purgeAt(new Date(2027, 2, 5, 10, 25));

  expect(await listDeletedItems(context.database)).toEqual([]);
});

it('deletes the picture files of a purged note', async () => {
  const { fileStorage } = context.services;
  const asset = await importImage(
    context,
    fileStorage.addPickedFile({ fileName: 'board.jpg', content: 'pixels' }),
  );
  await appendToNote(context, noteKey, [createAssetNode(asset)]);
  await deleteNote(context, noteKey);

  await purgeAt(new Date(2027, 3, 1));

  expect(await fileStorage.listFiles('assets')).toEqual([]);
});

it('does not purge an item that has been restored', async () => {
  await deleteNote(context, noteKey);
  const [item] = await listDeletedItems(context.database);
  await restoreDeletedItem(context, item);

  await purgeDeletedItems(context, [item]);

  expect(await countWeekNotes()).toBe(3);
});

it('does not list a deleted block that purging its deleted note would remove', async () => {
  (await openInEditor(context, noteKey)).deleteBlock(0, 'deletion');

  await deleteNote(context, noteKey);

  expect(await listDeletedItems(context.database)).toMatchObject([{ kind: 'note' }]);
});
