import { PEN } from '@test/support/buildDrawingElements';

import { createStrokeContent } from './drawingElement';
import { getDistance } from './geometry';
import { getCompactPathData, getStrokeOutline } from './strokeOutline';

const SCALE = 0.05;

/** Follows the SVG specification: `t` reflects the previous control point about the current point. */
function parseControlPoints(pathData, origin) {
  const [, curve, ...offsets] = pathData
    .match(/[-\d ]+/g)
    .map((text) => text.split(' ').map(Number));
  let [controlX, controlY, x, y] = curve;
  const points = [[controlX, controlY]];
  for (const [offsetX, offsetY] of offsets) {
    [controlX, controlY] = [2 * x - controlX, 2 * y - controlY];
    [x, y] = [x + offsetX, y + offsetY];
    points.push([controlX, controlY]);
  }
  return points.map((point) => [origin.x + point[0] * SCALE, origin.y + point[1] * SCALE]);
}

it('keeps every control point of a long stroke within 0.1 page units', () => {
  const points = Array.from({ length: 500 }, (_, index) => [
    index * 1.3,
    9000 + 40 * Math.sin(index / 7),
    0.5,
  ]);
  const stroke = createStrokeContent(PEN, points);

  const controlPoints = parseControlPoints(getCompactPathData(stroke, SCALE), stroke.bounds);

  const errors = getStrokeOutline(stroke).map((point, index) =>
    getDistance(point, controlPoints[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(0.1);
});
