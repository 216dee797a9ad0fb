import { createHash } from 'node:crypto';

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
