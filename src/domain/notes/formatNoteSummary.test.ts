import { formatNoteContents } from './formatNoteSummary';

it.each([
  ['412 words · Drawing', { wordCount: 412, hasDrawing: true, chartCount: 1, imageCount: 2 }],
  ['412 words · 2 photos', { wordCount: 412, hasDrawing: false, chartCount: 0, imageCount: 2 }],
])('lists the first two kinds of content as "%s"', (expected, summary) => {
  expect(formatNoteContents(summary)).toBe(expected);
});
