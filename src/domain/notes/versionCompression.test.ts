import fc from 'fast-check';

import {
  decodeVersion,
  encodeVersion,
  MAX_STEP_BYTE_COUNT,
  recompressVersion,
} from './versionCompression';
import { runToCompletion } from '../computation';

/** Up to about 500 KB. */
const textArbitrary = fc
  .tuple(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 20_000 }))
  .map(([separator, length]) => Array.from({ length }, (_, index) => index ** 2).join(separator));

const decodeBytes = (bytes) =>
  decodeVersion(async (offset) => bytes.slice(offset, offset + MAX_STEP_BYTE_COUNT));

it.each([
  ['an encoded', encodeVersion],
  ['a recompressed', (text) => runToCompletion(recompressVersion(encodeVersion(text)))],
])('decodes %s version to its text', async (_description, encodeText) => {
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => (await decodeBytes(encodeText(text))) === text),
    { numRuns: 30 },
  );
});

it('decodes data that ends at a chunk boundary', async () => {
  // An uncompressed block has a 5-byte header.
  const text = 'a'.repeat(2 * MAX_STEP_BYTE_COUNT - 5);

  expect(await decodeBytes(encodeVersion(text))).toBe(text);
});
