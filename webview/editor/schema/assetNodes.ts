import { type Attribute, Node } from '@tiptap/core';

// The HTML in this file is the clipboard form. The nodes in the page are drawn by ../views.

function createStringAttribute(name: string): Attribute {
  return { parseHTML: (element) => element.getAttribute(name) };
}

function createNumberAttribute(name: string): Attribute {
  return { parseHTML: (element) => Number(element.getAttribute(name)) || null };
}

export const Image = Node.create({
  name: 'image',
  group: 'block',
  atom: true,
  addAttributes: () => ({
    assetId: createStringAttribute('assetId'),
    alt: createStringAttribute('alt'),
    width: createNumberAttribute('width'),
    height: createNumberAttribute('height'),
  }),
  parseHTML: () => [{ tag: 'figure[data-type="image"][assetId]' }],
  renderHTML: ({ HTMLAttributes }) => ['figure', { ...HTMLAttributes, 'data-type': 'image' }],
});

export const Attachment = Node.create({
  name: 'attachment',
  group: 'block',
  atom: true,
  addAttributes: () => ({
    assetId: createStringAttribute('assetId'),
    fileName: createStringAttribute('fileName'),
    byteCount: createNumberAttribute('byteCount'),
  }),
  parseHTML: () => [{ tag: 'figure[data-type="attachment"][assetId]' }],
  renderHTML: ({ HTMLAttributes }) => ['figure', { ...HTMLAttributes, 'data-type': 'attachment' }],
});
