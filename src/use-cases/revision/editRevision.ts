import { setExamCoverage } from '@/database/examCoverage';
import { upsertTopicRating } from '@/database/topicRatings';
import type { ExamCoverage } from '@/domain/revision/coverage';
import type { Confidence, TopicKey } from '@/domain/revision/topic';

import type { AppContext } from '../AppContext';

export function rateTopic(
  { database, services }: AppContext,
  examId: string,
  { noteId, headingKey }: TopicKey,
  confidence: Confidence,
): Promise<void> {
  const revisedAt = services.clock.getCurrentTime();
  return upsertTopicRating(database, { examId, noteId, headingKey, confidence, revisedAt });
}

export function saveExamCoverage(
  { database }: AppContext,
  examId: string,
  coverage: ExamCoverage,
): Promise<void> {
  return database.runTransaction((transaction) => setExamCoverage(transaction, examId, coverage));
}
