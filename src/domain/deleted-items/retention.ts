import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as z from 'zod/mini';

import { toCalendarDate } from '../calendar/calendarDate';

export const RETENTION_DAY_COUNT = 30;

/** An item must be seen expired on this many dates, so that one wrong clock reading purges nothing. */
const MIN_EXPIRED_DATE_COUNT = 3;
/** An item that reaches this age without having been seen expired suggests a clock change. */
const MAX_PLAUSIBLE_AGE_DAYS = 180;
const MAX_ROLLBACK_COUNT = 10;

const retentionRecordSchema = z.object({
  startsAtMs: z.number(),
  /** Clock readings that preceded the item yet exceed its timestamp, which may therefore be early. */
  conflictingReadingsMs: z.array(z.number()),
  expiredDates: z.array(z.string()),
});

export const retentionLedgerSchema = z.object({
  /** Each reading from which the clock moved backwards, followed by the latest reading. */
  readingsMs: z.array(z.number()),
  records: z.record(z.string(), retentionRecordSchema),
});

type RetentionRecord = z.infer<typeof retentionRecordSchema>;
export type RetentionLedger = z.infer<typeof retentionLedgerSchema>;

export const EMPTY_RETENTION_LEDGER: RetentionLedger = { readingsMs: [], records: {} };

export interface RetainedItem {
  id: string;
  /** The clock reading when the item was deleted or replaced. */
  deletedAt: Date;
}

export interface RetentionResult<Item> {
  unexpiredItems: (Item & { expiresAt: Date })[];
  /** An expired item is in neither list until its expiry is confirmed. */
  purgeableItems: Item[];
}

function getExpiryTime(startsAtMs: number): Date {
  return addDays(startsAtMs, RETENTION_DAY_COUNT);
}

function createRecord(startsAtMs: number, readingsMs: number[]): RetentionRecord {
  return {
    startsAtMs,
    conflictingReadingsMs: readingsMs.filter((readingMs) => readingMs > startsAtMs),
    expiredDates: [],
  };
}

/** True if the clock may have been changed since the period began, so the item's age is unknown. */
function isAgeUnknown(record: RetentionRecord, deletedAt: Date, now: Date): boolean {
  const { startsAtMs, conflictingReadingsMs, expiredDates } = record;
  const hasPassedConflict = conflictingReadingsMs.some((readingMs) => readingMs <= now.getTime());
  const isAgeImplausible =
    expiredDates.length === 0 && now > addDays(startsAtMs, MAX_PLAUSIBLE_AGE_DAYS);
  const isRestartInFuture = deletedAt <= now && now.getTime() < startsAtMs;
  return hasPassedConflict || isAgeImplausible || isRestartInFuture;
}

function updateRecord(record: RetentionRecord, deletedAt: Date, now: Date): RetentionRecord {
  if (isAgeUnknown(record, deletedAt, now))
    return createRecord(now.getTime(), [...record.conflictingReadingsMs, record.startsAtMs]);
  if (now <= getExpiryTime(record.startsAtMs)) return { ...record, expiredDates: [] };
  return { ...record, expiredDates: [...new Set([...record.expiredDates, toCalendarDate(now)])] };
}

function appendReading(readingsMs: number[], nowMs: number): number[] {
  const isRollback = nowMs < (readingsMs.at(-1) ?? nowMs);
  const rollbacksMs = isRollback ? readingsMs : readingsMs.slice(0, -1);
  return [...rollbacksMs.slice(-MAX_ROLLBACK_COUNT), nowMs];
}

/** Applies the clock reading `now` to `items`, which must be every stored item of the ledger. */
export function evaluateRetention<Item extends RetainedItem>(
  ledger: RetentionLedger,
  items: readonly Item[],
  now: Date,
): RetentionResult<Item> & { ledger: RetentionLedger } {
  const records: RetentionLedger['records'] = {};
  const result: RetentionResult<Item> = { unexpiredItems: [], purgeableItems: [] };
  for (const item of items) {
    const deletedAtMs = item.deletedAt.getTime();
    // An item that is restored and deleted again starts a new record.
    const key = `${item.id}@${deletedAtMs}`;
    const previousRecord = ledger.records[key] ?? createRecord(deletedAtMs, ledger.readingsMs);
    const record = updateRecord(previousRecord, item.deletedAt, now);
    records[key] = record;
    if (record.expiredDates.length === 0)
      result.unexpiredItems.push({ ...item, expiresAt: getExpiryTime(record.startsAtMs) });
    if (record.expiredDates.length >= MIN_EXPIRED_DATE_COUNT) result.purgeableItems.push(item);
  }
  return {
    ...result,
    ledger: { readingsMs: appendReading(ledger.readingsMs, now.getTime()), records },
  };
}

/** Returns 1 to `RETENTION_DAY_COUNT`, also for an item deleted while the clock was ahead. */
export function countRemainingDays(expiresAt: Date, now: Date): number {
  return Math.min(RETENTION_DAY_COUNT, Math.max(1, differenceInCalendarDays(expiresAt, now)));
}
