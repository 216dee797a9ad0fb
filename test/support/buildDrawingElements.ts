import { createStrokeContent } from '@/domain/drawing/drawingElement';

export const PEN = { tool: 'pen', color: 'black', size: 5 };
export const HIGHLIGHTER = { tool: 'highlighter', color: 'yellow', size: 30 };

/** Parses `'10,20 30,40'`, the syntax of an SVG polyline. */
export function parsePoints(text, pressure = 0.5) {
  return text.split(' ').map((pair) => [...pair.split(',').map(Number), pressure]);
}

export function buildStrokeContent(pointsText = '100,100 200,100', ink = PEN) {
  return createStrokeContent(ink, parsePoints(pointsText));
}

export function buildStroke(id, pointsText, ink) {
  return { ...buildStrokeContent(pointsText, ink), id, sortIndex: 0 };
}

export function buildImage(id, bounds = { x: 100, y: 100, width: 300, height: 200 }) {
  return { kind: 'picture', id, sortIndex: 0, assetId: 'asset', bounds };
}
