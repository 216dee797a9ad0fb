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
import { areRectsOverlapping, PAGE_WIDTH, type Rect, roundCoordinate } from './geometry';
import { getInkPaint } from './ink';
import { getCompactPathData } from './strokeOutline';

/** Returns an image's URL, or nothing if its file is missing. */
type ImageSourceLookup = (assetId: string) => string | null | undefined;

/** An SVG element whose strokes are already outlined, so that each call is cheap. */
export type SvgTemplate = (getImageSource: ImageSourceLookup) => string;

const MARGIN = 16;
/** In page units, about 0.01 mm on paper. */
const PATH_SCALE = 0.05;
/** At the full printable width, this height fits both A4 and US Letter. */
const MAX_PRINTED_HEIGHT = 900;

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

function* renderRegion(
  elements: readonly DrawingElement[],
  region: Rect,
): Computation<SvgTemplate> {
  const { y, width, height } = region;
  const visibleElements = elements.filter(({ bounds }) => areRectsOverlapping(bounds, region));
  const images = sortByPaintOrder(visibleElements.filter(isImage));
  const paths = yield* mapInSteps(sortByPaintOrder(visibleElements.filter(isStroke)), renderStroke);
  return (getImageSource) =>
    [
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 ${y} ${width} ${height}">`,
      `<rect ${formatRectAttributes(region)} fill="${DEFAULT_PALETTES.light.surface}"/>`,
      ...images.map((image) => renderImage(image, getImageSource)),
      ...paths,
      '</svg>',
    ].join('');
}

function createRegion(top: number, bottom: number): Rect {
  return { x: 0, y: top, width: PAGE_WIDTH, height: bottom - top };
}

function getBottom({ y, height }: Rect): number {
  return Math.ceil(y + height);
}

/** Returns the last y up to `maxY` that cuts none of `sortedBounds`, or `maxY` if there is none. */
function findPageBreak(sortedBounds: readonly Rect[], maxY: number): number {
  let pageBreak = maxY;
  let bottom = -Infinity;
  for (const [index, bounds] of sortedBounds.entries()) {
    bottom = Math.max(bottom, getBottom(bounds));
    if (bottom > maxY) break;
    if (bottom <= (sortedBounds[index + 1]?.y ?? Infinity)) pageBreak = bottom;
  }
  return pageBreak;
}

function getPrintedRegions(elements: readonly DrawingElement[]): Rect[] {
  const regions: Rect[] = [];
  let remainingBounds = elements
    .map(({ bounds }) => bounds)
    .sort((first, second) => first.y - second.y);
  let pageBreak = 0;
  while (remainingBounds[0]) {
    const top = Math.max(pageBreak, Math.floor(remainingBounds[0].y) - MARGIN);
    pageBreak = findPageBreak(remainingBounds, top + MAX_PRINTED_HEIGHT);
    regions.push(createRegion(top, pageBreak));
    remainingBounds = remainingBounds.filter((bounds) => getBottom(bounds) > pageBreak);
  }
  return regions;
}

/** Returns a standalone SVG file in the light colors. `elements` must not be empty. */
export function renderDrawingSvg(elements: readonly DrawingElement[]): Computation<SvgTemplate> {
  const bounds = getCombinedBounds(elements);
  const region = createRegion(Math.floor(bounds.y) - MARGIN, getBottom(bounds) + MARGIN);
  return renderRegion(elements, region);
}

/** Returns one SVG element for each printed page, breaking between lines of writing where possible. */
export function* renderDrawingPages(
  elements: readonly DrawingElement[],
): Computation<SvgTemplate[]> {
  const regions = getPrintedRegions(elements);
  const pages: SvgTemplate[] = [];
  for (const [index, region] of regions.entries()) {
    const page = renderRegion(elements, region);
    pages.push(yield* scaleProgress(page, index / regions.length, (index + 1) / regions.length));
  }
  return pages;
}
