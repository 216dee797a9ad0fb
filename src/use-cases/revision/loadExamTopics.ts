import { defineQuery } from '@/database/defineQuery';
import { getExamCoverage } from '@/database/examCoverage';
import { FLASHCARD_TABLES, listForgottenFlashcards } from '@/database/flashcards';
import { NOTE_SUMMARY_TABLES } from '@/database/notes';
import { listNoteTopics } from '@/database/noteTopics';
import { terms } from '@/database/schema/calendar';
import { examModules, exams } from '@/database/schema/exams';
import { noteTopics, topicRatings } from '@/database/schema/revision';
import { listTopicRatings } from '@/database/topicRatings';
import { listWeeks } from '@/database/weeks';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { groupByKey } from '@/domain/collections';
import type { Exam } from '@/domain/exams/exam';
import { listCoveredWeeks } from '@/domain/revision/coverage';
import { countForgottenSince, groupFlashcardsByTopic } from '@/domain/revision/forgottenFlashcards';
import type { ExamTopics } from '@/domain/revision/revisionQueue';
import type { Topic } from '@/domain/revision/topic';
import { foldText } from '@/domain/text/normalizeText';

import type { AppContext } from '../AppContext';

const EXAM_TOPIC_TABLES = [
  ...NOTE_SUMMARY_TABLES,
  ...FLASHCARD_TABLES,
  noteTopics,
  topicRatings,
  exams,
  examModules,
  terms,
];

/** Returns the topics that `exam` covers, from stored headings. */
export async function loadExamTopics(
  { database, services }: AppContext,
  exam: Exam,
): Promise<ExamTopics> {
  const coverage = await getExamCoverage(database, exam.id);
  const now = services.clock.getCurrentTime();
  const today = toCalendarDate(now);
  const weeks = listCoveredWeeks(await listWeeks(database), coverage, today);
  const notes = await listNoteTopics(database, [exam.module.id, ...coverage.extraModuleIds]);
  const notesByWeekId = groupByKey(notes, ({ weekId }) => weekId);
  const ratingsByNoteId = groupByKey(
    await listTopicRatings(database, exam.id),
    ({ noteId }) => noteId,
  );
  const forgottenFlashcards = await listForgottenFlashcards(
    database,
    notes.map(({ noteId }) => noteId),
    now,
  );
  const flashcardsByNoteId = groupByKey(forgottenFlashcards, ({ noteId }) => noteId);

  const topics: Topic[] = [];
  for (const week of weeks) {
    for (const { noteId, module, hasDrawing, headings } of notesByWeekId.get(week.id) ?? []) {
      const hasBody = Boolean(headings?.length);
      const flashcardsByTopic = groupFlashcardsByTopic(
        flashcardsByNoteId.get(noteId) ?? [],
        headings ?? [],
      );
      for (const heading of hasDrawing && !hasBody ? [''] : (headings ?? [])) {
        const headingKey = foldText(heading);
        const rating =
          ratingsByNoteId.get(noteId)?.find((row) => row.headingKey === headingKey) ?? null;
        topics.push({
          noteId,
          headingKey,
          heading: heading || null,
          module,
          week,
          hasBody,
          rating,
          forgottenCount: countForgottenSince(rating, flashcardsByTopic.get(headingKey)),
        });
      }
    }
  }
  return { exam, topics };
}

export const examTopicsQuery = defineQuery(
  EXAM_TOPIC_TABLES,
  (context: AppContext, selectedExams: readonly Exam[]) =>
    Promise.all(selectedExams.map((exam) => loadExamTopics(context, exam))),
);
