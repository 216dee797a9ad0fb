import {
  ASSESSMENT_TABLES,
  clearNotices,
  listRecordsWithNotices,
} from '@/database/assessmentRecords';
import { defineQuery } from '@/database/defineQuery';
import type { AssessmentTarget } from '@/domain/exams/assessment';
import type { ChangeNotice } from '@/domain/exams/describeAssessments';
import { isBookingPast, isSameBooking } from '@/domain/exams/matchAssessments';

import { listTargets } from './assessmentTargets';
import type { AppContext } from '../AppContext';

/** Returns the changes that a sync made and the student has not dismissed, until their dates pass. */
export async function listChangeNotices({
  database,
  services,
}: AppContext): Promise<ChangeNotice[]> {
  const records = await listRecordsWithNotices(database);
  if (records.length === 0) return [];

  const now = services.clock.getCurrentTime();
  const targets = await listTargets(database, records);
  const targetsById = new Map<string | null, AssessmentTarget>(
    targets.map((target) => [target.id, target]),
  );
  return records.flatMap(
    ({ id: recordId, sourceId, targetId, previousBooking, notice }): ChangeNotice[] => {
      const target = targetsById.get(targetId);
      if (!target || target.isCompleted) return [];
      if (isBookingPast(target, now) && isBookingPast(previousBooking ?? target, now)) return [];
      const fields = { recordId, sourceId, target, previousBooking: null };
      if (target.isCancelled)
        return notice === 'cancelled' ? [{ ...fields, change: 'cancelled' }] : [];
      if (notice === 'added') return [{ ...fields, change: 'added' }];
      if (!previousBooking || isSameBooking(target, previousBooking)) return [];
      return [{ ...fields, change: 'moved', previousBooking }];
    },
  );
}

export function dismissChangeNotices(
  { database }: AppContext,
  notices: readonly ChangeNotice[],
): Promise<void> {
  const recordIds = notices.map(({ recordId }) => recordId);
  return database.runTransaction((transaction) => clearNotices(transaction, recordIds));
}

export const changeNoticesQuery = defineQuery(ASSESSMENT_TABLES, listChangeNotices);
