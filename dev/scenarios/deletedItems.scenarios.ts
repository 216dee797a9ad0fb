import { listOpenTodos } from '@/database/todos';
import { insertUndoEntry } from '@/database/undoEntries';
import { createTable } from '@/domain/document/parseText';
import { createAssetNode } from '@/domain/notes/asset';
import { importImage } from '@/use-cases/assets/importAsset';
import { deleteModule } from '@/use-cases/modules/deleteModule';
import { deleteNote } from '@/use-cases/notes/deleteNote';
import { getOrCreateNoteId } from '@/use-cases/notes/noteStorage';
import { deleteTodo } from '@/use-cases/todos/editTodos';

import { drawWhiteboard } from './drawWhiteboard';
import { findNoteKey, seedMidTerm } from './midTerm';
import { DEFAULT_TIME, type ScenarioContext, type ScenarioMap } from './scenario';

async function seedDeletedNodes(context: ScenarioContext): Promise<void> {
  const { database, services } = context;
  const content = await drawWhiteboard('Demand', ['M250 220Q450 560 980 620']);
  const file = services.fileStorage.addPickedFile({ fileName: 'Demand.png', content });
  const nodes = [
    createAssetNode(await importImage(context, file)),
    createTable([['Price', 'Revenue']]),
  ];
  const noteId = await getOrCreateNoteId(context, database, await findNoteKey(context, 'ECON201'));
  for (const node of nodes) {
    const id = services.idGenerator.createId();
    await insertUndoEntry(database, { id, noteId, node, deletedAt: DEFAULT_TIME });
  }
}

export const scenarios: ScenarioMap = {
  'deleted-items': async (context) => {
    await seedMidTerm(context);
    context.services.clock.setCurrentTime(new Date(2027, 0, 26));
    await deleteModule(context, (await findNoteKey(context, 'PSY230')).moduleId);
    context.services.clock.setCurrentTime(DEFAULT_TIME);
    await deleteNote(context, await findNoteKey(context, 'LAW204'));
    await seedDeletedNodes(context);
    for (const { id } of (await listOpenTodos(context.database)).slice(0, 2))
      await deleteTodo(context, id);
  },
};
