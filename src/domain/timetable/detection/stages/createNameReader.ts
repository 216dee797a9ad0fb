import { groupByKey } from '../../../collections';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  groupInSteps,
} from '../../../computation';
import { memoizeByKey } from '../../memoizeByKey';
import { addToSet, findMode } from '../../statistics';
import { LIST_END_PATTERN, LIST_SEPARATOR } from '../text/joinWordLists';
import type { ParsedText, Segment } from '../text/parseEventText';

/** Returns the names in a text, in order. Bracketed names are listed apart. */
type NameReader = (text: ParsedText) => { names: string[]; bracketedNames: string[] };

/** Two adjacent names that may be one. */
interface NamePair {
  head: string;
  joiner: string;
  tail: string;
}

/** The separators that also occur inside names: "Mind, Brain and Self", "Calculus (Honours)" */
const NAME_PUNCTUATION_PATTERN = /^ ?[-–—,:/(（：] ?$/;
/** "Input/Output" is one word, whatever its halves occur beside. */
const COMPOUND_JOINER = '/';
/** A feature of this share of the texts belongs to the exporter's layout. */
const LAYOUT_SHARE = 0.5;
/** Without a name that varies, this share of the texts must have an attached class type. */
const ATTACHED_TYPE_SHARE = 0.75;
const LOWER_CASE_PATTERN = /^\p{Ll}{2}/u;
/** The number of a course in a sequence: "(1)" in "高等数学(1)" */
const PART_NUMBER_PATTERN = /^[(（][1-9一二三四上下]$/;
/** A name that is paired with more names is a field of its own. */
const MAX_PARTNER_COUNT = 2;

/** Returns the pair that `segments[index]` forms with the segment before it. */
function findPair(segments: readonly Segment[], index: number): NamePair | null {
  const previous = segments[index - 1];
  const { stem, separator } = segments[index] ?? {};
  if (!stem || !separator || !previous?.name || previous.isBracketed) return null;
  const isJoinable =
    previous.text.endsWith(previous.stem) && NAME_PUNCTUATION_PATTERN.test(separator);
  return isJoinable ? { head: previous.stem, joiner: separator, tail: stem } : null;
}

function listPairs({ segments }: ParsedText): NamePair[] {
  return segments.map((_, index) => findPair(segments, index)).filter((pair) => pair !== null);
}

/** True for "Introduction to Logic, Sets and Functions" and "Mekanik, grundkurs". */
function isNameContinuation({ joiner, tail }: NamePair): boolean {
  return (
    joiner === LIST_SEPARATOR && (LIST_END_PATTERN.test(tail) || LOWER_CASE_PATTERN.test(tail))
  );
}

/**
 * Punctuation between two names in most texts separates fields, as in "Algebra - Sam Lee". Returns
 * how many times a text usually has each such separator.
 */
function* countFieldSeparators(texts: readonly ParsedText[]): Computation<Map<string, number>> {
  const groupPairsByJoiner = memoizeByKey((text: ParsedText) => [
    ...groupByKey(
      listPairs(text).filter((pair) => !isNameContinuation(pair)),
      ({ joiner }) => joiner,
    ).values(),
  ]);
  const pairGroups = yield* flatMapInSteps(texts, groupPairsByJoiner);
  const counts = new Map<string, number>();
  for (const [joiner, groups] of yield* groupInSteps(pairGroups, ([pair]) => pair.joiner)) {
    const [[firstPair]] = groups;
    const hasDistinctPairs = groups.some(
      ([{ head, tail }]) => head !== firstPair.head || tail !== firstPair.tail,
    );
    if (!hasDistinctPairs || groups.length <= LAYOUT_SHARE * texts.length) continue;
    counts.set(joiner, findMode(groups.map(({ length }) => length))?.value ?? 1);
  }
  return counts;
}

/** Returns a predicate for whether a name of a pair also occurs alone, or in many other pairs. */
function* createCompletenessPredicate(
  textGroups: readonly ParsedText[][],
): Computation<(pair: NamePair) => boolean> {
  const completeHeads = new Set<string>();
  const completeTails = new Set<string>();
  for (const texts of textGroups) {
    const tailsByHead = new Map<string, Set<string>>();
    const headsByTail = new Map<string, Set<string>>();
    for (const text of texts) {
      yield;
      for (const { head, tail } of listPairs(text)) {
        addToSet(tailsByHead, head, tail);
        addToSet(headsByTail, tail, head);
      }
      const [first, second] = text.segments.filter(({ name }) => name);
      if (!first || second) continue;
      completeHeads.add(first.stem);
      completeTails.add(first.stem);
    }
    for (const [head, { size }] of tailsByHead)
      if (size > MAX_PARTNER_COUNT) completeHeads.add(head);
    for (const [tail, { size }] of headsByTail)
      if (size > MAX_PARTNER_COUNT) completeTails.add(tail);
  }
  return ({ head, tail }) => completeHeads.has(head) || completeTails.has(tail);
}

/** Returns the stems that occur with different class types, or both with and without one. */
function* collectVaryingStems(textGroups: readonly ParsedText[][]): Computation<Set<string>> {
  const varyingStems = new Set<string>();
  for (const texts of textGroups) {
    const namesByStem = new Map<string, Set<string>>();
    for (const { segments } of texts) {
      yield;
      for (const { stem, name } of segments)
        addToSet(namesByStem, stem.toLowerCase(), name.toLowerCase());
    }
    for (const [stem, { size }] of namesByStem) if (size > 1) varyingStems.add(stem);
  }
  return varyingStems;
}

function hasAttachedClassType({ segments }: ParsedText): boolean {
  const typedSegments = segments.filter(({ classType }) => classType !== null);
  return typedSegments.length > 0 && typedSegments.every(({ name }) => name);
}

/**
 * Learns which punctuation and class types are parts of names. `textGroups` has one text per event,
 * grouped so that texts in different groups are known to belong to different modules.
 */
export function* createNameReader(
  textGroups: readonly (readonly ParsedText[])[],
): Computation<NameReader> {
  const texts = yield* filterInSteps(textGroups.flat(), ({ segments }) =>
    segments.some(({ name }) => name),
  );
  const distinctTextGroups = textGroups.map((group) => [...new Set(group)]);
  const fieldSeparatorCounts = yield* countFieldSeparators(texts);
  const hasCompleteName = yield* createCompletenessPredicate(distinctTextGroups);
  const varyingStems = yield* collectVaryingStems(distinctTextGroups);
  const typedTexts = yield* filterInSteps(texts, hasAttachedClassType);
  const minTypedShare = varyingStems.size > 0 ? LAYOUT_SHARE : ATTACHED_TYPE_SHARE;
  const attachesTypes = texts.length > 0 && typedTexts.length >= minTypedShare * texts.length;

  function isSingleModuleName(pair: NamePair, text: ParsedText): boolean {
    const usualCount = fieldSeparatorCounts.get(pair.joiner);
    if (usualCount === undefined) return pair.joiner === COMPOUND_JOINER || !hasCompleteName(pair);
    // A surplus separator is inside a name: "Basic Logic, Sets and Functions, Sam Lee".
    if (!isNameContinuation(pair) || hasCompleteName(pair)) return false;
    return listPairs(text).filter(({ joiner }) => joiner === pair.joiner).length > usualCount;
  }

  // "Writing Seminar" keeps its last word unless types are usually attached or "Writing" recurs.
  function getName({ name, stem, classType }: Segment, text: ParsedText): string {
    const isTypeAttached = classType !== null && attachesTypes && hasAttachedClassType(text);
    const usesStem = stem !== name && (isTypeAttached || varyingStems.has(stem.toLowerCase()));
    return usesStem ? stem.charAt(0).toUpperCase() + stem.slice(1) : name;
  }

  return memoizeByKey((text: ParsedText) => {
    const names: string[] = [];
    const bracketedNames: string[] = [];
    text.segments.forEach((segment, index) => {
      if (
        text.segments[index - 1]?.name &&
        PART_NUMBER_PATTERN.test(`${segment.separator}${segment.text}`)
      ) {
        names.push(`${names.pop() ?? ''} (${segment.text})`);
        return;
      }
      if (!segment.name) return;
      const name = getName(segment, text);
      const pair = findPair(text.segments, index);
      if (pair && isSingleModuleName(pair, text)) {
        names.push(
          `${names.pop() ?? ''}${segment.isBracketed ? ` (${name})` : pair.joiner + name}`,
        );
      } else {
        (segment.isBracketed ? bracketedNames : names).push(name);
      }
    });
    return { names, bracketedNames };
  });
}
