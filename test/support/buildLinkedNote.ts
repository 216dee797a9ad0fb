import { createHash } from 'node:crypto';

import { str as computeCrc32 } from 'crc-32';
import { deflateSync, strToU8 } from 'fflate';

import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';

export function buildLinkedNote(markdown = 'Demand falls.', { module, ...overrides } = {}) {
  return {
    header: {
      module: { code: 'ECON201', title: 'Microeconomics', color: 'blue', ...module },
      weekTitle: 'Spring, Week 4',
    },
    weekStartDate: '2027-02-01',
    body: parseMarkdown(markdown),
    ...overrides,
  };
}

/** Returns `2 * byteCount` hexadecimal digits that cannot deflate below `byteCount` bytes. */
export function buildIncompressibleText(byteCount) {
  return createHash('shake256', { outputLength: byteCount }).digest('hex');
}

/** Follows docs/formats.md without the size limits. */
export function encodeWithoutLimits(text) {
  const data = Buffer.from(deflateSync(strToU8(text))).toString('base64url');
  return `1.${data}.${(computeCrc32(data) >>> 0).toString(16).padStart(8, '0')}`;
}
