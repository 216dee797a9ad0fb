import fc from 'fast-check';

import { buildMath, buildNode, buildText } from '@test/support/documentBuilders';

import { parseMarkdown } from './parseMarkdown';
import { serializeMarkdown } from './serializeMarkdown';
import { findNodes } from '../documentContent';
import { getPlainText, getTableRows } from '../documentText';
import { parsePastedText } from '../paste/parsePastedText';

function parseBlock(markdown) {
  return parseMarkdown(markdown).content[0];
}

function getListNumbers(body) {
  return findNodes(body, ({ type }) => type === 'orderedList').flatMap(({ attrs, content }) =>
    content.map((_, index) => attrs.start + index),
  );
}

describe.each([
  ['reading', parsePastedText],
  ['reading an export', (text) => parseMarkdown(serializeMarkdown(parsePastedText(text)))],
])('%s', (_name, convertText) => {
  it.each([
    '[Deadline]: Friday',
    '[Slides]: https://example.com/a "Week two"',
    'handlers[i](event)',
    'Match [^a-z] here',
    'Override __init__ or __hash__ here',
    '\\\\server\\share',
    'C:\\data\\_old\\*.csv',
    '\\d+\\.\\d+',
    'Causes\n    debt\n\twar',
    '  one\n  two',
    'a==b and c==d',
    'a ==> b <== c',
    'x[[i]] and [[1, 2]]',
    'Use the <strong> or <sub> tag',
    '<!-- ask the tutor -->',
    '<!-- chart: bar -->',
  ])('keeps %j unchanged', (text) => {
    expect(getPlainText(convertText(text))).toBe(text);
  });

  it.each([
    ['Loss.[^2]\n\n[^2]: Ibid.\n[^3]: Smith (2019)', 'Loss.[2]\n[2] Ibid.\n[3] Smith (2019)'],
    ['A[^n]\n\n[^n]: https://example.com', 'A[n]\n[n] https://example.com'],
    ['[a][1]\n\n[1]: https://a.org\n[1]: https://b.org', 'a\n[1]: https://b.org'],
    ['[a](https://example.com "Title")', 'a (Title)'],
    ['[`map`](https://example.com)', 'map (https://example.com)'],
    ['[Slides](week2.pdf)', 'Slides (week2.pdf)'],
    ['H<sub>2</sub>O, Na<sup>+</sup>, e<sup>kt</sup>', 'H₂O, Na⁺, e^(kt)'],
    ['[[Week 2]], [[Week 3|tax]], ![[a.png]]', 'Week 2, tax (Week 3), [Picture: a.png]'],
    ['> [!warning]\n> Hot', 'Warning\nHot'],
    ['> [!tip]- Exam\n> Revise', 'Tip: Exam\nRevise'],
    ['4. [ ] Surplus\n7. [x] Tax', '4. Surplus\n7. Tax'],
    ['```python main.py\nx\n```', 'python main.py\nx'],
  ])('converts %j to %j', (text, expected) => {
    expect(getPlainText(convertText(text))).toBe(expected);
  });

  it.each([
    ['1. a\n4. b\n7. c', [1, 4, 7]],
    ['1932. a\n1932. b\n1964. c', [1932, 1932, 1964]],
    ['3. a\n2. b\n1. c', [3, 2, 1]],
    ['- a\n  1. b\n  4. c', [1, 4]],
    ['1. a\n1. b\n1. c', [1, 2, 3]],
  ])('numbers %j as %j', (text, expected) => {
    expect(getListNumbers(convertText(text))).toEqual(expected);
  });

  it.each([
    ['| P(A|B) | Bayes |', ['P(A|B)', 'Bayes']],
    ['| [[Week 2|tax]] | Read |', ['tax (Week 2)', 'Read']],
    ['| 1 | 2 | 3 |', ['1', '2 | 3']],
    ['1 | 2 | 3', ['1', '2 | 3']],
    ['| 1 | 2 | |', ['1', '2']],
  ])('keeps every cell of the row %j', (row, expected) => {
    const [quote] = convertText(`> | a | b |\n> |-|-|\n> ${row}`).content;

    expect(getTableRows(quote.content[0])[1]).toEqual(expected);
  });

  it('drops no word or number', () => {
    fc.assert(
      fc.property(createSourceArbitrary(), (source) => {
        const body = convertText(source);

        const output = `${JSON.stringify(body)} ${getListNumbers(body)}`.normalize('NFKC');
        const terms = source.match(/é?\d{4}/g) ?? [];
        expect(terms.filter((term) => !output.includes(term))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});

/** Generates markup in which each "W" becomes a unique word and each "N" a unique number. */
function createSourceArbitrary() {
  const prefix = fc.constantFrom(
    ...[
      '',
      '',
      '\n',
      '# ',
      '> ',
      '- ',
      '  ',
      '    ',
      '\t',
      'N. ',
      'N) ',
      '- [x] ',
      'N. [ ] ',
      '• ',
    ],
    ...['[^N]: ', '[W]: ', '> [!W] ', '| W | W |\n|-|-|\n', '| ', '``` W ', '$$\n', '---\n'],
  );
  const fragment = fc.constantFrom(
    ...['W', 'W', ' N ', ' ', ' | ', '**W**', '__W__', '==W==', '`W`', '$W$', '"W"', '(W)', '[W]'],
    ...['[^N]', '[[W|W]]', '[W](W)', '[W](https://a.org/W "W")', '![W](a.png "W")', '<!-- W -->'],
    ...[' https://a.org/W ', '<sub>N</sub>', '<sup>W</sup>', '<W>', ...'\\|*_`$[]()<>\t'],
  );
  const line = fc.tuple(prefix, fc.string({ unit: fragment, maxLength: 5 }));
  return fc.array(line, { minLength: 1, maxLength: 8 }).map((lines) => {
    let number = 1000;
    const template = lines.map((parts) => parts.join('')).join('\n');
    return template.replace(/[WN]/g, (slot) => `${slot === 'W' ? 'é' : ''}${(number += 1)}`);
  });
}

it('highlights text between equals signs', () => {
  expect(parseBlock('==P = MC==').content).toEqual([
    buildText('P = MC', { type: 'highlight', attrs: { color: 'yellow' } }),
  ]);
});

it('keeps the unescaped equals signs of a serialized note', () => {
  expect(getPlainText(parseMarkdown('==a==', { isSerialized: true }))).toBe('==a==');
});

it('reads double underscores as bold in a text with other markup', () => {
  expect(parseBlock('# __key__ __init__').content).toEqual([
    buildText('key', 'bold'),
    buildText(' __init__'),
  ]);
});

it.each([
  'def area(r):\n    # radius\n    if r > 0:\n        return r\n\n    return 0',
  'int main() {\n  return *a * *b;\n}',
])('reads %j as a code block', (code) => {
  expect(parseMarkdown(`Example\n${code}\nEnd`).content[1]).toEqual(buildNode('codeBlock', [code]));
});

it('reads a formula that contains a blank line', () => {
  expect(parseBlock('$$\na\n\nb\n$$')).toEqual(buildMath('a\n\nb', 'blockMath'));
});

it('ends an unclosed formula at the next heading', () => {
  const blocks = parseMarkdown('$$\na\n\n## Next\n\n$$\nb\n$$').content;

  expect(blocks.map(({ type }) => type)).toEqual(['paragraph', 'heading', 'blockMath']);
});
