import { findMode } from '../../statistics';

const MIN_NAME_COUNT = 4;
const MIN_SUFFIX_SHARE = 0.8;
/** The last word of a name with its number: " Level 5", " E25" */
const NUMBERED_WORD_PATTERN = / (\p{L}{2,} ?\d+|\p{L}\d\d)$/u;

/**
 * Returns the numbered word that ends nearly all `names`, or an empty string. With few `names`, it
 * must follow a name that satisfies `isKnownName`.
 */
export function findSharedSuffix(
  names: Iterable<string>,
  isKnownName?: (name: string) => boolean,
): string {
  const distinctNames = [...new Set(names)];
  const mode = findMode(
    distinctNames.flatMap((name) => NUMBERED_WORD_PATTERN.exec(name)?.[0] ?? []),
  );
  if (!mode || mode.count < MIN_SUFFIX_SHARE * distinctNames.length) return '';
  if (mode.count >= MIN_NAME_COUNT) return mode.value;
  return distinctNames.some((name) => isKnownName?.(removeSuffix(name, mode.value)))
    ? mode.value
    : '';
}

export function removeSuffix(name: string, suffix: string): string {
  return name.endsWith(suffix) ? name.slice(0, name.length - suffix.length) : name;
}
