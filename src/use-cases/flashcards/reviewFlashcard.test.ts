import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';

import { setExamCoverage } from '@/database/examCoverage';
import { listReviewLog } from '@/database/flashcardReviews';
import { getNoteBody } from '@/database/noteBodies';
import { listNoteVersions } from '@/database/noteVersions';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { createModuleRange } from '@/domain/flashcards/flashcard';
import { REVIEW_ACTIONS } from '@/domain/flashcards/schedule';
import { replayReviewLog } from '@/domain/flashcards/scheduler';
import { editNote } from '@dev/scenarios/editNote';
import { exportBackupBytes, restoreBackupBytes } from '@test/support/backupFixtures';
import { createTestContext } from '@test/support/createTestContext';
import {
  buildClozeMarkdown,
  listAllFlashcards,
  parseWithFlashcardIds,
} from '@test/support/flashcardFixtures';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  LAW_KEY,
  saveNoteText,
} from '@test/support/noteFixtures';

import { exportToAnki } from './exportToAnki';
import { DAILY_REVIEW, loadReviewQueue, reviewQueueQuery } from './loadReviewQueue';
import { rangeProgressQuery } from './progressQueries';
import { answerFlashcard, setFlashcardSuspended, undoFlashcardAnswer } from './reviewFlashcard';
import { saveExam } from '../exams/saveExam';
import { mergeModules } from '../modules/mergeModules';
import { appendToNote } from '../notes/applyNoteEdit';
import { deleteNote, restoreNote } from '../notes/deleteNote';
import { moveNote } from '../notes/moveNote';
import { restoreNoteVersion } from '../notes/restoreNoteVersion';

const BODY = parseWithFlashcardIds('An offer needs ==acceptance==.');

let context;

function listStored() {
  return listAllFlashcards(context);
}

async function answerFirst(rating) {
  const [flashcard] = await listStored();
  await answerFlashcard(context, flashcard, rating);
}

function saveLawExam(startsAt) {
  return saveExam(context, { moduleId: 'law', startsAt, isAllDay: true, format: 'essay' }, 'exam');
}

async function countDue() {
  return (await loadReviewQueue(context, DAILY_REVIEW)).flashcards.length;
}

beforeEach(async () => {
  context = await createNoteTestContext();
  await editNote(context, LAW_KEY, BODY);
});

describe('a schedule', () => {
  const OPERATIONS = {
    rewording: () => editNote(context, LAW_KEY, parseWithFlashcardIds('It must be ==accepted==.')),
    'a move': () => moveNote(context, LAW_KEY, ECONOMICS_KEY),
    'cut and paste': async () => {
      await saveNoteText(context, LAW_KEY, 'Cut');
      await editNote(context, ECONOMICS_KEY, BODY);
    },
    'a merge': async () => {
      await saveNoteText(context, ECONOMICS_KEY, 'Demand');
      await mergeModules(context, { sourceId: 'law', targetId: 'economics' });
    },
    'a restored version': async () => {
      const [{ id }] = await listNoteVersions(context.database, LAW_KEY);
      await saveNoteText(context, LAW_KEY, 'Rewritten');
      await restoreNoteVersion(context, id);
    },
    'a restored note': async () => {
      const [{ noteId }] = await listStored();
      await deleteNote(context, LAW_KEY);
      await restoreNote(context, noteId);
    },
    'a backup': async () => {
      const bytes = await exportBackupBytes(context);
      context = await createTestContext();
      await restoreBackupBytes(context, bytes);
    },
    'a moved exam': () => saveLawExam(new Date(2027, 1, 4, 12)),
  };

  it.each(Object.keys(OPERATIONS))('is unchanged by %s', async (name) => {
    await saveLawExam(new Date(2027, 4, 1, 12));
    await answerFirst('good');

    await OPERATIONS[name]();

    expect(await listStored()).toMatchObject([{ schedule: { dueDate: '2027-02-05' } }]);
  });

  it.each([
    ['pasted', () => editNote(context, ECONOMICS_KEY, BODY)],
    ['appended', () => appendToNote(context, ECONOMICS_KEY, BODY.content)],
    ['shared', () => appendToNote(context, ECONOMICS_KEY, parseMarkdown('Q :: A').content)],
  ])('is not given to a flashcard %s into another note', async (_title, addFlashcard) => {
    await answerFirst('good');

    await addFlashcard();

    expect(await listStored()).toMatchObject([
      { moduleId: 'economics', schedule: null },
      { moduleId: 'law', schedule: { answerCount: 1 } },
    ]);
  });

  it('equals the replay of the log after each of 150 random actions', async () => {
    const { clock } = context.services;
    const step = fc.tuple(
      fc.constantFrom(...REVIEW_ACTIONS),
      fc.constantFrom(-30, 0, 0, 9, 24, 200),
    );

    for (const [action, hourCount] of fc.sample(step, 150)) {
      clock.setCurrentTime(addHours(clock.getCurrentTime(), hourCount));
      await (action === 'undo' ? undoFlashcardAnswer(context, 'id-0') : answerFirst(action));

      const [{ schedule }] = await listStored();
      expect(schedule).toEqual(replayReviewLog(await listReviewLog(context.database, 'id-0')));
    }
  });
});

it('undoes an answer by appending to the log', async () => {
  await answerFirst('easy');

  await undoFlashcardAnswer(context, 'id-0');

  expect(await listReviewLog(context.database, 'id-0')).toMatchObject([
    { action: 'easy' },
    { action: 'undo' },
  ]);
});

it('stores one answer for a double tap', async () => {
  const [flashcard] = await listStored();

  await answerFlashcard(context, flashcard, 'good');
  await answerFlashcard(context, flashcard, 'good');

  expect(await listReviewLog(context.database, 'id-0')).toHaveLength(1);
});

it('does not outdate the queue when only text changes', async () => {
  const listener = jest.fn();
  context.database.subscribeToTables(reviewQueueQuery.tables, listener);

  await editNote(context, LAW_KEY, parseWithFlashcardIds('It must be ==accepted==.'));

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['moved', () => moveNote(context, LAW_KEY, ECONOMICS_KEY)],
  ['deleted', () => deleteNote(context, LAW_KEY)],
])('outdates the queue when a note is %s', async (_title, operation) => {
  const listener = jest.fn();
  context.database.subscribeToTables(reviewQueueQuery.tables, listener);

  await operation();

  expect(listener).toHaveBeenCalled();
});

it('stores the new id of a copy in its note', async () => {
  await editNote(context, ECONOMICS_KEY, BODY);

  const [{ id }] = await listStored();
  expect(JSON.stringify(await getNoteBody(context.database, ECONOMICS_KEY))).toContain(id);
});

describe('the daily review of a module in no current term', () => {
  beforeEach(() => saveLawExam(new Date(2027, 4, 1, 12)));

  it('includes a flashcard with an exam to come', async () => {
    expect(await countDue()).toBe(1);
  });

  it.each([
    ['after its exam', () => saveLawExam(new Date(2027, 1, 2, 12))],
    ['that is suspended', () => setFlashcardSuspended(context, 'id-0', true)],
    ['in a deleted note', () => deleteNote(context, LAW_KEY)],
    [
      'outside the exam’s weeks',
      () =>
        setExamCoverage(context.database, 'exam', {
          extraModuleIds: [],
          firstWeekId: null,
          lastWeekId: 'week-3',
        }),
    ],
  ])('omits a flashcard %s', async (_title, operation) => {
    await operation();

    expect(await countDue()).toBe(0);
  });
});

it('plans a module’s final reviews together with the other modules of its exam', async () => {
  await editNote(context, ECONOMICS_KEY, parseMarkdown(buildClozeMarkdown(60)));
  await editNote(context, LAW_KEY, parseMarkdown(buildClozeMarkdown(60)));
  await saveLawExam(new Date(2027, 4, 10, 12));
  const coverage = { extraModuleIds: ['economics'], firstWeekId: null, lastWeekId: null };
  await setExamCoverage(context.database, 'exam', coverage);

  const scope = createModuleRange('economics');
  const { flashcards } = await loadReviewQueue(context, { scope, addedIds: [] });

  expect(flashcards[0].deadline.finalReviewDate).toBe('2027-05-07');
});

describe('progress', () => {
  const loadProgress = () => rangeProgressQuery.read(context, createModuleRange('law'));

  it.each([
    ['good', 2, 1],
    ['good', 30, 0],
    ['again', 0, 0],
  ])('after %s and %i days, has a knownCount of %i', async (rating, dayCount, knownCount) => {
    const { clock } = context.services;
    await answerFirst(rating);

    clock.setCurrentTime(addDays(clock.getCurrentTime(), dayCount));

    expect(await loadProgress()).toEqual({ knownCount, totalCount: 1 });
  });

  it('omits a suspended flashcard', async () => {
    await setFlashcardSuspended(context, 'id-0', true);

    expect(await loadProgress()).toEqual({ knownCount: 0, totalCount: 0 });
  });
});

it('sends an Anki file tagged with the module and week', async () => {
  const { share, fileStorage } = context.services;
  const sendFile = jest.spyOn(share, 'sendFile');

  await exportToAnki(context, { id: 'law', code: 'LAW204', title: 'Law: Part [1]' });

  expect(await fileStorage.readText(sendFile.mock.calls[0][0])).toMatch(
    /^#separator:tab\n.*"LAW204 Week_4"\n$/s,
  );
});
