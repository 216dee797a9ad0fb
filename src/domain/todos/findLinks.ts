import createMarkdownIt, { type MarkdownIt } from 'markdown-it';

const MAX_LINK_COUNT = 10;
/** "notes.md" and "main.py" are also domain names, so a link must start as one. */
const LINK_START_PATTERN = /^(?:https?:\/\/(?:www\.)?|www\.)/i;

let cachedLinkifier: MarkdownIt['linkify'] | undefined;

/** Returns the distinct web and email addresses in plain `text`, each with a label for display. */
export function findLinks(text: string): { url: string; label: string }[] {
  if (text === '') return [];
  cachedLinkifier ??= createMarkdownIt().linkify.set({ fuzzyLink: true, fuzzyEmail: true });
  const labelsByUrl = new Map(
    cachedLinkifier
      .match(text)
      ?.filter(({ schema, raw }) => schema === 'mailto:' || LINK_START_PATTERN.test(raw))
      .map(({ url, raw }) => [url, raw.replace(LINK_START_PATTERN, '')]),
  );
  return Array.from(labelsByUrl, ([url, label]) => ({ url, label })).slice(0, MAX_LINK_COUNT);
}
