import { formatByteCount, joinFileName, sanitizeFileName } from './fileText';

it.each([
  [1, '1 KB'],
  [348_160, '340 KB'],
  [1_258_291, '1.2 MB'],
  [25_165_824, '24 MB'],
  [3 * 1024 ** 3, '3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ['Law: Tort / Contract?', 'Law Tort Contract'],
  ['../../database', 'database'],
  ['Law [Online]', 'Law Online'],
  ['..', 'Untitled'],
  ['Économie 经济', 'Économie 经济'],
  ['📚'.repeat(60), '📚'.repeat(50)],
])('sanitizes the file name %j', (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});

it('shortens a long module name to keep the week', () => {
  const title = 'Introduction to Quantitative Methods for the Social Sciences';

  expect(joinFileName(title, 'Spring, Week 4')).toBe(
    'Introduction to Quantitative Method Spring, Week 4',
  );
});
