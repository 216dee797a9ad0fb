import { range } from 'd3-array';
import fc from 'fast-check';

import { buildImage } from '@test/support/buildDrawingElements';

import { runToCompletion } from '../computation';
import { paginateDrawing } from './paginateDrawing';

const buildElement = ([y, height]) => buildImage('element', { x: 0, y, width: 20, height });
const listPages = (spans) => runToCompletion(paginateDrawing(spans.map(buildElement)));
const buildSpansArbitrary = (maxHeight) =>
  fc.array(fc.tuple(fc.nat(3000), fc.integer({ min: 1, max: maxHeight })), { minLength: 300 });

it('puts each letter whole on exactly one page', () => {
  fc.assert(
    fc.property(buildSpansArbitrary(120), (spans) => {
      const wholeElements = listPages(spans).flatMap(({ top, bottom, elements }) =>
        elements.filter(({ bounds }) => bounds.y >= top && bounds.y + bounds.height <= bottom),
      );

      expect(wholeElements).toHaveLength(spans.length);
    }),
  );
});

it('makes no page taller than 900 units', () => {
  fc.assert(
    fc.property(buildSpansArbitrary(200), (spans) =>
      listPages(spans).every(({ top, bottom }) => bottom - top <= 900),
    ),
  );
});

it('keeps a line together when its descenders overlap the next line', () => {
  const buildLine = (baseline) => [
    [baseline - 48, 48],
    [baseline - 26, 26],
    [baseline - 26, 46],
  ];

  const pages = listPages(range(60, 1260, 60).flatMap(buildLine));

  expect(pages.map(({ elements }) => elements.length)).toEqual([14 * 3, 6 * 3]);
});
