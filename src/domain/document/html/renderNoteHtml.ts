import escapeHtml from 'escape-html';

import { type HtmlResources, renderNodeHtml } from './renderNodeHtml';
import type { Module } from '../../modules/module';
import type { NoteDocument } from '../noteDocument';

/** What a page shows above a note's body. */
export interface NoteHeader {
  module: Pick<Module, 'code' | 'title' | 'color'>;
  /** "Spring, Week 4" */
  weekTitle: string;
}

function renderHeaderHtml({ module: { code, title, color }, weekTitle }: NoteHeader): string {
  const tagStyle = escapeHtml(`color:var(--color-${color});background:var(--color-${color}-tint)`);
  const tag =
    code && code !== title
      ? `<span class="module-tag" style="${tagStyle}">${escapeHtml(code)}</span> `
      : '';
  const context = `<p class="note-context">${tag}${escapeHtml(weekTitle)}</p>`;
  return `<header class="note-header">${context}<h1>${escapeHtml(title)}</h1></header>`;
}

export function renderNoteHtml(
  { header, body }: { header?: NoteHeader; body: NoteDocument },
  resources: HtmlResources,
): string {
  return (header ? renderHeaderHtml(header) : '') + renderNodeHtml(body, resources);
}
