import fc from 'fast-check';

import { formatAverage } from './formatGrades';
import { DEFAULT_GRADE_SCALES } from './gradeScale';
import { getModuleResult, isFullyGraded, listBandTargets } from './moduleResult';

const UK_SCALE = DEFAULT_GRADE_SCALES.uk;

const buildPart = (points, maxPoints = null) => ({
  score: points === undefined ? null : { points, maxPoints },
});
const buildItem = (weight, points, maxPoints) => ({
  weight,
  parts: [buildPart(points, maxPoints)],
});
const listTargets = (items) => listBandTargets(getModuleResult(items), UK_SCALE);

describe('18/25 at 10% with 64 at 30%', () => {
  const items = [buildItem(10, 18, 25), buildItem(30, 64), buildItem(60)];

  it('is 66 so far', () => {
    expect(getModuleResult(items)).toMatchObject({ average: 66, gradedShare: 40 });
  });

  it('has a target for each band from the current one upwards', () => {
    expect(listTargets(items)).toMatchObject([
      { band: { boundary: 70 }, requiredAverage: 73 },
      { band: { boundary: 60 }, requiredAverage: 56 },
    ]);
  });
});

describe('getModuleResult', () => {
  it('counts a score of 0', () => {
    expect(getModuleResult([buildItem(50, 0), buildItem(50, 80)]).average).toBe(40);
  });

  it('has no average if only weightless work is graded', () => {
    expect(getModuleResult([buildItem(0, 90), buildItem(100)]).average).toBeNull();
  });

  it('shares a weight equally between parts', () => {
    const series = {
      weight: 20,
      parts: [buildPart(5, 10), buildPart(100, 100), buildPart(), buildPart()],
    };

    expect(getModuleResult([series])).toMatchObject({ average: 75, gradedShare: 10 });
  });

  it.each([
    ['omits the weight of an ungraded', undefined, 0],
    ['keeps the weight of a graded', 55, 60],
  ])('%s cancelled item', (_, points, expectedWeight) => {
    expect(getModuleResult([{ ...buildItem(60, points), isCancelled: true }]).totalWeight).toBe(
      expectedWeight,
    );
  });

  it('scales down weights that exceed 100', () => {
    expect(getModuleResult([buildItem(60, 50), buildItem(60)]).gradedShare).toBe(50);
  });

  it('treats three weights of 33.3 as the whole module', () => {
    expect(isFullyGraded(getModuleResult(Array(3).fill(buildItem(33.3, 70))))).toBe(true);
  });

  it('gives exactly a boundary if every score equals it', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1 });
    fc.assert(
      fc.property(weightsArbitrary, (weights) => {
        const { average } = getModuleResult(
          weights.map((weight) => buildItem(weight / 100, 4.9, 7)),
        );

        expect(formatAverage(average, UK_SCALE)).toBe('70% · First');
      }),
    );
  });
});

describe('listBandTargets', () => {
  it('counts missing weight as remaining work', () => {
    expect(listTargets([buildItem(40, 66)])[0].requiredAverage).toBe(73);
  });

  it.each([
    [60, 'reachable'],
    [59.99, 'unreachable'],
    [93.34, 'secured'],
  ])('after %d at 75%%, finds a First %s', (points, expectedStatus) => {
    expect(listTargets([buildItem(75, points), buildItem(25)])[0].status).toBe(expectedStatus);
  });

  it('lists every band for a failing average', () => {
    expect(listTargets([buildItem(10, 20)]).map(({ band }) => band.boundary)).toEqual([
      70, 60, 50, 40,
    ]);
  });

  it('is empty once everything is graded', () => {
    expect(listTargets([buildItem(100, 64)])).toEqual([]);
  });

  it('agrees with integer arithmetic for every whole weight and score in tenths', () => {
    const mismatches = [];
    for (let weight = 1; weight < 100; weight += 1) {
      for (let tenths = 400; tenths < 700; tenths += 1) {
        const expected = Math.ceil((70_000 - tenths * weight) / (10 * (100 - weight)));
        const [{ requiredAverage }] = listTargets([buildItem(weight, tenths / 10)]);
        if (requiredAverage !== expected) mismatches.push({ weight, tenths });
      }
    }

    expect(mismatches).toEqual([]);
  });
});
