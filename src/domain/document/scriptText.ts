export type ScriptTag = 'sub' | 'sup';

const BASELINE_CHARACTERS = '0123456789+-−()';
const SCRIPT_STYLES = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾', prefix: '^' },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎', prefix: '_' },
};
/** Raised text that reads the same on the baseline: the "th" of "4th", "[12]", "*" or "®". */
const UNAMBIGUOUS_SCRIPT_PATTERN = /^(?:st|nd|rd|th|\[.*\]|[^A-Za-zÀ-ӿ\d+−-]*)$/;

/** A note has no superscript or subscript mark, and dropping it would turn 10³ into 103. */
export function formatScriptText(source: string, tag: ScriptTag): string {
  const text = source.trim();
  if (UNAMBIGUOUS_SCRIPT_PATTERN.test(text)) return source;

  const style = SCRIPT_STYLES[tag];
  const characters = [...text].map(
    (character) => style.characters[BASELINE_CHARACTERS.indexOf(character)],
  );
  const prefixedText = text.length === 1 ? style.prefix + text : `${style.prefix}(${text})`;
  const convertedText = characters.every(Boolean) ? characters.join('') : prefixedText;
  return source.replace(text, () => convertedText);
}
