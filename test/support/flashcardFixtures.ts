import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';

/** Numbers the highlights and two-sided flashcards from "id-0". */
export function parseWithFlashcardIds(markdown) {
  let idCount = 0;
  return mapFlashcardIds(parseMarkdown(markdown), () => `id-${idCount++}`);
}

/** Returns Markdown with one highlight in each of `count` sentences. */
export function buildClozeMarkdown(count) {
  return Array.from({ length: count }, (_, index) => `Fact ${index} is ==true==.`).join('\n\n');
}
