import type { CalendarDate } from '@/domain/calendar/calendarDate';
import { type Asset, createAssetNode } from '@/domain/notes/asset';
import { importImage, importPdf } from '@/use-cases/assets/importAsset';
import { appendToNote } from '@/use-cases/notes/applyNoteEdit';

import { drawWhiteboard } from './drawWhiteboard';
import { CURRENT_WEEK_DATE, findNoteKey, seedMidTerm, seedNote } from './midTerm';
import type { Scenario, ScenarioContext, ScenarioMap } from './scenario';

const FALLING_CURVE = 'M250 220Q450 560 980 620';
const RISING_CURVE = 'M250 620Q700 540 960 210';
const BELL_CURVE = 'M220 660C480 660 480 230 610 230S740 660 1000 660';

const RECALL_TABLE = `## Words recalled

| Minutes | Rehearsal | Control |
| --- | --- | --- |
| 1 | 18 | 16 |
| 5 | 17 | 11 |
| 10 | 15 | 8 |
| 20 | 14 | 6 |`;

const STRATEGY_TABLE = `## How the class revises

| Strategy | Students |
| --- | --- |
| Rereading | 42 |
| Flashcards | 27 |
| Past papers | 19 |
| Mind maps | 12 |`;

const SCORE_TABLE = `## Recall scores

| Participant | Score |
| --- | --- |
| A | 42 |
| B | 51 |
| C | 55 |
| D | 58 |
| E | 63 |
| F | 69 |`;

const GROUPED_CHART = `## Recall by condition

| Delay | Condition | Words recalled | Errors |
| --- | --- | --- | --- |
| 1 hour | Spaced | 18 | 1 |
| 1 hour | Massed | 17 | 2 |
| 1 week | Spaced | 14 | 3 |
| 1 week | Massed | 7 | 6 |

<!-- chart: bar -->`;

const CHART_WITH_TOTAL = `## Recall errors

| Error | Count |
| --- | --- |
| Omission | 14 |
| Intrusion | 6 |
| All errors | 20 |

<!-- chart: pie -->`;

const THEORIST_TABLE = `## Models of memory

| Model | Authors |
| --- | --- |
| Multi-store | Atkinson and Shiffrin |
| Working memory | Baddeley and Hitch |`;

const HISTORY_ADDITIONS: [localTime: string, markdown: string][] = [
  [
    '2027-02-02T16:05',
    '## Long-term memory\n\nEpisodic memory holds events. Semantic memory holds facts.',
  ],
  [
    '2027-02-02T19:40',
    '## Encoding\n\nThinking about **meaning** lasts longer than thinking about sound.',
  ],
  ['2027-02-03T09:12', '- Space the practice\n- Test instead of rereading'],
  [
    '2027-02-03T09:17',
    '## Forgetting\n\nMost of it happens in the first day, then the curve flattens.',
  ],
];

async function seedImage(
  context: ScenarioContext,
  moduleCode: string,
  date: CalendarDate,
  title: string,
  curvePaths: string[],
): Promise<Asset> {
  const content = await drawWhiteboard(title, curvePaths);
  const asset = await importImage(
    context,
    context.services.fileStorage.addPickedFile({ fileName: `${title}.png`, content }),
  );
  await appendToNote(context, await findNoteKey(context, moduleCode, date), [
    createAssetNode(asset),
  ]);
  return asset;
}

/** Returns a mid-term scenario with `markdown` as this week's Cognition note. */
function createCognitionScenario(markdown: string): Scenario {
  return async (context) => {
    await seedMidTerm(context);
    await seedNote(context, 'PSY230', CURRENT_WEEK_DATE, markdown);
  };
}

async function seedNoteWithAssets(context: ScenarioContext): Promise<Asset> {
  await createCognitionScenario('## Forgetting\n\nMost of it happens in the first day.')(context);
  const image = await seedImage(context, 'PSY230', CURRENT_WEEK_DATE, 'Forgetting curve', [
    FALLING_CURVE,
  ]);
  const file = context.services.fileStorage.addPickedFile({
    fileName: 'Lecture 4 slides.pdf',
    content: '%PDF-1.7',
  });
  await appendToNote(context, await findNoteKey(context, 'PSY230'), [
    createAssetNode(await importPdf(context, file)),
  ]);
  return image;
}

export const scenarios: ScenarioMap = {
  'note-table': createCognitionScenario(RECALL_TABLE),
  'note-category-table': createCognitionScenario(STRATEGY_TABLE),
  'note-sample-table': createCognitionScenario(SCORE_TABLE),
  'note-grouped-chart': createCognitionScenario(GROUPED_CHART),
  'note-chart-with-total': createCognitionScenario(CHART_WITH_TOTAL),
  'note-text-table': createCognitionScenario(THEORIST_TABLE),
  'note-images': async (context) => {
    await seedNoteWithAssets(context);
    await seedImage(context, 'ECON201', '2027-01-11', 'Production frontier', [
      'M190 250Q860 260 930 670',
    ]);
    await seedImage(context, 'ECON201', '2027-01-18', 'Demand', [FALLING_CURVE]);
    await seedImage(context, 'ECON201', '2027-01-18', 'Supply', [RISING_CURVE]);
    await seedImage(context, 'ECON201', '2027-01-25', 'Equilibrium', [FALLING_CURVE, RISING_CURVE]);
    await seedImage(context, 'STAT210', '2027-01-18', 'Sample means', [BELL_CURVE]);
  },
  'note-missing-image': async (context) => {
    const image = await seedNoteWithAssets(context);
    await context.services.fileStorage.deleteFile(image.path);
  },
  'note-history': async (context) => {
    const { clock } = context.services;
    const now = clock.getCurrentTime();
    await seedMidTerm(context);
    let markdown = '';
    for (const [localTime, addition] of HISTORY_ADDITIONS) {
      markdown += `${addition}\n\n`;
      clock.setCurrentTime(new Date(localTime));
      await seedNote(context, 'PSY230', CURRENT_WEEK_DATE, markdown);
    }
    clock.setCurrentTime(now);
  },
};
