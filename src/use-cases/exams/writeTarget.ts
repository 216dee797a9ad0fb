import { upsertAssessmentRecord } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { updateExam, upsertExam } from '@/database/exams';
import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { insertOrRestoreTodo } from '@/database/todos';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import {
  type Assessment,
  type AssessmentRecord,
  type AssessmentTarget,
  getNewModuleName,
  inferExamFormat,
  inferExamName,
  parseStart,
} from '@/domain/exams/assessment';
import { toDeadline } from '@/domain/exams/exam';
import { type ImportCandidate } from '@/domain/exams/importCandidates';
import { getPlatformName } from '@/domain/exams/platformCourses';
import { isSameModuleName } from '@/domain/modules/moduleInput';
import type { DeviceServices } from '@/services/Services';

import { applyPublishedDetails } from './applyFeedChanges';
import { getTodoTitle, moveTarget, setTargetCancelled } from './assessmentTargets';
import { createModule } from '../modules/editModules';

type NewTarget = Pick<ImportCandidate, 'assessment' | 'moduleId' | 'sourceId'> &
  Partial<ImportCandidate>;

/** A new module joins the last term that starts before its exam. */
async function getOrCreateModuleId(
  transaction: QueryExecutor,
  { idGenerator }: DeviceServices,
  assessment: Assessment,
): Promise<string> {
  const name = getNewModuleName(assessment);
  const module = (await listModules(transaction)).find((other) => isSameModuleName(other, name));
  if (module) return module.id;

  const examDate = toCalendarDate(parseStart(assessment.start).startsAt);
  const term = (await listTerms(transaction)).findLast(({ startDate }) => startDate <= examDate);
  return (await createModule(transaction, idGenerator, { ...name, termIds: term ? [term.id] : [] }))
    .id;
}

/** Adds an exam or a to-do, and returns its id. */
async function addTarget(
  transaction: QueryExecutor,
  services: DeviceServices,
  { assessment, moduleId, record, sourceId, todoType = 'assignment' }: NewTarget,
): Promise<string> {
  const time = parseStart(assessment.start);
  // Reusing a deleted target's id restores it, so that Recently deleted holds no second copy.
  const id = record?.targetId ?? services.idGenerator.createId();
  if (assessment.kind === 'deadline') {
    await insertOrRestoreTodo(transaction, {
      ...toDeadline(time),
      id,
      title: getTodoTitle(assessment),
      type: todoType,
      moduleId,
      url: assessment.url,
      details: assessment.details,
      platformName: getPlatformName(sourceId),
      createdAt: services.clock.getCurrentTime(),
    });
    return id;
  }
  const modules = await listModules(transaction);
  const module = modules.find((other) => other.id === moduleId) ?? getNewModuleName(assessment);
  await upsertExam(transaction, id, {
    ...time,
    moduleId: moduleId ?? (await getOrCreateModuleId(transaction, services, assessment)),
    name: inferExamName(assessment, module.title) ?? undefined,
    durationMinutes: assessment.durationMinutes,
    format: inferExamFormat(assessment),
    location: assessment.location,
  });
  return id;
}

async function replaceTarget(
  transaction: QueryExecutor,
  target: AssessmentTarget,
  { start, location, durationMinutes }: Assessment,
): Promise<void> {
  await moveTarget(transaction, target, { start, location: location ?? target.location });
  await setTargetCancelled(transaction, target, false);
  if (durationMinutes) await updateExam(transaction, target.id, { durationMinutes });
}

/** Returns the id of the exam or to-do that `candidate` stands for, or null if it is declined. */
export async function writeTarget(
  transaction: QueryExecutor,
  services: DeviceServices,
  candidate: ImportCandidate,
): Promise<string | null> {
  const { assessment, booking, record, target, possibleTarget, isSelected, isReplacement } =
    candidate;
  if (target) {
    if (record) await applyPublishedDetails(transaction, assessment, record, target);
    if (isSelected) await moveTarget(transaction, target, booking);
    return target.id;
  }
  if (!isSelected) return record?.targetId ?? null;
  if (!possibleTarget || !isReplacement) return addTarget(transaction, services, candidate);
  await replaceTarget(transaction, possibleTarget, assessment);
  return possibleTarget.id;
}

export function createRecord(
  { idGenerator }: DeviceServices,
  { assessment, sourceId }: NewTarget,
  targetId: string | null,
): AssessmentRecord {
  return {
    ...assessment,
    id: idGenerator.createId(),
    sourceId,
    targetId,
    previousBooking: null,
    isCancelled: false,
    notice: null,
  };
}

/** Adds an assessment that needs no review, and records it so that it follows its source. */
export async function addAssessment(
  transaction: QueryExecutor,
  services: DeviceServices,
  sourceId: string,
  candidate: Pick<ImportCandidate, 'assessment' | 'moduleId'>,
): Promise<void> {
  const newTarget = { ...candidate, sourceId };
  const targetId = await addTarget(transaction, services, newTarget);
  await upsertAssessmentRecord(transaction, createRecord(services, newTarget, targetId));
}
