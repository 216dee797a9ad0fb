export interface MathSnippet {
  /** Shown on the key. */
  symbol: string;
  name: string;
  /** The LaTeX before and after the selection. */
  prefix: string;
  suffix?: string;
}

export interface TextSelection {
  start: number;
  end: number;
}

export const MATH_SNIPPETS: readonly MathSnippet[] = [
  { symbol: 'a⁄b', name: 'Fraction', prefix: '\\frac{', suffix: '}{}' },
  { symbol: 'x²', name: 'Power', prefix: '^{', suffix: '}' },
  { symbol: 'x₁', name: 'Subscript', prefix: '_{', suffix: '}' },
  { symbol: '√', name: 'Square root', prefix: '\\sqrt{', suffix: '}' },
  { symbol: '( )', name: 'Brackets', prefix: '\\left(', suffix: '\\right)' },
  { symbol: '∑', name: 'Sum', prefix: '\\sum_{', suffix: '}^{}' },
  { symbol: '∫', name: 'Integral', prefix: '\\int_{', suffix: '}^{}' },
  { symbol: 'lim', name: 'Limit', prefix: '\\lim_{', suffix: '}' },
  { symbol: '×', name: 'Times', prefix: '\\times ' },
  { symbol: '±', name: 'Plus or minus', prefix: '\\pm ' },
  { symbol: '≤', name: 'Less than or equal', prefix: '\\le ' },
  { symbol: '≥', name: 'Greater than or equal', prefix: '\\ge ' },
  { symbol: '≠', name: 'Not equal', prefix: '\\ne ' },
  { symbol: '≈', name: 'Approximately', prefix: '\\approx ' },
  { symbol: '→', name: 'Arrow', prefix: '\\to ' },
  { symbol: '∞', name: 'Infinity', prefix: '\\infty ' },
  { symbol: '∂', name: 'Partial derivative', prefix: '\\partial ' },
  { symbol: 'Δ', name: 'Delta', prefix: '\\Delta ' },
  { symbol: 'π', name: 'Pi', prefix: '\\pi ' },
  { symbol: 'α', name: 'Alpha', prefix: '\\alpha ' },
  { symbol: 'β', name: 'Beta', prefix: '\\beta ' },
  { symbol: 'θ', name: 'Theta', prefix: '\\theta ' },
  { symbol: 'λ', name: 'Lambda', prefix: '\\lambda ' },
  { symbol: 'μ', name: 'Mu', prefix: '\\mu ' },
  { symbol: 'σ', name: 'Sigma', prefix: '\\sigma ' },
  { symbol: 'ω', name: 'Omega', prefix: '\\omega ' },
];

const EMPTY_GROUP = '{}';

/**
 * Wraps the selection in `snippet`, or replaces it if the snippet has no suffix. The caret goes to
 * the snippet's first empty group, or after the snippet.
 */
export function insertMathSnippet(
  latex: string,
  { start, end }: TextSelection,
  { prefix, suffix = '' }: MathSnippet,
): { latex: string; caretIndex: number } {
  const wrappedText = suffix ? latex.slice(start, end) : '';
  const head = latex.slice(0, start) + prefix + wrappedText;
  const emptyGroupIndex = suffix.indexOf(EMPTY_GROUP);
  const suffixCaretIndex = emptyGroupIndex === -1 ? suffix.length : emptyGroupIndex + 1;
  return {
    latex: head + suffix + latex.slice(end),
    caretIndex: head.length + (wrappedText ? suffixCaretIndex : 0),
  };
}

/** The end of a group and the start of one that continues it: "}{" in a fraction, "}^{" in a sum. */
const GROUP_END_PATTERN = /\}(?:[_^]?\{)?|\\right\)/;

/** Returns the index inside the next group, or after the current one, or the end of `latex`. */
export function getNextGroupIndex(latex: string, caretIndex: number): number {
  const match = GROUP_END_PATTERN.exec(latex.slice(caretIndex));
  return match ? caretIndex + match.index + match[0].length : latex.length;
}
