import { analyzeLines } from '@test/support/planningFixtures';

import { createLinePart, describePart, togglePart } from './describePart';

function describeFirstLine(text, workKind = 'report') {
  const { lines } = analyzeLines(text);
  return describePart(lines, createLinePart(lines[0]), workKind);
}

describe('describePart', () => {
  it.each([
    ['Part A: The theory (800 words, 40%)', 'Part A: The theory'],
    ['**Task 1 (5 marks):**\n\nMap the site.', 'Task 1: Map the site'],
    [
      '1. Find the depth at which:\n   - light fades\n   - kelp ends',
      'Find the depth at which: light fades; kelp ends',
    ],
    ['| Method | 700 words | How you measured it |', 'Method'],
    ['- test the soil; and', 'Test the soil'],
  ])('titles %j as %j', (text, expectedTitle) => {
    expect(describeFirstLine(text).title).toBe(expectedTitle);
  });

  it.each(['6. The focal length can be', '6. Show that x2 = 4y3.', '6. Suppose the beam sags.'])(
    'titles the problem %j by its number',
    (text) => {
      expect(describeFirstLine(text, 'problemSet').title).toBe('Question 6');
    },
  );

  it('keeps the text of an unreadable title as the first detail', () => {
    expect(describeFirstLine('Task 2: Plot y = x2')).toMatchObject({
      title: 'Task 2',
      details: ['Task 2: Plot y = x2'],
    });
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
