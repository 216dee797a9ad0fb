import {
  clearPreviousBooking,
  listMovedRecords,
  ASSESSMENT_TABLES,
} from '@/database/assessmentRecords';
import { defineQuery } from '@/database/defineQuery';
import type { AssessmentTarget, Booking } from '@/domain/exams/assessment';
import { isSameBooking } from '@/domain/exams/matchAssessments';

import { listTargets } from './assessmentTargets';
import type { AppContext } from '../AppContext';

interface MoveNotice {
  recordId: string;
  target: AssessmentTarget;
  previousBooking: Booking;
}

/** Returns the moves that a sync made and the student has not dismissed. */
export async function listMoveNotices({ database }: AppContext): Promise<MoveNotice[]> {
  const records = await listMovedRecords(database);
  if (records.length === 0) return [];

  const targets = await listTargets(database, records);
  return records.flatMap(({ id: recordId, targetId, previousBooking }) => {
    const target = targets.find(({ id }) => id === targetId);
    if (!target || !previousBooking || isSameBooking(target, previousBooking)) return [];
    return { recordId, target, previousBooking };
  });
}

export function dismissMoveNotice({ database }: AppContext, recordId: string): Promise<void> {
  return clearPreviousBooking(database, recordId);
}

export const moveNoticesQuery = defineQuery(ASSESSMENT_TABLES, listMoveNotices);
