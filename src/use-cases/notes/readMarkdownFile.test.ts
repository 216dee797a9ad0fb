import fc from 'fast-check';

import { UserFacingError } from '@/domain/UserFacingError';
import { createTestContext } from '@test/support/createTestContext';

import { readMarkdownFile } from './readMarkdownFile';

let context;

beforeAll(async () => {
  context = await createTestContext();
});

function readContent(content) {
  return readMarkdownFile(
    context,
    context.services.fileStorage.addPickedFile({ fileName: 'week.md', content }),
  );
}

it.each([
  ['Unix', '# Café\n\nText\n'],
  ['Windows', '\uFEFF# Café\r\n\r\nText\r\n'],
])('reads a file saved on %s', async (_system, content) => {
  expect(await readContent(content)).toMatchObject([
    { type: 'heading', content: [{ text: 'Café' }] },
    { type: 'paragraph', content: [{ text: 'Text' }] },
  ]);
});

it('reads a file of 500 KB', async () => {
  expect(await readContent('a'.repeat(512_000))).toHaveLength(1);
});

it.each([
  ['over 500 KB', 'a'.repeat(512_001)],
  ['isn’t UTF-8', Buffer.from('\uFEFF# Notes', 'utf16le')],
  ['isn’t UTF-8', Buffer.from('Café', 'latin1')],
  ['is empty', ' \n'],
])('refuses a file with the message "%s"', async (expectedMessage, content) => {
  await expect(readContent(content)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedMessage),
  });
});

it('returns blocks or a UserFacingError for a mutated file', async () => {
  const sample = Buffer.from('# Café\n\n- [ ] **Read** $x^2$\n\n| a | b |\n|---|---|\n| 1 | 2 |\n');
  const mutations = fc.array(fc.tuple(fc.nat(sample.length - 1), fc.nat(140)), { maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(mutations, async (replacements) => {
      const bytes = Uint8Array.from(sample);
      for (const [index, byte] of replacements) bytes[index] = byte;

      const result = await readContent(bytes).catch((error) => error);

      expect(Array.isArray(result) || result instanceof UserFacingError).toBe(true);
    }),
  );
});
