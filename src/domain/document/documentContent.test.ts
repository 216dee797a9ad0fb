import { buildDocument, buildNode, buildParagraph } from '@test/support/documentBuilders';

import { appendNodes, createEmptyDocument, getAssetIds, isDocumentEmpty } from './documentContent';

const PROMPT = buildNode('paragraph', [], { prompt: 'Why?' });
const IMAGE = buildNode('image', [], { assetId: 'asset-1' });

describe('isDocumentEmpty', () => {
  it('is true for whitespace', () => {
    expect(isDocumentEmpty(buildDocument(buildParagraph(' ', { type: 'hardBreak' })))).toBe(true);
  });

  it.each([
    ['a prompt', PROMPT],
    ['an image', IMAGE],
  ])('is false for %s', (_name, block) => {
    expect(isDocumentEmpty(buildDocument(block))).toBe(false);
  });
});

describe('appendNodes', () => {
  it('replaces trailing blank paragraphs', () => {
    expect(appendNodes(createEmptyDocument(), [IMAGE]).content).toEqual([IMAGE]);
  });

  it('keeps a trailing prompt', () => {
    expect(appendNodes(buildDocument(PROMPT), [IMAGE]).content).toEqual([PROMPT, IMAGE]);
  });
});

describe('getAssetIds', () => {
  it('lists a repeated asset once', () => {
    expect(getAssetIds(buildDocument(IMAGE, buildNode('blockquote', [IMAGE])))).toEqual([
      'asset-1',
    ]);
  });
});
