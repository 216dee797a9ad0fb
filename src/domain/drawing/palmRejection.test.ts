import { isDeliberateScroll } from './palmRejection';

const buildTouches = (...yPositions) => yPositions.map((y, id) => ({ id, x: 0, y }));

it('rejects a touch that has drifted 15 points', () => {
  expect(isDeliberateScroll(buildTouches(100), buildTouches(115))).toBe(false);
});

it('accepts a touch that has moved 16 points', () => {
  expect(isDeliberateScroll(buildTouches(100), buildTouches(116))).toBe(true);
});

it('rejects a moving touch beside a stationary one', () => {
  expect(isDeliberateScroll(buildTouches(100, 300), buildTouches(102, 500))).toBe(false);
});

it('accepts a pinch', () => {
  expect(isDeliberateScroll(buildTouches(100, 300), buildTouches(80, 320))).toBe(true);
});
