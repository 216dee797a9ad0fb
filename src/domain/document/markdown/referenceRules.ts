// markdown-it-footnote is not used: it renumbers footnotes and drops those that nothing cites.

import type { StateCore, Token } from 'markdown-it';

import { createTextRule } from './inlineRules';

/** The "[^2]:" that starts a footnote. */
const FOOTNOTE_DEFINITION_PATTERN = /^[ >]*\[\^([^\s[\]]{1,80})\]:/gm;
/** "[^2]", with the colon if it starts a line. */
const FOOTNOTE_LABEL_PATTERN = /^\[\^([^\s[\]]{1,80})\]:|\[\^([^\s[\]]{1,80})\]/my;

/** A core rule that sets `env.footnoteLabels` for `tokenizeFootnoteLabel`. */
export function collectFootnoteLabels({ src, env }: StateCore): void {
  const matches = [...src.matchAll(FOOTNOTE_DEFINITION_PATTERN)];
  env.footnoteLabels = new Set(matches.map(([, label]) => label));
}

/** Reads "[^2]" as "[2]". With no definition it may be a regular expression, such as "[^a-z]". */
export const tokenizeFootnoteLabel = createTextRule(FOOTNOTE_LABEL_PATTERN, (match, { env }) => {
  const label = match[1] ?? match[2];
  return env.footnoteLabels instanceof Set && env.footnoteLabels.has(label) ? `[${label}]` : null;
});

function tokenizeDefinition(state: StateCore, source: string): Token[] {
  const inlineToken = new state.Token('inline', '', 0);
  inlineToken.children = [];
  // With references, the definition's own label would be read as a link.
  const env = { ...state.env, references: undefined };
  state.md.inline.parse(source, state.md, env, inlineToken.children);
  return [
    new state.Token('paragraph_open', 'p', 1),
    inlineToken,
    new state.Token('paragraph_close', 'p', -1),
  ];
}

/** A core rule that makes a paragraph of each "[label]: url", unless a link holds all its content. */
export function restoreDefinitions(state: StateCore): void {
  const { references } = state.env;
  if (!references) return;
  const lines = state.src.split('\n');
  const inlineTokens = state.tokens.flatMap(({ children }) => children ?? []);
  const citedLabels = new Set(inlineTokens.map(({ meta }) => meta?.label));

  state.tokens = state.tokens.flatMap((token) => {
    if (token.type !== 'reference_definition' || !token.map) return token;
    const label = String(token.meta?.label);
    // Links use only the first definition of a label.
    const isCited = citedLabels.delete(label);
    const { href = '', title } = references[label] ?? {};
    if (isCited && !title && !href.startsWith('#')) return [];
    const source = lines.slice(...token.map).join('\n');
    return tokenizeDefinition(state, source.slice(source.indexOf('[')).trimEnd());
  });
}
