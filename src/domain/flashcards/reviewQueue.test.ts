import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { createModuleRange } from './flashcard';
import { formatInterval } from './formatInterval';
import { advanceReviewQueue, buildReviewQueue } from './reviewQueue';
import { RECALL_RATINGS } from './schedule';
import { applyAnswer } from './scheduler';
import { toCalendarDate } from '../calendar/calendarDate';
import { runToCompletion } from '../computation';

/** Day 0 is a Monday. */
function getTime(dayIndex) {
  return addDays(new Date(2027, 0, 11, 18), dayIndex);
}

function getDate(dayIndex) {
  return toCalendarDate(getTime(dayIndex));
}

function buildFlashcards(count, moduleId = 'law', weekStartDate = getDate(0)) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${moduleId} ${weekStartDate} ${index}`,
    moduleId,
    weekStartDate,
    schedule: null,
  }));
}

function buildExamRange(dayIndex, moduleId = 'law') {
  return { ...createModuleRange(moduleId), examDate: getDate(dayIndex) };
}

function addAnswer(flashcard, action, dayIndex = 0) {
  const answer = { action, reviewedAt: getTime(dayIndex), reviewDate: getDate(dayIndex) };
  return { ...flashcard, schedule: applyAnswer(flashcard.schedule, answer) };
}

/** Returns one note for each flashcard. */
function buildNotes(flashcards) {
  return flashcards.map(({ moduleId, weekStartDate, ...summary }) => ({
    moduleId,
    weekStartDate,
    flashcards: [summary],
  }));
}

function buildQueue(flashcards, now, { exams = [], addedIds = [] } = {}) {
  const ranges = [createModuleRange('law', 'art')];
  return runToCompletion(
    buildReviewQueue({ notes: buildNotes(flashcards), exams, ranges, addedIds }, now),
  );
}

function listQueued(flashcards, dayIndex, exams = []) {
  return buildQueue(flashcards, getTime(dayIndex), { exams }).flashcards;
}

describe('buildReviewQueue', () => {
  it('introduces 20 flashcards a day', () => {
    expect(listQueued(buildFlashcards(100), 0)).toHaveLength(20);
  });

  it('counts the flashcards already introduced today', () => {
    const [first, ...others] = buildFlashcards(100);

    expect(listQueued([...others, addAnswer(first, 'good')], 0)).toHaveLength(19);
  });

  it('introduces more when an exam is near', () => {
    expect(listQueued(buildFlashcards(300), 0, [buildExamRange(10)])).toHaveLength(60);
  });

  it('asks 30 flashcards after a month away', () => {
    const reviewed = buildFlashcards(400).map((flashcard) => addAnswer(flashcard, 'good'));

    expect(listQueued([...reviewed, ...buildFlashcards(200, 'art')], 30)).toHaveLength(30);
  });

  it.each([
    [9, 2],
    [10, 0],
  ])('%i minutes after Again, puts the flashcard at index %i', (minuteCount, expectedIndex) => {
    const [first, ...others] = buildFlashcards(3);
    const forgotten = addAnswer(first, 'again');

    const queue = buildQueue([forgotten, ...others], addMinutes(getTime(0), minuteCount));

    expect(queue.flashcards[expectedIndex].id).toBe(forgotten.id);
  });

  it('asks the most overdue flashcard first', () => {
    const [first, second] = buildFlashcards(2);

    const flashcards = listQueued([addAnswer(first, 'easy'), addAnswer(second, 'good')], 30);

    expect(flashcards.map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  it('asks a flashcard that is due after its exam on the day before', () => {
    const flashcard = addAnswer(buildFlashcards(1)[0], 'easy');

    expect(listQueued([flashcard], 3, [buildExamRange(4)])).toHaveLength(1);
  });

  it('asks a flashcard that was answered with the clock a year ahead', () => {
    expect(listQueued([addAnswer(buildFlashcards(1)[0], 'good', 365)], 0)).toHaveLength(1);
  });

  it('adds the optional flashcards on request', () => {
    const flashcards = buildFlashcards(100);
    const { optionalIds } = buildQueue(flashcards, getTime(0));

    expect(buildQueue(flashcards, getTime(0), { addedIds: optionalIds }).flashcards).toHaveLength(
      40,
    );
  });
});

describe('advanceReviewQueue', () => {
  const flashcards = buildFlashcards(30);
  const answered = RECALL_RATINGS.map((rating, index) => addAnswer(flashcards[index], rating));
  const updatedFlashcards = [...answered, ...flashcards.slice(answered.length)];
  const schedulesById = new Map(answered.map(({ id, schedule }) => [id, schedule]));

  it.each([0, 10])('equals a rebuilt queue %i minutes after the answers', (minuteCount) => {
    const now = addMinutes(getTime(0), minuteCount);

    const queue = advanceReviewQueue(buildQueue(flashcards, now), schedulesById, now);

    expect(queue).toEqual(buildQueue(updatedFlashcards, now));
  });

  it.each([0, 1])('does not change a queue that was rebuilt on day %i', (dayIndex) => {
    const queue = buildQueue(updatedFlashcards, getTime(dayIndex));

    expect(advanceReviewQueue(queue, schedulesById, getTime(dayIndex))).toEqual(queue);
  });
});

it.each([
  [[], ['10 min', '15 min', '2 days', '8 days']],
  [[buildExamRange(5)], ['10 min', '15 min', '2 days', '4 days']],
  [[buildExamRange(1)], ['10 min', '15 min', null, null]],
])('formats the intervals of a new flashcard with the exams %j', (exams, expectedIntervals) => {
  const [flashcard] = listQueued(buildFlashcards(1), 0, exams);

  const intervals = RECALL_RATINGS.map((rating) => formatInterval(flashcard, rating, getTime(0)));

  expect(intervals).toEqual(expectedIntervals);
});

it('gives Good no longer an interval than Easy before an early final review', () => {
  const [flashcard] = listQueued(buildFlashcards(200), 0, [buildExamRange(5)]);

  const intervals = ['good', 'easy'].map((rating) => formatInterval(flashcard, rating, getTime(0)));

  expect(intervals).toEqual(['1 day', '1 day']);
});

describe.each([
  ['weekends', (dayIndex) => dayIndex % 7 >= 5],
  ['two days in three', (dayIndex) => dayIndex % 3 !== 1],
  ['a month', (dayIndex) => dayIndex >= 40 && dayIndex < 70],
])('a 12-week term with 600 flashcards, missing %s', (_title, isMissed) => {
  const EXAMS = [buildExamRange(86, 'law'), buildExamRange(89, 'art')];
  const RATINGS = ['good', 'good', 'again', 'good', 'easy', 'good', 'hard'];
  const flashcardsById = new Map();
  let answerCount = 0;

  function addWeeklyFlashcards(dayIndex) {
    const flashcards = ['law', 'art'].flatMap((id) => buildFlashcards(25, id, getDate(dayIndex)));
    for (const flashcard of flashcards) flashcardsById.set(flashcard.id, flashcard);
  }

  /** A module is not reviewed from the day of its exam. */
  function reviewDay(dayIndex) {
    const exams = EXAMS.filter(({ examDate }) => examDate > getDate(dayIndex));
    const moduleIds = exams.flatMap((exam) => exam.moduleIds);
    const flashcards = [...flashcardsById.values()].filter(({ moduleId }) =>
      moduleIds.includes(moduleId),
    );
    const queue = listQueued(flashcards, dayIndex, exams);
    for (const { id } of queue) {
      const rating = RATINGS[answerCount++ % RATINGS.length];
      flashcardsById.set(id, addAnswer(flashcardsById.get(id), rating, dayIndex));
    }
    if (queue.length > 0) reviewDay(dayIndex);
  }

  beforeAll(() => {
    for (let dayIndex = 0; dayIndex < 89; dayIndex += 1) {
      if (dayIndex % 7 === 4 && dayIndex < 84) addWeeklyFlashcards(dayIndex);
      if (!isMissed(dayIndex)) reviewDay(dayIndex);
    }
  });

  it('shows every flashcard before its exam', () => {
    expect([...flashcardsById.values()].filter(({ schedule }) => schedule)).toHaveLength(600);
  });

  it('shows every flashcard in the last two weeks before its exam', () => {
    const staleFlashcards = [...flashcardsById.values()].filter(
      ({ schedule, moduleId }) => schedule.reviewDate < getDate(moduleId === 'law' ? 72 : 75),
    );

    expect(staleFlashcards).toEqual([]);
  });
});
