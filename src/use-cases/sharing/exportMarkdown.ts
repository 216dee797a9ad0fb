import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { formatWeekDates } from '@/domain/document/html/renderNoteHtml';
import { serializeMarkdown } from '@/domain/document/markdown/serializeMarkdown';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { isImage } from '@/domain/drawing/drawingElement';
import { renderDrawingSvg } from '@/domain/drawing/drawingSvg';
import type { Asset } from '@/domain/notes/asset';
import { sanitizeFileName } from '@/domain/text/fileText';
import { joinDetails } from '@/domain/text/formatText';

import type { AppContext } from '../AppContext';
import { type ExportedNote, getExportedAssetIds, type NoteExport } from './loadNoteExport';
import { findAssetWithFile, loadImageSource } from '../assets/loadImageSource';
import { copyAssetWithInk } from '../pdf/writeAnnotatedPdf';

export interface ExportedFile {
  /** A temporary file in `FileStorage`. */
  path: string;
  mimeType: string;
}

/** Returns each asset whose file exists, by id. The archive uses the same paths. */
async function findAssets(
  context: AppContext,
  notes: readonly ExportedNote[],
): Promise<Map<string, Asset>> {
  const assetIds = getExportedAssetIds(notes);
  const assets = await Promise.all(assetIds.map((assetId) => findAssetWithFile(context, assetId)));
  return new Map(assets.filter((asset) => asset !== null).map((asset) => [asset.id, asset]));
}

function hasDrawing({ drawingElements }: ExportedNote): boolean {
  return drawingElements.length > 0;
}

/** Embeds the images, because an SVG that is shown as an image cannot load other files. */
async function loadDrawingSvg(
  context: AppContext,
  { drawingElements }: ExportedNote,
): Promise<string> {
  const imageSources = new Map<string, string | null>();
  for (const { assetId } of drawingElements.filter(isImage)) {
    imageSources.set(assetId, await loadImageSource(context, assetId));
  }
  return renderDrawingSvg(drawingElements, (assetId) => imageSources.get(assetId));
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
  return hasDrawing(note) ? `${markdown}\n\n![Pad](${getDrawingPath(note)})\n` : `${markdown}\n`;
}

async function writeArchive(
  context: AppContext,
  { fileName, notes }: NoteExport,
  assetsById: ReadonlyMap<string, Asset>,
): Promise<ExportedFile> {
  const { fileStorage, archive } = context.services;
  const directoryPath = fileStorage.createTemporaryPath('markdown');
  const path = fileStorage.createTemporaryPath(`${fileName}.zip`);
  try {
    for (const note of notes) {
      const noteName = sanitizeFileName(`${note.weekStartDate} ${note.header.weekTitle}`);
      await fileStorage.writeFile(
        `${directoryPath}/${noteName}.md`,
        serializeNote(note, assetsById),
      );
      if (hasDrawing(note)) {
        const svg = await loadDrawingSvg(context, note);
        await fileStorage.writeFile(`${directoryPath}/${getDrawingPath(note)}`, svg);
      }
    }
    for (const asset of assetsById.values()) {
      await copyAssetWithInk(context, asset, `${directoryPath}/${asset.path}`);
    }
    await archive.createArchive(directoryPath, path);
  } finally {
    await fileStorage.deleteDirectory(directoryPath);
  }
  return { path, mimeType: 'application/zip' };
}

/** Writes a `.md` file for one note that has only text, and otherwise a ZIP. */
export async function exportMarkdown(
  context: AppContext,
  noteExport: NoteExport,
): Promise<ExportedFile> {
  const [note, secondNote] = noteExport.notes;
  const assetsById = await findAssets(context, noteExport.notes);
  if (!note || secondNote || hasDrawing(note) || assetsById.size > 0) {
    return writeArchive(context, noteExport, assetsById);
  }
  const { fileStorage } = context.services;
  const path = fileStorage.createTemporaryPath(`${noteExport.fileName}.md`);
  await fileStorage.writeFile(path, serializeNote(note, assetsById));
  return { path, mimeType: 'text/markdown' };
}
