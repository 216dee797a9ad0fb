import { WEEKDAY_SOURCE } from './datePatterns';
import { createRange, type TextRange } from './textRange';
import { capitalizeFirstLetter } from '../text/formatText';

/** Up to four words that name a module, unlike those in "next week’s seminar". */
const MODULE_NAME_SOURCE = `(?:(?!(?:week|month|term|${WEEKDAY_SOURCE})s?\\b)\\S+\\s+){0,4}?`;
/** "before every Contract Law seminar" or "for the next class", but not "for next lab report". */
const CLASS_PHRASE_PATTERN = new RegExp(
  `\\b(?:due\\s+)?(?:before|for|by|due)\\s+(?:the\\s+|my\\s+)?(next|every|each)\\s+${MODULE_NAME_SOURCE}(?:(lecture|seminar|tutorial|tute|lab|practical|prac|workshop|discussion|studio)|class|lesson)\\b(?!\\s+report)`,
  'i',
);

const FULL_TYPE_NAMES: Record<string, string> = { tute: 'tutorial', prac: 'practical' };

export interface ClassPhrase {
  isRepeating: boolean;
  /** Null matches every class. */
  classType: string | null;
  range: TextRange;
}

export function findClassPhrase(text: string): ClassPhrase | null {
  const match = CLASS_PHRASE_PATTERN.exec(text);
  if (!match) return null;
  const [phrase, determiner] = match;
  const typeName = match[2]?.toLowerCase();
  return {
    isRepeating: determiner?.toLowerCase() !== 'next',
    classType: typeName ? capitalizeFirstLetter(FULL_TYPE_NAMES[typeName] ?? typeName) : null,
    range: createRange(match.index, phrase),
  };
}
