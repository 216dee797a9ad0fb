// Code holds only plain text, so ProseMirror would drop the formulas and link addresses in it.
import type { Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { NodeSelection, TextSelection, type Transaction } from '@tiptap/pm/state';

import { hasType } from '../document/documentQueries';

/** Returns the address of the link that ends with `node`, unless the text of `node` shows it. */
function getHiddenAddress(node: Node, nextNode: Node | null | undefined): string | null {
  const link = node.marks.find(({ type }) => type.name === 'link');
  if (!link || link.isInSet(nextNode?.marks ?? [])) return null;
  const isShown = ['', 'https://', 'mailto:'].some(
    (scheme) => `${scheme}${node.textContent}` === link.attrs.href,
  );
  return isShown ? null : link.attrs.href;
}

/** Writes the inline formulas and link addresses between `from` and `to` as text. */
function convertToSource(transaction: Transaction, from: number, to: number): void {
  const { doc, steps } = transaction;
  const firstStepIndex = steps.length;
  const mapPosition = (position: number): number =>
    transaction.mapping.slice(firstStepIndex).map(position);

  doc.nodesBetween(from, to, (node, position, parent, index) => {
    const endPosition = position + node.nodeSize;
    if (hasType(node, 'inlineMath')) {
      const source = doc.type.schema.text(`$${node.attrs.latex}$`);
      transaction.replaceWith(mapPosition(position), mapPosition(endPosition), source);
    }
    const address = getHiddenAddress(node, parent?.maybeChild(index + 1));
    if (address && endPosition <= to) {
      transaction.insert(mapPosition(endPosition), doc.type.schema.text(` (${address})`));
    }
  });
}

/** Converts each selected textblock whose parent accepts a code block. A table cell does not. */
export function convertToCodeBlocks(transaction: Transaction, language?: string): void {
  const { doc, selection } = transaction;
  const { type, attrs } = doc.type.schema.node('codeBlock', { language });
  const positions: number[] = [];
  doc.nodesBetween(selection.from, selection.to, (node, position, parent, index) => {
    const isProse = hasType(node, 'paragraph', 'heading');
    if (isProse && parent?.canReplaceWith(index, index + 1, type)) positions.push(position + 1);
  });
  // In reverse, so that a conversion does not shift the remaining positions.
  for (const position of positions.reverse()) {
    convertToSource(transaction, position, doc.resolve(position).end());
    transaction.setBlockType(position, position, type, attrs);
  }
}

export function setCodeBlock(editor: Editor): boolean {
  if (editor.isActive('codeBlock')) return false;
  return editor.commands.command(({ tr: transaction, commands }) => {
    convertToCodeBlocks(transaction);
    if (transaction.docChanged) return true;
    // A list item must start with a paragraph, so its text first leaves the list.
    commands.clearNodes();
    convertToCodeBlocks(transaction);
    return true;
  });
}

export function toggleCodeBlock(editor: Editor): boolean {
  return setCodeBlock(editor) || editor.commands.setParagraph();
}

export function toggleInlineCode(editor: Editor): boolean {
  return editor
    .chain()
    .command(({ tr: transaction }) => {
      const { mapping, selection } = transaction;
      if (selection instanceof NodeSelection && selection.node.isInline) {
        // A text selection goes on to cover the formula's source.
        transaction.setSelection(new TextSelection(selection.$from, selection.$to));
      }
      for (const { $from, $to } of selection.ranges) {
        convertToSource(transaction, mapping.map($from.pos), mapping.map($to.pos));
      }
      return true;
    })
    .toggleMark('code')
    .run();
}
