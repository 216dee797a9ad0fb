import { findDeletedSelection, removeDeletedSelection } from '@/database/deletedSelections';
import { listDrawingElements, upsertDrawingElements } from '@/database/drawingElements';
import { getNoteById, updateNote } from '@/database/notes';
import { getCombinedBounds } from '@/domain/drawing/drawingElement';
import { areRectsOverlapping } from '@/domain/drawing/geometry';
import { offsetAppendedElements } from '@/domain/drawing/transforms';

import type { AppContext } from '../AppContext';
import { restorePdfSelection } from './restorePdfSelection';
import type { DrawingEditor } from '../note-sessions/DrawingEditor';

/** Puts a deleted lasso selection back where it was, or below the drawing if that area is in use. */
export async function restoreSelection(context: AppContext, deletionId: string): Promise<void> {
  const { database, services, noteSessions } = context;
  await context.noteSessions.flush();
  const selection = await findDeletedSelection(database, deletionId);
  if (!selection) return;
  const { noteId, elements } = selection;
  const area = getCombinedBounds(elements);

  await noteSessions.runWithNotesUnloaded([await getNoteById(database, noteId)], () =>
    database.runTransaction(async (transaction) => {
      const existingElements = await listDrawingElements(transaction, noteId);
      const isAreaUsed = existingElements.some(({ bounds }) => areRectsOverlapping(bounds, area));
      const restoredElements = isAreaUsed
        ? offsetAppendedElements(elements, existingElements)
        : elements;
      await upsertDrawingElements(transaction, noteId, restoredElements);
      await removeDeletedSelection(transaction, deletionId);
      await updateNote(transaction, noteId, { updatedAt: services.clock.getCurrentTime() });
    }),
  );
}

/** Reverts the deletion in `editor`, or in storage if `editor` has closed. */
export async function undoSelectionDeletion(
  context: AppContext,
  editor: DrawingEditor,
  deletionId: string,
): Promise<void> {
  const inkSessions = context.noteSessions.store.getState().session?.listInkSessions() ?? [];
  const isOpen = inkSessions.some(({ store }) => store.getState().editor === editor);
  if (isOpen) return editor.restoreSelection(deletionId);

  await context.noteSessions.flush();
  const isFromDrawing = (await findDeletedSelection(context.database, deletionId)) !== undefined;
  if (isFromDrawing) await restoreSelection(context, deletionId);
  else await restorePdfSelection(context, deletionId);
}
