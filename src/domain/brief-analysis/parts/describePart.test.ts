import { analyzeLines } from '@test/support/planningFixtures';

import { createLinePart, describePart, togglePart } from './describePart';

function describeFirstLine(text) {
  const { lines } = analyzeLines(text);
  return describePart(lines, createLinePart(lines[0]));
}

describe('describePart', () => {
  it.each([
    ['Part A: The theory (800 words, 40%)', 'Part A: The theory'],
    ['**Task 1 (5 marks):**\n\nMap the site.', 'Task 1: Map the site'],
    ['1. A beam sags.\n\n   Find the load.', 'Find the load'],
    [
      '1. Find the depth at which:\n   - light fades\n   - kelp ends',
      'Find the depth at which: light fades; kelp ends',
    ],
    ['| Method | 700 words | How you measured it |', 'Method'],
    ['- test the soil; and', 'Test the soil'],
  ])('titles %j as %j', (text, expectedTitle) => {
    expect(describeFirstLine(text).title).toBe(expectedTitle);
  });

  it('lists sub-points as details', () => {
    expect(describeFirstLine('1. Survey\n   - Depth\n   - Flow').details).toEqual([
      'Depth',
      'Flow',
    ]);
  });

  it('reads the word count of a typed part', () => {
    expect(describePart([], { lineIndex: null, text: 'Summary (300 words)' })).toMatchObject({
      title: 'Summary',
      wordCount: 300,
    });
  });
});

describe('togglePart', () => {
  const [FIRST, SECOND, TYPED] = [1, 2, null].map((lineIndex) => ({ lineIndex, text: 'Survey' }));

  it('inserts a line in document order, before typed parts', () => {
    expect(togglePart([SECOND, TYPED], FIRST)).toEqual([FIRST, SECOND, TYPED]);
  });

  it('removes a selected line', () => {
    expect(togglePart([FIRST, SECOND], { ...FIRST })).toEqual([SECOND]);
  });
});
