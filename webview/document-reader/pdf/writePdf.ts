import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { sum } from 'd3-array';

import {
  listRequestFiles,
  type PdfPart,
  type ReaderFile,
  type ReaderRequest,
} from '@/domain/bridge/readerMessages';
import type { Stroke } from '@/domain/drawing/drawingElement';
import { groupInkByPage } from '@/domain/pdf/pageInk';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';

import { getCachedDocument } from './documentCache';
import { drawPageInk } from './drawPageInk';
import { getFittedViewport, measurePages } from './pageGeometry';
import { type ByteCountListener, openFile, postEvent, writeOutput } from '../bridge/appCalls';

async function loadPart(
  { file, inkFile }: PdfPart,
  onProgress: ByteCountListener,
): Promise<PDFDocument> {
  const readFile = async (input: ReaderFile): Promise<Uint8Array> =>
    openFile(input, onProgress).slice(0, input.byteCount);
  // The empty password opens a PDF that only restricts editing. Timers are slow in a hidden page.
  const output = await PDFDocument.load(await readFile(file), {
    password: '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  if (!inkFile) return output;

  const strokes: Stroke[] = JSON.parse(new TextDecoder().decode(await readFile(inkFile)));
  const pdf = await getCachedDocument(file);
  const pageInks = groupInkByPage(createPdfLayout(await measurePages(pdf)), strokes);
  for (const ink of pageInks) {
    const { pageIndex, contentRect } = ink.page;
    const viewport = getFittedViewport(await pdf.getPage(pageIndex + 1), contentRect);
    drawPageInk(output.getPage(pageIndex), viewport, ink);
    onProgress(inkFile.byteCount / pageInks.length);
  }
  return output;
}

/** The first part keeps its outline and links. */
export async function writePdf(
  request: Extract<ReaderRequest, { type: 'writePdf' }>,
): Promise<void> {
  // Each input counts twice: when it is read, and when it is drawn or written.
  const totalByteCount = 2 * sum(listRequestFiles(request), ({ byteCount }) => byteCount);
  let fraction = 0;
  function reportProgress(byteCount: number): void {
    fraction += byteCount / totalByteCount;
    postEvent({ type: 'writeProgress', fraction });
  }

  const output = await loadPart(request, reportProgress);
  for (const part of request.appendedParts) {
    const source = await loadPart(part, reportProgress);
    for (const page of await output.copyPages(source, source.getPageIndices())) {
      output.addPage(page);
    }
  }
  const bytes = await output.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
  const pdfByteCount = sum([request, ...request.appendedParts], ({ file }) => file.byteCount);
  await writeOutput(bytes, (byteCount) =>
    reportProgress((pdfByteCount * byteCount) / bytes.length),
  );
}
