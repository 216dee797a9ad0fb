import type { DocumentNode } from '../document/noteDocument';

export interface NoteTemplate {
  name: string;
  sections: readonly (readonly [heading: string, prompt: string])[];
}

/** Returns a heading for each section, above an empty paragraph whose placeholder is the prompt. */
export function createTemplateNodes({ sections }: NoteTemplate): DocumentNode[] {
  return sections.flatMap(([heading, prompt]): DocumentNode[] => [
    { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: heading }] },
    { type: 'paragraph', attrs: { prompt } },
  ]);
}
