import { listDisplayBlocks } from './listDisplayBlocks';

describe('listDisplayBlocks', () => {
  it('counts items that are all written as "1."', () => {
    const blocks = listDisplayBlocks('1. Survey\n  - Depth\n1. Report');

    expect(blocks.map(({ markerText }) => markerText)).toEqual(['1.', '•', '2.']);
  });
});
