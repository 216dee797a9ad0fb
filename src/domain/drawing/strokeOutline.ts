import { getStroke } from 'perfect-freehand';

import type { StrokeContent, StrokePoint } from './drawingElement';
import { decimatePoints, type Point, roundCoordinate } from './geometry';
import { PRESSURE_THINNING } from './ink';

/** The weight of a new input sample against the previous point. */
const SAMPLE_WEIGHT = 0.6;

/**
 * perfect-freehand has fixed thresholds that suit this size. Scaling every stroke to it keeps fine
 * writing intact, and keeps a stroke's shape when it is resized.
 */
const REFERENCE_SIZE = 16;
/** perfect-freehand gives caps and corners more points than a smoothed outline needs. */
const MIN_OUTLINE_POINT_DISTANCE = REFERENCE_SIZE / 5;

/** A low-pass filter. It runs on input, so the active and the finished stroke share their points. */
export function smoothPoint(previous: StrokePoint, sample: StrokePoint): StrokePoint {
  'worklet';
  return [
    previous[0] + (sample[0] - previous[0]) * SAMPLE_WEIGHT,
    previous[1] + (sample[1] - previous[1]) * SAMPLE_WEIGHT,
    previous[2] + (sample[2] - previous[2]) * SAMPLE_WEIGHT,
  ];
}

export function getStrokeOutline({ ink, points }: StrokeContent): Point[] {
  const scale = REFERENCE_SIZE / ink.size;
  // perfect-freehand would extend a single point diagonally, past the stroke's bounds.
  const inputPoints = points.length === 1 ? [...points, ...points] : points;
  const outline = getStroke(
    inputPoints.map(([x, y, pressure]) => [x * scale, y * scale, pressure]),
    {
      size: REFERENCE_SIZE,
      thinning: PRESSURE_THINNING[ink.tool],
      smoothing: 0.3,
      streamline: 0,
      simulatePressure: false,
      last: true,
    },
  );
  return decimatePoints(outline, MIN_OUTLINE_POINT_DISTANCE).map((point) => [
    point[0] / scale,
    point[1] / scale,
  ]);
}

export interface QuadraticCurve {
  start: Point;
  control: Point;
  end: Point;
}

function getMidpoint(first: Point, second: Point): Point {
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

function getOutlineCurves(outline: readonly Point[]): QuadraticCurve[] {
  return outline.map((control, index) => ({
    start: getMidpoint(outline.at(index - 1) ?? control, control),
    control,
    end: getMidpoint(control, outline[(index + 1) % outline.length] ?? control),
  }));
}

/** Returns the closed, smoothed outline. The canvas and every export fill this shape. */
export function getStrokeCurves(stroke: StrokeContent): QuadraticCurve[] {
  return getOutlineCurves(getStrokeOutline(stroke));
}

function formatPoint([x, y]: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Returns the outline as SVG path data. */
export function getStrokePathData(stroke: StrokeContent): string {
  const curves = getStrokeCurves(stroke);
  if (!curves[0]) return '';
  const commands = curves.map(({ control, end }) => `Q${formatPoint(control)} ${formatPoint(end)}`);
  return `M${formatPoint(curves[0].start)}${commands.join('')}Z`;
}

/**
 * Returns the shape of `getStrokePathData` in a quarter of the bytes. Coordinates are integer
 * multiples of `scale` page units, from the top left corner of `stroke.bounds`.
 */
export function getCompactPathData(stroke: StrokeContent, scale: number): string {
  const { x, y } = stroke.bounds;
  // Even coordinates have integer midpoints, so no rounding error accumulates along the path.
  const roundToEven = (length: number): number => 2 * Math.round(length / scale / 2);
  const curves = getOutlineCurves(
    getStrokeOutline(stroke).map((point) => [roundToEven(point[0] - x), roundToEven(point[1] - y)]),
  );
  if (!curves[0]) return '';
  // Each curve ends midway between two control points, so the `t` command can infer the next one.
  const commands = curves
    .slice(1)
    .map(({ start, end }) => `t${end[0] - start[0]} ${end[1] - start[1]}`);
  const { start, control, end } = curves[0];
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}${commands.join('')}Z`;
}
