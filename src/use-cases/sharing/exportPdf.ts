import escapeHtml from 'escape-html';

import { getSettings } from '@/database/settings';
import type { RenderedEmbeds } from '@/domain/bridge/previewMessages';
import { createDocument, findNodes, getMarkFontIds } from '@/domain/document/documentContent';
import type { HtmlResources } from '@/domain/document/html/renderNodeHtml';
import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getNodeLibrary } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { renderDrawingPages } from '@/domain/drawing/drawingSvg';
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
import { loadPdfImages } from './loadPdfImages';
import { appendAnnotatedPdfs } from '../pdf/appendAnnotatedPdfs';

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

function renderArticleHtml(note: ExportedNote, resources: HtmlResources): string {
  const drawing = renderDrawingPages(note.drawingElements, resources.getImageSource)
    .map((svg) => `<figure class="drawing">${svg}</figure>`)
    .join('');
  return `<article data-font="${note.fontId ?? ''}">${renderNoteHtml(note, resources)}${drawing}</article>`;
}

async function renderPdfHtml(
  context: AppContext,
  { fileName, notes }: NoteExport,
  resources: PdfResources,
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

  function renderHtml(getImageSource: HtmlResources['getImageSource']): string {
    const articles = notes.map((note) =>
      renderArticleHtml(note, { getEmbedHtml, getImageSource, isPrint: true }),
    );
    return `<!doctype html><html lang="en-GB"><head>${head}</head><body>${articles.join('')}</body></html>`;
  }

  // A first pass with empty images shows how many bytes remain for them.
  const assetIds: string[] = [];
  const markup = renderHtml((assetId) => {
    assetIds.push(assetId);
    return 'data:,';
  });
  const sources = await loadPdfImages(context, assetIds, new TextEncoder().encode(markup).length);
  return renderHtml((assetId) => sources.get(assetId));
}

/**
 * Writes a PDF in which each note starts on a new page, followed by the attachments that have ink.
 * The HTML that it prints has no script.
 */
export async function exportPdf(
  context: AppContext,
  noteExport: NoteExport,
  resources: PdfResources,
): Promise<ExportedFile> {
  const html = await renderPdfHtml(context, noteExport, resources);
  const { deviceSettings, fileStorage, printer } = context.services;
  const paperSize = LETTER_REGION_CODES.includes(deviceSettings.getRegionCode() ?? '')
    ? 'letter'
    : 'a4';
  const path = fileStorage.createTemporaryPath(`${noteExport.fileName}.pdf`);
  await printer.writePdf(html, path, paperSize);
  await appendAnnotatedPdfs(context, path, getExportedAssetIds(noteExport.notes));
  return { path, mimeType: 'application/pdf' };
}
