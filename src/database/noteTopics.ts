import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';

import type { NoteDocument } from '@/domain/document/noteDocument';
import type { Module } from '@/domain/modules/module';
import {
  extractNoteTitle,
  extractTopicHeadings,
  findCurrentHeadingKey,
} from '@/domain/revision/noteTopics';
import { foldText } from '@/domain/text/normalizeText';

import type { QueryExecutor } from './Database';
import { moduleColumns } from './modules';
import { getNoteBodyById } from './noteBodies';
import { isListedNote, summaryColumns } from './notes';
import { modules } from './schema/modules';
import { notes } from './schema/notes';
import { noteTopics, topicRatings } from './schema/revision';
import { upsertTopicRating } from './topicRatings';

interface NoteTopics {
  noteId: string;
  weekId: string;
  module: Module;
  hasDrawing: boolean;
  title: string | null;
  /** Null for a note that has never had a body. */
  headings: string[] | null;
}

async function moveRenamedRatings(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
  headingKeys: string[],
): Promise<void> {
  const isInNote = eq(topicRatings.noteId, noteId);
  const unmatchedRatings = await transaction
    .select()
    .from(topicRatings)
    .where(and(isInNote, notInArray(topicRatings.headingKey, headingKeys)));
  if (unmatchedRatings.length === 0) return;

  const storedBody = await getNoteBodyById(transaction, noteId);
  for (const rating of unmatchedRatings) {
    const headingKey = findCurrentHeadingKey(rating.headingKey, storedBody, body);
    if (headingKey === null) continue;
    await upsertTopicRating(transaction, { ...rating, headingKey });
    await transaction
      .delete(topicRatings)
      .where(and(isInNote, eq(topicRatings.headingKey, rating.headingKey)));
  }
}

/** Call it before storing `body`: it detects a renamed heading by comparing with the stored body. */
export async function setNoteTopics(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<void> {
  const title = extractNoteTitle(body);
  const headings = extractTopicHeadings(body);
  const [storedRow] = await transaction
    .select()
    .from(noteTopics)
    .where(eq(noteTopics.noteId, noteId));
  if (storedRow?.title === title && JSON.stringify(storedRow.headings) === JSON.stringify(headings))
    return;

  await moveRenamedRatings(transaction, noteId, body, headings.map(foldText));
  await transaction
    .insert(noteTopics)
    .values({ noteId, title, headings })
    .onConflictDoUpdate({ target: noteTopics.noteId, set: { title, headings } });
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
      hasDrawing: summaryColumns.hasDrawing,
      title: noteTopics.title,
      headings: noteTopics.headings,
    })
    .from(notes)
    .innerJoin(modules, eq(modules.id, notes.moduleId))
    .leftJoin(noteTopics, eq(noteTopics.noteId, notes.id))
    .where(and(inArray(notes.moduleId, moduleIds), isListedNote, isNull(modules.deletedAt)))
    .orderBy(modules.sortIndex);
}
