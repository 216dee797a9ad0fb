import * as z from 'zod/mini';

import { sumValues } from '../collections';

/** Android stops backing up an app above 25 MB. */
export const MAX_CLOUD_BACKUP_BYTE_COUNT = 24 * 1024 * 1024;

/** A part of the cloud backup that can be left out. */
export interface OptionalItem {
  kind: 'drawing' | 'image' | 'pdf';
  /** The note's id for a drawing, otherwise the asset's id. */
  id: string;
  /** An estimate of its size in the archive. */
  byteCount: number;
  changedAt: Date;
}

const omissionsSchema = z.object({
  drawingCount: z.number(),
  imageCount: z.number(),
  pdfCount: z.number(),
  byteCount: z.number(),
});

export const cloudBackupStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending') }),
  z.object({ state: z.literal('complete'), updatedAtMs: z.number() }),
  z.object({ state: z.literal('partial'), updatedAtMs: z.number(), omissions: omissionsSchema }),
  /** The previous file, if any, is kept. */
  z.object({ state: z.literal('failed'), userMessage: z.string() }),
]);

export type CloudBackupStatus = z.infer<typeof cloudBackupStatusSchema>;
export type IncompleteStatus = Extract<CloudBackupStatus, { state: 'partial' | 'failed' }>;

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return sumValues(items.map(({ byteCount }) => byteCount));
}

/** Fills `budgetByteCount` newest first and returns the rest. A large item does not displace older ones. */
export function selectOmittedItems(
  items: readonly OptionalItem[],
  budgetByteCount: number,
): OptionalItem[] {
  const omittedItems: OptionalItem[] = [];
  let remainingByteCount = budgetByteCount;
  const newestFirst = [...items].sort(
    (first, second) => second.changedAt.getTime() - first.changedAt.getTime(),
  );
  for (const item of newestFirst) {
    if (item.byteCount <= remainingByteCount) remainingByteCount -= item.byteCount;
    else omittedItems.push(item);
  }
  return omittedItems;
}

export function createCloudBackupStatus(
  omittedItems: readonly OptionalItem[],
  now: Date,
): CloudBackupStatus {
  const updatedAtMs = now.getTime();
  if (omittedItems.length === 0) return { state: 'complete', updatedAtMs };

  const countKind = (kind: OptionalItem['kind']): number =>
    omittedItems.filter((item) => item.kind === kind).length;
  const omissions = {
    drawingCount: countKind('drawing'),
    imageCount: countKind('image'),
    pdfCount: countKind('pdf'),
    byteCount: sumByteCounts(omittedItems),
  };
  return { state: 'partial', updatedAtMs, omissions };
}
