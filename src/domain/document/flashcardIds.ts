import { findHighlightRuns } from './highlightRuns';
import { getFlashcardId } from './nodeAttributes';
import type { DocumentNode } from './noteDocument';

/** Returns the id for the highlight or two-sided flashcard that holds `content`. */
type IdMapper = (currentId: string | null, content: DocumentNode[]) => string | null;

function setHighlightId(node: DocumentNode, flashcardId: string | null): DocumentNode {
  if (!node.marks) return node;
  const marks = node.marks.map((mark) =>
    mark.type === 'highlight' ? { ...mark, attrs: { ...mark.attrs, flashcardId } } : mark,
  );
  return { ...node, marks };
}

/** Returns a copy of `root` in which `getId` has set the id of each highlight and two-sided flashcard. */
export function mapFlashcardIds<Root extends DocumentNode>(root: Root, getId: IdMapper): Root {
  if (!root.content) return root;
  const content = root.content.map((child) => mapFlashcardIds(child, getId));
  if (root.type === 'flashcard') {
    return { ...root, attrs: { flashcardId: getId(getFlashcardId(root), content) }, content };
  }
  for (const { startIndex, endIndex, flashcardId } of findHighlightRuns(content)) {
    const nodes = content.slice(startIndex, endIndex);
    const id = getId(flashcardId, nodes);
    content.splice(startIndex, nodes.length, ...nodes.map((node) => setHighlightId(node, id)));
  }
  return { ...root, content };
}
