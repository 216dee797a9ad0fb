import escapeHtml from 'escape-html';

import { getSettings } from '@/database/settings';
import type { RenderedEmbeds } from '@/domain/bridge/previewMessages';
import type { PdfPart } from '@/domain/bridge/readerMessages';
import { type Computation, mapInSteps } from '@/domain/computation';
import { createDocument, findNodes, getMarkFontIds } from '@/domain/document/documentContent';
import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getNodeLibrary } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';
import type { DrawingElement } from '@/domain/drawing/drawingElement';
import { renderDrawingPages } from '@/domain/drawing/drawingSvg';
import type { FontId } from '@/theme/appearance';
import {
  type FontFile,
  getAppearanceCss,
  getDefaultAppearance,
  getFontFaceCss,
} from '@/theme/noteAppearance';

import type { AppContext } from '../AppContext';
import { BatchPrinter, createPrintSection, type PrintSection } from './BatchPrinter';
import { combinePdfParts } from './combinePdfParts';
import type { ExportedFile } from './exportedFile';
import { type ExportedNote, getExportedAssetIds, type NoteExport } from './loadNoteExport';
import { renderNoteDrawing } from './renderNoteDrawing';
import { findAssetWithFile } from '../assets/loadImageSource';
import { createAssetPart, getReaderFile } from '../pdf/writeAnnotatedPdf';
import {
  createSubtask,
  forEachAsSubtask,
  runInTimeSlices,
  type TaskOptions,
} from '../runInTimeSlices';

/** The parts of a PDF that need a WebView or the app's bundle. */
export interface PdfResources {
  noteCss: string;
  loadFontFiles: (fontId: FontId) => Promise<FontFile[]>;
  renderEmbeds: (nodes: DocumentNode[]) => Promise<RenderedEmbeds>;
}

/** A PDF has the student's fonts, size and spacing, but always the default light colors. */
async function loadAppearanceCss(
  { database }: AppContext,
  notes: readonly ExportedNote[],
  resources: PdfResources,
): Promise<string> {
  const { fontId, textSize, lineSpacing } = await getSettings(database);
  const fontIds = new Set(
    notes.flatMap((note) => [note.fontId ?? fontId, ...getMarkFontIds(note.body)]),
  );
  const fontFiles = await Promise.all([...fontIds].map(resources.loadFontFiles));
  const appearance = { ...getDefaultAppearance('light'), fontId, textSize, lineSpacing };
  return getFontFaceCss(fontFiles.flat()) + getAppearanceCss(appearance);
}

/** Renders the charts and maths of `notes`. */
async function loadEmbeds(
  notes: readonly ExportedNote[],
  resources: PdfResources,
): Promise<{ css: string; getEmbedHtml: (node: DocumentNode) => string }> {
  const allContent = createDocument(notes.flatMap(({ body }) => body.content));
  const nodes = findNodes(allContent, (node) => getNodeLibrary(node) !== null);
  const embeds = nodes.length > 0 ? await resources.renderEmbeds(nodes) : undefined;
  const fragments = new Map(nodes.map((node, index) => [node, embeds?.fragments[index]]));
  return { css: embeds?.css ?? '', getEmbedHtml: (node) => fragments.get(node) ?? '' };
}

function createTextSection(
  note: ExportedNote,
  getEmbedHtml: (node: DocumentNode) => string,
): PrintSection {
  return createPrintSection((getImageSource) => {
    const html = renderNoteHtml(note, { getEmbedHtml, getImageSource, isPrint: true });
    return `<article data-font="${note.fontId ?? ''}">${html}</article>`;
  });
}

function* createDrawingSections(elements: readonly DrawingElement[]): Computation<PrintSection[]> {
  const pages = yield* renderDrawingPages(elements);
  return yield* mapInSteps(pages, (renderSvg) =>
    createPrintSection(
      (getImageSource) => `<figure class="drawing">${renderSvg(getImageSource)}</figure>`,
    ),
  );
}

/** Holds only one drawing and one batch of HTML in memory at a time. */
async function printNotes(
  context: AppContext,
  { fileName, notes }: NoteExport,
  resources: PdfResources,
  task: TaskOptions,
): Promise<PdfPart[]> {
  const embeds = await loadEmbeds(notes, resources);
  const entries = await runInTimeSlices(
    mapInSteps(notes, (note) => ({ note, text: createTextSection(note, embeds.getEmbedHtml) })),
    createSubtask(task, 0, 0.05),
  );
  const css = embeds.css + resources.noteCss + (await loadAppearanceCss(context, notes, resources));
  const printer = new BatchPrinter(
    context,
    `<meta charset="utf-8"><title>${escapeHtml(fileName)}</title><style>${css}</style>`,
  );

  await forEachAsSubtask(
    entries,
    createSubtask(task, 0.05, 0.8),
    async ({ note, text }, subtask) => {
      const pages = note.hasDrawing
        ? await renderNoteDrawing(context, note.id, createDrawingSections, subtask)
        : [];
      // A drawing's first page can share a sheet with the text.
      await printer.addSections([text, ...pages.slice(0, 1)], task.signal);
      for (const page of pages.slice(1)) await printer.addSections([page], task.signal);
    },
  );
  await printer.printBatch(createSubtask(task, 0.8, 1));
  return Promise.all(
    printer.outputPaths.map(async (path) => ({ file: await getReaderFile(context, path) })),
  );
}

/**
 * Writes a PDF in which each note starts on a new page, followed by the attachments that have ink.
 * The HTML that it prints has no script.
 */
export async function exportPdf(
  context: AppContext,
  noteExport: NoteExport,
  resources: PdfResources,
  task: TaskOptions = {},
): Promise<ExportedFile> {
  const parts = await printNotes(context, noteExport, resources, createSubtask(task, 0, 0.8));
  for (const assetId of getExportedAssetIds(noteExport.notes)) {
    const asset = await findAssetWithFile(context, assetId);
    const part = asset && (await createAssetPart(context, asset));
    if (part?.inkFile) parts.push(part);
  }
  return combinePdfParts(context, parts, noteExport.fileName, createSubtask(task, 0.8, 1));
}
