import { findLinks } from './findLinks';

it.each([
  ['See https://example.org/brief.', ['https://example.org/brief']],
  ['(www.example.org/a_(b))', ['http://www.example.org/a_(b)']],
  ['Ask tutor@example.org', ['mailto:tutor@example.org']],
  ['https://example.org\nhttps://example.org', ['https://example.org']],
  ['Submit main.py and notes.md', []],
  ['ftp://example.org javascript:alert(1)', []],
])('finds in %j the links %j', (text, expectedUrls) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual(expectedUrls);
});
