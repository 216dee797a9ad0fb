import { listExams } from '@/database/exams';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { formatTopicTitle } from '@/domain/revision/topic';
import { editNote } from '@dev/scenarios/editNote';
import { createTimetableContext, getNoteKey } from '@test/support/timetableFixtures';

import { finishRevision, rateTopic, saveExamCoverage, startRevision } from './editRevision';
import { loadExamTopics } from './loadExamTopics';
import { saveExam } from '../exams/saveExam';
import { DAILY_REVIEW, loadReviewQueue } from '../flashcards/loadReviewQueue';
import { answerFlashcard } from '../flashcards/reviewFlashcard';
import { mergeModules } from '../modules/mergeModules';
import { deleteNote } from '../notes/deleteNote';

let context;
let examId;

async function writeNote(code, date, markdown) {
  const noteKey = await getNoteKey(context, code, date);
  await editNote(context, noteKey, parseMarkdown(markdown));
  return noteKey;
}

async function listTopics() {
  const [exam] = await listExams(context.database);
  return (await loadExamTopics(context, exam)).topics;
}

async function listTopicTitles() {
  return (await listTopics()).map((topic) => formatTopicTitle(topic));
}

async function startFirstTopic() {
  const [exam] = await listExams(context.database);
  const [topic] = await listTopics();
  return startRevision(context, { exam, topic, queuedExams: [exam] });
}

async function listRatings() {
  return (await listTopics()).map(({ heading, rating }) => [heading, rating?.confidence]);
}

function setCoverage(coverage) {
  return saveExamCoverage(context, examId, {
    extraModuleIds: [],
    firstWeekId: null,
    lastWeekId: null,
    ...coverage,
  });
}

beforeEach(async () => {
  context = await createTimetableContext();
  const { moduleId } = await writeNote('ECON201', '2026-10-12', '## Demand\n\ntext');
  examId = await saveExam(context, {
    moduleId,
    startsAt: new Date(2027, 0, 12, 9),
    isAllDay: false,
    format: 'essay',
    location: null,
  });
});

describe('loadExamTopics', () => {
  it('lists the module’s headings in week order', async () => {
    await writeNote('ECON201', '2026-10-05', '## Scarcity\n\ntext');
    await writeNote('LAW204', '2026-10-05', '## Offer\n\ntext');

    expect(await listTopicTitles()).toEqual(['Week 1: Scarcity', 'Week 2: Demand']);
  });

  it('treats a note without headings as one topic', async () => {
    await writeNote('ECON201', '2026-10-12', 'text');

    expect(await listTopicTitles()).toEqual(['Week 2 notes']);
  });

  it('omits future weeks by default', async () => {
    await writeNote('ECON201', '2026-11-16', '## Monopoly\n\ntext');

    expect(await listTopicTitles()).toEqual(['Week 2: Demand']);
  });

  it('omits a deleted note', async () => {
    await deleteNote(context, await getNoteKey(context, 'ECON201', '2026-10-12'));

    expect(await listTopicTitles()).toEqual([]);
  });

  it('limits the topics to the covered weeks', async () => {
    const { weekId } = await writeNote('ECON201', '2026-10-19', '## Surplus\n\ntext');
    await writeNote('ECON201', '2026-10-26', '## Tax\n\ntext');

    await setCoverage({ firstWeekId: weekId, lastWeekId: weekId });

    expect(await listTopicTitles()).toEqual(['Week 3: Surplus']);
  });

  it('includes another covered module', async () => {
    const { moduleId } = await writeNote('LAW204', '2026-10-05', '## Offer\n\ntext');

    await setCoverage({ extraModuleIds: [moduleId] });

    expect(await listTopicTitles()).toEqual(['Week 1: Offer', 'Week 2: Demand']);
  });

  it('lists each topic once after the covered modules are merged', async () => {
    const { moduleId: sourceId } = await writeNote('LAW204', '2026-10-05', '## Offer\n\ntext');
    const { moduleId: targetId } = await getNoteKey(context, 'ECON201');
    await setCoverage({ extraModuleIds: [sourceId] });

    await mergeModules(context, { sourceId, targetId });

    expect(await listTopicTitles()).toEqual(['Week 1: Offer', 'Week 2: Demand']);
  });

  it('keeps a rating with its heading when the note is edited', async () => {
    await finishRevision(context, await startFirstTopic(), 'shaky');

    await writeNote('ECON201', '2026-10-12', '## Supply\n\ntext\n\n## DEMAND\n\nmore text');

    expect((await listTopics()).map(({ rating }) => rating?.confidence)).toEqual([
      undefined,
      'shaky',
    ]);
  });
});

describe('finishRevision', () => {
  const rewriteNote = (markdown) => writeNote('ECON201', '2026-10-12', markdown);

  it('keeps the rating while its heading is cleared and retyped', async () => {
    await finishRevision(context, await startFirstTopic(), 'shaky');

    for (const heading of ['', 'Ela', 'Elasticity']) await rewriteNote(`## ${heading}\n\ntext`);

    expect(await listRatings()).toEqual([['Elasticity', 'shaky']]);
  });

  it('does not pass the rating to a different section', async () => {
    await finishRevision(context, await startFirstTopic(), 'solid');

    await rewriteNote('## Supply\n\nother text');

    expect(await listRatings()).toEqual([['Supply', undefined]]);
  });

  it('rates a heading that was renamed during the revision', async () => {
    const revision = await startFirstTopic();
    await rewriteNote('## Elasticity\n\ntext');

    await finishRevision(context, revision, 'shaky');

    expect(await listRatings()).toEqual([['Elasticity', 'shaky']]);
  });

  it('rejects a topic that was removed during the revision', async () => {
    const revision = await startFirstTopic();
    await rewriteNote('## Supply\n\nother text');

    await expect(finishRevision(context, revision, 'shaky')).rejects.toThrow('matches no topic');
  });

  it('starts the next topic', async () => {
    await writeNote('ECON201', '2026-10-19', '## Surplus\n\ntext');

    const nextRevision = await finishRevision(context, await startFirstTopic(), 'ok');

    expect(nextRevision.topic.heading).toBe('Surplus');
  });

  it('returns null after the last due topic', async () => {
    expect(await finishRevision(context, await startFirstTopic(), 'shaky')).toBeNull();
  });
});

describe('forgotten flashcards', () => {
  async function answerDailyQueue(rating) {
    const { flashcards } = await loadReviewQueue(context, DAILY_REVIEW);
    for (const flashcard of flashcards) await answerFlashcard(context, flashcard, rating);
  }

  async function listForgottenCounts() {
    return (await listTopics()).map(({ forgottenCount }) => forgottenCount);
  }

  beforeEach(async () => {
    const markdown = 'A :: 1\n\n## Demand\n\nText\n\n## Supply\n\nB :: 2\n\n### Costs\n\nC :: 3';
    await writeNote('ECON201', '2026-10-12', markdown);
    await answerDailyQueue('again');
  });

  it('count towards the topic that holds them', async () => {
    expect(await listForgottenCounts()).toEqual([1, 0, 2]);
  });

  it('stop counting once their topic is rated', async () => {
    await rateTopic(context, examId, (await listTopics())[2], 'ok');

    expect(await listForgottenCounts()).toEqual([1, 0, 0]);
  });

  it('stop counting once they are recalled on a later day', async () => {
    context.services.clock.advanceTime(24 * 60 * 60 * 1000);

    await answerDailyQueue('good');

    expect(await listForgottenCounts()).toEqual([0, 0, 0]);
  });
});
