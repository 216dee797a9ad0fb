import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import type { RecallRating } from '@/domain/flashcards/schedule';
import { createAssetNode } from '@/domain/notes/asset';
import { importImage } from '@/use-cases/assets/importAsset';
import { DAILY_REVIEW, loadReviewQueue } from '@/use-cases/flashcards/loadReviewQueue';
import { answerFlashcard } from '@/use-cases/flashcards/reviewFlashcard';
import { appendToNote } from '@/use-cases/notes/applyNoteEdit';

import { drawWhiteboard } from './drawWhiteboard';
import { findNoteKey, seedNote, seedTimetable } from './midTerm';
import { DEFAULT_TIME, type ScenarioContext, type ScenarioMap } from './scenario';
import { seedExams } from './seedExams';
import { seedTodos } from './seedTodos';

const NOTES: [moduleCode: string, date: string, markdown: string][] = [
  [
    'LAW204',
    '2027-01-18',
    `## Consideration

Consideration must be sufficient but need not be adequate: ==Chappell v Nestlé==

Is past consideration good consideration? :: No: *Re McArdle*`,
  ],
  [
    'LAW204',
    '2027-01-25',
    `## Offer and acceptance

| Case | Principle |
| --- | --- |
| Carlill | ==An advert can be a unilateral offer== |
| Hyde v Wrench | ==A counter-offer ends the offer== |

Acceptance by post is complete when the letter is ==posted==.`,
  ],
  [
    'STAT210',
    '2027-01-25',
    `## Estimators

An estimator is ==unbiased== if its expected value equals the parameter.

Standard error of the mean :: $\\sigma / \\sqrt{n}$

A 95% interval extends ==1.96== standard errors each way.`,
  ],
  [
    'PSY230',
    '2027-01-25',
    `## Working memory

- The ==phonological loop== holds speech for about ==two seconds==.
- The ==central executive== directs attention.`,
  ],
];

const CURRENT_NOTE = `## Promissory estoppel

Estoppel is a ==shield, not a sword==: Combe v Combe.

Which case revived the doctrine? :: **High Trees** (1947)`;

export async function answerDailyQueue(
  context: ScenarioContext,
  ratings: RecallRating[] = [],
): Promise<void> {
  const { flashcards } = await loadReviewQueue(context, DAILY_REVIEW);
  for (const [index, flashcard] of flashcards.entries()) {
    await answerFlashcard(context, flashcard, ratings[index] ?? 'good');
  }
}

/** A student who reviewed two days ago and has written two flashcards since. */
export async function seedFlashcards(context: ScenarioContext): Promise<void> {
  const { clock } = context.services;
  await seedTimetable(context);
  await seedExams(context);
  await seedTodos(context);
  clock.setCurrentTime(new Date(2027, 1, 1, 18));
  for (const note of NOTES) await seedNote(context, ...note);
  await answerDailyQueue(context, ['good', 'easy', 'good', 'again', 'easy', 'again']);
  clock.setCurrentTime(DEFAULT_TIME);
  await seedNote(context, 'LAW204', '2027-02-01', CURRENT_NOTE);
}

async function seedImageFlashcard(context: ScenarioContext): Promise<void> {
  await seedTimetable(context);
  const content = await drawWhiteboard('Distribution', [
    'M220 660C480 660 480 230 610 230S740 660 1000 660',
  ]);
  const file = context.services.fileStorage.addPickedFile({ fileName: 'curve.png', content });
  const { content: blocks } = parseMarkdown(
    '## Distributions\n\nWhat is its **density**? :: $\\dfrac{1}{\\sqrt{2\\pi}}\\,e^{-z^2/2}$',
  );
  const [question] = blocks.at(-1)?.content ?? [];
  question?.content?.push(createAssetNode(await importImage(context, file)));
  await appendToNote(context, await findNoteKey(context, 'STAT210'), blocks);
}

export const scenarios: ScenarioMap = {
  flashcards: seedFlashcards,
  'flashcards-finished': async (context) => {
    await seedFlashcards(context);
    await answerDailyQueue(context);
  },
  'flashcards-image': seedImageFlashcard,
};
