import * as z from 'zod/mini';

import { BackupError } from './BackupError';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const SNAPSHOT_FILE_NAME = 'notes.db';

const APPLICATION_NAME = 'university-notes-planner';
const FORMAT_VERSION = 1;

/** Matches "assets/0b9c-41d2.jpg", and no path outside that directory. */
const ASSET_PATH_PATTERN = /^assets\/[\w-]+\.\w+$/;

const headerSchema = z.object({ application: z.literal(APPLICATION_NAME), formatVersion: z.int() });
const manifestSchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  omittedDrawingCount: z.catch(z.int(), 0),
  hasSearchText: z.catch(z.boolean(), true),
});

export interface Manifest {
  createdAt: Date;
  /** An omitted drawing leaves no row, whereas an omitted asset does. */
  omittedDrawingCount: number;
  /** False if a restore must derive each note's search text from its body. */
  hasSearchText: boolean;
}

/** Counts of the user-visible items in a data set. Deleted items are not counted. */
export const backupContentsSchema = z.object({
  moduleCount: z.number(),
  noteCount: z.number(),
  drawingCount: z.number(),
  imageCount: z.number(),
  pdfCount: z.number(),
  todoCount: z.number(),
  examCount: z.number(),
  // A restore point from 1.0.0 has only the counts above.
  planCount: z.catch(z.number(), 0),
});

export type BackupContents = z.infer<typeof backupContentsSchema>;

export function serializeManifest(manifest: Manifest, appVersion: string): string {
  const header = { application: APPLICATION_NAME, formatVersion: FORMAT_VERSION };
  return JSON.stringify({ ...header, appVersion, ...manifest }, null, 2);
}

/** Validates the parsed content of `manifest.json`. */
export function parseManifest(json: unknown): Manifest {
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError('notBackup', `application must be ${APPLICATION_NAME}`);
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${header.formatVersion}`,
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new BackupError('damaged', 'createdAt must be an ISO 8601 instant');
  return { ...manifest, createdAt: new Date(manifest.createdAt) };
}

/** A restore writes to `path`, so it must not name any other file of the app. */
export function assertAssetPath(path: string): void {
  if (!ASSET_PATH_PATTERN.test(path)) {
    throw new BackupError('damaged', `An asset path must match ${ASSET_PATH_PATTERN}`);
  }
}
