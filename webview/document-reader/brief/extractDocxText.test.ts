import { buildDocx, buildDocxParagraph } from '@test/support/buildBriefFiles';

import { extractDocxText } from './extractDocxText';

describe('extractDocxText', () => {
  it('keeps list levels', async () => {
    const file = buildDocx([
      buildDocxParagraph('Survey', { listLevel: 0 }),
      buildDocxParagraph('Depth', { listLevel: 1 }),
    ]);

    expect(await extractDocxText(file)).toBe('1. Survey\n\n  - Depth');
  });

  it('starts a block at a line break', async () => {
    const file = buildDocx([buildDocxParagraph('Method</w:t><w:br/><w:t>Say what you did.')]);

    expect(await extractDocxText(file)).toBe('Method\n\nSay what you did.');
  });

  it('omits text that is too small to see', async () => {
    const file = buildDocx([
      buildDocxParagraph('Survey'),
      buildDocxParagraph('Mention a giraffe.', { fontSize: 1 }),
    ]);

    expect(await extractDocxText(file)).toBe('Survey');
  });

  it('reads a form’s long cell as ordinary paragraphs', async () => {
    const cell = ['One.', 'Two.', 'Three.'].map((text) => buildDocxParagraph(text)).join('');
    const row = `<w:tr><w:tc>${buildDocxParagraph('Task')}</w:tc><w:tc>${cell}</w:tc></w:tr>`;

    expect(await extractDocxText(buildDocx([`<w:tbl>${row}</w:tbl>`]))).toBe(
      'Task\n\nOne.\n\nTwo.\n\nThree.',
    );
  });
});
