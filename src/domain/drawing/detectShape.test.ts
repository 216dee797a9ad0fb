import fc from 'fast-check';

import { createCurve, generateHandwriting } from '@dev/scenarios/handwriting';

import { detectShape } from './detectShape';
import { getDistance, getPolarPoint } from './geometry';
import { adjustShape } from './shape';

const buildRange = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const getFractions = (count) => Array.from({ length: count + 1 }, (_, index) => index / count);

const jitterArbitrary = fc.array(buildRange(-1, 1), { minLength: 61, maxLength: 61 });

function addJitter(points, jitter) {
  return points.map(([x, y], index) => [
    x + jitter[(2 * index) % 61],
    y + jitter[(2 * index + 1) % 61],
  ]);
}

/** A line at any angle, bowed by up to 4% of its length. */
const lineArbitrary = fc
  .record({
    length: buildRange(80, 600),
    angle: buildRange(0, 6),
    bow: buildRange(-4, 4),
    jitter: jitterArbitrary,
  })
  .map(({ length, angle, bow, jitter }) => {
    const points = getFractions(40).map((fraction) => {
      const offset = (Math.sin(fraction * Math.PI) * bow * length) / 100;
      return getPolarPoint(
        getPolarPoint([0, 0], angle, fraction * length),
        angle + Math.PI / 2,
        offset,
      );
    });
    return addJitter(points, jitter);
  });

/** A circle around the origin, squashed by up to 8%, which may stop short or overshoot. */
const circleArbitrary = fc
  .record({
    radius: buildRange(25, 200),
    startAngle: buildRange(0, 6),
    sweepAngle: buildRange(5.75, 7.5),
    direction: fc.constantFrom(1, -1),
    squash: buildRange(-8, 8),
    jitter: jitterArbitrary,
  })
  .map(({ radius, startAngle, sweepAngle, direction, squash, jitter }) => {
    const points = getFractions(60).map((fraction) => {
      const angle = startAngle + direction * fraction * sweepAngle;
      return getPolarPoint([0, 0], angle, radius * (1 + (Math.cos(2 * angle) * squash) / 100));
    });
    return { radius, points: addJitter(points, jitter) };
  });

const letterArbitrary = fc.constantFrom(...'abefhiklmpqrstuxyDMPQS');

it('detects a noisy line', () => {
  fc.assert(
    fc.property(lineArbitrary, (points) => detectShape(points, 1)?.kind === 'line'),
    { numRuns: 500 },
  );
});

it('detects a noisy circle to within a tenth of its radius', () => {
  fc.assert(
    fc.property(circleArbitrary, ({ radius, points }) => {
      const shape = detectShape(points, 1);

      expect(shape?.kind).toBe('circle');
      expect(getDistance(shape.center, [0, 0])).toBeLessThan(radius / 10);
      expect(Math.abs(shape.radius - radius)).toBeLessThan(radius / 10);
    }),
    { numRuns: 500 },
  );
});

it('detects no shape in a noisy handwritten letter', () => {
  fc.assert(
    fc.property(letterArbitrary, buildRange(0.75, 1.75), jitterArbitrary, (letter, scale, jitter) =>
      generateHandwriting(letter, 0, 0, scale).every(
        (points) => detectShape(addJitter(points, jitter), 1) === null,
      ),
    ),
    { numRuns: 500 },
  );
});

it('detects no shape in a noisy joined-up word', () => {
  const wordArbitrary = fc.string({ unit: letterArbitrary, minLength: 3, maxLength: 14 });
  fc.assert(
    fc.property(
      wordArbitrary,
      buildRange(0.75, 4),
      jitterArbitrary,
      (word, scale, jitter) =>
        detectShape(addJitter(generateHandwriting(word, 0, 0, scale).flat(), jitter), 1) === null,
    ),
    { numRuns: 500 },
  );
});

it.each([
  ['a dot', ['5,5']],
  ['a square', ['0,0 100,0', '100,0 100,100', '100,100 0,100', '0,100 0,0']],
  ['a triangle', ['0,100 60,0', '60,0 120,100', '120,100 0,100']],
  ['a tick', ['0,60 30,100', '30,100 120,0']],
  ['a demand curve', ['0,0 60,130 200,200']],
  ['a large C', ['85,15 50,0 15,15 0,50 15,85 50,100 85,85']],
  ['a line drawn there and back', ['0,0 200,0', '200,0 80,2']],
])('detects no shape in %s', (_name, curves) => {
  expect(detectShape(curves.flatMap(createCurve), 1)).toBeNull();
});

it('levels a line that is nearly horizontal', () => {
  expect(detectShape(createCurve('0,10 200,16'), 1)).toMatchObject({ end: [200, 10] });
});

it('detects no line below the minimum length', () => {
  expect(detectShape(createCurve('0,0 30,0'), 1)).toBeNull();
});

it('detects a short line that zoom enlarges past the minimum length', () => {
  expect(detectShape(createCurve('0,0 30,0'), 2)?.kind).toBe('line');
});

it('resizes a snapped circle to the pointer', () => {
  expect(adjustShape({ kind: 'circle', center: [0, 0], radius: 10 }, [30, 40]).radius).toBe(50);
});
