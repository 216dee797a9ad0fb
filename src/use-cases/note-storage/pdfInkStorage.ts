import {
  deletePdfStrokes,
  insertDeletedPdfSelection,
  listPdfStrokes,
  removeDeletedPdfSelection,
  upsertPdfStrokes,
} from '@/database/pdfStrokes';
import { isStroke } from '@/domain/drawing/drawingElement';
import type { PdfLayout } from '@/domain/pdf/pdfLayout';

import type { DrawingStorage } from './drawingStorage';
import type { StorageContext } from './noteStorage';

export function createPdfInkStorage(
  { database, services }: StorageContext,
  assetId: string,
  layout: PdfLayout,
): DrawingStorage {
  return {
    loadElements: () =>
      database.runTransaction((transaction) => listPdfStrokes(transaction, assetId)),
    saveElements: (elements, deletedIds, selectionDeletions) =>
      database.runTransaction(async (transaction) => {
        const now = services.clock.getCurrentTime();
        for (const deletion of selectionDeletions) {
          await removeDeletedPdfSelection(transaction, deletion.id);
          if (deletion.elements.length > 0)
            await insertDeletedPdfSelection(transaction, { ...deletion, assetId, deletedAt: now });
        }
        await deletePdfStrokes(transaction, deletedIds);
        const strokes = elements.filter(isStroke);
        await upsertPdfStrokes(transaction, { assetId, layout, savedAt: now }, strokes);
      }),
  };
}
