import type { StateInline } from 'markdown-it';

import { matchAt } from './inlineRules';

export const SEPARATOR_TOKEN_TYPE = 'flashcard_separator';

/** The "::" of "question :: answer", but not of "std::vector". */
const SEPARATOR_PATTERN = /::(?<=\S[^\S\n]+::)(?=[^\S\n]+\S)/y;

export function tokenizeFlashcardSeparator(state: StateInline, isSilent: boolean): boolean {
  const match = state.linkLevel === 0 && matchAt(SEPARATOR_PATTERN, state);
  if (!match) return false;
  if (!isSilent) state.push(SEPARATOR_TOKEN_TYPE, '', 0).content = match[0];
  state.pos += match[0].length;
  return true;
}
