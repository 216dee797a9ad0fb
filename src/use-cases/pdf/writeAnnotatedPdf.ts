import { serializePdfStrokes } from '@/database/pdfStrokes';
import type { PdfPart, ReaderFile } from '@/domain/bridge/readerMessages';
import type { Asset } from '@/domain/notes/asset';

import type { AppContext } from '../AppContext';
import { createExportPath } from '../assets/exportAsset';
import { type TaskOptions, throwIfAborted } from '../runInTimeSlices';

export async function getReaderFile({ services }: AppContext, path: string): Promise<ReaderFile> {
  return { path, byteCount: (await services.fileStorage.getFileSize(path)) ?? 0 };
}

/** Writes the asset's ink, if it has any, to a temporary file for the reader page. */
export async function createAssetPart(context: AppContext, asset: Asset): Promise<PdfPart> {
  const { fileStorage } = context.services;
  const json = await serializePdfStrokes(context.database, asset.id);
  if (json === null) return { file: asset };
  const inkPath = fileStorage.createTemporaryPath('ink.json');
  await fileStorage.writeFile(inkPath, json);
  return { file: asset, inkFile: await getReaderFile(context, inkPath) };
}

/** Writes `parts` with their ink to the unused `outputPath`. A single file of any type without ink is copied. */
export async function writePdfParts(
  { pdfReader, services }: AppContext,
  [firstPart, ...appendedParts]: readonly PdfPart[],
  outputPath: string,
  task: TaskOptions,
): Promise<void> {
  if (!firstPart) throw new Error('parts must not be empty');
  if (!firstPart.inkFile && appendedParts.length === 0) {
    return services.fileStorage.copyFile(firstPart.file.path, outputPath);
  }
  const request = { type: 'writePdf', ...firstPart, appendedParts } as const;
  const options = { outputPath, signal: task.signal, onWriteProgress: task.onProgress };
  await pdfReader.runRequest(request, 'written', options).finally(() => throwIfAborted(task));
}

/** Opens the system share sheet with the PDF and its ink. */
export async function sendAnnotatedPdf(
  context: AppContext,
  task: TaskOptions,
  asset: Asset,
): Promise<void> {
  const path = createExportPath(context, asset);
  await context.noteSessions.flush();
  await writePdfParts(context, [await createAssetPart(context, asset)], path, task);
  throwIfAborted(task);
  await context.services.share.sendFile(path, 'application/pdf');
}
