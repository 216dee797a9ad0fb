import { getNoteBody } from '@/database/noteBodies';
import { findNoteVersion, listNoteVersions } from '@/database/noteVersions';
import { weeks } from '@/database/schema/calendar';
import { drawingElements } from '@/database/schema/drawings';
import { modules } from '@/database/schema/modules';
import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { getPlainText } from '@/domain/document/documentText';
import { importImage } from '@/use-cases/assets/importAsset';
import { getOrCreateNoteId } from '@/use-cases/note-storage/noteStorage';
import { editNote } from '@dev/scenarios/editNote';

import { buildStrokeContent } from './buildDrawingElements';
import { createTestContext } from './createTestContext';
import { FakeEditorPage } from './FakeEditorPage';

export const ECONOMICS_KEY = { moduleId: 'economics', weekId: 'week-4' };
export const LAW_KEY = { moduleId: 'law', weekId: 'week-4' };
export const EARLIER_ECONOMICS_KEY = { moduleId: 'economics', weekId: 'week-3' };

/** Returns a context with the modules and weeks of the note keys above, and no notes. */
export async function createNoteTestContext() {
  const context = await createTestContext();
  await context.database.insert(modules).values([
    { id: 'economics', code: 'ECON201', title: 'Microeconomics', color: 'blue', sortIndex: 0 },
    { id: 'law', code: 'LAW204', title: 'Contract Law', color: 'orange', sortIndex: 1 },
  ]);
  await context.database.insert(weeks).values([
    { id: 'week-3', startDate: '2027-01-25', isTeaching: true, label: 'Week 3' },
    { id: 'week-4', startDate: '2027-02-01', isTeaching: true, label: 'Week 4' },
  ]);
  return context;
}

function createEditorPage(context) {
  return new FakeEditorPage((message) => context.noteSessions.receivePageMessage(message));
}

export function attachEditorPage(context, page = createEditorPage(context)) {
  context.noteSessions.store.getState().session.attachEditor(page.postMessage, {});
  return page;
}

export async function openInEditor(context, noteKey, page) {
  await context.noteSessions.open(noteKey);
  return attachEditorPage(context, page);
}

export function saveNoteText(context, noteKey, text) {
  return editNote(context, noteKey, createDocument([createParagraph(text)]));
}

export async function getStoredText(context, noteKey) {
  return getPlainText(await getNoteBody(context.database, noteKey));
}

/** Returns the text of each version, latest first. */
export async function getVersionTexts({ database }, noteKey) {
  const versions = await listNoteVersions(database, noteKey);
  return Promise.all(
    versions.map(async ({ id }) => getPlainText((await findNoteVersion(database, id)).body)),
  );
}

export function importTestImage(context, fileName = 'board.jpg') {
  return importImage(
    context,
    context.services.fileStorage.addPickedFile({ fileName, content: 'pixels' }),
  );
}

export async function insertDrawingRow(context, noteKey, columns = {}) {
  const noteId = await getOrCreateNoteId(context, context.database, noteKey);
  const id = context.services.idGenerator.createId();
  await context.database
    .insert(drawingElements)
    .values({ id, noteId, sortIndex: 0, data: buildStrokeContent(), ...columns });
}
