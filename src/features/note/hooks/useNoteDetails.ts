import { noteTypographyQuery, noteSummaryQuery } from '@/database/notes';
import type { Week } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import type { NoteSummary, NoteTypography } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export interface NoteDetails {
  module: Module;
  week: Week;
  typography: NoteTypography;
}

/** Returns `undefined` while loading, and if the note's module or week no longer exists. */
export function useNoteDetails(noteKey: NoteKey): NoteDetails | undefined {
  const module = useModules().find(({ id }) => id === noteKey.moduleId);
  const week = useWeeks().find(({ id }) => id === noteKey.weekId);
  const typography = useDatabaseQuery(noteTypographyQuery, noteKey);
  return module && week && typography && { module, week, typography };
}

/** Returns `undefined` while loading, and if the note has neither a body nor a drawing. */
export function useNoteSummary({ moduleId, weekId }: NoteKey): NoteSummary | undefined {
  return useDatabaseQuery(noteSummaryQuery, { weekId, moduleId });
}
