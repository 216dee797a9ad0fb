import { type Attributes, Node } from '@tiptap/core';

function createMathAttributes(): Attributes {
  return { latex: { default: '', parseHTML: ({ dataset }) => dataset.latex } };
}

// The HTML is the clipboard form. Its text is what other apps paste.

export const InlineMath = Node.create({
  name: 'inlineMath',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: createMathAttributes,
  parseHTML: () => [{ tag: 'span[data-latex]' }],
  renderHTML: ({ node }) => ['span', { 'data-latex': node.attrs.latex }, `$${node.attrs.latex}$`],
  renderText: ({ node }) => `$${node.attrs.latex}$`,
});

export const BlockMath = Node.create({
  name: 'blockMath',
  group: 'block',
  atom: true,
  addAttributes: createMathAttributes,
  parseHTML: () => [{ tag: 'div[data-latex]' }],
  renderHTML: ({ node }) => ['div', { 'data-latex': node.attrs.latex }, `$$${node.attrs.latex}$$`],
  renderText: ({ node }) => `$$${node.attrs.latex}$$`,
});
