import type { Editor } from '@tiptap/core';
import type { Mark } from '@tiptap/pm/model';
import { type Selection, TextSelection, type Transaction } from '@tiptap/pm/state';

import { isAllowedLink } from '@/domain/document/links';

import { moveCaretAfterSelection, moveCaretToEmptyParagraph } from '../document/insertBlocks';

/** Returns true if `selection` is within one line of prose and has nothing but text. */
function isPlainTextSelection({ $from, $to }: Selection): boolean {
  const { parent, parentOffset } = $from;
  if (!parent.isTextblock || parent.type.spec.code || !$from.sameParent($to)) return false;
  return parent.cut(parentOffset, $to.parentOffset).children.every(({ isText }) => isText);
}

/** Links the selected text. Returns false if there is none that accepts a link, as in code. */
function markSelectedText(transaction: Transaction, link: Mark): boolean {
  const textRanges = transaction.selection.ranges.filter(
    ({ $from, $to }) => transaction.doc.textBetween($from.pos, $to.pos) !== '',
  );
  textRanges.forEach(({ $from, $to }) => transaction.addMark($from.pos, $to.pos, link));
  return textRanges.some(({ $from, $to }) =>
    transaction.doc.rangeHasMark($from.pos, $to.pos, link),
  );
}

function insertLinkText(transaction: Transaction, link: Mark, text: string): void {
  const { $from, from, to } = transaction.selection;
  const marks = link.addToSet($from.marks().filter(({ type }) => !type.spec.code));
  transaction.replaceWith(from, to, link.type.schema.text(text, marks));
  transaction.setSelection(TextSelection.create(transaction.doc, from + text.length));
}

/** `text` replaces selected plain text. Any other selected content stays, and the link follows it. */
export function setLink(editor: Editor, href: string, text: string | undefined): void {
  if (!isAllowedLink(href)) return;
  editor.commands.extendMarkRange('link');
  const { doc, schema, selection, tr: transaction } = editor.state;
  const link = schema.mark('link', { href });
  const newText = text === doc.textBetween(selection.from, selection.to) ? undefined : text;

  if (newText && isPlainTextSelection(selection)) {
    insertLinkText(transaction, link, newText);
  } else if (!newText && markSelectedText(transaction, link)) {
    moveCaretAfterSelection(transaction);
  } else {
    const { $to } = moveCaretAfterSelection(transaction).selection;
    if ($to.parent.type.spec.code) moveCaretToEmptyParagraph(transaction, $to.after());
    insertLinkText(transaction, link, newText || href);
  }
  editor.view.dispatch(transaction);
}
