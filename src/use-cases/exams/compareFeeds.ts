import {
  ASSESSMENT_TABLES,
  listAssessmentRecords,
  listPlatformCourses,
} from '@/database/assessmentRecords';
import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { getModuleIdsByMatchKey } from '@/database/moduleMatchKeys';
import { listModules } from '@/database/modules';
import { type Computation, runToCompletion } from '@/domain/computation';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import { type Cancellation, findCancellations } from '@/domain/exams/findCancellations';
import {
  type ImportCandidate,
  listImportCandidates,
  listOfferedCandidates,
} from '@/domain/exams/importCandidates';
import type { ImportState } from '@/domain/exams/matchFeed';

import { listTargets } from './assessmentTargets';
import type { AppContext } from '../AppContext';
import { runInTimeSlices } from '../runInTimeSlices';

export interface FeedComparison {
  feed: AssessmentFeed;
  state: ImportState;
  candidates: ImportCandidate[];
  cancellations: Cancellation[];
}

async function loadImportState(executor: QueryExecutor, now: Date): Promise<ImportState> {
  const records = await listAssessmentRecords(executor);
  return {
    records,
    targets: await listTargets(executor, records),
    courses: await listPlatformCourses(executor),
    modules: await listModules(executor),
    moduleIdsByMatchKey: await getModuleIdsByMatchKey(executor),
    now,
  };
}

function* compareFeed(feed: AssessmentFeed, state: ImportState): Computation<FeedComparison> {
  const candidates = yield* listImportCandidates(feed, state);
  return { feed, state, candidates, cancellations: yield* findCancellations(feed, state) };
}

/**
 * Compares each of `feeds` with the database and calls `writeChanges`, all in one transaction.
 * A transaction must not wait for a timer, so the first feed is compared beforehand in time slices.
 * That result is discarded if a write intervenes.
 */
export async function writeFeedChanges(
  { database, services: { clock } }: AppContext,
  [firstFeed, ...otherFeeds]: readonly AssessmentFeed[],
  writeChanges: (transaction: QueryExecutor, comparison: FeedComparison) => Promise<void>,
): Promise<void> {
  if (!firstFeed) return;
  let isStale = false;
  const unsubscribe = database.subscribeToTables(ASSESSMENT_TABLES, () => {
    isStale = true;
  });
  try {
    const firstState = await loadImportState(database, clock.getCurrentTime());
    const firstComparison = await runInTimeSlices(compareFeed(firstFeed, firstState));
    await database.runTransaction(async (transaction) => {
      if (!isStale) await writeChanges(transaction, firstComparison);
      for (const feed of isStale ? [firstFeed, ...otherFeeds] : otherFeeds) {
        const state = await loadImportState(transaction, clock.getCurrentTime());
        await writeChanges(transaction, runToCompletion(compareFeed(feed, state)));
      }
    });
  } finally {
    unsubscribe();
  }
}

export const importReviewQuery = defineQuery(
  ASSESSMENT_TABLES,
  async ({ database, services }: AppContext, feeds: AssessmentFeed[]) => {
    const state = await loadImportState(database, services.clock.getCurrentTime());
    const comparisons: FeedComparison[] = [];
    for (const feed of feeds) comparisons.push(await runInTimeSlices(compareFeed(feed, state)));
    return {
      candidates: comparisons.flatMap(({ candidates }) => candidates),
      cancelledTargets: comparisons
        .flatMap(({ cancellations }) => cancellations)
        .flatMap(({ target, isPostponement }) => (isPostponement ? [] : target)),
    };
  },
);

export const offeredCandidatesQuery = defineQuery(
  ASSESSMENT_TABLES,
  async ({ database, services }: AppContext, feeds: AssessmentFeed[]) => {
    if (feeds.length === 0) return [];
    const state = await loadImportState(database, services.clock.getCurrentTime());
    return runInTimeSlices(listOfferedCandidates(feeds, state));
  },
);
