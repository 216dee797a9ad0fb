import fc from 'fast-check';

import { CHART_TYPES } from '@/domain/chart/chartType';
import { FONT_IDS, HIGHLIGHT_COLORS } from '@/theme/appearance';

import { buildDocument, buildMath, buildNode, buildText } from './documentBuilders';

/** Words, and the character sequences that mean something in Markdown. */
export const MARKDOWN_FRAGMENTS = [
  ...['word', 'é', '漢', '🙂', '5', '10', ' ', ' ', '    ', '\t', '\u00a0'],
  ...'*_~`$#>-+=|:!&<\\[]().,•☐',
  ...['**', '```', '---', '$$', '1. ', '2) ', '[x] ', '[a](b)', '[a]: b', '\\(', '\\]', '&amp;'],
  ...['<br>', '<em>', '</mark>', '<!-- chart: bar -->', 'https://example.com/a_b', 'a@b.co'],
  ...[
    ' :: ',
    '==',
    '__init__',
    '[^1]',
    '[^1]: ',
    '[[a]]',
    '[!tip]',
    '<sub>',
    '</sub>',
    '\\a\\b',
    '{',
  ],
];

const LATEX_SAMPLES = ['x', 'a_1 * b_2', '\\frac{1}{2}', 'P(A|B)', '\\|v\\|', '\\$5', 'a < b', '2'];
const HREF_SAMPLES = ['https://example.com/é_(b)?c=1&amp;d=|', 'mailto:a@example.com'];

function createTextArbitrary(fragments) {
  return fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 5 });
}

function createChildrenArbitrary(child) {
  return fc.array(child, { minLength: 1, maxLength: 3 });
}

const marks = fc
  .tuple(
    fc.constantFrom(...HREF_SAMPLES),
    fc.constantFrom(...FONT_IDS),
    fc.constantFrom(...HIGHLIGHT_COLORS),
  )
  .chain(([href, fontId, color]) =>
    fc.subarray([
      { type: 'link', attrs: { href } },
      { type: 'font', attrs: { fontId } },
      { type: 'highlight', attrs: { color } },
      'bold',
      'italic',
      'strike',
    ]),
  );

const textNode = fc
  .tuple(
    createTextArbitrary(MARKDOWN_FRAGMENTS),
    fc.oneof(fc.constantFrom([], [], [], ['code']), marks),
  )
  .map(([text, textMarks]) => buildText(text, ...textMarks));

/** Merges adjacent text with equal marks, as the editor does. */
function mergeTextNodes(nodes) {
  return nodes.reduce((merged, node) => {
    const previous = merged.at(-1);
    const isMergeable =
      previous?.text && node.text && JSON.stringify(previous.marks) === JSON.stringify(node.marks);
    return isMergeable
      ? [...merged.slice(0, -1), { ...node, text: previous.text + node.text }]
      : [...merged, node];
  }, []);
}

/** The writer omits whitespace at the end of a line. */
function hasTrailingWhitespace(nodes) {
  return nodes.some(
    ({ text = '' }, index) =>
      text !== text.trimEnd() && (nodes[index + 1]?.type ?? 'hardBreak') === 'hardBreak',
  );
}

const latex = fc.constantFrom(...LATEX_SAMPLES);
const inlineNodes = fc
  .array(
    fc.oneof(
      { arbitrary: textNode, weight: 6 },
      latex.map((source) => buildMath(source)),
      fc.constant({ type: 'hardBreak' }),
    ),
    { minLength: 1, maxLength: 5 },
  )
  .map(mergeTextNodes)
  .filter((nodes) => !hasTrailingWhitespace(nodes));

const paragraph = inlineNodes.map((nodes) => buildNode('paragraph', nodes));

const heading = fc
  .tuple(inlineNodes, fc.integer({ min: 1, max: 3 }))
  .map(([nodes, level]) => buildNode('heading', nodes, { level }));

const codeBlock = createTextArbitrary([...MARKDOWN_FRAGMENTS, '\nline', '\n\n• line']).map((code) =>
  buildNode('codeBlock', [`code${code}`], { language: 'c++' }),
);

const table = fc
  .tuple(
    createChildrenArbitrary(fc.tuple(paragraph, paragraph)),
    fc.constantFrom(undefined, ...CHART_TYPES),
    fc.constantFrom(
      {},
      { chartColumns: 'value label' },
      { chartColumns: 'group auto', chartColumnsType: 'scatter' },
      { chartTotals: 'included' },
    ),
  )
  .map(([rows, chartType, columnAttributes]) => {
    const rowNodes = rows.map((cells, rowIndex) => {
      const cellType = rowIndex === 0 ? 'tableHeader' : 'tableCell';
      return buildNode(
        'tableRow',
        cells.map((cell) => buildNode(cellType, [cell])),
      );
    });
    return buildNode('table', rowNodes, chartType && { chartType, ...columnAttributes });
  });

const blockMath = fc
  .constantFrom(...LATEX_SAMPLES, 'a\n- b\n=\nc', 'a\n\nb')
  .map((source) => buildMath(source, 'blockMath'));

const leafBlock = fc.oneof(
  paragraph,
  heading,
  codeBlock,
  table,
  blockMath,
  fc.constant({ type: 'horizontalRule' }),
);

function createBlockArbitrary(depth) {
  if (depth === 0) return leafBlock;
  const child = createBlockArbitrary(depth - 1);
  const itemContent = fc
    .tuple(paragraph, fc.array(child, { maxLength: 2 }))
    .map((blocks) => blocks.flat());
  const listItems = createChildrenArbitrary(
    itemContent.map((blocks) => buildNode('listItem', blocks)),
  );
  const taskItem = fc
    .tuple(itemContent, fc.boolean())
    .map(([blocks, checked]) => buildNode('taskItem', blocks, { checked }));
  return fc.oneof(
    { arbitrary: leafBlock, weight: 6 },
    createChildrenArbitrary(child).map((blocks) => buildNode('blockquote', blocks)),
    listItems.map((items) => buildNode('bulletList', items)),
    fc
      .tuple(listItems, fc.nat(12))
      .map(([items, start]) => buildNode('orderedList', items, { start })),
    createChildrenArbitrary(taskItem).map((items) => buildNode('taskList', items)),
  );
}

/** Generates the documents that our Markdown represents exactly. */
export const documentArbitrary = createChildrenArbitrary(createBlockArbitrary(2)).map((blocks) =>
  buildDocument(...blocks),
);
