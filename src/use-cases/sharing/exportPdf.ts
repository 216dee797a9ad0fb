import { sum } from 'd3-array';
import escapeHtml from 'escape-html';

import { getSettings } from '@/database/settings';
import type { RenderedEmbeds } from '@/domain/bridge/previewMessages';
import { mapInSteps } from '@/domain/computation';
import { createDocument, findNodes, getMarkFontIds } from '@/domain/document/documentContent';
import type { HtmlResources } from '@/domain/document/html/renderNodeHtml';
import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getNodeLibrary } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { renderDrawingPages, type SvgTemplate } from '@/domain/drawing/drawingSvg';
import type { FontId } from '@/theme/appearance';
import {
  type FontFile,
  getAppearanceCss,
  getDefaultAppearance,
  getFontFaceCss,
} from '@/theme/noteAppearance';

import type { AppContext } from '../AppContext';
import type { ExportedFile } from './exportMarkdown';
import { type ExportedNote, getExportedAssetIds, type NoteExport } from './loadNoteExport';
import { assertHtmlSize, loadPdfImages } from './loadPdfImages';
import { renderNoteDrawing } from './renderNoteDrawing';
import { appendAnnotatedPdfs } from '../pdf/appendAnnotatedPdfs';
import {
  createSubtask,
  forEachAsSubtask,
  runInTimeSlices,
  type TaskOptions,
} from '../runInTimeSlices';

const EMPTY_IMAGE_SOURCE = 'data:,';
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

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

/** Returns each note's pages by note id. Throws as soon as they exceed the printer's limit. */
async function loadDrawingPages(
  context: AppContext,
  notes: readonly ExportedNote[],
  task: TaskOptions,
): Promise<Map<string, SvgTemplate[]>> {
  const pagesByNoteId = new Map<string, SvgTemplate[]>();
  let byteCount = 0;
  const drawnNotes = notes.filter(({ hasDrawing }) => hasDrawing);
  await forEachAsSubtask(drawnNotes, task, async ({ id }, subtask) => {
    const pages = await renderNoteDrawing(context, id, renderDrawingPages, subtask);
    pagesByNoteId.set(id, pages);
    byteCount += sum(pages, (renderSvg) => renderSvg(() => EMPTY_IMAGE_SOURCE).length);
    assertHtmlSize(byteCount);
  });
  return pagesByNoteId;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function renderArticleHtml(
  note: ExportedNote,
  drawingPages: readonly SvgTemplate[],
  resources: HtmlResources,
): string {
  const drawing = drawingPages
    .map((renderSvg) => `<figure class="drawing">${renderSvg(resources.getImageSource)}</figure>`)
    .join('');
  return `<article data-font="${note.fontId ?? ''}">${renderNoteHtml(note, resources)}${drawing}</article>`;
}

async function renderPdfHtml(
  context: AppContext,
  { fileName, notes }: NoteExport,
  resources: PdfResources,
  task: TaskOptions,
): Promise<string> {
  const allContent = createDocument(notes.flatMap(({ body }) => body.content));
  const embedNodes = findNodes(allContent, (node) => getNodeLibrary(node) !== null);
  const embeds = embedNodes.length > 0 ? await resources.renderEmbeds(embedNodes) : undefined;
  const embedFragments = new Map(embedNodes.map((node, index) => [node, embeds?.fragments[index]]));
  const getEmbedHtml = (node: DocumentNode): string => embedFragments.get(node) ?? '';
  const css = [
    embeds?.css,
    resources.noteCss,
    await loadAppearanceCss(context, notes, resources),
  ].join('');
  const head = `<meta charset="utf-8"><title>${escapeHtml(fileName)}</title><style>${css}</style>`;

  const pagesByNoteId = await loadDrawingPages(context, notes, createSubtask(task, 0, 0.7));

  function renderHtml(articles: readonly string[]): string {
    return `<!doctype html><html lang="en-GB"><head>${head}</head><body>${articles.join('')}</body></html>`;
  }

  function renderArticle(
    note: ExportedNote,
    getImageSource: HtmlResources['getImageSource'],
  ): string {
    const drawingPages = pagesByNoteId.get(note.id) ?? [];
    return renderArticleHtml(note, drawingPages, { getEmbedHtml, getImageSource, isPrint: true });
  }

  // A first pass with empty images shows how many bytes remain for them.
  const assetIds: string[] = [];
  function recordImage(assetId: string): string {
    assetIds.push(assetId);
    return EMPTY_IMAGE_SOURCE;
  }
  const articleByteCounts = await runInTimeSlices(
    mapInSteps(notes, (note) => countBytes(renderArticle(note, recordImage))),
    createSubtask(task, 0.7, 0.75),
  );
  const markupByteCount = countBytes(renderHtml([])) + sum(articleByteCounts);
  const sources = await loadPdfImages(
    context,
    assetIds,
    markupByteCount,
    createSubtask(task, 0.75, 0.95),
  );
  const articles = await runInTimeSlices(
    mapInSteps(notes, (note) => renderArticle(note, (assetId) => sources.get(assetId))),
    createSubtask(task, 0.95, 1),
  );
  return renderHtml(articles);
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
  const html = await renderPdfHtml(context, noteExport, resources, createSubtask(task, 0, 0.9));
  task.onProgress?.(0.9);
  const { deviceSettings, fileStorage, printer } = context.services;
  const paperSize = LETTER_REGION_CODES.includes(deviceSettings.getRegionCode() ?? '')
    ? 'letter'
    : 'a4';
  const path = fileStorage.createTemporaryPath(`${noteExport.fileName}.pdf`);
  await printer.writePdf(html, path, paperSize);
  await appendAnnotatedPdfs(context, path, getExportedAssetIds(noteExport.notes), task.signal);
  return { path, mimeType: 'application/pdf' };
}
