import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { NoteDocument } from '@/domain/document/noteDocument';
import type { Module } from '@/domain/modules/module';
import { extractTopicHeadings } from '@/domain/revision/extractTopicHeadings';

import type { QueryExecutor } from './Database';
import { moduleColumns } from './modules';
import { isListedNote } from './notes';
import { modules } from './schema/modules';
import { notes } from './schema/notes';
import { noteTopics } from './schema/revision';

interface NoteTopics {
  noteId: string;
  weekId: string;
  module: Module;
  hasBody: boolean;
  /** Null for a note that has never had a body. */
  headings: string[] | null;
}

export async function setNoteTopics(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<void> {
  const headings = extractTopicHeadings(body);
  await transaction
    .insert(noteTopics)
    .values({ noteId, headings })
    .onConflictDoUpdate({ target: noteTopics.noteId, set: { headings } });
}

export function listNoteTopics(
  executor: QueryExecutor,
  moduleIds: string[],
): Promise<NoteTopics[]> {
  return executor
    .select({
      noteId: notes.id,
      weekId: notes.weekId,
      module: moduleColumns,
      hasBody: notes.hasBody,
      headings: noteTopics.headings,
    })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .leftJoin(noteTopics, eq(noteTopics.noteId, notes.id))
    .where(and(inArray(notes.moduleId, moduleIds), isListedNote, isNull(modules.deletedAt)))
    .orderBy(modules.sortIndex);
}
