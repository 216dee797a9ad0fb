import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import type { Module } from '@/domain/modules/module';
import { createAssetNode } from '@/domain/notes/asset';
import { createNoteLink } from '@/domain/share-link/noteLink';
import { importImage, importPdf } from '@/use-cases/assets/importAsset';
import { appendToNote } from '@/use-cases/notes/applyNoteEdit';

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

const DIAGRAM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="700" fill="none" stroke-width="10">
<path d="M0 0h1200v700H0z" fill="#F3F1EA"/><path d="M200 80v540h820" stroke="#333"/>
<path d="M280 130q200 340 660 420" stroke="#1D5FC4"/><path d="M280 550q460-80 660-420" stroke="#C0283A"/></svg>`;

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
  const assets = [
    await importImage(
      context,
      fileStorage.addPickedFile({ fileName: 'board.svg', content: DIAGRAM_SVG }),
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
