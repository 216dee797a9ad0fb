import { buildImage, buildStroke, parsePoints } from '@test/support/buildDrawingElements';

import { Drawing } from './Drawing';
import { findLassoedElements, findTouchedStrokes } from './hitTests';

const drawing = new Drawing([
  buildImage('picture', { x: 100, y: 100, width: 300, height: 200 }),
  buildStroke('annotation', '230,200 270,200'),
  buildStroke('diagonal', '100,400 500,800'),
  buildStroke('dot', '600,100'),
]);

describe('findTouchedStrokes', () => {
  it.each([
    ['finds a stroke crossed between two samples', '100,800 500,400', ['diagonal']],
    ['ignores a stroke when only its bounds are touched', '450,420 480,450', []],
    ['finds a dot', '590,100 590,100', ['dot']],
    ['includes the width of the ink', '250,212 250,212', ['annotation']],
    ['ignores an image', '120,120 380,120', []],
  ])('%s', (_title, path, expectedIds) => {
    expect(findTouchedStrokes(drawing, parsePoints(path), 10).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});

describe('findLassoedElements', () => {
  it.each([
    [
      'selects an image with the ink on it',
      '50,50 450,50 450,350 50,350',
      ['picture', 'annotation'],
    ],
    ['selects ink without the image under it', '200,170 300,170 300,230 200,230', ['annotation']],
    ['selects a stroke that is mostly enclosed', '50,350 550,350 550,700 50,700', ['diagonal']],
    ['ignores a stroke that is mostly outside', '50,350 550,350 550,500 50,500', []],
    ['selects what is circled twice', '550,50 650,50 600,150 550,50 650,50 600,150', ['dot']],
    ['selects the topmost element under a tap', '250,203', ['annotation']],
    ['selects a tapped image', '120,120', ['picture']],
    ['selects nothing for a tap on an empty area', '650,650', []],
  ])('%s', (_title, lasso, expectedIds) => {
    expect(findLassoedElements(drawing, parsePoints(lasso), 10).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
