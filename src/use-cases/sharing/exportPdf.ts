import escapeHtml from 'escape-html';

import { getSettings } from '@/database/settings';
import type { FontId } from '@/domain/appearance/appearance';
import { createDocument, findNodes, getMarkFontIds } from '@/domain/document/documentContent';
import type { HtmlResources } from '@/domain/document/html/renderNodeHtml';
import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getNodeLibrary } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';
import type { RenderedEmbeds } from '@/domain/document/previewMessages';
import { renderDrawingPages } from '@/domain/drawing/drawingSvg';
import {
  type FontFile,
  getAppearanceCss,
  getDefaultAppearance,
  getFontFaceCss,
} from '@/theme/noteAppearance';

import type { AppContext } from '../AppContext';
import type { ExportedFile } from './exportMarkdown';
import { type ExportedNote, getExportedAssetIds, type NoteExport } from './loadNoteExport';
import { loadImageSource } from '../assets/loadImageSource';

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const MAX_IMAGE_WIDTH = 1400;
/** Every picture is in one HTML string. Beyond this count they shrink, to bound its length. */
const MAX_FULL_WIDTH_IMAGE_COUNT = 30;

/** The parts of a PDF that need a WebView or the app's bundle. */
export interface PdfResources {
  noteCss: string;
  loadFontFiles: (fontId: FontId) => Promise<FontFile[]>;
  renderEmbeds: (nodes: DocumentNode[]) => Promise<RenderedEmbeds>;
}

async function loadImageSources(
  context: AppContext,
  assetIds: readonly string[],
): Promise<Map<string, string | null>> {
  const scale = Math.min(1, Math.sqrt(MAX_FULL_WIDTH_IMAGE_COUNT / assetIds.length));
  const imageSources = new Map<string, string | null>();
  // One at a time, because each decoded photo needs about 20 MB.
  for (const assetId of assetIds) {
    imageSources.set(assetId, await loadImageSource(context, assetId, MAX_IMAGE_WIDTH * scale));
  }
  return imageSources;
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

/** Writes a PDF in which each note starts on a new page. The HTML that it prints has no script. */
export async function exportPdf(
  context: AppContext,
  { fileName, notes }: NoteExport,
  resources: PdfResources,
): Promise<ExportedFile> {
  const allContent = createDocument(notes.flatMap(({ body }) => body.content));
  const embedNodes = findNodes(allContent, (node) => getNodeLibrary(node) !== null);
  const embeds = embedNodes.length > 0 ? await resources.renderEmbeds(embedNodes) : undefined;
  const embedFragments = new Map(embedNodes.map((node, index) => [node, embeds?.fragments[index]]));
  const imageSources = await loadImageSources(context, getExportedAssetIds(notes));

  const articles = notes.map((note) =>
    renderArticleHtml(note, {
      getEmbedHtml: (node) => embedFragments.get(node) ?? '',
      getImageSource: (assetId) => imageSources.get(assetId),
    }),
  );
  const css = [
    embeds?.css,
    resources.noteCss,
    await loadAppearanceCss(context, notes, resources),
  ].join('');
  const head = `<meta charset="utf-8"><title>${escapeHtml(fileName)}</title><style>${css}</style>`;
  const html = `<!doctype html><html lang="en-GB"><head>${head}</head><body>${articles.join('')}</body></html>`;

  const { deviceSettings, fileStorage, printer } = context.services;
  const paperSize = LETTER_REGION_CODES.includes(deviceSettings.getRegionCode() ?? '')
    ? 'letter'
    : 'a4';
  const path = fileStorage.createTemporaryPath(`${fileName}.pdf`);
  await printer.writePdf(html, path, paperSize);
  return { path, mimeType: 'application/pdf' };
}
