import { buildStroke } from '@test/support/buildDrawingElements';

import {
  createImageContent,
  getMoveTransform,
  getResizeTransform,
  transformElement,
  transformRect,
} from './transforms';

const BOUNDS = { x: 120, y: 100, width: 200, height: 100 };

const moveBounds = (deltaX, deltaY) =>
  transformRect(BOUNDS, getMoveTransform(BOUNDS, deltaX, deltaY));
const resizeBounds = (deltaX, deltaY) =>
  transformRect(BOUNDS, getResizeTransform(BOUNDS, deltaX, deltaY));

it('stops a move at the top left corner', () => {
  expect(moveBounds(-999, -999)).toMatchObject({ x: 0, y: 0 });
});

it('stops a move at the right edge', () => {
  expect(moveBounds(9000, 9000).x).toBe(520);
});

it('does not limit a downward move', () => {
  expect(moveBounds(9000, 9000).y).toBe(9100);
});

it('resizes from the top left corner', () => {
  expect(resizeBounds(200, 100)).toEqual({ x: 120, y: 100, width: 400, height: 200 });
});

it('stops a resize at the right edge', () => {
  expect(resizeBounds(9000, 9000).width).toBe(600);
});

it('does not invert a selection that is dragged past its origin', () => {
  expect(resizeBounds(-900, -900).width).toBe(24);
});

it('scales the ink with the stroke', () => {
  const stroke = transformElement(buildStroke('stroke', '10,20'), {
    scale: 2,
    translateX: 5,
    translateY: 0,
  });

  expect(stroke).toMatchObject({ ink: { size: 10 }, points: [[25, 40, 0.5]] });
});

it('centers a tall image in the visible area', () => {
  const visibleRect = { x: 0, y: 2000, width: 720, height: 1000 };

  expect(createImageContent({ width: 50, height: 100 }, visibleRect).bounds).toEqual({
    x: 210,
    y: 2200,
    width: 300,
    height: 600,
  });
});
