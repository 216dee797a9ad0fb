import { findPdfDocument, storePageSizes, updatePdfDocument } from '@/database/pdfDocuments';
import type { Size } from '@/domain/drawing/geometry';
import type { Asset } from '@/domain/notes/asset';
import { getFullPageSpec, THUMBNAIL_RESOLUTION } from '@/domain/pdf/pageImages';
import { isUnreadablePdfError } from '@/domain/pdf/PdfError';
import { createPdfLayout, getPage, type PdfLayout } from '@/domain/pdf/pdfLayout';

import type { AppContext } from '../AppContext';
import { getAssetWithFile } from '../assets/loadImageSource';
import type { RequestOptions } from '../document-reader/DocumentReader';

export interface LoadedPdf {
  asset: Asset;
  layout: PdfLayout;
  readingPosition: number;
}

async function measureAndStorePages(
  { database, pdfReader }: AppContext,
  asset: Asset,
  options?: RequestOptions,
): Promise<Size[]> {
  try {
    const request = { type: 'measurePages', file: asset } as const;
    const { pageSizes } = await pdfReader.runRequest(request, 'measured', options);
    await storePageSizes(database, asset.id, pageSizes);
    return pageSizes;
  } catch (error) {
    if (isUnreadablePdfError(error)) await storePageSizes(database, asset.id, []);
    throw error;
  }
}

/** Reads the file only if its page sizes are not stored. */
export async function loadPdf(
  context: AppContext,
  assetId: string,
  options?: RequestOptions,
): Promise<LoadedPdf> {
  const asset = await getAssetWithFile(context, assetId);
  const storedDocument = await findPdfDocument(context.database, assetId);
  const pageSizes = storedDocument?.pageCount
    ? storedDocument.pageSizes
    : await measureAndStorePages(context, asset, options);
  const readingPosition = storedDocument?.readingPosition ?? 0;
  return { asset, layout: createPdfLayout(pageSizes), readingPosition };
}

/** Returns the page count, and the first page as a `data:` URL. */
export async function loadPdfPreview(
  context: AppContext,
  assetId: string,
  options?: RequestOptions,
): Promise<{ pageCount: number; thumbnailUri: string }> {
  const { asset, layout } = await loadPdf(context, assetId, options);
  const spec = getFullPageSpec(getPage(layout, 0), THUMBNAIL_RESOLUTION);
  const path = await context.pageImageCache.loadImage(asset, spec, options);
  const base64 = await context.services.fileStorage.readBase64(path);
  return { pageCount: layout.length, thumbnailUri: `data:image/jpeg;base64,${base64}` };
}

export function saveReadingPosition(
  { database, services }: AppContext,
  assetId: string,
  readingPosition: number,
): Promise<void> {
  const openedAt = services.clock.getCurrentTime();
  return updatePdfDocument(database, assetId, { readingPosition, openedAt });
}
