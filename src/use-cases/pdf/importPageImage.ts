import type { Stroke } from '@/domain/drawing/drawingElement';
import type { Asset } from '@/domain/notes/asset';
import { FULL_PAGE_RESOLUTION } from '@/domain/pdf/pageImages';
import { isMarginUsed } from '@/domain/pdf/pageInk';
import type { PageLayout } from '@/domain/pdf/pdfLayout';

import type { AppContext } from '../AppContext';
import { getReaderFile } from './writeAnnotatedPdf';
import { importImage } from '../assets/importAsset';

export interface AnnotatedPage {
  asset: Asset;
  page: PageLayout;
  /** In paint order. */
  strokes: Stroke[];
}

/** Stores an image of the page and its ink as a new asset. */
export async function importPageImage(
  context: AppContext,
  { asset, page, strokes }: AnnotatedPage,
): Promise<Asset> {
  const rect = isMarginUsed(page, strokes) ? page.sheetRect : page.contentRect;
  const spec = { page, rect, resolution: FULL_PAGE_RESOLUTION };
  const fileName = `Page ${page.pageIndex + 1}.jpg`;
  const outputPath = context.services.fileStorage.createTemporaryPath(fileName);
  const request = { type: 'renderPage', file: asset, spec, strokes } as const;
  await context.pdfReader.runRequest(request, 'written', { priority: 'high', outputPath });
  return importImage(context, { ...(await getReaderFile(context, outputPath)), fileName });
}
