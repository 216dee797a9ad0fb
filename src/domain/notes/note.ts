import type { FontId, LineSpacing, TextSize } from '@/theme/appearance';

import type { NoteKey } from './noteEdit';

export const NOTE_SIDES = ['text', 'drawing'] as const;
export type NoteSide = (typeof NOTE_SIDES)[number];

/** What a list shows of a note. */
export interface NoteSummary extends NoteKey {
  id: string;
  preview: string;
  wordCount: number;
  imageCount: number;
  chartCount: number;
  hasDrawing: boolean;
  createdAt: Date;
  updatedAt: Date;
}

/** A note's overrides of the app's text settings. Null inherits the setting. */
export interface NoteTypography {
  fontId: FontId | null;
  textSize: TextSize | null;
  lineSpacing: LineSpacing | null;
}

export const INHERITED_TYPOGRAPHY: NoteTypography = {
  fontId: null,
  textSize: null,
  lineSpacing: null,
};

export function isSameNoteKey(first: NoteKey, second: NoteKey | null | undefined): boolean {
  return first.moduleId === second?.moduleId && first.weekId === second.weekId;
}
