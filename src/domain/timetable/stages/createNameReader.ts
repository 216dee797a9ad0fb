import { groupByKey } from '../../collections';
import { memoizeByKey } from '../memoizeByKey';
import { collectSets, getShare } from '../statistics';
import type { ParsedText, Segment } from '../text/parseText';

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
  return segments.flatMap((_, index) => findPair(segments, index) ?? []);
}

/** Punctuation between two names in most texts separates fields, as in "Algebra - Sam Lee". */
function findFieldSeparators(texts: readonly ParsedText[]): Set<string> {
  const listFirstPairs = memoizeByKey((text: ParsedText) =>
    [...groupByKey(listPairs(text), ({ joiner }) => joiner).values()].map(([pair]) => pair),
  );
  const fieldSeparators = [...groupByKey(texts.flatMap(listFirstPairs), ({ joiner }) => joiner)]
    .filter(([, pairs]) => pairs.length > LAYOUT_SHARE * texts.length)
    .filter(([, pairs]) =>
      pairs.some(({ head, tail }) => head !== pairs[0].head || tail !== pairs[0].tail),
    );
  return new Set(fieldSeparators.map(([joiner]) => joiner));
}

/** Returns the names that are complete: those that occur alone or beside many different names. */
function listCompleteNames(texts: readonly ParsedText[]): string[] {
  const partners = collectSets(
    texts.flatMap(listPairs).flatMap(({ head, tail }): [string, string][] => [
      [head, tail],
      [tail, head],
    ]),
  );
  const soleNames = texts
    .map(({ segments }) => segments.filter(({ name }) => name))
    .flatMap((segments) => (segments.length === 1 ? segments.map(({ stem }) => stem) : []));
  return [
    ...soleNames,
    ...[...partners].flatMap(([name, { size }]) => (size > MAX_PARTNER_COUNT ? name : [])),
  ];
}

/** Returns the stems that occur with different class types, or both with and without one. */
function listVaryingStems(texts: readonly ParsedText[]): string[] {
  const namesByStem = collectSets(
    texts
      .flatMap(({ segments }) => segments)
      .map(({ stem, name }): [string, string] => [stem.toLowerCase(), name.toLowerCase()]),
  );
  return [...namesByStem].flatMap(([stem, { size }]) => (size > 1 ? stem : []));
}

function hasAttachedType({ segments }: ParsedText): boolean {
  const typedSegments = segments.filter(({ classType }) => classType !== null);
  return typedSegments.length > 0 && typedSegments.every(({ name }) => name);
}

/**
 * Learns which punctuation and class types are parts of names. `textGroups` has one text per event,
 * grouped so that texts in different groups are known to belong to different modules.
 */
export function createNameReader(textGroups: readonly (readonly ParsedText[])[]): NameReader {
  const texts = textGroups.flat().filter(({ segments }) => segments.some(({ name }) => name));
  const distinctTextGroups = textGroups.map((group) => [...new Set(group)]);
  const fieldSeparators = findFieldSeparators(texts);
  const completeNames = new Set(distinctTextGroups.flatMap(listCompleteNames));
  const varyingStems = new Set(distinctTextGroups.flatMap(listVaryingStems));
  const attachesTypes = getShare(texts, hasAttachedType) >= LAYOUT_SHARE;

  const isOneName = ({ head, joiner, tail }: NamePair): boolean =>
    !fieldSeparators.has(joiner) &&
    (joiner === COMPOUND_JOINER || !(completeNames.has(head) || completeNames.has(tail)));

  // "Writing Seminar" keeps its last word unless types are usually attached or "Writing" recurs.
  function getName({ name, stem, classType }: Segment, text: ParsedText): string {
    const isTypeAttached = classType !== null && attachesTypes && hasAttachedType(text);
    const usesStem = stem !== name && (isTypeAttached || varyingStems.has(stem.toLowerCase()));
    return usesStem ? stem.charAt(0).toUpperCase() + stem.slice(1) : name;
  }

  return memoizeByKey((text: ParsedText) => {
    const names: string[] = [];
    const bracketedNames: string[] = [];
    text.segments.forEach((segment, index) => {
      if (!segment.name) return;
      const name = getName(segment, text);
      const pair = findPair(text.segments, index);
      if (pair && isOneName(pair)) {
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
