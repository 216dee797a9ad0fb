import { buildImage, buildStroke, HIGHLIGHTER } from '@test/support/buildDrawingElements';

import { runToCompletion } from '../computation';
import { renderDrawingPages, renderDrawingSvg } from './drawingSvg';

function getViewBoxes(verticalSpans) {
  const elements = verticalSpans.map(([y, height]) =>
    buildImage('picture', { x: 0, y, width: 100, height }),
  );
  return runToCompletion(renderDrawingPages(elements)).map(
    (renderSvg) => renderSvg(() => null).match(/viewBox="(.*?)"/)[1],
  );
}

it('paints images, then highlighter, then pen', () => {
  const elements = [
    buildStroke('pen'),
    buildStroke('highlighter', '0,0 9,9', HIGHLIGHTER),
    buildImage('picture'),
  ];

  expect(runToCompletion(renderDrawingSvg(elements))(() => 'data:')).toMatch(
    /<image.*#FFD400.*#15161C/,
  );
});

it('shows a missing image as a box', () => {
  expect(runToCompletion(renderDrawingSvg([buildImage('picture')]))(() => null)).toContain(
    '<rect x="100" y="100" width="300" height="200"',
  );
});

it('prints no page for an empty drawing', () => {
  expect(getViewBoxes([])).toEqual([]);
});

it('breaks the page above an element that does not fit', () => {
  expect(
    getViewBoxes([
      [16, 700],
      [800, 200],
    ]),
  ).toEqual(['0 0 720 716', '0 784 720 216']);
});

it('splits an element that is taller than a page', () => {
  expect(getViewBoxes([[16, 1200]])).toEqual(['0 0 720 900', '0 900 720 316']);
});

it('prints no blank page for a long gap', () => {
  expect(
    getViewBoxes([
      [16, 100],
      [9016, 100],
    ]),
  ).toEqual(['0 0 720 116', '0 9000 720 116']);
});
