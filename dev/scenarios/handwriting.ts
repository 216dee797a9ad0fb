import type { StrokePoint } from '@/domain/drawing/drawingElement';
import { getBoundingRect } from '@/domain/drawing/geometry';

const SAMPLES_PER_SEGMENT = 6;
const SLANT = 0.22;
const LETTER_GAP = 2.6;
const SPACE_WIDTH = 6;

/** Each letter's strokes, separated by `|`. The baseline is y = 0, and y increases upwards. */
const LETTER_STROKES: Record<string, string> = {
  a: '7,9 4,10 1,7 0,2 2,0 5,3 7,9 6.6,3 8,0',
  b: '0,18 0,8 0,0 0.4,6 4,10 7,7 5,1.5 1,0.5',
  e: '0.5,4.5 5,6 6,9 3.5,10 0.6,7 0,3 2.5,0 7,2',
  f: '7,17 5,18.5 3,16 2.5,6 2,-3|0,9 6.5,10',
  h: '0,18 0,8 0,0 0.6,5 4,10 6.5,8 7,0',
  i: '0,10 0,3 1,0|0,14.5 0.3,15',
  k: '0,18 0,9 0,0|6,10.5 3,7 0.6,5 3,3.5 7,0',
  l: '0.4,18 0,4 1.5,0',
  m: '0,10 0,0 0.5,5 3.5,10 5.4,7 5.4,0.5 6,6 9,10 11,7 11.5,0',
  p: '0,10 0,1 0,-8|0.3,6 4,10 7,7 5,1.5 0.6,0.6',
  q: '7,9 4,10 1,7 0,2 2,0 5,3 7,9 6.6,1 6.6,-8',
  r: '0,10 0,0 0.5,5 3,9.5 6,9.6',
  s: '6,9 3.5,10.3 0.7,8 2.5,5.4 5.6,2.8 3.6,0 0,1',
  t: '2.8,16 2.4,4 3.5,0 6,1|0,9.4 6.5,10.2',
  u: '0,10 0,3 2,0 5,3 6.6,10 6.5,3 7.6,0',
  x: '0,10 3.5,5 7,0|7,10 3.4,5.3 0,0',
  y: '0,10 0.4,3 2.5,1 5,4 6.8,10 6,-2 3.5,-7.5 0,-6.5',
  D: '1.5,18 1.5,9 1.5,0|0,17 6,17.6 11,12 9,4 0.5,0',
  M: '0,0 1.5,10 3,18 3.4,17 6.5,5 7.2,5 12,17 12.6,18 13,9 14,0',
  P: '1,18 1,9 1,0|0,16.5 6,18.4 10,15 7,10 1.4,8',
  Q: '7,18 2,15 0,7 3,0.5 9,2 12,10 10.5,16.6 6,18|6,5 9,1 13,-2.5',
  S: '10,16 7,18.4 2,16 2,11.6 8,7 8.6,2.5 4,0 0,2.5',
};

/** Returns a Catmull-Rom curve through points written as `'10,20 30,40'`. */
export function createCurve(pointsText: string): StrokePoint[] {
  const knots = pointsText.split(' ').map((pair) => pair.split(',').map(Number));

  function interpolateAxis(axisIndex: number, position: number): number {
    const knotIndex = Math.floor(position);
    const fraction = position - knotIndex;
    const start = knots[knotIndex]?.[axisIndex] ?? 0;
    const previous = knots[knotIndex - 1]?.[axisIndex] ?? start;
    const end = knots[knotIndex + 1]?.[axisIndex] ?? start;
    const next = knots[knotIndex + 2]?.[axisIndex] ?? end;
    const quadraticTerm = (2 * previous - 5 * start + 4 * end - next) * fraction ** 2;
    const cubicTerm = (3 * (start - end) + next - previous) * fraction ** 3;
    return start + ((end - previous) * fraction + quadraticTerm + cubicTerm) / 2;
  }

  return Array.from({ length: (knots.length - 1) * SAMPLES_PER_SEGMENT + 1 }, (_, index) => {
    const position = index / SAMPLES_PER_SEGMENT;
    return [interpolateAxis(0, position), interpolateAxis(1, position), 0.5];
  });
}

/** Returns the strokes of `text`, starting at `x` on the baseline `y`. Lower case is `10 * scale` tall. */
export function generateHandwriting(
  text: string,
  x: number,
  y: number,
  scale: number,
): StrokePoint[][] {
  let advance = 0;
  return [...text].flatMap((letter) => {
    const offset = advance;
    if (letter === ' ') {
      advance += SPACE_WIDTH;
      return [];
    }
    const strokes = LETTER_STROKES[letter]?.split('|').map(createCurve);
    if (!strokes)
      throw new Error(`text contains "${letter}", which LETTER_STROKES does not define`);
    advance += getBoundingRect(strokes.flat()).width + LETTER_GAP;
    return strokes.map((points) =>
      points.map(([pointX, pointY, pressure]): StrokePoint => [
        x + (offset + pointX + pointY * SLANT) * scale,
        y - pointY * scale,
        pressure,
      ]),
    );
  });
}
