import { eq } from 'drizzle-orm';

import type { EventCorrection, EventCorrections } from '@/domain/timetable/corrections/eventGroups';
import type { TimetableEntry } from '@/domain/timetable/corrections/timetableEntry';

import type { QueryExecutor } from './Database';
import { eventCorrections, importedEntries } from './schema/eventCorrections';
import { writeInChunks } from './writeInChunks';

export async function getEventCorrections(executor: QueryExecutor): Promise<EventCorrections> {
  const rows = await executor.select().from(eventCorrections);
  return new Map(rows.map(({ groupKey, ...correction }) => [groupKey, correction]));
}

/** A null `correction` deletes the stored one. */
export async function setEventCorrection(
  transaction: QueryExecutor,
  groupKey: string,
  correction: EventCorrection | null,
): Promise<void> {
  await transaction.delete(eventCorrections).where(eq(eventCorrections.groupKey, groupKey));
  if (correction) await transaction.insert(eventCorrections).values({ groupKey, ...correction });
}

export function listImportedEntries(executor: QueryExecutor): Promise<TimetableEntry[]> {
  return executor.select().from(importedEntries).orderBy(importedEntries.startsAt);
}

export async function setImportedEntries(
  transaction: QueryExecutor,
  entries: readonly TimetableEntry[],
): Promise<void> {
  await transaction.delete(importedEntries);
  await writeInChunks(entries, (chunk) => transaction.insert(importedEntries).values(chunk));
}
