import escapeHtml from 'escape-html';

import { type HtmlResources, renderNodeHtml } from './renderNodeHtml';
import { type CalendarDate, parseCalendarDate } from '../../calendar/calendarDate';
import { getWeekEndDate } from '../../calendar/week';
import type { Module } from '../../modules/module';
import { createDateFormatter } from '../../text/dateFormatter';
import { joinDetails } from '../../text/formatText';
import type { NoteDocument } from '../noteDocument';

/** What a page shows above a note's body. */
export interface RenderedNoteHeader {
  module: Pick<Module, 'code' | 'title' | 'color'>;
  /** "Spring, Week 4" */
  weekTitle: string;
}

export interface RenderedNote {
  header?: RenderedNoteHeader;
  /** Set for a note that leaves the app, where a title such as "Break" identifies no week. */
  weekStartDate?: CalendarDate;
  body: NoteDocument;
}

/** Returns, for example, "29 Mar – 4 Apr 2027". The reader's locale is unknown. */
export function formatWeekDates(startDate: CalendarDate): string {
  const endDate = parseCalendarDate(getWeekEndDate({ startDate }));
  const range = createDateFormatter('en-GB').formatDateRange(parseCalendarDate(startDate), endDate);
  return `${range} ${endDate.getFullYear()}`;
}

function renderHeaderHtml(
  { module: { code, title, color }, weekTitle }: RenderedNoteHeader,
  weekStartDate: CalendarDate | undefined,
): string {
  const tagStyle = escapeHtml(`color:var(--color-${color});background:var(--color-${color}-tint)`);
  const tag =
    code && code !== title
      ? `<span class="module-tag" style="${tagStyle}">${escapeHtml(code)}</span> `
      : '';
  const week = joinDetails([weekTitle, weekStartDate && formatWeekDates(weekStartDate)]);
  const context = `<p class="note-context">${tag}${escapeHtml(week)}</p>`;
  return `<header class="note-header">${context}<h1>${escapeHtml(title)}</h1></header>`;
}

export function renderNoteHtml(
  { header, weekStartDate, body }: RenderedNote,
  resources: HtmlResources,
): string {
  return (header ? renderHeaderHtml(header, weekStartDate) : '') + renderNodeHtml(body, resources);
}
