import { storePageSizes } from '@/database/pdfDocuments';
import { createAssetNode } from '@/domain/notes/asset';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';
import { importPdf } from '@/use-cases/assets/importAsset';

import { editInk, getActivePage, insertBlock, VISIBLE_RECT } from './editingOperations';
import { getBlockToken } from './readStorage';
import { parsePoints, PEN } from '../../support/buildDrawingElements';

const PAGE_SIZES = [{ width: 400, height: 400 }];

/** The model keeps a PDF's strokes for as long as it keeps the attachment. */
async function editPdfInk(simulation, edit) {
  const { content } = getActivePage(simulation).body;
  const block = simulation.chooseFrom(content.filter(({ type }) => type === 'attachment'));
  const session = simulation.device.session.getPdfInkSession(
    block.attrs.assetId,
    createPdfLayout(PAGE_SIZES),
  );
  const location = {
    container: 'pdfInk',
    attachmentToken: getBlockToken(block, simulation.assetTokens),
  };
  return editInk(simulation, { session, location, deletedContainer: 'pdfSelection' }, edit);
}

export const pdfOperations = {
  async insertPdf(simulation) {
    const { context } = simulation;
    const token = `%PDF-${simulation.createToken()}`;
    const file = context.services.fileStorage.addPickedFile({ fileName: 'slides', content: token });
    const asset = await importPdf(context, file);
    await storePageSizes(context.database, asset.id, PAGE_SIZES);
    insertBlock(simulation, token, createAssetNode(asset));
  },

  drawPdfStroke: (simulation) =>
    editPdfInk(simulation, (editor) => editor.addStroke(PEN, parsePoints('100,100 200,100'))),

  deletePdfSelection: (simulation) =>
    editPdfInk(simulation, (editor) => {
      editor.selectInRect(VISIBLE_RECT);
      return editor.deleteSelection();
    }),

  undoPdfInkChange: (simulation) => editPdfInk(simulation, (editor) => editor.undoChange()),
};
