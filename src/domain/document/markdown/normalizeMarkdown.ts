/** A whole reply that a chat app wrapped in "```markdown" and "```". */
const MARKDOWN_FENCE_PATTERN = /^(`{3,})(?:markdown|md)\n([^]*)\n\1$/;
/** The "---", "title: …", "---" block that other note apps put first in a file. */
const FRONT_MATTER_PATTERN = /^---\n([a-z_-]+:.*\n(?:.+\n)*?)---(?=\n|$)/;
const LINE_ENDING_PATTERN = /\r\n?/g;
/** The "```" or "~~~" that opens or closes a code block. */
const CODE_FENCE_PATTERN = /^\s*(`{3,}(?!.*`)|~{3,})/;
/** The "\t•\t" or "\t1.\t" that starts a list item copied on an iPhone. */
const TAB_PADDED_MARKER_PATTERN = /^\t([•◦▪]|\d+\.)\t/;
/** The indentation and bullet of "  • item". */
const TYPOGRAPHIC_BULLET_PATTERN = /^(\s*)(?:[•◦▪●○‣]\s|(?=[☐☑☒]))/;
/** The indentation, marker and following spaces of "- item", "1. item" or "## Heading". */
const LINE_PREFIX_PATTERN = /^\s*(?:[-*+>]|#+|\d+[.)])\s+/;
/** "1. item" */
const ORDERED_ITEM_PATTERN = /^\d+[.)] /;
const NO_BREAK_SPACE = '\u00a0';
const BYTE_ORDER_MARK = '\ufeff';

/** The lines of one code block, or the lines between code blocks. */
interface Section {
  fence: string | undefined;
  lines: string[];
}

function splitAtCodeFences(lines: readonly string[]): Section[] {
  let section: Section = { fence: undefined, lines: [] };
  const sections = [section];
  for (const line of lines) {
    const fence = CODE_FENCE_PATTERN.exec(line)?.[1];
    if (fence?.startsWith(section.fence ?? '')) {
      section = { fence: section.fence ? undefined : fence, lines: [] };
      sections.push(section);
    }
    section.lines.push(line);
  }
  return sections;
}

function normalizeMarker(line: string): string {
  return line
    .replace(TAB_PADDED_MARKER_PATTERN, '$1 ')
    .replace(TYPOGRAPHIC_BULLET_PATTERN, '$1- ')
    .replace(LINE_PREFIX_PATTERN, (prefix) => prefix.replaceAll(NO_BREAK_SPACE, ' '));
}

/** Chat apps indent by two spaces under "1. ", where CommonMark requires three. */
function indentOrderedItemContent(lines: readonly string[]): string[] {
  let markerWidth = 0;
  let padding: string | undefined;
  return lines.map((line) => {
    if (line.trim() === '') return line;
    const indentation = line.length - line.trimStart().length;
    if (indentation < 2) {
      markerWidth = ORDERED_ITEM_PATTERN.exec(line)?.[0].length ?? 0;
      padding = undefined;
      return line;
    }
    padding ??= LINE_PREFIX_PATTERN.test(line)
      ? ' '.repeat(Math.max(markerWidth - indentation, 0))
      : '';
    return padding + line;
  });
}

/** Rewrites the non-standard Markdown of chat apps and other note apps as CommonMark. */
export function normalizeMarkdown(text: string): string {
  const source = text.replaceAll(BYTE_ORDER_MARK, '').replace(LINE_ENDING_PATTERN, '\n');
  const markdown = MARKDOWN_FENCE_PATTERN.exec(source.trim())?.[2] ?? source;
  const sections = splitAtCodeFences(
    markdown.replace(FRONT_MATTER_PATTERN, '```yaml\n$1```').split('\n'),
  );
  return sections
    .flatMap(({ fence, lines }) =>
      fence ? lines : indentOrderedItemContent(lines.map(normalizeMarker)),
    )
    .join('\n');
}
