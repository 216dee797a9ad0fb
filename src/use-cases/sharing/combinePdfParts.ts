import { sum } from 'd3-array';

import type { PdfPart } from '@/domain/bridge/readerMessages';

import type { AppContext } from '../AppContext';
import { createExportedArchive, type ExportedFile } from './exportedFile';
import { writePdfParts } from '../pdf/writeAnnotatedPdf';
import { forEachAsSubtask, type TaskOptions } from '../runInTimeSlices';

/** The reader page holds the inputs and the output in memory together. */
const MAX_COMBINED_BYTE_COUNT = 100 * 1024 * 1024;

/** Returns one PDF of `parts`, or a ZIP of numbered PDFs if they are too large for one. */
export async function combinePdfParts(
  context: AppContext,
  parts: readonly PdfPart[],
  fileName: string,
  task: TaskOptions,
): Promise<ExportedFile> {
  if (sum(parts, ({ file }) => file.byteCount) > MAX_COMBINED_BYTE_COUNT) {
    return createExportedArchive(context, fileName, (directoryPath) =>
      forEachAsSubtask([...parts.entries()], task, ([index, part], subtask) =>
        writePdfParts(
          context,
          [part],
          `${directoryPath}/${fileName}, part ${index + 1}.pdf`,
          subtask,
        ),
      ),
    );
  }
  const path = context.services.fileStorage.createTemporaryPath(`${fileName}.pdf`);
  await writePdfParts(context, parts, path, task);
  return { path, mimeType: 'application/pdf' };
}
