import fc from 'fast-check';

import { HIGHLIGHTER, parsePoints, PEN } from '@test/support/buildDrawingElements';

import { createStrokeContent } from './drawingElement';
import { getBoundingRect, inflateRect, isPointInRect } from './geometry';
import { getInkRadius, normalizePressure } from './ink';
import { getStrokeOutline } from './strokeOutline';

const getOutlineBounds = (ink, points) =>
  getBoundingRect(getStrokeOutline(createStrokeContent(ink, points)));

it.each([
  [PEN, 0.1],
  [PEN, 1],
  [HIGHLIGHTER, 0.1],
])('is as wide as the active stroke for %j at pressure %d', (ink, pressure) => {
  const { height } = getOutlineBounds(ink, parsePoints('0,0 100,0 200,0', pressure));

  expect(height).toBeCloseTo(2 * getInkRadius(ink, pressure));
});

it.each(['50,50', '50,50 50,50', '50,50 50,50 50,50', '50,50 50.2,50'])(
  'draws a full dot for the tap %s',
  (pointsText) => {
    const { width, height } = getOutlineBounds(PEN, parsePoints(pointsText));

    expect(Math.round(width)).toBe(5);
    expect(Math.round(height)).toBe(5);
  },
);

it('stays inside the bounds of its stroke', () => {
  const coordinate = fc.integer({ min: 0, max: 60 });
  const pointsArbitrary = fc.array(fc.tuple(coordinate, coordinate, fc.constantFrom(0, 0.5, 1)), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.constantFrom(PEN, HIGHLIGHTER), pointsArbitrary, (ink, points) => {
      const stroke = createStrokeContent(ink, points);
      return getStrokeOutline(stroke).every((point) =>
        isPointInRect(point, inflateRect(stroke.bounds, 0.01)),
      );
    }),
  );
});

it.each([
  [undefined, 0.5],
  [NaN, 0.5],
  [Infinity, 0.5],
  [-1, 0.5],
  [1.4, 1],
  [0.2, 0.2],
])('normalizes the pressure %s to %d', (pressure, expected) => {
  expect(normalizePressure(pressure)).toBe(expected);
});
