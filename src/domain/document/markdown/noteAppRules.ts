// markdown-it rules for the wiki links and callouts of Obsidian, Bear and GitHub.

import type { StateCore } from 'markdown-it';

import { createTextRule } from './inlineRules';
import { formatImageLabel, isImagePath } from './linkDestinations';

/** "[[Week 2]]", "[[Week 2|alias]]" or "![[graph.png]]", but not "x[[i]]" or "[[ -f a ]]". */
const WIKI_LINK_PATTERN =
  /!?(?<![A-Za-z\d)\]])\[\[(?![\s"'])([^[\]|\n]{1,200})(?:\|([^[\]\n]{1,200}))?\]\](?!\()/y;
/** The content of a nested array, such as "[[1, 2]]". */
const NUMBER_LIST_PATTERN = /^[\d\s,.]+$/;
/** The "[!warning]" or "[!tip]-" that starts a quote. The second group is set if a title follows. */
const CALLOUT_PATTERN = /^\[!([A-Za-z][\w-]*)\][+-]?( +(?=\S))?/;

export const tokenizeWikiLink = createTextRule(WIKI_LINK_PATTERN, ([, target = '', alias]) => {
  if (NUMBER_LIST_PATTERN.test(target)) return null;
  const label = alias ? `${alias} (${target})` : target;
  return isImagePath(target) ? formatImageLabel(label) : label;
});

/** A core rule that replaces each callout's marker with its type in bold. */
export function labelCallouts({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    if (token.type !== 'inline' || tokens[index - 2]?.type !== 'blockquote_open') return;
    token.content = token.content.replace(CALLOUT_PATTERN, (_, type: string, space?: string) => {
      const label = type.charAt(0).toUpperCase() + type.slice(1);
      return space ? `<strong>${label}:</strong> ` : `<strong>${label}</strong>`;
    });
  });
}
