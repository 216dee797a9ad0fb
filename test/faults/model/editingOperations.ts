import { listTodos } from '@/database/todos';
import { createAssetNode } from '@/domain/notes/asset';
import { applyEditToBody } from '@/domain/notes/noteEdit';
import { getCheckboxStates } from '@/domain/todos/linkedCheckboxes';
import { importImage } from '@/use-cases/assets/importAsset';
import { addTodo } from '@/use-cases/todos/editTodos';
import { setTodoCompleted } from '@/use-cases/todos/setTodoCompleted';

import { getBlockToken } from './readStorage';
import { assertPrecondition } from './Simulation';
import { parsePoints, PEN } from '../../support/buildDrawingElements';
import { buildTodo } from '../../support/buildTodo';
import { buildNode, buildParagraph } from '../../support/documentBuilders';

export const VISIBLE_RECT = { x: 0, y: 0, width: 1000, height: 1000 };

/** A student can only type in a page that is running. */
export function getActivePage({ device }) {
  assertPrecondition(device.session);
  device.setPageSuspended(false);
  return device.page;
}

function chooseBlock(simulation) {
  const { content } = getActivePage(simulation).body;
  const block = simulation.chooseFrom(content);
  const token = getBlockToken(block, simulation.assetTokens);
  assertPrecondition(token);
  return { block, token, index: content.indexOf(block) };
}

/** Inserts before `nextBlock`, a result of `chooseBlock`, or by default at the end. */
export function insertBlock(simulation, token, block, nextBlock) {
  const { device, model } = simulation;
  const page = getActivePage(simulation);
  page.spliceBlocks(nextBlock?.index ?? page.body.content.length, 0, [block]);
  const sortKey = model.createSortKey(nextBlock?.token);
  model.editItem(token, { ...device.session.noteKey, container: 'note', entryId: null, sortKey });
}

function importTokenImage({ context }, token) {
  const file = context.services.fileStorage.addPickedFile({ fileName: token, content: token });
  return importImage(context, file);
}

/** Expects storage to follow whatever the surface shows after `edit`. A deletion returns its id. */
export async function editInk({ model, now }, { session, location, deletedContainer }, edit) {
  await session?.load();
  const editor = session?.store.getState().editor;
  assertPrecondition(editor);
  function listElementIds() {
    editor.clearSelection();
    const pageRect = { ...VISIBLE_RECT, height: editor.store.getState().contentHeight };
    return editor.findStaticElements(pageRect).map(({ id }) => id);
  }

  const previousIds = listElementIds();
  const entryId = await edit(editor);
  if (entryId) model.deletionTimes.set(entryId, now);
  const nextIds = listElementIds();
  for (const id of previousIds.filter((previousId) => !nextIds.includes(previousId))) {
    model.editItem(id, { container: entryId ? deletedContainer : 'absent', entryId });
  }
  for (const id of nextIds.filter((nextId) => !previousIds.includes(nextId))) {
    model.editItem(id, { ...location, entryId: null });
  }
}

function editDrawing(simulation, edit) {
  const { noteKey, drawing: session } = simulation.device.session ?? {};
  const location = { ...noteKey, container: 'note' };
  return editInk(simulation, { session, location, deletedContainer: 'undoEntry' }, edit);
}

export const editingOperations = {
  async typeParagraph(simulation) {
    const token = simulation.createToken();
    insertBlock(simulation, token, buildParagraph(token));
  },

  async typeParagraphBeforeBlock(simulation) {
    const token = simulation.createToken();
    insertBlock(simulation, token, buildParagraph(token), chooseBlock(simulation));
  },

  async moveBlockToEnd(simulation) {
    const { block, token, index } = chooseBlock(simulation);
    simulation.device.page.spliceBlocks(index, 1, []);
    insertBlock(simulation, token, block);
  },

  async insertImage(simulation) {
    const token = simulation.createToken();
    insertBlock(simulation, token, createAssetNode(await importTokenImage(simulation, token)));
  },

  async deleteBlock(simulation) {
    const { block, token, index } = chooseBlock(simulation);
    const entryId = simulation.context.services.idGenerator.createId();
    simulation.device.page.deleteBlock(index, entryId);
    simulation.model.editItem(token, { container: 'undoEntry', entryId });
    simulation.model.deletionTimes.set(entryId, simulation.now);
    simulation.lastDeletion = { token, block, entryId, editor: simulation.device.session.editor };
  },

  async undoBlockDeletion(simulation) {
    const page = getActivePage(simulation);
    const { token, block, entryId, editor } = simulation.lastDeletion ?? {};
    assertPrecondition(editor === simulation.device.session.editor);
    assertPrecondition(simulation.model.items.get(token)?.entryId === entryId);
    insertBlock(simulation, token, block);
    page.sendMessage({ type: 'nodesRestored', deletionIds: [entryId] });
  },

  async addLinkedTodo(simulation) {
    assertPrecondition(simulation.device.session);
    const { moduleId } = simulation.device.session.noteKey;
    const token = simulation.createToken();
    const todoId = await addTodo(simulation.context, buildTodo({ title: token, moduleId }));
    const taskItem = buildNode('taskItem', [buildParagraph(token)], { todoId, checked: false });
    insertBlock(simulation, token, buildNode('taskList', [taskItem]));
  },

  async toggleCheckbox(simulation) {
    const page = getActivePage(simulation);
    const [todoId, isChecked] = simulation.chooseFrom([...getCheckboxStates(page.body)]);
    const edit = { type: 'setTodoChecked', todoId, isChecked: !isChecked };
    page.spliceBlocks(0, page.body.content.length, applyEditToBody(page.body, edit).content);
  },

  async toggleTodo(simulation) {
    const { id, completedAt } = simulation.chooseFrom(await listTodos(simulation.context.database));
    await setTodoCompleted(simulation.context, id, completedAt === null);
  },

  drawStroke: (simulation) =>
    editDrawing(simulation, (editor) => editor.addStroke(PEN, parsePoints('100,100 200,100'))),

  addDrawingImage: (simulation) =>
    editDrawing(simulation, async (editor) =>
      editor.addImage(await importTokenImage(simulation, simulation.createToken()), VISIBLE_RECT),
    ),

  deleteDrawingSelection: (simulation) =>
    editDrawing(simulation, (editor) => {
      editor.selectInRect(VISIBLE_RECT);
      return editor.deleteSelection();
    }),

  undoDrawingChange: (simulation) => editDrawing(simulation, (editor) => editor.undoChange()),
};
