import { sum } from 'd3-array';

import type { PdfPart } from '@/domain/bridge/readerMessages';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { createAnnotatedPart, getReaderFile } from './writeAnnotatedPdf';
import { findAssetWithFile } from '../assets/loadImageSource';

/** The reader page holds the inputs and the output in memory together. */
const MAX_APPENDED_BYTE_COUNT = 100 * 1024 * 1024;

/** Appends each of the assets that is a PDF with ink to the PDF at `path`. */
export async function appendAnnotatedPdfs(
  context: AppContext,
  path: string,
  assetIds: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  const appendedParts: PdfPart[] = [];
  for (const assetId of assetIds) {
    const asset = await findAssetWithFile(context, assetId);
    const part = asset && (await createAnnotatedPart(context, asset));
    if (part) appendedParts.push(part);
  }
  if (appendedParts.length === 0) return;

  const byteCount = sum(appendedParts, ({ file }) => file.byteCount);
  if (byteCount > MAX_APPENDED_BYTE_COUNT) {
    throw new UserFacingError(
      `byteCount must be at most ${MAX_APPENDED_BYTE_COUNT}, received ${byteCount}`,
      {
        userMessage:
          'The slides you wrote on come to over 100 MB, too much for one PDF. Choose Markdown to get each as its own file.',
      },
    );
  }

  const { fileStorage } = context.services;
  const file = await getReaderFile(context, path);
  const outputPath = fileStorage.createTemporaryPath('combined.pdf');
  await context.pdfReader.runRequest({ type: 'writePdf', file, appendedParts }, 'written', {
    outputPath,
    signal,
  });
  await fileStorage.moveFile(outputPath, path);
}
