import { upsertAssessmentRecord } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { addExamCalendar } from '@/database/examCalendars';
import { upsertExam } from '@/database/exams';
import { listModules } from '@/database/modules';
import { listTerms } from '@/database/terms';
import { insertTodo } from '@/database/todos';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import {
  type Assessment,
  type AssessmentFeed,
  inferExamFormat,
  parseStart,
} from '@/domain/exams/assessment';
import { toDeadline } from '@/domain/exams/exam';
import {
  getNewModuleName,
  type ImportCandidate,
  type ImportChoice,
  listImportCandidates,
} from '@/domain/exams/importCandidates';
import { isSameModuleName } from '@/domain/modules/moduleInput';
import { MAX_TODO_TITLE_LENGTH } from '@/domain/todos/todo';
import type { DeviceServices } from '@/services/Services';

import { loadImportState, moveTarget } from './assessmentTargets';
import type { AppContext } from '../AppContext';
import { createModule } from '../modules/editModules';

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

/** Adds an exam or an assignment, and returns its id. */
async function addTarget(
  transaction: QueryExecutor,
  services: DeviceServices,
  {
    assessment,
    moduleId,
    record,
  }: Pick<ImportCandidate, 'assessment' | 'moduleId'> & Partial<ImportCandidate>,
): Promise<string> {
  const time = parseStart(assessment.start);
  if (assessment.kind === 'deadline') {
    const id = services.idGenerator.createId();
    await insertTodo(transaction, {
      ...toDeadline(time),
      id,
      title: assessment.title.slice(0, MAX_TODO_TITLE_LENGTH) || 'Hand-in',
      type: 'assignment',
      moduleId,
      createdAt: services.clock.getCurrentTime(),
    });
    return id;
  }
  // Reusing a deleted exam's id restores it, so that Recently deleted holds no second copy.
  const examId = record?.targetId ?? services.idGenerator.createId();
  await upsertExam(transaction, examId, {
    ...time,
    moduleId: moduleId ?? (await getOrCreateModuleId(transaction, services, assessment)),
    format: inferExamFormat(assessment),
    location: assessment.location,
  });
  return examId;
}

/** Adds an assessment that needs no review, and records it so that it follows its source. */
export async function addAssessment(
  transaction: QueryExecutor,
  services: DeviceServices,
  sourceId: string,
  candidate: Pick<ImportCandidate, 'assessment' | 'moduleId'>,
): Promise<void> {
  await upsertAssessmentRecord(transaction, {
    ...candidate.assessment,
    id: services.idGenerator.createId(),
    sourceId,
    targetId: await addTarget(transaction, services, candidate),
    previousBooking: null,
  });
}

async function applyCandidate(
  transaction: QueryExecutor,
  services: DeviceServices,
  sourceId: string,
  suggestion: ImportCandidate,
  { isSelected, moduleId }: ImportChoice,
): Promise<void> {
  const { assessment, status, booking, record, target } = suggestion;
  // Leaving another student's exam unselected does not decline it.
  if (status === 'new' && !isSelected && !suggestion.isSelected && !suggestion.isOffered) return;
  // The old record lets the next import suggest the move again.
  if (status === 'moved' && !isSelected && record) return;

  if (target && isSelected) await moveTarget(transaction, target, booking);
  const sourceRecord = record?.sourceId === sourceId ? record : undefined;
  const addedId =
    !target && isSelected
      ? await addTarget(transaction, services, { ...suggestion, moduleId })
      : null;
  await upsertAssessmentRecord(transaction, {
    ...assessment,
    id: sourceRecord?.id ?? services.idGenerator.createId(),
    sourceId,
    targetId: addedId ?? target?.id ?? record?.targetId ?? null,
    previousBooking: sourceRecord?.previousBooking ?? null,
  });
}

/**
 * Applies the reviewed `choices` in one transaction. It compares `feeds` with the database again,
 * so repeating a call adds nothing. An unselected suggestion is recorded as declined.
 */
export function importAssessments(
  { database, services }: AppContext,
  feeds: readonly AssessmentFeed[],
  choices: readonly ImportChoice[],
): Promise<void> {
  const choicesByKey = new Map(choices.map((choice) => [choice.key, choice]));
  return database.runTransaction(async (transaction) => {
    for (const feed of feeds) {
      const state = await loadImportState(transaction, services.clock.getCurrentTime());
      for (const candidate of listImportCandidates(feed, state)) {
        const choice = choicesByKey.get(candidate.key);
        if (choice) await applyCandidate(transaction, services, feed.sourceId, candidate, choice);
      }
      if (feed.calendar) await addExamCalendar(transaction, feed.calendar);
    }
  });
}
