/** Characters that start inline syntax. "_" is safe in "row_count", "&" in "Q & A", and " == ". */
const INLINE_SYNTAX_PATTERN =
  /[\\`*~$[<]|(?<![A-Za-z\d])_|_(?![A-Za-z\d])|&(?=#?\w+;)|:(?=\/\/)|(?<!\S):(?=:(?!\S))|(?<! )=(?==)|=(?==(?! ))/g;
/** A bullet, heading, quote, underline or table marker, or the "." of "1. ". */
const BLOCK_SYNTAX_PATTERN = /^[-+#>=|:]|(?<=^\d{1,9})[.)](?=\s|$)/;
/** Indentation, or a bullet that `normalizeMarkdown` reads. A backslash cannot escape these. */
const LEADING_SYMBOL_PATTERN = /^[\s•◦▪●○‣☐☑☒]/;
const BACKTICK_RUN_PATTERN = /`+/g;
/** The brackets of "https://example.com/Mercury_(planet)", and the "&" of an entity. */
const DESTINATION_SYNTAX_PATTERN = /[\\()<>]|&(?=#?\w+;)/g;
const WHITESPACE_PATTERN = /\s/g;
/** "c++" or "objective-c" */
const LANGUAGE_PATTERN = /^[\w+#.-]+$/;

const CLOSING_BRACKET_ENTITY = '&#93;';

/** The result never contains `\]`, which would close display maths after an escaped `\[`. */
export function escapeText(text: string, { isLinkLabel }: { isLinkLabel: boolean }): string {
  const escapedText = text.replace(INLINE_SYNTAX_PATTERN, '\\$&');
  return isLinkLabel
    ? escapedText.replaceAll(']', CLOSING_BRACKET_ENTITY)
    : escapedText.replaceAll('\\]', `\\${CLOSING_BRACKET_ENTITY}`);
}

export function escapeLeadingSymbol(line: string): string {
  return line.replace(LEADING_SYMBOL_PATTERN, (character) => `&#${character.charCodeAt(0)};`);
}

/** Keeps a line of a paragraph from starting another block or losing its indentation. */
export function escapeLineStart(line: string): string {
  return escapeLeadingSymbol(line.replace(BLOCK_SYNTAX_PATTERN, '\\$&'));
}

/** Returns at least `minLength` backticks, and more than any run of backticks in `code`. */
export function getBacktickFence(code: string, minLength: number): string {
  const runs: string[] = code.match(BACKTICK_RUN_PATTERN) ?? [];
  return '`'.repeat(runs.reduce((length, run) => Math.max(length, run.length + 1), minLength));
}

export function isLanguageName(text: string): boolean {
  return LANGUAGE_PATTERN.test(text);
}

export function formatDestination(url: string): string {
  return url
    .replace(DESTINATION_SYNTAX_PATTERN, '\\$&')
    .replace(WHITESPACE_PATTERN, encodeURIComponent);
}
