import { type Attribute, type Attributes, Extension, type Extensions } from '@tiptap/core';
import { OrderedList, TaskItem, TaskList } from '@tiptap/extension-list';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';

import { CHART_TYPES } from '@/domain/chart/chartType';
import { formatChosenRoles, parseChosenRoles } from '@/domain/chart/columnRole';
import { getListMarkerStyle } from '@/domain/document/html/listMarkerStyle';

import { Attachment, Image } from './assetNodes';
import { Flashcard, FlashcardSide } from './flashcardNodes';
import { Font, Highlight, NoteBold, NoteItalic, NoteLink } from './marks';
import { BlockMath, InlineMath } from './mathNodes';

/** An attribute that neither Enter nor the clipboard copies to another node. */
const UNCOPIED_ATTRIBUTE: Attribute = {
  keepOnSplit: false,
  rendered: false,
  parseHTML: () => null,
};

const NoteAttributes = Extension.create({
  name: 'noteAttributes',
  addGlobalAttributes: () => [
    { types: ['paragraph'], attributes: { prompt: UNCOPIED_ATTRIBUTE } },
    { types: ['heading'], attributes: { classStartsAt: UNCOPIED_ATTRIBUTE } },
    { types: ['taskItem'], attributes: { todoId: UNCOPIED_ATTRIBUTE } },
  ],
});

const NumberedList = OrderedList.extend({
  addAttributes: () => ({
    start: {
      default: 1,
      parseHTML: (element) => (element instanceof HTMLOListElement ? element.start : 1),
    },
  }),
  renderHTML: ({ node }) => {
    const start = Number(node.attrs.start);
    return ['ol', { start, style: getListMarkerStyle(start, node.childCount) }, 0];
  },
});

const ChartTable = Table.extend({
  addAttributes: () => ({
    chartType: {
      parseHTML: ({ dataset }) => CHART_TYPES.find((type) => type === dataset.chartType),
      renderHTML: ({ chartType }) => ({ 'data-chart-type': chartType }),
    },
    chartColumns: {
      parseHTML: ({ dataset }) => formatChosenRoles(parseChosenRoles(dataset.chartColumns ?? null)),
      renderHTML: ({ chartColumns }) => ({ 'data-chart-columns': chartColumns }),
    },
    chartColumnsType: {
      parseHTML: ({ dataset }) => CHART_TYPES.find((type) => type === dataset.chartColumnsType),
      renderHTML: ({ chartColumnsType }) => ({ 'data-chart-columns-type': chartColumnsType }),
    },
    chartTotals: {
      parseHTML: ({ dataset }) => (dataset.chartTotals === 'included' ? 'included' : null),
      renderHTML: ({ chartTotals }) => ({ 'data-chart-totals': chartTotals }),
    },
  }),
}).configure({ View: null });

/** Markdown and charts need a plain grid, so cells never merge. prosemirror-tables reads the spans. */
const CELL_CONFIG = {
  content: 'paragraph+',
  addAttributes: (): Attributes => ({
    colspan: { default: 1, parseHTML: () => 1 },
    rowspan: { default: 1, parseHTML: () => 1 },
  }),
};

/** The nodes and marks of `NoteDocument`, with their commands, shortcuts and input rules. */
export const SCHEMA_EXTENSIONS: Extensions = [
  // Later extensions handle keys first, and bold's Mod-B would shadow the quote's Mod-Shift-B.
  NoteBold,
  NoteItalic,
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    dropcursor: { color: 'var(--color-accent)', width: 2 },
    bold: false,
    italic: false,
    link: false,
    orderedList: false,
    underline: false,
    // It would change a note that is only being read.
    trailingNode: false,
  }),
  NoteAttributes,
  NoteLink,
  Highlight,
  Font,
  NumberedList,
  TaskList,
  TaskItem.extend({ addNodeView: () => null }).configure({ nested: true }),
  ChartTable,
  TableRow,
  TableCell.extend(CELL_CONFIG),
  TableHeader.extend(CELL_CONFIG),
  Image,
  Attachment,
  InlineMath,
  BlockMath,
  Flashcard,
  FlashcardSide,
];
