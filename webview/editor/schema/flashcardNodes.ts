import { type Attribute, Node } from '@tiptap/core';

/** The clipboard carries the id, so that a flashcard that is cut and pasted keeps its schedule. */
export const FLASHCARD_ID_ATTRIBUTE: Attribute = {
  parseHTML: ({ dataset }) => dataset.flashcardId,
};

export const Flashcard = Node.create({
  name: 'flashcard',
  group: 'block',
  content: 'flashcardSide flashcardSide',
  addAttributes: () => ({ flashcardId: FLASHCARD_ID_ATTRIBUTE }),
  parseHTML: () => [{ tag: 'div[data-type="flashcard"]' }],
  renderHTML: ({ node }) => [
    'div',
    { 'data-type': 'flashcard', 'data-flashcard-id': node.attrs.flashcardId },
    0,
  ],
});

export const FlashcardSide = Node.create({
  name: 'flashcardSide',
  content: '(paragraph | bulletList | orderedList | blockMath | image)+',
  parseHTML: () => [{ tag: 'div[data-type="flashcardSide"]' }],
  renderHTML: () => ['div', { 'data-type': 'flashcardSide' }, 0],
});
