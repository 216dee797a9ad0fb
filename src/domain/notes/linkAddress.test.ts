import { parseLinkAddress } from './linkAddress';

it.each([
  [' https://example.com/a ', 'https://example.com/a'],
  ['www.example.com/week 4.pdf', 'https://www.example.com/week%204.pdf'],
  ['example.com:8080', 'https://example.com:8080'],
  ['tutor@example.ac.uk', 'mailto:tutor@example.ac.uk'],
  ['doi: 10.1000/182', 'https://doi.org/10.1000/182'],
])('reads %j as %s', (input, expectedUrl) => {
  expect(parseLinkAddress(input)).toBe(expectedUrl);
});

it.each(['', 'chapter five', 'javascript:window.close()', 'file:///notes.db', 'https://'])(
  'rejects %j',
  (input) => {
    expect(parseLinkAddress(input)).toBeNull();
  },
);
