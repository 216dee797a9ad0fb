import { sum } from 'd3-array';
import * as z from 'zod/mini';

import { countByKind, type OmissionKind, omissionsSchema } from './omissions';

/** Android stops backing up an app above 25 MB. */
export const MAX_CLOUD_BACKUP_BYTE_COUNT = 24 * 1024 * 1024;

/** A part of the cloud backup that can be left out. */
export interface OptionalItem {
  kind: OmissionKind;
  /** The note's id for its drawing, otherwise the asset's id. A PDF's ink is a `drawing` too. */
  id: string;
  /** An estimate of its size in the archive. */
  byteCount: number;
  changedAt: Date;
}

export const cloudBackupStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending') }),
  z.object({ state: z.literal('complete'), updatedAtMs: z.number() }),
  z.object({
    state: z.literal('partial'),
    updatedAtMs: z.number(),
    omissions: z.extend(omissionsSchema, { byteCount: z.number() }),
  }),
  /** The previous file, if any, is kept. */
  z.object({ state: z.literal('failed'), userMessage: z.string() }),
]);

export type CloudBackupStatus = z.infer<typeof cloudBackupStatusSchema>;
export type IncompleteStatus = Extract<CloudBackupStatus, { state: 'partial' | 'failed' }>;

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return sum(items.map(({ byteCount }) => byteCount));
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

  const omissions = { ...countByKind(omittedItems), byteCount: sumByteCounts(omittedItems) };
  return { state: 'partial', updatedAtMs, omissions };
}
