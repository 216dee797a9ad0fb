import fc from 'fast-check';

import { countValuesByBin, getBinEdges, getBoxSummary } from './statistics';

describe('getBoxSummary', () => {
  it('interpolates between ranks', () => {
    // Sorted: 7 15 36 39 40 41. Ranks 1.25, 2.5 and 3.75 give 15 + 0.25 × 21, 37.5 and 39 + 0.75.
    expect(getBoxSummary([40, 7, 36, 41, 15, 39])).toMatchObject({
      lowerQuartile: 20.25,
      median: 37.5,
      upperQuartile: 39.75,
    });
  });

  // The quartiles are 2 and 4, so the upper fence is 4 + 1.5 × 2 = 7.
  it('extends a whisker to a value on the fence', () => {
    expect(getBoxSummary([1, 2, 3, 4, 7])).toMatchObject({ upperWhisker: 7, outliers: [] });
  });

  it('separates a value beyond the fence', () => {
    expect(getBoxSummary([1, 2, 3, 4, 8])).toMatchObject({ upperWhisker: 4, outliers: [8] });
  });

  it('summarizes a single value', () => {
    expect(getBoxSummary([5])).toMatchObject({ lowerWhisker: 5, median: 5, upperWhisker: 5 });
  });
});

describe('getBinEdges', () => {
  it('rounds the width from Sturges’ rule up', () => {
    // 8 values give 4 bins. (78 − 42) / 4 = 9 rounds up to 10.
    expect(getBinEdges([42, 48, 50, 55, 61, 64, 70, 78])).toEqual([40, 50, 60, 70, 80]);
  });

  it('has no binary rounding error', () => {
    expect(getBinEdges([0.1, 0.2, 0.3, 0.4])).toEqual([0.1, 0.2, 0.3, 0.4]);
  });

  it('returns one bin for equal values', () => {
    expect(getBinEdges([5, 5])).toEqual([5, 6]);
  });

  it('covers every value', () => {
    const decimal = fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 1000);
    fc.assert(
      fc.property(fc.array(decimal, { minLength: 1 }), (values) => {
        const edges = getBinEdges(values);

        expect(values.filter((value) => value < edges[0] || value > edges.at(-1))).toEqual([]);
      }),
    );
  });
});

describe('countValuesByBin', () => {
  it('counts a value on an inner edge in the higher bin', () => {
    expect(countValuesByBin([40, 49, 50], [40, 50, 60])).toEqual([2, 1]);
  });

  it('counts a value on the last edge in the last bin', () => {
    expect(countValuesByBin([60], [40, 50, 60])).toEqual([0, 1]);
  });
});
