import { buildStroke } from '@test/support/buildDrawingElements';

import { listPageImageSpecs } from './pageImages';
import { groupInkByPage } from './pageInk';
import {
  createPdfLayout,
  findCurrentPage,
  getReadingPosition,
  getReadingPositionY,
} from './pdfLayout';
import { getTileRange } from '../drawing/tiles';

/** Each page is 496 high, and they are 508 apart. */
const LAYOUT = createPdfLayout(Array(300).fill({ width: 400, height: 400 }));

it('keeps the geometry that stored ink is aligned to', () => {
  const layout = createPdfLayout([
    { width: 992, height: 558 },
    { width: 100, height: 1240 },
  ]);

  expect(layout.map(({ contentRect }) => contentRect)).toEqual([
    { x: 8, y: 6, width: 496, height: 279 },
    { x: 8, y: 297, width: 100, height: 1240 },
  ]);
});

it.each([
  [200, 0],
  [300, 1],
])('at y = %i the current page has index %i', (y, pageIndex) => {
  expect(findCurrentPage(LAYOUT, { x: 0, y, width: 720, height: 1200 }).pageIndex).toBe(pageIndex);
});

it('returns to the y of a reading position', () => {
  expect(getReadingPositionY(LAYOUT, getReadingPosition(LAYOUT, 5700))).toBeCloseTo(5700);
});

describe('listPageImageSpecs', () => {
  it('lists the page above the viewport last', () => {
    const range = getTileRange({ x: 0, y: 5080, width: 720, height: 600 }, 2);

    expect(listPageImageSpecs(LAYOUT, range, 10).map(({ page }) => page.pageIndex)).toEqual([
      10, 11, 12, 9,
    ]);
  });

  it('lists the current page first if it is shorter than a tile', () => {
    const slideLayout = createPdfLayout(Array(30).fill({ width: 992, height: 558 }));
    const range = getTileRange({ x: 0, y: 5820, width: 720, height: 600 }, 1);

    expect(listPageImageSpecs(slideLayout, range, 20)[0].page.pageIndex).toBe(20);
  });

  it('adds only the visible part of a page at a high zoom', () => {
    const range = getTileRange({ x: 64, y: 64, width: 64, height: 64 }, 16);

    expect(listPageImageSpecs(LAYOUT, range, 0)).toMatchObject([
      { resolution: 3 },
      { resolution: 16, rect: { x: 64, y: 32, width: 64, height: 128 } },
    ]);
  });
});

describe('groupInkByPage', () => {
  it('gives a stroke to each page that it crosses', () => {
    const pageInks = groupInkByPage(LAYOUT, [buildStroke('arrow', '100,400 100,600')]);

    expect(pageInks.map(({ page }) => page.pageIndex)).toEqual([0, 1]);
  });

  it('lengthens the last page for ink below it', () => {
    const [{ exportRect }] = groupInkByPage(LAYOUT.slice(0, 1), [buildStroke('remark', '100,706')]);

    expect(exportRect).toEqual({ x: 8, y: 6, width: 496, height: 700 });
  });
});
