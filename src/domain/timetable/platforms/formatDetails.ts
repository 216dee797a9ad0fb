import createMarkdownIt, { type MarkdownIt } from 'markdown-it';

import { CATEGORIES_LINE_PATTERN } from './parsePlatformEntry';

/** "View event - https://…", which Brightspace appends to the notes. */
const EVENT_LINK_LINE_PATTERN = /^.*\/d2l\/le\/calendar\/.*$/m;
/** "<p>" or "<div class=…>". Plain text can mention a tag, but does not start with one. */
const HTML_START_PATTERN = /^\s*<(?:!--|(?:p|div|span|h\d|[ou]l)\b)/i;
/** A link, capturing its address and its text. */
const LINK_PATTERN = /<a\s[^<>]*href="(https?:[^"<>]+)"[^<>]*>([^<]*)/gi;
const LINE_END_TAG_PATTERN = /<(?:br\s*\/?|\/(?:p|div|h\d|li|t[dh]))>/gi;
const TAG_PATTERN = /<[a-z/!][^<>]*>/gi;
/** "&amp;" or "&#39;" */
const ENTITY_PATTERN = /&#?\w+;/g;
const BLANK_LINES_PATTERN = /\n{3,}/g;

// Created lazily to reduce launch time.
let markdownIt: MarkdownIt | undefined;

function decodeEntity(entity: string): string {
  markdownIt ??= createMarkdownIt();
  return markdownIt.utils.unescapeAll(entity);
}

function convertHtmlToText(html: string): string {
  return html
    .replace(LINK_PATTERN, (_, url: string, text: string) =>
      text === url ? url : `${text} (${url})`,
    )
    .replace(LINE_END_TAG_PATTERN, '\n')
    .replace(TAG_PATTERN, '')
    .replace(ENTITY_PATTERN, decodeEntity);
}

/** Returns the notes of an event as a to-do's plain-text details. Blackboard writes them as HTML. */
export function formatDetails(notes: string): string {
  const text = HTML_START_PATTERN.test(notes) ? convertHtmlToText(notes) : notes;
  return text
    .replace(CATEGORIES_LINE_PATTERN, '')
    .replace(EVENT_LINK_LINE_PATTERN, '')
    .replace(BLANK_LINES_PATTERN, '\n\n')
    .trim();
}
