import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { ModuleColor } from '@/theme/appearance';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { isListedNote, NOTE_SUMMARY_TABLES } from './notes';
import { modules } from './schema/modules';
import { notes } from './schema/notes';

/** Returns the module colour of each note in `weekIds`, in module order. */
function listWeekNoteColors(
  executor: QueryExecutor,
  weekIds: string[],
): Promise<{ weekId: string; color: ModuleColor }[]> {
  return executor
    .select({ weekId: notes.weekId, color: modules.color })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .where(and(inArray(notes.weekId, weekIds), isListedNote, isNull(modules.deletedAt)))
    .orderBy(modules.sortIndex);
}

export const weekNoteColorsQuery = defineQuery(
  NOTE_SUMMARY_TABLES,
  ({ database }, weekIds: string[]) => listWeekNoteColors(database, weekIds),
);
