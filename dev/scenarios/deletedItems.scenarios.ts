import { listPlanStepItems } from '@/database/planSteps';
import { listTerms } from '@/database/terms';
import { listOpenTodos } from '@/database/todos';
import { insertUndoEntry } from '@/database/undoEntries';
import { createTable } from '@/domain/document/documentContent';
import { createAssetNode } from '@/domain/notes/asset';
import { importImage } from '@/use-cases/assets/importAsset';
import { deleteModule } from '@/use-cases/modules/deleteModule';
import { saveDrawingElements } from '@/use-cases/note-storage/drawingStorage';
import { getOrCreateNoteId } from '@/use-cases/note-storage/noteStorage';
import { deleteNote } from '@/use-cases/notes/deleteNote';
import { editPlanSteps } from '@/use-cases/planning/editPlan';
import { deleteTerm, saveTerm } from '@/use-cases/terms/editTerms';
import { deleteTodo } from '@/use-cases/todos/editTodos';

import { drawWhiteboard } from './drawWhiteboard';
import { findNoteKey } from './midTerm';
import { seedAcceptedPlan } from './planning.scenarios';
import { createSampleDrawing } from './sampleDrawing';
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

async function seedDeletedSelection(context: ScenarioContext): Promise<void> {
  const elements = createSampleDrawing().map((stroke, sortIndex) => ({
    ...stroke,
    id: `stroke-${sortIndex}`,
    sortIndex,
  }));
  const noteKey = await findNoteKey(context, 'ECON201');
  await saveDrawingElements(context, noteKey, [], [], [{ id: 'selection', elements }]);
}

async function seedDeletedTerm(context: ScenarioContext): Promise<void> {
  const [term] = await listTerms(context.database);
  if (!term) throw new Error('The scenario must have a term');
  await saveTerm(context, {
    ...term,
    id: 'summer',
    name: 'Summer school',
    startDate: '2027-07-05',
    weekCount: 4,
  });
  await deleteTerm(context, 'summer');
}

export const scenarios: ScenarioMap = {
  'deleted-items': async (context) => {
    await seedAcceptedPlan(context);
    context.services.clock.setCurrentTime(new Date(2027, 0, 26));
    await deleteModule(context, (await findNoteKey(context, 'PSY230')).moduleId);
    context.services.clock.setCurrentTime(DEFAULT_TIME);
    await deleteNote(context, await findNoteKey(context, 'LAW204'));
    await seedDeletedNodes(context);
    await seedDeletedSelection(context);
    await seedDeletedTerm(context);
    for (const { id, planId } of (await listPlanStepItems(context.database)).slice(1, 2))
      await editPlanSteps(context, planId, { type: 'delete', stepId: id });
    for (const { id } of (await listOpenTodos(context.database)).slice(0, 2))
      await deleteTodo(context, id);
  },
};
