import { fitHourHeight, getBlockHitSlop } from './gridMetrics';

it.each([
  [47, 50, 62],
  [89, 60, 92],
  [300, 60, 106],
  [89, 10, 62],
])(
  'fits text of height %i in %i minutes with hours of height %i',
  (contentHeight, endMinute, expectedHeight) => {
    expect(fitHourHeight([{ contentHeight, startMinute: 0, endMinute }])).toBe(expectedHeight);
  },
);

describe('getBlockHitSlop', () => {
  const SHORT_FRAME = { top: 100, height: 12 };

  it('extends a lone short block equally on both sides', () => {
    expect(getBlockHitSlop(SHORT_FRAME, [SHORT_FRAME])).toEqual({ top: 16, bottom: 16 });
  });

  it('extends a short block away from the class that follows it', () => {
    const dayFrames = [SHORT_FRAME, { top: 112, height: 60 }];

    expect(getBlockHitSlop(SHORT_FRAME, dayFrames)).toEqual({ top: 31, bottom: 1 });
  });
});
