import {
  buildHeading,
  buildListItem,
  buildMath,
  buildNode,
  buildParagraph,
  buildTaskItem,
  buildText,
} from '@test/support/documentBuilders';

import { parseMarkdown } from './parseMarkdown';
import { getPlainText, getTableRows } from '../documentText';

function parseBlocks(markdown) {
  return parseMarkdown(markdown).content;
}

function parseInline(markdown) {
  return parseBlocks(markdown)[0].content;
}

describe('blocks', () => {
  it('limits headings to level 3', () => {
    expect(parseBlocks('##### Detail')).toEqual([buildHeading('Detail', 3)]);
  });

  it('keeps a single line break', () => {
    expect(parseInline('one\ntwo')).toEqual([
      buildText('one'),
      { type: 'hardBreak' },
      buildText('two'),
    ]);
  });

  it.each(['- [ ] Read\n- [x] Write', '* [ ] Read\n* [X] Write', '☐ Read\n☑ Write'])(
    'reads the checkboxes in %j',
    (markdown) => {
      expect(parseBlocks(markdown)).toEqual([
        buildNode('taskList', [buildTaskItem('Read', false), buildTaskItem('Write', true)]),
      ]);
    },
  );

  it('keeps the numbers of a numbered checklist as text', () => {
    const [{ content }] = parseBlocks('1. [ ] Read\n2. [X] Write');

    expect(content.map((item) => [getPlainText(item), item.attrs.checked])).toEqual([
      ['1. Read', false],
      ['2. Write', true],
    ]);
  });

  it('splits a list that mixes checkboxes with bullets', () => {
    expect(parseBlocks('- a\n- [ ] b').map(({ type }) => type)).toEqual(['bulletList', 'taskList']);
  });

  it('starts every list item with a paragraph', () => {
    expect(parseBlocks('- ## Topic')[0].content[0].content).toEqual([
      buildParagraph(),
      buildHeading('Topic'),
    ]);
  });

  it('applies a chart comment to the table above it', () => {
    expect(parseBlocks('|a|b|\n|-|-|\n|1|2|\n<!-- chart: pie -->')).toMatchObject([
      { attrs: { chartType: 'pie' } },
    ]);
  });
});

describe('chat and note app flavours', () => {
  it.each([
    ['Windows line endings', '## A\r\n\r\n- b\r\n', '## A\n\n- b'],
    ['a byte order mark', '\ufeff## A', '## A'],
    [
      'a reply in a Markdown fence',
      '```markdown\n## A\n```js\nb\n```\n```\n',
      '## A\n```js\nb\n```',
    ],
    ['typographic bullets', '• a\n  ◦ b', '- a\n  - b'],
    ['tab-indented typographic bullets', 'A\n\t•\ta\n\t•\tb', 'A\n- a\n- b'],
    ['no-break spaces after markers', '##\u00a0A\n-\u00a0b', '## A\n- b'],
    [
      'two-space nesting under a number',
      '1. a\n  - b\n    - c\n2. d',
      '1. a\n   - b\n     - c\n2. d',
    ],
    ['front matter', '---\ntitle: A\n---\nb', '```yaml\ntitle: A\n```\nb'],
  ])('reads %s', (_name, markdown, standardMarkdown) => {
    expect(parseMarkdown(markdown)).toEqual(parseMarkdown(standardMarkdown));
  });

  it('nests a bullet under a numbered item', () => {
    const nestedList = buildNode('bulletList', [buildListItem('b')]);

    expect(parseBlocks('3. a\n  - b')).toEqual([
      buildNode('orderedList', [buildListItem('a', nestedList)], { start: 3 }),
    ]);
  });

  it('keeps the cells after maths that contains a pipe', () => {
    const [table] = parseBlocks('| Rule | Name |\n|-|-|\n| $P(A|B)$ | Bayes |');

    expect(getTableRows(table)[1]).toEqual(['P(A|B)', 'Bayes']);
  });

  it('leaves the content of a code block unchanged', () => {
    expect(getPlainText(parseMarkdown('```\n• a\n1. b\n  - c\n```'))).toBe('• a\n1. b\n  - c');
  });
});

describe('maths', () => {
  it.each([
    '$a_1 * b_2$',
    '\\( a_1 * b_2 \\)',
    '$$a_1 * b_2$$',
    '\\[a_1 * b_2\\]',
    '$ a_1 * b_2 $',
  ])('reads %s in a sentence', (source) => {
    expect(parseInline(`So ${source}.`)).toEqual([
      buildText('So '),
      buildMath('a_1 * b_2'),
      buildText('.'),
    ]);
  });

  it.each(['$$\na\n- b\n$$', '\\[\na\n- b\n\\]', '```math\na\n- b\n```'])(
    'reads %j as a block',
    (source) => {
      expect(parseBlocks(`So:\n${source}`)).toEqual([
        buildParagraph('So:'),
        buildMath('a\n- b', 'blockMath'),
      ]);
    },
  );

  it('reads a block inside a list item', () => {
    expect(parseBlocks('1. So:\n   \\[\n   x^2\n   \\]')[0].content).toEqual([
      buildListItem('So:', buildMath('x^2', 'blockMath')),
    ]);
  });

  it.each([
    'Costs $5 and $10',
    '$5-$10',
    '5$-10$',
    'US$5 or A$ 8',
    '$5 (in $)',
    '$ 5 and $ 10',
    '$HOME/$USER',
    'df$age+df$height',
    '$$ unclosed',
    '2*3*4',
    '2*π*r',
    'r²*h*ρ',
    '5%*2*.5',
    '2*-3*4',
    '(a+b)*c*d',
    'x**2 + y**2',
  ])('keeps %j as text', (text) => {
    expect(parseInline(text)).toEqual([buildText(text)]);
  });

  it('keeps escaped citation brackets as text', () => {
    expect(parseInline('See \\[12\\] and \\[Smith 2020\\]')).toEqual([
      buildText('See [12] and [Smith 2020]'),
    ]);
  });
});

describe('links and HTML', () => {
  const link = { type: 'link', attrs: { href: 'https://example.com/a.png' } };

  it('turns a remote image into a link', () => {
    expect(parseInline('![Graph](https://example.com/a.png)')).toEqual([buildText('Graph', link)]);
  });

  it('links a bare URL', () => {
    expect(parseInline('https://example.com/a.png')).toEqual([
      buildText('https://example.com/a.png', link),
    ]);
  });

  it('names a local image', () => {
    expect(parseInline('![Graph](a.png)')).toEqual([buildText('[Picture: Graph]')]);
  });

  it.each([
    '[a](javascript:alert(1))',
    '<script>alert(1)</script>',
    '<img src=x onerror=f()>',
    'List<String>',
    '</em>',
    'main.py',
  ])('keeps %j as text', (text) => {
    expect(parseInline(text)).toEqual([buildText(text)]);
  });
});

describe('limits', () => {
  it('accepts 500 KB', () => {
    expect(getPlainText(parseMarkdown('a'.repeat(512_000)))).toHaveLength(512_000);
  });

  it('counts UTF-8 bytes', () => {
    expect(() => parseMarkdown(`${'é'.repeat(256_000)}a`)).toThrow('exceeds 512000 bytes');
  });

  it.each(['> ', '- '])('accepts 50 levels of %j', (marker) => {
    expect(getPlainText(parseMarkdown(`${marker.repeat(50)}a`))).toBe('a');
  });

  it.each([
    ['> ', 51],
    ['- ', 51],
    ['> ', 100_000],
  ])('refuses %j at depth %d', (marker, depth) => {
    expect(() => parseMarkdown(`${marker.repeat(depth)}a`)).toThrow('at most 50');
  });
});
