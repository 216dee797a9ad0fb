import { truncateToLines } from './truncateToLines';

/** Ten Latin characters, or six Japanese ones, fit on a line. */
const AREA = { lineCount: 2, width: 61, font: { fontId: 'jetBrainsMono', fontSize: 10 } };

it.each([
  ['Tax shifts supply', 'Tax shifts supply'],
  ['Tax shifts the supply', 'Tax shifts the supply'],
  ['Tax shifts the supply left', 'Tax shifts the…'],
  ['Tax shifts the curve left', 'Tax shifts the curve…'],
  ['A tax raises prices', 'A tax raises…'],
  ['The glossopharyngeal nerve', 'The glossopharyngeal…'],
  ['Glossopharyngeal nerve root cut', 'Glossopharyngeal nerve…'],
  ['Price rose. Demand fell.', 'Price rose…'],
  ['需要曲線は右下がりで供給曲線は右上がり', '需要曲線は右下がりで供…'],
])('truncates %j to %j', (text, expectedText) => {
  expect(truncateToLines(text, AREA)).toBe(expectedText);
});
