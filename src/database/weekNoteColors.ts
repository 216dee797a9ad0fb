import { and, eq, inArray, isNull } from 'drizzle-orm';

import { defineQuery } from './defineQuery';
import { isListedNote, NOTE_SUMMARY_TABLES } from './notes';
import { modules } from './schema/modules';
import { notes } from './schema/notes';

/** The module color of each note in `weekIds`, in module order. */
export const weekNoteColorsQuery = defineQuery(
  NOTE_SUMMARY_TABLES,
  async ({ database }, weekIds: string[]) =>
    database
      .select({ weekId: notes.weekId, color: modules.color })
      .from(notes)
      .innerJoin(modules, eq(modules.id, notes.moduleId))
      .where(and(inArray(notes.weekId, weekIds), isListedNote, isNull(modules.deletedAt)))
      .orderBy(modules.sortIndex),
);
