import { findAsset } from '@/database/assets';
import { countIndexedPages, insertPageTexts, listUnindexedPdfs } from '@/database/pdfDocuments';
import { noteAssets } from '@/database/schema/assets';
import { pdfDocuments } from '@/database/schema/pdfs';
import type { Asset } from '@/domain/notes/asset';
import { PdfError } from '@/domain/pdf/PdfError';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { loadPdf } from './loadPdf';

/** Launch, or the first page of a new PDF, has this long to itself. */
const START_DELAY_MS = 1500;
/** A page that the student scrolls to waits for at most one batch. */
const BATCH_PAGE_COUNT = 10;
/** A PDF that keeps ending the page's process is not tried again until the next launch. */
const MAX_FAILURE_COUNT = 3;

async function indexNextBatch(
  context: AppContext,
  assetId: string,
  signal: AbortSignal,
): Promise<void> {
  const { database, pdfReader } = context;
  const options = { priority: 'idle', signal } as const;
  const { asset, layout } = await loadPdf(context, assetId, options);
  const startIndex = await countIndexedPages(database, assetId);
  const endIndex = Math.min(startIndex + BATCH_PAGE_COUNT, layout.length);
  const request = { type: 'readPageTexts', file: asset, startIndex, endIndex } as const;
  const { texts } = await pdfReader.runRequest(request, 'pageTexts', options);

  await database.runTransaction(async (transaction) => {
    // A restore or a deletion may have changed the rows during the request.
    if (!(await findAsset(transaction, assetId))) return;
    if ((await countIndexedPages(transaction, assetId)) !== startIndex) return;
    await insertPageTexts(transaction, assetId, startIndex, texts);
  });
}

/** Leaves a PDF that fails for a later pass. `failureCounts` counts those of the page, by asset id. */
async function indexAllPdfs(
  context: AppContext,
  failureCounts: Map<string, number>,
  signal: AbortSignal,
): Promise<void> {
  const failedIds = new Set<string>();
  const isPending = ({ id }: Asset): boolean =>
    !failedIds.has(id) && (failureCounts.get(id) ?? 0) < MAX_FAILURE_COUNT;
  while (!signal.aborted) {
    const asset = (await listUnindexedPdfs(context.database)).find(isPending);
    if (!asset) return;
    await indexNextBatch(context, asset.id, signal).catch((error: unknown) => {
      failedIds.add(asset.id);
      if (error instanceof PdfError)
        failureCounts.set(asset.id, (failureCounts.get(asset.id) ?? 0) + 1);
      const isExpected = error instanceof UserFacingError || signal.aborted;
      if (!isExpected) context.services.diagnostics.reportError(error);
    });
  }
}

/** Indexes the stored PDFs, then each one that is attached or opened. Returns a function that stops. */
export function startPdfIndexing(context: AppContext): () => void {
  const controller = new AbortController();
  const failureCounts = new Map<string, number>();
  let lastPass = Promise.resolve();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function runPass(): Promise<void> {
    timeoutId = undefined;
    return indexAllPdfs(context, failureCounts, controller.signal).catch((error: unknown) =>
      context.services.diagnostics.reportError(error),
    );
  }

  function schedulePass(): void {
    timeoutId ??= setTimeout(() => (lastPass = lastPass.then(runPass)), START_DELAY_MS);
  }

  const unsubscribe = context.database.subscribeToTables([noteAssets, pdfDocuments], schedulePass);
  schedulePass();
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
    controller.abort();
  };
}
