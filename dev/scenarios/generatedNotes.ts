import { range } from 'd3-array';
import { strToU8 } from 'fflate';

import type { QueryExecutor } from '@/database/Database';
import { upsertDrawingElements } from '@/database/drawingElements';
import { insertPageTexts, storePageSizes } from '@/database/pdfDocuments';
import { assets } from '@/database/schema/assets';
import { flashcardReviews, flashcardSchedules } from '@/database/schema/flashcards';
import { noteBodies, notes, noteVersions } from '@/database/schema/notes';
import { writeInChunks } from '@/database/writeInChunks';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { splitIntoChunks } from '@/domain/collections';
import { createDocument } from '@/domain/document/documentContent';
import { getPlainText, summarizeDocument } from '@/domain/document/documentText';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { applyAnswer } from '@/domain/flashcards/scheduler';
import { type Asset, createAssetNode } from '@/domain/notes/asset';
import { encodeVersion } from '@/domain/notes/versionCompression';
import { buildIndexText } from '@/domain/search/searchText';
import type { FileStorage } from '@/services/FileStorage';
import { writeNoteBody } from '@/use-cases/note-storage/noteStorage';

import {
  createRandomGenerator,
  generateBody,
  generateParagraphs,
  generateStrokes,
} from './generatedContent';

export type NoteRow = Pick<
  typeof notes.$inferSelect,
  'id' | 'moduleId' | 'weekId' | 'createdAt' | 'updatedAt'
>;

const DISTINCT_BODY_COUNT = 500;
const VERSIONS_PER_NOTE = 25;
const FLASHCARDS_PER_NOTE = 20;
const NOTES_PER_DRAWING = 25;
const STROKES_PER_DRAWING = 2000;
const NOTES_PER_PDF = 2;
const PAGE_SIZES = range(40).map(() => ({ width: 960, height: 540 }));
const ASSET_BYTE_COUNT = 200_000;
const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Inserts searchable notes of 1,000 words, and nothing else. */
export async function insertTextNotes(
  transaction: QueryExecutor,
  noteRows: readonly NoteRow[],
): Promise<void> {
  const contents = range(Math.min(noteRows.length, DISTINCT_BODY_COUNT)).map((seed) => {
    const body = generateBody(seed);
    const plainText = getPlainText(body);
    return {
      summary: summarizeDocument(body),
      bodyRow: { body, plainText, indexText: buildIndexText(plainText) },
    };
  });
  for (const chunk of splitIntoChunks(noteRows, DISTINCT_BODY_COUNT)) {
    const items = contents.flatMap((content, index) => {
      const note = chunk[index];
      return note ? { ...content, note } : [];
    });
    await transaction
      .insert(notes)
      .values(items.map(({ note, summary }) => ({ ...note, ...summary, hasBody: true })));
    await transaction
      .insert(noteBodies)
      .values(items.map(({ note, bodyRow }) => ({ ...bodyRow, noteId: note.id })));
  }
}

/** Returns a PNG of one pixel, padded with incompressible bytes. Every asset shares it, so no PDF opens. */
function generateAssetBytes(): Uint8Array {
  const getRandomNumber = createRandomGenerator(0);
  const bytes = Uint8Array.from({ length: ASSET_BYTE_COUNT }, () => getRandomNumber() * 256);
  bytes.set(strToU8(atob(PIXEL_PNG_BASE64), true));
  return bytes;
}

function buildAsset({ id: noteId, createdAt }: NoteRow, kind: Asset['kind']): Asset {
  const id = `${noteId}-${kind}`;
  const fileName = `${id}.${kind === 'pdf' ? 'pdf' : 'png'}`;
  const size = kind === 'pdf' ? { width: null, height: null } : { width: 1200, height: 1200 };
  return {
    id,
    kind,
    fileName,
    path: `assets/${fileName}`,
    byteCount: ASSET_BYTE_COUNT,
    createdAt,
    ...size,
  };
}

function highlightLastWord(text: string, flashcardId: string): DocumentNode {
  const answerIndex = text.lastIndexOf(' ') + 1;
  return {
    type: 'paragraph',
    content: [
      { type: 'text', text: text.slice(0, answerIndex) },
      {
        type: 'text',
        text: text.slice(answerIndex),
        marks: [{ type: 'highlight', attrs: { color: 'yellow', flashcardId } }],
      },
    ],
  };
}

async function insertAnswers(
  transaction: QueryExecutor,
  flashcardIds: readonly string[],
  reviewedAt: Date,
): Promise<void> {
  const answer = { action: 'easy', reviewedAt, reviewDate: toCalendarDate(reviewedAt) } as const;
  const schedule = applyAnswer(null, answer);
  await transaction
    .insert(flashcardReviews)
    .values(flashcardIds.map((flashcardId) => ({ ...answer, flashcardId })));
  await transaction
    .insert(flashcardSchedules)
    .values(flashcardIds.map((flashcardId) => ({ ...schedule, flashcardId })));
}

/** Gives every note the same history, which grows to 1,000 words. */
function insertHistories(transaction: QueryExecutor, noteRows: readonly NoteRow[]): Promise<void> {
  const versions = range(1, VERSIONS_PER_NOTE + 1).map((versionNumber) => {
    const body = generateBody(0, (1000 * versionNumber) / VERSIONS_PER_NOTE);
    const { preview, wordCount } = summarizeDocument(body);
    return {
      preview,
      wordCount,
      assetIds: [],
      compressedBody: encodeVersion(JSON.stringify(body)),
    };
  });
  const rows = noteRows.flatMap(({ id, createdAt }) =>
    versions.map((version) => ({ ...version, noteId: id, savedAt: createdAt })),
  );
  return writeInChunks(rows, (chunk) => transaction.insert(noteVersions).values(chunk));
}

async function insertDrawings(
  transaction: QueryExecutor,
  noteRows: readonly NoteRow[],
): Promise<void> {
  const strokes = generateStrokes(STROKES_PER_DRAWING);
  for (const { id } of noteRows.filter((_, index) => index % NOTES_PER_DRAWING === 0)) {
    const elements = strokes.map((stroke, sortIndex) => ({
      ...stroke,
      sortIndex,
      id: `${id}-stroke-${sortIndex}`,
    }));
    await upsertDrawingElements(transaction, id, elements);
  }
}

/** Inserts notes of 1,000 words with history, answered flashcards and an image. Some have a PDF or a drawing. */
export async function insertRichNotes(
  transaction: QueryExecutor,
  fileStorage: FileStorage,
  noteRows: readonly NoteRow[],
): Promise<void> {
  if (noteRows.length === 0) return;
  const assetBytes = generateAssetBytes();
  await writeInChunks(noteRows, (chunk) => transaction.insert(notes).values(chunk));
  for (const [noteIndex, note] of noteRows.entries()) {
    const pdfs = noteIndex % NOTES_PER_PDF === 0 ? [buildAsset(note, 'pdf')] : [];
    const noteAssets = [buildAsset(note, 'image'), ...pdfs];
    await transaction.insert(assets).values(noteAssets);
    for (const { path } of noteAssets) await fileStorage.writeFile(path, assetBytes);
    for (const { id } of pdfs) {
      await storePageSizes(transaction, id, PAGE_SIZES);
      await insertPageTexts(transaction, id, 0, generateParagraphs(noteIndex, PAGE_SIZES.length));
    }

    const getFlashcardId = (index: number): string => `${note.id}-flashcard-${index}`;
    const paragraphs = generateParagraphs(noteIndex, FLASHCARDS_PER_NOTE).map((text, index) =>
      highlightLastWord(text, getFlashcardId(index)),
    );
    const body = createDocument([
      ...paragraphs,
      ...noteAssets.map((asset) => createAssetNode(asset)),
    ]);
    await writeNoteBody(transaction, note.id, body, note.updatedAt);
    await insertAnswers(
      transaction,
      range(FLASHCARDS_PER_NOTE).map(getFlashcardId),
      note.updatedAt,
    );
  }
  await insertHistories(transaction, noteRows);
  await insertDrawings(transaction, noteRows);
}
