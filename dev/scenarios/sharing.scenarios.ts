import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import type { Module } from '@/domain/modules/module';
import { createAssetNode } from '@/domain/notes/asset';
import { createNoteLink } from '@/domain/share-link/noteLink';
import { importImage, importPdf } from '@/use-cases/assets/importAsset';
import { appendToNote } from '@/use-cases/notes/applyNoteEdit';

import { drawWhiteboard } from './drawWhiteboard';
import { CURRENT_WEEK_DATE, findNoteKey, seedMidTerm, seedNote } from './midTerm';
import { addSampleCalendars } from './sampleTimetable';
import type { ScenarioContext, ScenarioMap } from './scenario';

const SEMINAR_MARKDOWN = String.raw`## Seminar: pricing

**Revenue** peaks where $|E_d| = 1$. <mark data-color="green">Expect this in the exam.</mark>

$$
E_d = \frac{\Delta Q / Q}{\Delta P / P}
$$

- [x] Plot the café’s takings
- [ ] Try question 4

| Price | Coffee | Tea |
| --- | --- | --- |
| £2 | £180 | £140 |
| £3 | £216 | £186 |
| £4 | £192 | £220 |

<!-- chart: line -->

> Tea has fewer substitutes on campus.`;

const REVENUE_CURVE = 'M190 670Q560 -100 930 670';

const ECONOMICS: Omit<Module, 'id'> = { code: 'ECON201', title: 'Microeconomics', color: 'blue' };

function createSampleLink({ services }: ScenarioContext, module = ECONOMICS): string {
  const note = {
    header: { module, weekTitle: 'Spring, Week 4' },
    weekStartDate: CURRENT_WEEK_DATE,
    body: parseMarkdown(SEMINAR_MARKDOWN),
  };
  return createNoteLink(note, services.configuration.sharePageBaseUrl) ?? '';
}

async function seedNoteWithAssets(context: ScenarioContext): Promise<void> {
  const { fileStorage } = context.services;
  await seedMidTerm(context);
  await seedNote(context, 'ECON201', CURRENT_WEEK_DATE, SEMINAR_MARKDOWN);
  const image = await drawWhiteboard('Revenue', [REVENUE_CURVE]);
  const assets = [
    await importImage(
      context,
      fileStorage.addPickedFile({ fileName: 'Revenue.png', content: image }),
    ),
    await importPdf(
      context,
      fileStorage.addPickedFile({ fileName: 'Slides.pdf', content: '%PDF-1.7' }),
    ),
  ];
  await appendToNote(context, await findNoteKey(context, 'ECON201'), assets.map(createAssetNode));
}

export const scenarios: ScenarioMap = {
  'link-received': async (context) => {
    await seedMidTerm(context);
    context.services.linking.initialUrl = createSampleLink(context);
  },
  'link-unknown-module': async (context) => {
    await seedMidTerm(context);
    context.services.linking.initialUrl = createSampleLink(context, {
      code: 'BUS240',
      title: 'Pricing Strategy',
      color: 'teal',
    });
  },
  'link-damaged': async (context) => {
    await seedMidTerm(context);
    context.services.linking.initialUrl = createSampleLink(context).slice(0, -40);
  },
  'link-before-setup': (context) => {
    addSampleCalendars(context);
    context.services.linking.initialUrl = createSampleLink(context);
  },
  'link-with-pictures': seedNoteWithAssets,
  'link-too-long': async (context) => {
    const readings = Array.from({ length: 3000 }, (_, index) => Math.sin(index).toFixed(6));
    await seedMidTerm(context);
    await seedNote(
      context,
      'ECON201',
      CURRENT_WEEK_DATE,
      `${SEMINAR_MARKDOWN}\n\n${readings.join(' ')}`,
    );
  },
};
