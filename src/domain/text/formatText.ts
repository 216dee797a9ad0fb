/** Returns, for example, "1 word" or "1,200 words". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts, as in "Lecture · Main Hall". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A longer detail may not fit a line, and would then break inside a word. */
const MAX_UNBROKEN_DETAIL_LENGTH = 24;

/** Makes the spaces within each short detail non-breaking, so "4 h 30 min" wraps as one. */
export function preventDetailBreaks(details: string): string {
  return details
    .split(' · ')
    .map((detail) =>
      detail.length <= MAX_UNBROKEN_DETAIL_LENGTH ? detail.replaceAll(' ', '\u00a0') : detail,
    )
    .join('\u00a0· ');
}

/** Returns, for example, "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

/** Returns "six" for 6 and "20" for 20. */
export function formatSmallNumber(value: number): string {
  return NUMBER_WORDS[value] ?? String(value);
}

/** Returns, for example, "40%" or "3.33%". */
export function formatWeight(weight: number): string {
  return `${Number(weight.toFixed(2))}%`;
}
