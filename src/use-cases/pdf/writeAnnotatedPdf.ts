import { serializePdfStrokes } from '@/database/pdfStrokes';
import type { PdfPart, ReaderFile } from '@/domain/bridge/readerMessages';
import type { Asset } from '@/domain/notes/asset';

import type { AppContext } from '../AppContext';
import { createExportPath } from '../assets/exportAsset';
import type { RequestOptions } from '../document-reader/DocumentReader';

export async function getReaderFile({ services }: AppContext, path: string): Promise<ReaderFile> {
  return { path, byteCount: (await services.fileStorage.getFileSize(path)) ?? 0 };
}

/** Writes the asset's ink to a temporary file for the reader page. Returns null if it has none. */
export async function createAnnotatedPart(
  context: AppContext,
  asset: Asset,
): Promise<PdfPart | null> {
  const { fileStorage } = context.services;
  const json = await serializePdfStrokes(context.database, asset.id);
  if (json === null) return null;
  const inkPath = fileStorage.createTemporaryPath('ink.json');
  await fileStorage.writeFile(inkPath, json);
  return { file: asset, inkFile: await getReaderFile(context, inkPath) };
}

/** Copies any asset to the unused `outputPath`. The copy of a PDF has the student's ink on it. */
export async function copyAssetWithInk(
  context: AppContext,
  asset: Asset,
  outputPath: string,
  options?: RequestOptions,
): Promise<void> {
  const part = await createAnnotatedPart(context, asset);
  if (!part) return context.services.fileStorage.copyFile(asset.path, outputPath);
  await context.pdfReader.runRequest({ type: 'writePdf', ...part, appendedParts: [] }, 'written', {
    ...options,
    outputPath,
  });
}

/** Opens the system share sheet with the PDF and its ink. Cancelling through `signal` resolves. */
export async function sendAnnotatedPdf(
  context: AppContext,
  asset: Asset,
  options: RequestOptions,
): Promise<void> {
  const path = createExportPath(context, asset);
  try {
    await context.noteSessions.flush();
    await copyAssetWithInk(context, asset, path, options);
  } catch (error) {
    if (!options.signal?.aborted) throw error;
  }
  if (!options.signal?.aborted) await context.services.share.sendFile(path, 'application/pdf');
}
