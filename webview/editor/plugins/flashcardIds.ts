import type { Mark, Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { Mapping, ReplaceStep } from '@tiptap/pm/transform';

import { groupByKey } from '@/domain/collections';

import { hasBlockChange } from '../document/documentQueries';
import {
  createFlashcardId,
  findHighlightMark,
  type FlashcardRange,
  hasHighlightMark,
  listFlashcardRanges,
  setFlashcardId,
} from '../document/flashcardRanges';

/** Returns whether all that `step` inserts joins an adjacent highlight that has an id. */
function extendsHighlight({ from, slice }: ReplaceStep, doc: Node): boolean {
  const highlight = findHighlightMark(doc.resolve(from).nodeBefore?.marks ?? []);
  if (!highlight?.attrs.flashcardId) return false;
  return slice.content.content.every(({ marks }) => highlight.isInSet(marks));
}

/** Returns false for a keystroke that starts no highlight, so that typing scans no document. */
function canAddFlashcard(transaction: Transaction): boolean {
  const { steps, docs, before } = transaction;
  const startsHighlight = steps.some(
    (step, index) =>
      step instanceof ReplaceStep &&
      step.slice.content.content.some(hasHighlightMark) &&
      !extendsHighlight(step, docs[index] ?? before),
  );
  return startsHighlight || hasBlockChange(transaction);
}

/** Of several ranges with one id, the first that `edits` did not insert keeps it. */
function assignUniqueIds(transaction: Transaction, edits: readonly Transaction[]): void {
  const inverseMapping = new Mapping(edits.flatMap(({ mapping }) => mapping.maps)).invert();
  const isInserted = ({ from }: FlashcardRange): boolean => inverseMapping.mapResult(from).deleted;
  const rangesById = groupByKey(listFlashcardRanges(transaction.doc), (range) => range.flashcardId);

  for (const [id, ranges] of rangesById) {
    const original = ranges.find((range) => !isInserted(range)) ?? ranges[0];
    for (const range of ranges) {
      if (!id || range !== original) setFlashcardId(transaction, range, createFlashcardId());
      else if (range.hasMissingId) setFlashcardId(transaction, range, id);
    }
  }
}

/** Changing the mark after the first letter would interrupt the keyboard's composition. */
function assignStoredMarkId(transaction: Transaction, storedMarks: readonly Mark[]): void {
  const highlight = findHighlightMark(storedMarks);
  if (!highlight || highlight.attrs.flashcardId) return;
  const attributes = { ...highlight.attrs, flashcardId: createFlashcardId() };
  transaction.addStoredMark(highlight.type.create(attributes));
}

/** Keeps an id, unique in the note, on every highlight and two-sided flashcard. */
export function createFlashcardIdsPlugin(): Plugin {
  return new Plugin({
    appendTransaction: (transactions, _oldState, { storedMarks, tr: transaction }) => {
      if (transactions.some(canAddFlashcard)) assignUniqueIds(transaction, transactions);
      // Each step clears the stored marks.
      if (transaction.docChanged) transaction.setStoredMarks(storedMarks);
      if (storedMarks) assignStoredMarkId(transaction, storedMarks);
      return transaction.storedMarksSet ? transaction : null;
    },
  });
}
