import type { StateCore } from 'markdown-it';

/** "[ ] ", "[x] ", "☐ " or "☑ " at the start of a list item. The group matches if it is ticked. */
const CHECKBOX_PATTERN = /^(?:\[ \]|☐|(\[[xX]\]|[☑☒]\ufe0f?))(?:\s+|$)/;

/** A markdown-it core rule that moves each list item's checkbox from its text to `meta.isChecked`. */
export function extractCheckboxes({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    if (token.type !== 'list_item_open' || tokens[index + 1]?.type !== 'paragraph_open') return;
    const inlineToken = tokens[index + 2];
    const match = inlineToken && CHECKBOX_PATTERN.exec(inlineToken.content);
    if (!match) return;
    token.meta = { isChecked: match[1] !== undefined };
    inlineToken.content = inlineToken.content.slice(match[0].length);
  });
}
