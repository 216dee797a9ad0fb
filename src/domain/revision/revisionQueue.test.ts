import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { buildExam } from '@test/support/examFixtures';

import {
  findNextRevisionDay,
  isEveryTopicSolid,
  selectInterleavedExams,
  suggestRevision,
} from './revisionQueue';

const NOW = new Date(2027, 1, 3, 10);

function buildTopic(heading, confidence, elapsedDayCount = 0) {
  return {
    heading,
    forgottenCount: 0,
    rating: confidence ? { confidence, revisedAt: subDays(NOW, elapsedDayCount) } : null,
  };
}

function buildEntry(topics, remainingDayCount = 12) {
  return { exam: buildExam({ startsAt: addDays(NOW, remainingDayCount) }), topics };
}

function buildUnratedEntry(headings, remainingDayCount) {
  return buildEntry(
    headings.map((heading) => buildTopic(heading)),
    remainingDayCount,
  );
}

/** Follows the suggestions until none is left, rating each topic as OK. */
function listSuggestedHeadings(...entries) {
  const topic = suggestRevision(entries, NOW)?.topic;
  if (!topic) return [];
  topic.rating = { confidence: 'ok', revisedAt: NOW };
  return [topic.heading, ...listSuggestedHeadings(...entries)];
}

describe('suggestRevision', () => {
  it('puts a solid topic with three forgotten flashcards before a new topic', () => {
    const solidTopic = { ...buildTopic('solid', 'solid'), forgottenCount: 3 };

    expect(suggestRevision([buildEntry([buildTopic('new'), solidTopic])], NOW).topic).toBe(
      solidTopic,
    );
  });

  it('starts with the earliest topic', () => {
    expect(listSuggestedHeadings(buildUnratedEntry(['first', 'second']))).toEqual([
      'first',
      'second',
    ]);
  });

  it('orders topics by confidence', () => {
    const topics = [
      buildTopic('solid', 'solid', 6),
      buildTopic('ok', 'ok', 6),
      buildTopic('unrated'),
      buildTopic('shaky', 'shaky', 6),
    ];

    expect(listSuggestedHeadings(buildEntry(topics, 4))).toEqual([
      'shaky',
      'unrated',
      'ok',
      'solid',
    ]);
  });

  it('prefers the topic that was revised longer ago', () => {
    const topics = [buildTopic('recent', 'ok', 7), buildTopic('old', 'ok', 20)];

    expect(listSuggestedHeadings(buildEntry(topics))).toEqual(['old', 'recent']);
  });

  it('does not repeat a topic on the day of its rating', () => {
    expect(listSuggestedHeadings(buildEntry([buildTopic('shaky', 'shaky')], 1))).toEqual([]);
  });

  it.each([
    [2, ['solid']],
    [30, []],
  ])('repeats a solid topic sooner near the exam: %i days left', (remainingDayCount, expected) => {
    expect(
      listSuggestedHeadings(buildEntry([buildTopic('solid', 'solid', 3)], remainingDayCount)),
    ).toEqual(expected);
  });

  it('alternates between close exams', () => {
    const headings = listSuggestedHeadings(
      buildUnratedEntry(['a1', 'a2', 'a3'], 12),
      buildUnratedEntry(['b1', 'b2', 'b3'], 14),
    );

    expect(headings).toEqual(['a1', 'b1', 'a2', 'b2', 'a3', 'b3']);
  });

  it('omits an exam that started earlier today', () => {
    const startedEntry = {
      exam: buildExam({ startsAt: new Date(2027, 1, 3, 9) }),
      topics: [buildTopic('a1')],
    };

    expect(listSuggestedHeadings(startedEntry, buildUnratedEntry(['b1']))).toEqual(['b1']);
  });

  it('concentrates on an exam that is tomorrow', () => {
    const headings = listSuggestedHeadings(
      buildUnratedEntry(['a1', 'a2', 'a3'], 1),
      buildUnratedEntry(['b1'], 12),
    );

    expect(headings).toEqual(['a1', 'a2', 'a3', 'b1']);
  });
});

describe('findNextRevisionDay', () => {
  it.each([
    ['shaky', new Date(2027, 1, 4)],
    ['ok', new Date(2027, 1, 6)],
    ['solid', new Date(2027, 1, 9)],
  ])('schedules a topic rated %s', (confidence, expected) => {
    expect(findNextRevisionDay([buildEntry([buildTopic('topic', confidence)])])).toEqual(expected);
  });

  it('returns no day after the exam', () => {
    expect(findNextRevisionDay([buildEntry([buildTopic('topic', 'shaky')], 0)])).toBeUndefined();
  });
});

describe('with a solid topic in one exam and a shaky topic in the next', () => {
  const entries = [
    buildEntry([buildTopic('a', 'solid')]),
    buildEntry([buildTopic('b', 'shaky')], 13),
  ];

  it('finds the earliest revision day of either', () => {
    expect(findNextRevisionDay(entries)).toEqual(new Date(2027, 1, 4));
  });

  it('does not report every topic as solid', () => {
    expect(isEveryTopicSolid(entries)).toBe(false);
  });
});

describe('selectInterleavedExams', () => {
  it('selects the exams within 14 days after the next one', () => {
    const exams = [-1, 5, 19, 20].map((remainingDayCount) =>
      buildExam({ id: remainingDayCount, startsAt: addDays(NOW, remainingDayCount) }),
    );

    expect(selectInterleavedExams(exams, NOW).map(({ id }) => id)).toEqual([5, 19]);
  });
});
