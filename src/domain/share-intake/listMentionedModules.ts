import { formatSharePreview, type PendingShare } from './pendingShare';
import type { Module } from '../modules/module';
import { foldText } from '../text/normalizeText';

/** "econ", "201" and "week" in "econ201_week" */
const TOKEN_PATTERN = /\p{L}+|\d+/gu;

/** Each token is between spaces, so that "ECON 201" matches "econ201" and not "ECON2010". */
function joinTokens(text: string): string {
  const tokens = foldText(text).replaceAll('%20', ' ').match(TOKEN_PATTERN) ?? [];
  return ` ${tokens.join(' ')} `;
}

/** Returns the modules whose code is in a file name of `share`, or at the start of a text or link. */
export function listMentionedModules(modules: readonly Module[], share: PendingShare): Module[] {
  const shareText = joinTokens(formatSharePreview(share));
  return modules.filter(({ code }) => code && shareText.includes(joinTokens(code)));
}
