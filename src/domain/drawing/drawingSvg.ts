import escapeHtml from 'escape-html';

import { DEFAULT_PALETTES } from '@/theme/colors';

import { type Computation, mapInSteps, scaleProgress } from '../computation';
import {
  type DrawingElement,
  getCombinedBounds,
  isImage,
  isStroke,
  type PlacedImage,
  sortByPaintOrder,
  type Stroke,
} from './drawingElement';
import { PAGE_WIDTH, type Rect, roundCoordinate } from './geometry';
import { getInkPaint } from './ink';
import { type DrawingPage, EXPORT_MARGIN, paginateDrawing } from './paginateDrawing';
import { getCompactPathData } from './strokeOutline';

/** Returns an image's URL, or nothing if its file is missing. */
type ImageSourceLookup = (assetId: string) => string | null | undefined;

/** An SVG element whose strokes are already outlined, so that each call is cheap. */
export type SvgTemplate = (getImageSource: ImageSourceLookup) => string;

/** In page units, about 0.01 mm on paper. */
const PATH_SCALE = 0.05;

function formatRectAttributes({ x, y, width, height }: Rect): string {
  return Object.entries({ x, y, width, height })
    .map(([name, value]) => `${name}="${roundCoordinate(value)}"`)
    .join(' ');
}

function renderStroke(stroke: Stroke): string {
  const { color, opacity } = getInkPaint(stroke.ink, 'light');
  const { x, y } = stroke.bounds;
  const transform = `translate(${roundCoordinate(x)} ${roundCoordinate(y)}) scale(${PATH_SCALE})`;
  return `<path fill="${color}" fill-opacity="${opacity}" transform="${transform}" d="${getCompactPathData(stroke, PATH_SCALE)}"/>`;
}

function renderImage(element: PlacedImage, getImageSource: ImageSourceLookup): string {
  const source = getImageSource(element.assetId);
  const attributes = formatRectAttributes(element.bounds);
  return source
    ? `<image ${attributes} href="${escapeHtml(source)}"/>`
    : `<rect ${attributes} fill="${DEFAULT_PALETTES.light.controlBackground}"/>`;
}

function* renderPage({ top, bottom, elements }: DrawingPage): Computation<SvgTemplate> {
  const region = { x: 0, y: top, width: PAGE_WIDTH, height: bottom - top };
  const { y, width, height } = region;
  const images = sortByPaintOrder(elements.filter(isImage));
  const paths = yield* mapInSteps(sortByPaintOrder(elements.filter(isStroke)), renderStroke);
  return (getImageSource) =>
    [
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 ${y} ${width} ${height}">`,
      `<rect ${formatRectAttributes(region)} fill="${DEFAULT_PALETTES.light.surface}"/>`,
      ...images.map((image) => renderImage(image, getImageSource)),
      ...paths,
      '</svg>',
    ].join('');
}

/** Returns a standalone SVG file in the light colors. `elements` must not be empty. */
export function renderDrawingSvg(elements: readonly DrawingElement[]): Computation<SvgTemplate> {
  const { y, height } = getCombinedBounds(elements);
  const top = Math.floor(y) - EXPORT_MARGIN;
  return renderPage({ top, bottom: Math.ceil(y + height) + EXPORT_MARGIN, elements });
}

/** Returns one SVG element for each printed page. */
export function* renderDrawingPages(
  elements: readonly DrawingElement[],
): Computation<SvgTemplate[]> {
  const pages = yield* paginateDrawing(elements);
  const templates: SvgTemplate[] = [];
  for (const [index, page] of pages.entries()) {
    templates.push(
      yield* scaleProgress(renderPage(page), index / pages.length, (index + 1) / pages.length),
    );
  }
  return templates;
}
