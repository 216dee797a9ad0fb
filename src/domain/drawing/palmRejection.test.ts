import { classifyTouch, haveAllTouchesMoved, isRestingPointer } from './palmRejection';

describe('haveAllTouchesMoved', () => {
  const buildTouches = (...yPositions) => yPositions.map((y, id) => ({ id, x: 0, y }));

  it('rejects a touch that has drifted 15 points', () => {
    expect(haveAllTouchesMoved(buildTouches(100), buildTouches(115))).toBe(false);
  });

  it('accepts a touch that has moved 16 points', () => {
    expect(haveAllTouchesMoved(buildTouches(100), buildTouches(116))).toBe(true);
  });

  it('rejects a moving touch beside a stationary one', () => {
    expect(haveAllTouchesMoved(buildTouches(100, 300), buildTouches(102, 500))).toBe(false);
  });

  it('accepts a pinch', () => {
    expect(haveAllTouchesMoved(buildTouches(100, 300), buildTouches(80, 320))).toBe(true);
  });
});

describe('classifyTouch', () => {
  it.each([
    ['a touch beside a resting palm', 'unconfirmed', { touchCount: 2, restDurationMs: 150 }],
    ['the second finger of a pinch', null, { touchCount: 2, restDurationMs: 149 }],
    ['a reported stylus beside a palm', 'stylus', { touchCount: 2, isReportedAsStylus: true }],
    ['a finger while fingers draw', 'finger', { touchCount: 1, isFingerDrawingEnabled: true }],
    [
      'a late second finger while fingers draw',
      null,
      { touchCount: 2, restDurationMs: 900, isFingerDrawingEnabled: true },
    ],
  ])('classifies %s as %s', (_description, expectedKind, touch) => {
    expect(classifyTouch(touch)).toBe(expectedKind);
  });
});

describe('isRestingPointer', () => {
  it.each([
    [false, 'unconfirmed', 700],
    [true, 'unconfirmed', 701],
    [false, 'stylus', 5000],
  ])('returns %s for kind %s after %d ms', (expected, kind, durationMs) => {
    expect(isRestingPointer(kind, durationMs)).toBe(expected);
  });
});
