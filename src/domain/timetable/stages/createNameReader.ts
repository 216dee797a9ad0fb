import { groupByKey } from '../../collections';
import { memoizeByKey } from '../memoizeByKey';
import { collectSets, getShare } from '../statistics';
import type { ParsedText, Segment } from '../text/parseText';

/** Returns the names in a text, in order. Bracketed names are listed apart. */
export type NameReader = (text: ParsedText) => { names: string[]; bracketedNames: string[] };

/** The separators that also occur inside names: "Mind, Brain and Self", "Calculus (Honours)" */
const NAME_PUNCTUATION_PATTERN = /^ ?[-–—,:/(（：] ?$/;
/** A habit of this share of the texts belongs to the exporter's layout. */
const LAYOUT_SHARE = 0.5;

/** Returns the punctuation that may join `segments[index]` to the name before it. */
function findJoiner(segments: readonly Segment[], index: number): string | null {
  const previous = segments[index - 1];
  const { name, separator } = segments[index] ?? {};
  if (!name || !separator || !previous?.name || previous.isBracketed) return null;
  return previous.text.endsWith(previous.stem) && NAME_PUNCTUATION_PATTERN.test(separator)
    ? separator
    : null;
}

/** Punctuation between two names in most texts separates fields, as in "Algebra - Sam Lee". */
function findFieldSeparators(texts: readonly ParsedText[]): Set<string> {
  const listUses = memoizeByKey(({ segments }: ParsedText) => {
    const joiners = new Set(segments.flatMap((_, index) => findJoiner(segments, index) ?? []));
    return [...joiners].map((joiner) => ({
      joiner,
      names: segments.map(({ stem }) => stem).join(''),
    }));
  });
  const usesByJoiner = groupByKey(texts.flatMap(listUses), ({ joiner }) => joiner);
  const fieldSeparators = [...usesByJoiner].filter(
    ([, uses]) =>
      uses.length > LAYOUT_SHARE * texts.length &&
      uses.some(({ names }) => names !== uses[0].names),
  );
  return new Set(fieldSeparators.map(([joiner]) => joiner));
}

function hasSeparateType({ segments }: ParsedText): boolean {
  return segments.some(({ name, classType }) => !name && classType !== null);
}

function hasAttachedType(text: ParsedText): boolean {
  return !hasSeparateType(text) && text.segments.some(({ classType }) => classType !== null);
}

/** Learns from `allTexts`, one per event, which punctuation and class types are parts of names. */
export function createNameReader(allTexts: readonly ParsedText[]): NameReader {
  const texts = allTexts.filter(({ segments }) => segments.some(({ name }) => name));
  const fieldSeparators = findFieldSeparators(texts);
  const attachesTypes = getShare(texts, hasAttachedType) >= LAYOUT_SHARE;
  const namesByStem = collectSets(
    [...new Set(texts)]
      .flatMap(({ segments }) => segments)
      .map(({ stem, name }): [string, string] => [stem.toLowerCase(), name.toLowerCase()]),
  );

  // "Writing Seminar" keeps its last word unless types are usually attached or "Writing" recurs.
  function getName({ name, stem, classType }: Segment, text: ParsedText): string {
    const hasVariants = (namesByStem.get(stem.toLowerCase())?.size ?? 0) > 1;
    const isTypeAttached = classType !== null && attachesTypes && !hasSeparateType(text);
    return hasVariants || isTypeAttached ? stem : name;
  }

  return memoizeByKey((text: ParsedText) => {
    const names: string[] = [];
    const bracketedNames: string[] = [];
    text.segments.forEach((segment, index) => {
      if (!segment.name) return;
      const name = getName(segment, text);
      const joiner = findJoiner(text.segments, index);
      if (joiner === null || fieldSeparators.has(joiner)) {
        (segment.isBracketed ? bracketedNames : names).push(name);
      } else {
        names.push(`${names.pop() ?? ''}${segment.isBracketed ? ` (${name})` : joiner + name}`);
      }
    });
    return { names, bracketedNames };
  });
}
