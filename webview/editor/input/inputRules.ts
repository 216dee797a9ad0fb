import { InputRule } from '@tiptap/core';

import { convertToCodeBlocks } from '../commands/codeCommands';
import { hasType } from '../document/documentQueries';
import { moveCaretToParagraph } from '../document/insertBlocks';
import { replaceWithMath, requestMathEdit } from '../plugins/mathEditing';

/** Each pattern captures the LaTeX, and optionally a character typed after the formula. */
const INLINE_MATH_PATTERNS = [
  // "$x^2$"
  /(?<![^\s([])\$([^\s\d$](?:[^$]*[^\s$\\])?)\$$/,
  // "$2x$ ". It waits for the next character, because "$5-$" may go on to be "$5-$10".
  /(?<![^\s([])\$(\d(?:[^$]*[^\s$\\])?)\$([ .,;:!?)])$/,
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

const inlineMathRules = INLINE_MATH_PATTERNS.map(
  (find) =>
    new InputRule({
      find,
      handler: ({ state: { schema, tr: transaction }, range, match: [, latex = '', suffix] }) => {
        const endPosition = suffix ? range.to - suffix.length : range.to;
        const math = schema.node('inlineMath', { latex: latex.trim() });
        transaction.replaceWith(range.from, endPosition, math);
      },
    }),
);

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
  codeFenceRule,
  bulletCheckboxRule,
];
