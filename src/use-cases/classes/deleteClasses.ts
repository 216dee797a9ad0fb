import { findClassSeries, findDeletedClassSeries, upsertClassSeries } from '@/database/classSeries';
import { purgeDeletedRows } from '@/database/deletedItems';
import { classSeries } from '@/database/schema/modules';
import { listWeeks } from '@/database/weeks';
import { joinSeries, splitSeries } from '@/domain/schedule/editSeries';

import type { AppContext } from '../AppContext';
import { getActiveSeries, type SeriesRange } from './editClasses';

/** Moves the classes to Recently deleted. Returns the id that `restoreClasses` takes. */
export function deleteSeriesClasses(
  { database, services }: AppContext,
  { seriesId, fromDate }: SeriesRange,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const series = await getActiveSeries(transaction, seriesId);
    const deletedAt = services.clock.getCurrentTime();
    const parts =
      fromDate === null ? null : splitSeries(series, fromDate, await listWeeks(transaction));
    if (!parts) {
      await upsertClassSeries(transaction, { ...series, deletedAt });
      return seriesId;
    }
    const id = services.idGenerator.createId();
    await upsertClassSeries(transaction, parts.earlier);
    await upsertClassSeries(transaction, { ...parts.later, id, splitFromId: seriesId, deletedAt });
    return id;
  });
}

export function restoreClasses({ database }: AppContext, deletedId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const deletedSeries = await findDeletedClassSeries(transaction, deletedId);
    if (!deletedSeries) return;
    const { splitFromId } = deletedSeries;
    const sourceSeries = splitFromId && (await findClassSeries(transaction, splitFromId));
    if (!sourceSeries) {
      await upsertClassSeries(transaction, {
        ...deletedSeries,
        splitFromId: null,
        deletedAt: null,
      });
      return;
    }
    await upsertClassSeries(transaction, joinSeries(sourceSeries, deletedSeries));
    await purgeDeletedRows(transaction, classSeries, [deletedId]);
  });
}
