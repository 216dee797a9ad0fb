import type { ClassifiedEvent } from './classifyEvents';
import { type Computation, filterInSteps, flatMapInSteps } from '../../../computation';
import { getShare } from '../../statistics';
import { type CodeCandidate, findCodeCandidates } from '../text/findCodeCandidates';

/** Where a candidate was found, from the most to the least trusted. */
export const CODE_POSITIONS = ['label', 'titleStart', 'title', 'titleOtherShape', 'notes'] as const;
export type CodePosition = (typeof CODE_POSITIONS)[number];

/** One appearance of a code candidate in an event. */
export interface CodeMention {
  event: ClassifiedEvent;
  code: string;
  position: CodePosition;
  isAfterWord: boolean;
}

/** A shorter unconventional token at the start of a text may be a room, such as "B101". */
const MIN_LEADING_CODE_LENGTH = 5;
const MIN_LAYOUT_SHARE = 0.2;
/** A labeled code of no known shape: "ALG-B", "inf_2" */
const FREE_FORM_CODE_PATTERN = /^[\p{L}\d][\p{L}\d._-]{1,19}(?=$|[,;])/u;

export function parseCodeField(value: string): string[] {
  const code = findCodeCandidates(value)[0]?.code ?? FREE_FORM_CODE_PATTERN.exec(value)?.[0];
  return code ? [code] : [];
}

function isLeadingCode({ code, index, isNameLike }: CodeCandidate): boolean {
  return index === 0 && !isNameLike && code.length >= MIN_LEADING_CODE_LENGTH;
}

function getTitlePosition(candidate: CodeCandidate): CodePosition {
  if (isLeadingCode(candidate)) return 'titleStart';
  return candidate.isConventional ? 'title' : 'titleOtherShape';
}

/** A location may quote the code, as in "AB1234 online", so a title's only leading code is kept. */
function isRoomCode({ event, code, position }: CodeMention): boolean {
  const isOnlyLeadingCode = position === 'titleStart' && event.title.codeCandidates.length === 1;
  return position !== 'label' && !isOnlyLeadingCode && Boolean(event.location?.includes(code));
}

export function listCodeMentions(event: ClassifiedEvent, labeledCodes: string[]): CodeMention[] {
  const createMention = (
    { code, isAfterWord }: Pick<CodeCandidate, 'code' | 'isAfterWord'>,
    position: CodePosition,
  ): CodeMention => ({
    event,
    code,
    position,
    isAfterWord,
  });
  const noteCandidates = [...event.noteLines, event.categoryField, event.typeField]
    .flatMap(({ codeCandidates }) => codeCandidates.slice(0, 1))
    .filter((candidate) => candidate.isConventional || isLeadingCode(candidate));
  return [
    ...labeledCodes.map((code) => createMention({ code, isAfterWord: false }, 'label')),
    ...event.moduleField.codeCandidates.map((candidate) => createMention(candidate, 'label')),
    ...event.title.codeCandidates.map((candidate) =>
      createMention(candidate, getTitlePosition(candidate)),
    ),
    ...noteCandidates.map((candidate) => createMention(candidate, 'notes')),
  ].filter((mention) => !isRoomCode(mention));
}

/**
 * Flattens the mentions of each event. Unless codes usually follow a name, one that does is part of
 * the name if another has a field of its own: "Auditing to ISO 9001 - QM2010".
 */
export function* removeNameSuffixes(
  mentionsByEvent: readonly CodeMention[][],
): Computation<CodeMention[]> {
  const groups = yield* filterInSteps(mentionsByEvent, ({ length }) => length > 0);
  const startsAfterName = (mentions: CodeMention[]): boolean => mentions[0]?.isAfterWord === true;
  const codesFollowNames = getShare(groups, startsAfterName) >= MIN_LAYOUT_SHARE;
  const hasOwnField = ({ position, isAfterWord }: CodeMention): boolean =>
    (position === 'title' || position === 'titleStart') && !isAfterWord;
  return yield* flatMapInSteps(groups, (mentions) =>
    !codesFollowNames && startsAfterName(mentions) && mentions.some(hasOwnField)
      ? mentions.filter(({ isAfterWord }) => !isAfterWord)
      : mentions,
  );
}
