export type AttributeValue = string | number | boolean | null;

/** In nesting order, outermost first. */
export const MARK_TYPES = [
  'link',
  'font',
  'highlight',
  'bold',
  'italic',
  'strike',
  'code',
] as const;
export type MarkType = (typeof MARK_TYPES)[number];

export interface DocumentMark {
  type: MarkType;
  /** link: `href`. highlight: `color` (a `HighlightColor`) and `flashcardId`. font: `fontId`. */
  attrs?: Record<string, AttributeValue>;
}

export const NODE_TYPES = [
  'doc',
  'text',
  'hardBreak',
  /** `prompt`: a template's question, shown as a placeholder while the paragraph is empty. */
  'paragraph',
  /** `level`: 1 to 3. `classStartsAt`: set on the heading of a `ClassDivider`. */
  'heading',
  'blockquote',
  /** `language` */
  'codeBlock',
  'horizontalRule',
  'bulletList',
  /** `start` */
  'orderedList',
  'listItem',
  'taskList',
  /** `checked`, and `todoId` when the checkbox is linked to a to-do. */
  'taskItem',
  /**
   * `chartType`: the chart shown under the table, or null. `chartColumns`: the role that the student
   * chose for each column, or null. `chartColumnsType`: the type in which they chose, if it has
   * changed since. `chartTotals`: "included" or null. The first row holds the headings.
   */
  'table',
  'tableRow',
  'tableHeader',
  'tableCell',
  /** A block. `assetId`, `alt`, and `width` and `height` in pixels. */
  'image',
  /** A PDF, as a block. `assetId`, `fileName`, `byteCount`. */
  'attachment',
  /** `latex` */
  'inlineMath',
  /** `latex` */
  'blockMath',
  /** `flashcardId`. It holds two sides: the question, then the answer. */
  'flashcard',
  'flashcardSide',
] as const;
export type NodeType = (typeof NODE_TYPES)[number];

/** A node in ProseMirror's JSON form. An absent attribute has its default value. */
export interface DocumentNode {
  type: NodeType;
  attrs?: Record<string, AttributeValue>;
  content?: DocumentNode[];
  marks?: DocumentMark[];
  text?: string;
}

export interface NoteDocument extends DocumentNode {
  type: 'doc';
  content: DocumentNode[];
}
