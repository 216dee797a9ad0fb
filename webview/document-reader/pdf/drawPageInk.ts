import {
  BlendMode,
  closePath,
  colorString,
  concatTransformationMatrix,
  fill,
  PDFName,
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

import type { Stroke } from '@/domain/drawing/drawingElement';
import { getBoundingRect, type Point, type Rect, roundCoordinate } from '@/domain/drawing/geometry';
import { getInkBlendMode, getInkPaint } from '@/domain/drawing/ink';
import { getStrokeCurves } from '@/domain/drawing/strokeOutline';
import type { PageInk } from '@/domain/pdf/pageInk';

const BLEND_MODES = { multiply: BlendMode.Multiply, srcOver: BlendMode.Normal };
/** In page units. Small integer coordinates compress better than decimal ones. */
const PATH_SCALE = 0.02;

/** PDF has only cubic curves. Their control points are two thirds of the way to the quadratic one. */
function getCubicControlPoint([x, y]: Point, [controlX, controlY]: Point): Point {
  return [(x + 2 * controlX) / 3, (y + 2 * controlY) / 3];
}

/** Returns text, because pdf-lib's operator objects take about 40 KB for each stroke. */
function formatStrokePath(stroke: Stroke): string {
  const curves = getStrokeCurves(stroke);
  if (!curves[0]) return '';
  const formatPoint = ([x, y]: Point): string =>
    `${Math.round((x - stroke.bounds.x) / PATH_SCALE)} ${Math.round((y - stroke.bounds.y) / PATH_SCALE)}`;
  const curveOperators = curves.map(({ start, control, end }) => {
    const points = [getCubicControlPoint(start, control), getCubicControlPoint(end, control), end];
    return `${points.map(formatPoint).join(' ')} ${PDFOperatorNames.AppendBezierCurve}`;
  });
  return [`${formatPoint(curves[0].start)} ${PDFOperatorNames.MoveTo}`, ...curveOperators].join(
    '\n',
  );
}

/** Also adds the graphics state of the stroke's tool to the resources of `page`. */
function formatStroke(page: PDFPage, stroke: Stroke): string {
  const { ink, bounds } = stroke;
  const { color, opacity } = getInkPaint(ink, 'light');
  const blendMode = BLEND_MODES[getInkBlendMode(ink.tool, 'light')];
  const stateName = PDFName.of(`Ink-${ink.tool}`);
  page.node.setExtGState(
    stateName,
    page.doc.context.obj({ Type: 'ExtGState', ca: opacity, BM: blendMode }),
  );
  const [x, y] = [roundCoordinate(bounds.x), roundCoordinate(bounds.y)];
  return [
    pushGraphicsState(),
    concatTransformationMatrix(PATH_SCALE, 0, 0, PATH_SCALE, x, y),
    setGraphicsState(stateName),
    setFillingColor(colorString(color).rgb),
    formatStrokePath(stroke),
    closePath(),
    fill(),
    popGraphicsState(),
  ].join('\n');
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

/** Enlarges `page` to hold `ink`, and appends the ink as one compressed content stream. */
export function drawPageInk(page: PDFPage, viewport: PageViewport, ink: PageInk): void {
  const matrix: number[] = Util.inverseTransform(viewport.transform);
  const [scaleX = 1, skewY = 0, skewX = 0, scaleY = 1, translateX = 0, translateY = 0] = matrix;
  setPageBoxes(page, viewport, ink.exportRect);
  const content = [
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, skewY, skewX, scaleY, translateX, translateY),
    // White covers the cropped content that a larger page would reveal.
    setFillingGrayscaleColor(1),
    ...[ink.exportRect, ink.page.contentRect].map(({ x, y, width, height }) =>
      rectangle(x, y, width, height),
    ),
    PDFOperatorNames.FillEvenOdd,
    ...ink.strokes.map((stroke) => formatStroke(page, stroke)),
    popGraphicsState(),
  ].join('\n');
  const { context } = page.doc;
  page.node.addContentStream(context.register(context.flateStream(content)));
}
