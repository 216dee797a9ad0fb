import { createDocument, findNodes } from '../document/documentContent';
import { serializeMarkdown } from '../document/markdown/serializeMarkdown';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';

/** The editor adds default attributes to the JSON, so blocks are compared as Markdown. */
function serializeBlock(block: DocumentNode): string {
  return serializeMarkdown(createDocument([block]), { getAssetPath: (assetId) => assetId });
}

/** Returns true if `body` has a block equal to `block`, at any depth. */
export function hasBlock(body: NoteDocument, block: DocumentNode): boolean {
  return findNodes(body, ({ type }) => type === block.type)
    .map(serializeBlock)
    .includes(serializeBlock(block));
}

/** Returns `body` without the last consecutive occurrence of `blocks`, or null if there is none. */
export function removeBlocks(
  body: NoteDocument,
  blocks: readonly DocumentNode[],
): NoteDocument | null {
  const blockTexts = blocks.map(serializeBlock);
  const startIndex = body.content.findLastIndex((_, index) =>
    blockTexts.every((text, offset) => {
      const block = body.content[index + offset];
      return block !== undefined && serializeBlock(block) === text;
    }),
  );
  if (startIndex === -1) return null;
  return createDocument([
    ...body.content.slice(0, startIndex),
    ...body.content.slice(startIndex + blocks.length),
  ]);
}
