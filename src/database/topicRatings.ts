import { eq } from 'drizzle-orm';

import type { QueryExecutor } from './Database';
import { topicRatings } from './schema/revision';

type TopicRatingRow = typeof topicRatings.$inferSelect;

export function listTopicRatings(
  executor: QueryExecutor,
  examId: string,
): Promise<TopicRatingRow[]> {
  return executor.select().from(topicRatings).where(eq(topicRatings.examId, examId));
}

export async function upsertTopicRating(
  executor: QueryExecutor,
  row: TopicRatingRow,
): Promise<void> {
  const target = [topicRatings.examId, topicRatings.noteId, topicRatings.headingKey];
  await executor.insert(topicRatings).values(row).onConflictDoUpdate({ target, set: row });
}
