import { setExamCoverage } from '@/database/examCoverage';
import { getNoteBodyById } from '@/database/noteBodies';
import { upsertTopicRating } from '@/database/topicRatings';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { Exam } from '@/domain/exams/exam';
import type { ExamCoverage } from '@/domain/revision/coverage';
import { findCurrentHeadingKey } from '@/domain/revision/noteTopics';
import { suggestRevision } from '@/domain/revision/revisionQueue';
import type { Confidence, Topic, TopicKey } from '@/domain/revision/topic';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { loadExamTopics } from './loadExamTopics';

export interface RevisionRequest {
  exam: Exam;
  topic: Topic;
  /** The exams from which the next topic is chosen. */
  queuedExams: readonly Exam[];
}

export interface TopicRevision extends RevisionRequest {
  startedAt: Date;
  /** The note at `startedAt`, which identifies the topic if its heading is then edited. */
  initialBody: NoteDocument;
}

export function rateTopic(
  { database, services }: AppContext,
  examId: string,
  { noteId, headingKey }: TopicKey,
  confidence: Confidence,
): Promise<void> {
  const revisedAt = services.clock.getCurrentTime();
  return upsertTopicRating(database, { examId, noteId, headingKey, confidence, revisedAt });
}

export async function startRevision(
  { database, services }: AppContext,
  request: RevisionRequest,
): Promise<TopicRevision> {
  const initialBody = await getNoteBodyById(database, request.topic.noteId);
  return { ...request, initialBody, startedAt: services.clock.getCurrentTime() };
}

/** Stores the rating and starts the next topic. Returns null if no other topic is due. */
export async function finishRevision(
  context: AppContext,
  { exam, topic, queuedExams, initialBody }: TopicRevision,
  confidence: Confidence,
): Promise<TopicRevision | null> {
  const { database, services, noteSessions } = context;
  const { noteId } = topic;
  await noteSessions.flush();
  const body = await getNoteBodyById(database, noteId);
  const headingKey = topic.hasBody
    ? findCurrentHeadingKey(topic.headingKey, initialBody, body)
    : topic.headingKey;
  if (headingKey === null) {
    throw new UserFacingError('topic.headingKey matches no topic of the note', {
      userMessage:
        'This topic is no longer in the note, so it wasn’t marked. Go back to choose another.',
    });
  }
  await rateTopic(context, exam.id, { noteId, headingKey }, confidence);

  const examTopics = await Promise.all(
    queuedExams.map((queuedExam) => loadExamTopics(context, queuedExam)),
  );
  const suggestion = suggestRevision(examTopics, services.clock.getCurrentTime());
  if (!suggestion) return null;
  return startRevision(context, { exam: suggestion.exam, topic: suggestion.topic, queuedExams });
}

export function saveExamCoverage(
  { database }: AppContext,
  examId: string,
  coverage: ExamCoverage,
): Promise<void> {
  return database.runTransaction((transaction) => setExamCoverage(transaction, examId, coverage));
}
