import { formatDetails } from './formatDetails';

it.each([
  ['<p>Q1 &amp; <b>Q2</b></p><p>x &lt; 3</p>', 'Q1 & Q2\nx < 3'],
  [
    '<p>See <a href="https://example.edu/a">the brief</a></p>',
    'See the brief (https://example.edu/a)',
  ],
  ['Use a <div> and a video of <3 minutes', 'Use a <div> and a video of <3 minutes'],
  ['Submit a PDF\nCategories: AB101', 'Submit a PDF'],
])('formats %j as %j', (notes, expectedDetails) => {
  expect(formatDetails(notes)).toBe(expectedDetails);
});
