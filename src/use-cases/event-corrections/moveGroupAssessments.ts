import { listAssessmentRecords, upsertAssessmentRecord } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { moveExamTodos, updateExam } from '@/database/exams';
import { updateTodo } from '@/database/todos';
import {
  type Assessment,
  type AssessmentRecord,
  parseStart,
  TIMETABLE_FILE_SOURCE_ID,
  TIMETABLE_SOURCE_ID,
  toAssessments,
} from '@/domain/exams/assessment';
import { listCorrectedEntries } from '@/domain/timetable/corrections/eventGroups';
import { listRoleEvents } from '@/domain/timetable/corrections/timetableEntry';
import type { DeviceServices } from '@/services/Services';

import type { SourceEventGroup } from './loadEventGroups';
import { addAssessment } from '../exams/writeTarget';

const SOURCE_IDS = { calendar: TIMETABLE_SOURCE_ID, file: TIMETABLE_FILE_SOURCE_ID };

function listGroupAssessments(group: SourceEventGroup): Assessment[] {
  const { role } = group;
  if (role !== 'exam' && role !== 'deadline') return [];
  return toAssessments(role, listRoleEvents(listCorrectedEntries(group), role));
}

async function updateTarget(
  transaction: QueryExecutor,
  { kind, targetId }: AssessmentRecord,
  changes: { moduleId: string } | { deletedAt: Date | null },
): Promise<void> {
  if (!targetId) return;
  if ('moduleId' in changes && kind === 'exam')
    await moveExamTodos(transaction, targetId, changes.moduleId);
  await (kind === 'exam' ? updateExam : updateTodo)(transaction, targetId, changes);
}

/**
 * Brings exams and assignments in line with `next`, which is `previous` once corrected. Those that
 * lose their role go to Recently deleted, and come back if the group regains it.
 */
export async function moveGroupAssessments(
  transaction: QueryExecutor,
  services: DeviceServices,
  previous: SourceEventGroup,
  next: SourceEventGroup,
): Promise<void> {
  const now = services.clock.getCurrentTime();
  const { moduleId } = next;
  const hasNewRole = previous.role !== next.role;
  const records = await listAssessmentRecords(transaction);
  const findRecord = ({ kind, title, start }: Assessment): AssessmentRecord | undefined =>
    records.find(
      (record) =>
        record.targetId && record.kind === kind && record.title === title && record.start === start,
    );

  for (const record of listGroupAssessments(previous).map(findRecord)) {
    if (record && hasNewRole) await updateTarget(transaction, record, { deletedAt: now });
  }
  for (const assessment of listGroupAssessments(next)) {
    const record = findRecord(assessment);
    if (record) {
      if (hasNewRole) await updateTarget(transaction, record, { deletedAt: null });
      if (moduleId) await updateTarget(transaction, record, { moduleId });
      await upsertAssessmentRecord(transaction, { ...record, module: assessment.module });
    } else if (next.isCorrected && parseStart(assessment.start).startsAt > now) {
      await addAssessment(transaction, services, SOURCE_IDS[next.source], { assessment, moduleId });
    }
  }
}
