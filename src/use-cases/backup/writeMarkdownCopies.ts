import { findAsset } from '@/database/assets';
import {
  countListedNotes,
  type ExportedNote,
  listExportedNotes,
} from '@/database/backup/backupQueries';
import type { QueryExecutor } from '@/database/Database';
import { listModules } from '@/database/modules';
import { formatWeekTitle } from '@/domain/calendar/week';
import { getAssetIds } from '@/domain/document/documentContent';
import { serializeMarkdown } from '@/domain/document/markdown/serializeMarkdown';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { sanitizeFileName } from '@/domain/text/fileText';
import type { FileStorage } from '@/services/FileStorage';

import { type TaskOptions, throwIfAborted } from '../runInTimeSlices';

/** Bounds the number of note bodies in memory. */
const BATCH_SIZE = 20;

/** The module's number and the week's start date make the path unique. */
function buildMarkdownPath({ module, week }: ExportedNote, moduleIds: string[]): string {
  const moduleNumber = String(moduleIds.indexOf(module.id) + 1).padStart(2, '0');
  const directoryName = `${moduleNumber} ${sanitizeFileName(module.title)}`;
  return `notes/${directoryName}/${sanitizeFileName(`${week.startDate} ${formatWeekTitle(week)}`)}.md`;
}

async function serializeNote(snapshot: QueryExecutor, body: NoteDocument): Promise<string> {
  const assetPaths = new Map<string, string>();
  for (const assetId of getAssetIds(body)) {
    const asset = await findAsset(snapshot, assetId);
    if (asset) assetPaths.set(assetId, `../../${asset.path}`);
  }
  return serializeMarkdown(body, { getAssetPath: (assetId) => assetPaths.get(assetId) });
}

/** Writes each note as a Markdown file, so that a backup is readable without the app. */
export async function writeMarkdownCopies(
  snapshot: QueryExecutor,
  fileStorage: FileStorage,
  directoryPath: string,
  task: TaskOptions,
): Promise<void> {
  const moduleIds = (await listModules(snapshot)).map(({ id }) => id);
  const noteCount = await countListedNotes(snapshot);
  let writtenCount = 0;
  let lastRowId = 0;
  let notes: ExportedNote[];
  do {
    notes = await listExportedNotes(snapshot, lastRowId, BATCH_SIZE);
    for (const note of notes) {
      throwIfAborted(task);
      const path = `${directoryPath}/${buildMarkdownPath(note, moduleIds)}`;
      await fileStorage.writeFile(path, await serializeNote(snapshot, note.body));
      lastRowId = note.rowId;
    }
    writtenCount += notes.length;
    task.onProgress?.(writtenCount < noteCount ? writtenCount / noteCount : 1);
  } while (notes.length === BATCH_SIZE);
}
