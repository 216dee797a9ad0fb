import { listBlocks } from '@test/support/planningFixtures';

import { findWordCount } from './findWordCount';

describe('findWordCount', () => {
  it.each([
    'Write a 2,000-word essay.',
    'Length: 1500–2000 words',
    '| Word limit | 2000 |',
    'Take an extract of 3000 words. Write 2000 words on it.',
    'Aim for 2 000 (+/- 10%) words.',
    'Add an abstract of 250 words. Write 2000 words.',
  ])('reads 2000 from %j', (text) => {
    expect(findWordCount(listBlocks(text), [])).toBe(2000);
  });

  it('ignores a count that applies to each entry', () => {
    expect(findWordCount(listBlocks('Write 150 words for each source.'), [])).toBeNull();
  });

  it('does not take a part’s count for the total', () => {
    expect(
      findWordCount(listBlocks('Part A (500 words)\n\nPart B (900 words)'), [500, 900]),
    ).toBeNull();
  });

  it('ignores a count far above the sum of the parts', () => {
    expect(
      findWordCount(listBlocks('This prepares you for a thesis of 12,000 words.'), [500, 900]),
    ).toBeNull();
  });

  it('ignores the limit on one short answer', () => {
    expect(findWordCount(listBlocks('Task 4: explain the result in 200 words.'), [200])).toBeNull();
  });
});
