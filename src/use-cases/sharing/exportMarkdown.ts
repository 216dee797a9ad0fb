import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { formatWeekDates } from '@/domain/document/html/renderNoteHtml';
import { serializeMarkdown } from '@/domain/document/markdown/serializeMarkdown';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { renderDrawingSvg } from '@/domain/drawing/drawingSvg';
import type { Asset } from '@/domain/notes/asset';
import { sanitizeFileName } from '@/domain/text/fileText';
import { joinDetails } from '@/domain/text/formatText';

import type { AppContext } from '../AppContext';
import { createExportedArchive, type ExportedFile } from './exportedFile';
import { type ExportedNote, getExportedAssetIds, type NoteExport } from './loadNoteExport';
import { renderNoteDrawing } from './renderNoteDrawing';
import { findAssetWithFile, loadImageSource } from '../assets/loadImageSource';
import { createAssetPart, writePdfParts } from '../pdf/writeAnnotatedPdf';
import { createSubtask, forEachAsSubtask, type TaskOptions } from '../runInTimeSlices';

/** Returns each asset whose file exists, by id. The archive uses the same paths. */
async function findAssets(
  context: AppContext,
  notes: readonly ExportedNote[],
): Promise<Map<string, Asset>> {
  const assetIds = getExportedAssetIds(notes);
  const assets = await Promise.all(assetIds.map((assetId) => findAssetWithFile(context, assetId)));
  return new Map(assets.filter((asset) => asset !== null).map((asset) => [asset.id, asset]));
}

/** Embeds the images, because an SVG that is shown as an image cannot load other files. */
async function loadDrawingSvg(
  context: AppContext,
  { id, drawingAssetIds }: ExportedNote,
  task: TaskOptions,
): Promise<string> {
  const imageSources = new Map<string, string | null>();
  for (const assetId of drawingAssetIds) {
    imageSources.set(assetId, await loadImageSource(context, assetId));
  }
  const renderSvg = await renderNoteDrawing(context, id, renderDrawingSvg, task);
  return renderSvg((assetId) => imageSources.get(assetId));
}

function getDrawingPath({ weekStartDate }: ExportedNote): string {
  return `assets/pad-${weekStartDate}.svg`;
}

function serializeNote(note: ExportedNote, assetsById: ReadonlyMap<string, Asset>): string {
  const title = joinDetails([
    note.header.module.title,
    note.header.weekTitle,
    formatWeekDates(note.weekStartDate),
  ]);
  const heading: DocumentNode = { ...createParagraph(title), type: 'heading', attrs: { level: 1 } };
  const markdown = serializeMarkdown(createDocument([heading, ...note.body.content]), {
    getAssetPath: (assetId) => assetsById.get(assetId)?.path,
  });
  return note.hasDrawing ? `${markdown}\n\n![Pad](${getDrawingPath(note)})\n` : `${markdown}\n`;
}

function writeArchive(
  context: AppContext,
  { fileName, notes }: NoteExport,
  assetsById: ReadonlyMap<string, Asset>,
  task: TaskOptions,
): Promise<ExportedFile> {
  const { fileStorage } = context.services;
  return createExportedArchive(context, fileName, async (directoryPath) => {
    await forEachAsSubtask(notes, createSubtask(task, 0, 0.8), async (note, subtask) => {
      const noteName = sanitizeFileName(`${note.weekStartDate} ${note.header.weekTitle}`);
      await fileStorage.writeFile(
        `${directoryPath}/${noteName}.md`,
        serializeNote(note, assetsById),
      );
      if (note.hasDrawing) {
        const svg = await loadDrawingSvg(context, note, subtask);
        await fileStorage.writeFile(`${directoryPath}/${getDrawingPath(note)}`, svg);
      }
    });
    await forEachAsSubtask(
      [...assetsById.values()],
      createSubtask(task, 0.8, 0.95),
      async (asset, subtask) => {
        const part = await createAssetPart(context, asset);
        await writePdfParts(context, [part], `${directoryPath}/${asset.path}`, subtask);
      },
    );
  });
}

/** Writes a `.md` file for one note that has only text, and otherwise a ZIP. */
export async function exportMarkdown(
  context: AppContext,
  noteExport: NoteExport,
  task: TaskOptions = {},
): Promise<ExportedFile> {
  const [note, secondNote] = noteExport.notes;
  const assetsById = await findAssets(context, noteExport.notes);
  if (!note || secondNote || note.hasDrawing || assetsById.size > 0) {
    return writeArchive(context, noteExport, assetsById, task);
  }
  const { fileStorage } = context.services;
  const path = fileStorage.createTemporaryPath(`${noteExport.fileName}.md`);
  await fileStorage.writeFile(path, serializeNote(note, assetsById));
  return { path, mimeType: 'text/markdown' };
}
