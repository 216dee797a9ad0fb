import { listAssessmentRecords, ASSESSMENT_TABLES } from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { listExams, updateExam } from '@/database/exams';
import { getModuleIdsByMatchKey } from '@/database/moduleMatchKeys';
import { listModules } from '@/database/modules';
import { listTodos, updateTodo } from '@/database/todos';
import {
  type AssessmentRecord,
  type AssessmentTarget,
  type Booking,
  parseStart,
  serializeStart,
  type AssessmentFeed,
} from '@/domain/exams/assessment';
import { formatExamTitle, toDeadline } from '@/domain/exams/exam';
import {
  type ImportState,
  listImportCandidates,
  listOfferedCandidates,
} from '@/domain/exams/importCandidates';

import type { AppContext } from '../AppContext';

/** Returns every exam, every dated assignment, and any other to-do that one of `records` links to. */
export async function listTargets(
  executor: QueryExecutor,
  records: readonly AssessmentRecord[],
): Promise<AssessmentTarget[]> {
  const examTargets = (await listExams(executor)).map((exam): AssessmentTarget => ({
    kind: 'exam',
    id: exam.id,
    title: formatExamTitle(exam),
    moduleId: exam.module.id,
    start: serializeStart(exam),
    location: exam.location,
  }));
  const recordedStarts = new Map(records.map(({ targetId, start }) => [targetId, start]));
  const todoTargets = (await listTodos(executor))
    .filter(({ id, type }) => type === 'assignment' || recordedStarts.has(id))
    .flatMap(({ id, title, moduleId, dueAt, dueDate }): AssessmentTarget[] => {
      const start = dueAt?.toISOString() ?? dueDate ?? recordedStarts.get(id);
      return start ? [{ kind: 'deadline', id, title, moduleId, start, location: null }] : [];
    });
  return [...examTargets, ...todoTargets];
}

export function moveTarget(
  transaction: QueryExecutor,
  { kind, id }: AssessmentTarget,
  { start, location }: Booking,
): Promise<void> {
  const time = parseStart(start);
  return kind === 'exam'
    ? updateExam(transaction, id, { ...time, location })
    : updateTodo(transaction, id, toDeadline(time));
}

export async function loadImportState(executor: QueryExecutor, now: Date): Promise<ImportState> {
  const records = await listAssessmentRecords(executor);
  return {
    records,
    targets: await listTargets(executor, records),
    modules: await listModules(executor),
    moduleIdsByMatchKey: await getModuleIdsByMatchKey(executor),
    now,
  };
}

export const importCandidatesQuery = defineQuery(
  ASSESSMENT_TABLES,
  async ({ database, services }: AppContext, feed: AssessmentFeed) =>
    listImportCandidates(feed, await loadImportState(database, services.clock.getCurrentTime())),
);

export const offeredCandidatesQuery = defineQuery(
  ASSESSMENT_TABLES,
  async ({ database, services }: AppContext, feeds: AssessmentFeed[]) => {
    if (feeds.length === 0) return [];
    const now = services.clock.getCurrentTime();
    return listOfferedCandidates(feeds, await loadImportState(database, now));
  },
);
