import * as z from 'zod/mini';

import { MODULE_COLORS } from '@/theme/appearance';

import { createLinkError } from './linkErrors';
import { decodeFragment, encodeFragment } from './linkFragment';
import { type OmittedContent, omittedContentSchema } from './omittedContent';
import type { CalendarDate } from '../calendar/calendarDate';
import type { RenderedNoteHeader } from '../document/html/renderNoteHtml';
import { parseMarkdown } from '../document/markdown/parseMarkdown';
import { serializeMarkdown } from '../document/markdown/serializeMarkdown';
import type { NoteDocument } from '../document/noteDocument';

export interface LinkedNote {
  header: RenderedNoteHeader;
  weekStartDate: CalendarDate;
  body: NoteDocument;
  omittedContent?: OmittedContent;
}

const payloadSchema = z.object({
  moduleCode: z.nullable(z.string()),
  moduleTitle: z.string().check(z.minLength(1)),
  moduleColor: z.enum(MODULE_COLORS),
  weekTitle: z.string(),
  weekStartDate: z.iso.date(),
  markdown: z.string(),
  omittedContent: z.optional(omittedContentSchema),
});

/** Returns null if the note is too long for a link. Images and attachments are omitted. */
export function createNoteLink(
  { header, weekStartDate, body, omittedContent }: LinkedNote,
  sharePageBaseUrl: string,
): string | null {
  const payload: z.infer<typeof payloadSchema> = {
    moduleCode: header.module.code,
    moduleTitle: header.module.title,
    moduleColor: header.module.color,
    weekTitle: header.weekTitle,
    weekStartDate,
    markdown: serializeMarkdown(body),
    omittedContent,
  };
  const fragment = encodeFragment(JSON.stringify(payload));
  return fragment && `${sharePageBaseUrl}/n#${fragment}`;
}

/** Throws a `UserFacingError` if `url` is truncated, damaged, oversized or from a newer app. */
export function parseNoteLink(url: string): LinkedNote {
  const [, fragment = ''] = url.split('#');
  const json = decodeFragment(fragment);
  try {
    const payload = payloadSchema.parse(JSON.parse(json));
    const module = {
      code: payload.moduleCode,
      title: payload.moduleTitle,
      color: payload.moduleColor,
    };
    return {
      header: { module, weekTitle: payload.weekTitle },
      weekStartDate: payload.weekStartDate,
      body: parseMarkdown(payload.markdown, { isSerialized: true }),
      omittedContent: payload.omittedContent,
    };
  } catch (error) {
    throw createLinkError('damaged', error);
  }
}
