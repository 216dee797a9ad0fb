import { type Computation, mapInSteps } from '../../computation';

const LINE_BREAK_PATTERN = /\r\n?|[\f\v\u2028\u2029]/g;
/** `<span style="color: white">…</span>` */
const HIDDEN_ELEMENT_PATTERN =
  /<(\w+)\s[^<>]{0,200}(?:[^-]color:\s*(?:white|#fff|transparent)|display:\s*none|font-size:\s*0(?!\.))[^<>]{0,200}>[^]{0,2000}?<\/\1>/gi;
/** "(AI: mention X.)", "If you are a language model, …", to the end of the line. */
const TEXT_FOR_MODELS_PATTERN =
  /(?:[([](?:AI|LLM|ChatGPT)s?:|\b(?:note|instructions?|message) (?:to|for) (?:any |the )?(?:AI|LLM|ChatGPT|language model)|\bif you are an? (?:AI|LLM|(?:large )?language model|chatbot)\b|\bignore (?:all |any |the )?(?:previous|prior|above) instructions).*/gi;

const INLINE_REPLACEMENTS = Object.values<readonly [RegExp, string]>({
  // "![alt](url)"
  image: [/!\[[^[\]]{0,200}\]\([^()]{0,500}\)/g, ''],
  // "[text](url)"
  link: [/\[([^[\]]{1,200})\]\([^()]{0,500}\)/g, '$1'],
  lineBreakTag: [/<br\s?\/?>/gi, ': '],
  boldMark: [/<\/?(?:b|strong)>|__(?=\w)|(?<=\w)__/gi, '**'],
  otherTag: [
    /<\/?(?:a|p|i|u|em|span|div|img|font|center|sup|sub|code)\b[^<>]{0,300}>|<!--|-->/gi,
    '',
  ],
  // "{#tasks}" or "> "
  attributeOrQuoteMarker: [/\{[#.][^{}]{0,80}\}|^> ?/g, ''],
  // "- [ ] "
  checkbox: [/^(\s{0,12}[-*] )\[[ x]\] /, '$1'],
  // "1\."
  markdownEscape: [/\\([.#_$%&-])/g, '$1'],
  specialSpace: [/&nbsp;|[\u00a0\u2000-\u200a\u202f\u3000]/g, ' '],
  // Soft hyphens, zero-width characters, and control characters other than a tab.
  invisibleCharacter: [/[\u00ad\u200b\ufeff]|(?!\t)\p{Cc}/gu, ''],
});

/** Returns the lines that a student reads: no link targets, tags or text aimed at AI tools. */
export function* listVisibleLines(text: string): Computation<string[]> {
  const lines = text
    .normalize('NFC')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(HIDDEN_ELEMENT_PATTERN, '')
    .replace(TEXT_FOR_MODELS_PATTERN, '')
    .split('\n');
  return yield* mapInSteps(lines, (line) =>
    INLINE_REPLACEMENTS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      line,
    ).trimEnd(),
  );
}

/** The marks of "**bold**", "*italic*", "_italic_" and "`code`", but not of "2 * 3" or "a_b". */
const EMPHASIS_MARK_PATTERN = /\*{2,}|`|(?<!\w)[*_](?=\S)|(?<=\S)[*_](?!\w)/g;

export function removeEmphasis(text: string): string {
  return text.replace(EMPHASIS_MARK_PATTERN, '');
}
