import { InputRule } from '@tiptap/core';
import type { Command } from '@tiptap/pm/state';

import { convertDelimitedMark, getTextBeforeCaret } from './delimitedMarks';
import { convertToCodeBlocks } from '../commands/codeCommands';
import { hasType } from '../document/documentQueries';
import { moveCaretToParagraph } from '../document/insertBlocks';
import { replaceWithMath, requestMathEdit } from '../plugins/mathEditing';

/** The "$2x$" of "y=$2x$", but nothing in "US$5-$" or "df$a+df$". It captures the LaTeX. */
const DOLLAR_MATH_SOURCE = /(?<![\p{L}\d$\\)\]])\$([^\s$](?:[^$]*[^\s$\\])?)\$/u.source;
const PENDING_MATH_PATTERN = new RegExp(`${DOLLAR_MATH_SOURCE}$`, 'u');

/** Each pattern captures the LaTeX, and optionally a character typed after the formula. */
const INLINE_MATH_PATTERNS = [
  // "$x^2$", unless it starts with a digit or ends with an operator
  new RegExp(`(?!\\$\\d)${DOLLAR_MATH_SOURCE}(?<![-+*/:=,]\\$)$`, 'u'),
  // "$2x$ ". Those wait for the next character, which may make them "$5-$10" or "$HOME/$USER".
  new RegExp(`${DOLLAR_MATH_SOURCE}([^\\p{L}\\d\\n{$])$`, 'u'),
  // "\(x^2\)"
  /\\\((.+)\\\)$/,
];
/** A line that is "$$x^2$$" or "\[x^2\]". */
const BLOCK_MATH_PATTERN = /^(?:\$\$([^$]+)\$\$|\\\[(.+)\\\])$/;
/** "$$" at the start of a line, then a space or Enter. */
const EMPTY_BLOCK_MATH_PATTERN = /^\$\$\s$/;
/** "```" or "~~~python" at the start of a line, then a space or Enter. */
const CODE_FENCE_PATTERN = /^(?:```|~~~)([a-z]+)?\s$/;
/** The "[ ] " or "[x] " of "- [ ] ". */
const CHECKBOX_PATTERN = /^\[([ xX]?)\] $/;
/** The last "*" of "**bold**". */
const MARK_DELIMITER_PATTERN = /[*_=~]$/;

const inlineMathRules = INLINE_MATH_PATTERNS.map(
  (find) =>
    new InputRule({
      find,
      handler: ({ state: { schema, tr: transaction }, range, match: [, latex = '', suffix] }) => {
        const endPosition = suffix ? range.to - suffix.length : range.to;
        const math = schema.node('inlineMath', { latex: latex.trim() });
        transaction.replaceWith(range.from, endPosition, math);
        convertDelimitedMark(transaction);
      },
    }),
);

/** Converts a formula that waits for its next character. The key then has its usual effect. */
export const convertPendingMath: Command = ({ schema, selection, tr: transaction }, dispatch) => {
  const { parent, pos } = selection.$from;
  if (!selection.empty || !parent.isTextblock || parent.type.spec.code) return false;
  const [source, latex] = PENDING_MATH_PATTERN.exec(getTextBeforeCaret(transaction)) ?? [];
  if (source)
    dispatch?.(
      transaction.replaceWith(pos - source.length, pos, schema.node('inlineMath', { latex })),
    );
  return false;
};

const delimitedMarkRule = new InputRule({
  find: MARK_DELIMITER_PATTERN,
  handler: ({ state }) => convertDelimitedMark(state.tr),
});

const blockMathRule = new InputRule({
  find: BLOCK_MATH_PATTERN,
  handler: ({ state: { tr: transaction }, range, match }) => {
    const latex = (match[1] ?? match[2] ?? '').trim();
    const position = replaceWithMath(transaction, range, { latex, isBlock: true });
    if (transaction.doc.nodeAt(position)?.isBlock) moveCaretToParagraph(transaction, position + 1);
  },
});

const emptyBlockMathRule = new InputRule({
  find: EMPTY_BLOCK_MATH_PATTERN,
  handler: ({ state: { tr: transaction }, range }) => {
    requestMathEdit(transaction, replaceWithMath(transaction, range, { latex: '', isBlock: true }));
  },
});

/** Runs before Tiptap's rule for the same pattern, which drops the line's formulas. */
const codeFenceRule = new InputRule({
  find: CODE_FENCE_PATTERN,
  handler: ({ state: { schema, selection, tr: transaction }, range, match: [, language] }) => {
    const { $from } = selection;
    const { type } = schema.node('codeBlock');
    if (!$from.node(-1).canReplaceWith($from.index(-1), $from.indexAfter(-1), type)) return;
    convertToCodeBlocks(transaction.delete(range.from, range.to), language);
  },
});

/** "- " has already become a bullet by the time the student types the brackets. */
const bulletCheckboxRule = new InputRule({
  find: CHECKBOX_PATTERN,
  handler: ({ state, range, match: [, checkmark = ''], chain }) => {
    if (!hasType(state.selection.$from.node(-1), 'listItem')) return;
    chain()
      .deleteRange(range)
      .toggleTaskList()
      .updateAttributes('taskItem', { checked: checkmark.toLowerCase() === 'x' })
      .run();
  },
});

/** Markdown shortcuts in addition to those of the schema's extensions. */
export const INPUT_RULES = [
  blockMathRule,
  emptyBlockMathRule,
  ...inlineMathRules,
  delimitedMarkRule,
  codeFenceRule,
  bulletCheckboxRule,
];
