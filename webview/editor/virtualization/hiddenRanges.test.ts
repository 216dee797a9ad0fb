import { findHiddenRanges } from './hiddenRanges';

const HEIGHTS = Array(10).fill(100);
const TOP_BOUNDS = { top: 0, bottom: 200 };

it('hides the blocks outside the bounds', () => {
  expect(findHiddenRanges(HEIGHTS, TOP_BOUNDS, [])).toEqual([
    { startIndex: 2, endIndex: 10, height: 800 },
  ]);
});

it('renders the blocks that are partly within the bounds', () => {
  expect(findHiddenRanges(HEIGHTS, { top: 499, bottom: 501 }, [])).toEqual([
    { startIndex: 0, endIndex: 4, height: 400 },
    { startIndex: 6, endIndex: 10, height: 400 },
  ]);
});

it('renders the pinned blocks outside the bounds', () => {
  expect(findHiddenRanges(HEIGHTS, TOP_BOUNDS, [{ startIndex: 4, endIndex: 7 }])).toEqual([
    { startIndex: 2, endIndex: 4, height: 200 },
    { startIndex: 7, endIndex: 10, height: 300 },
  ]);
});

it('renders a block without a height', () => {
  expect(findHiddenRanges(HEIGHTS.with(5, undefined), TOP_BOUNDS, [])).toEqual([
    { startIndex: 2, endIndex: 5, height: 300 },
    { startIndex: 6, endIndex: 10, height: 400 },
  ]);
});
