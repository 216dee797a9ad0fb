import { findPdfDocument } from '@/database/pdfDocuments';
import { removeDeletedPdfSelection, upsertPdfStrokes } from '@/database/pdfStrokes';
import { isStroke } from '@/domain/drawing/drawingElement';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';

import type { AppContext } from '../AppContext';

/** Puts a deleted lasso selection back on its page, even under newer ink, because it marks that page. */
export function restorePdfSelection(
  { database, services, noteSessions }: AppContext,
  deletionId: string,
): Promise<void> {
  // Any note can show the PDF.
  return noteSessions.runWithNotesUnloaded('all', () =>
    database.runTransaction(async (transaction) => {
      const selection = await removeDeletedPdfSelection(transaction, deletionId);
      if (!selection) return;
      const { assetId, elements } = selection;
      const pdfDocument = await findPdfDocument(transaction, assetId);
      const layout = createPdfLayout(pdfDocument?.pageSizes ?? []);
      const savedAt = services.clock.getCurrentTime();
      await upsertPdfStrokes(transaction, { assetId, layout, savedAt }, elements.filter(isStroke));
    }),
  );
}
