import {
  appendBezierCurve,
  BlendMode,
  closePath,
  colorString,
  concatTransformationMatrix,
  fill,
  moveTo,
  ParseSpeeds,
  PDFDocument,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingColor,
  setFillingGrayscaleColor,
  setGraphicsState,
} from '@cantoo/pdf-lib';
import { type PageViewport, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PdfPart, ReaderFile } from '@/domain/bridge/readerMessages';
import type { Stroke } from '@/domain/drawing/drawingElement';
import { getBoundingRect, type Point, type Rect, roundCoordinate } from '@/domain/drawing/geometry';
import { getInkBlendMode, getInkPaint } from '@/domain/drawing/ink';
import { getStrokeCurves, type QuadraticCurve } from '@/domain/drawing/strokeOutline';
import { groupInkByPage, type PageInk } from '@/domain/pdf/pageInk';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';

import { getCachedDocument } from './documentCache';
import { getFittedViewport, measurePages } from './pageGeometry';
import { openFile, postEvent } from '../bridge/appCalls';

const BLEND_MODES = { multiply: BlendMode.Multiply, srcOver: BlendMode.Normal };

async function readFile(file: ReaderFile): Promise<Uint8Array> {
  return openFile(file).slice(0, file.byteCount);
}

/** PDF has only cubic curves. Their control points are two thirds of the way to the quadratic one. */
function appendCurve({ start, control, end }: QuadraticCurve): PDFOperator {
  const getControlPoint = ([x, y]: Point): [number, number] => [
    roundCoordinate((x + 2 * control[0]) / 3),
    roundCoordinate((y + 2 * control[1]) / 3),
  ];
  const [endX, endY] = [roundCoordinate(end[0]), roundCoordinate(end[1])];
  return appendBezierCurve(...getControlPoint(start), ...getControlPoint(end), endX, endY);
}

function drawStroke(page: PDFPage, stroke: Stroke): void {
  const curves = getStrokeCurves(stroke);
  if (!curves[0]) return;
  const [startX, startY] = curves[0].start;
  const { color, opacity } = getInkPaint(stroke.ink, 'light');
  const blendMode = BLEND_MODES[getInkBlendMode(stroke.ink.tool, 'light')];
  const stateName = PDFName.of(`Ink-${stroke.ink.tool}`);
  page.node.setExtGState(
    stateName,
    page.doc.context.obj({ Type: 'ExtGState', ca: opacity, BM: blendMode }),
  );
  page.pushOperators(
    setGraphicsState(stateName),
    setFillingColor(colorString(color).rgb),
    moveTo(roundCoordinate(startX), roundCoordinate(startY)),
    ...curves.map(appendCurve),
    closePath(),
    fill(),
  );
}

function setPageBoxes(page: PDFPage, viewport: PageViewport, rect: Rect): void {
  const convertPoint = (pointX: number, pointY: number): Point => {
    const [pdfX = 0, pdfY = 0]: number[] = viewport.convertToPdfPoint(pointX, pointY);
    return [roundCoordinate(pdfX), roundCoordinate(pdfY)];
  };
  const { x, y, width, height } = getBoundingRect([
    convertPoint(rect.x, rect.y),
    convertPoint(rect.x + rect.width, rect.y + rect.height),
  ]);
  page.setMediaBox(x, y, width, height);
  page.setCropBox(x, y, width, height);
  page.setBleedBox(x, y, width, height);
  page.setTrimBox(x, y, width, height);
}

function drawPageInk(page: PDFPage, viewport: PageViewport, ink: PageInk): void {
  const matrix: number[] = Util.inverseTransform(viewport.transform);
  const [scaleX = 1, skewY = 0, skewX = 0, scaleY = 1, translateX = 0, translateY = 0] = matrix;
  setPageBoxes(page, viewport, ink.exportRect);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, skewY, skewX, scaleY, translateX, translateY),
    // White covers the cropped content that a larger page would reveal.
    setFillingGrayscaleColor(1),
    ...[ink.exportRect, ink.page.contentRect].map(({ x, y, width, height }) =>
      rectangle(x, y, width, height),
    ),
    PDFOperator.of(PDFOperatorNames.FillEvenOdd),
  );
  for (const stroke of ink.strokes) drawStroke(page, stroke);
  page.pushOperators(popGraphicsState());
}

async function loadPart({ file, inkFile }: PdfPart): Promise<PDFDocument> {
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
  for (const [index, ink] of pageInks.entries()) {
    const { pageIndex, contentRect } = ink.page;
    const viewport = getFittedViewport(await pdf.getPage(pageIndex + 1), contentRect);
    drawPageInk(output.getPage(pageIndex), viewport, ink);
    postEvent({ type: 'progress', pageNumber: index + 1, pageCount: pageInks.length });
  }
  return output;
}

/** The first part keeps its outline and links. */
export async function writePdf(firstPart: PdfPart, appendedParts: PdfPart[]): Promise<Uint8Array> {
  const output = await loadPart(firstPart);
  for (const part of appendedParts) {
    const source = await loadPart(part);
    for (const page of await output.copyPages(source, source.getPageIndices())) {
      output.addPage(page);
    }
  }
  return output.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
}
