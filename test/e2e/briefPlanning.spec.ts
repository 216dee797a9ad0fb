import { expect } from '@playwright/test';

import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';

import { buildDocx, buildDocxParagraph, buildPdf } from '../support/buildBriefFiles';
import { attachBrief } from '../support/planningActions';
import { pressButton } from '../support/pressButtons';
import { test } from '../support/previewTest';

const LINES = ESSAY_BRIEF.split('\n');
const FILES = {
  'brief.pdf': buildPdf([LINES]),
  'brief.docx': buildDocx(LINES.map((line) => buildDocxParagraph(line))),
};

for (const [fileName, bytes] of Object.entries(FILES)) {
  test(`turns ${fileName} into an accepted plan`, async ({ page, openScenario }) => {
    await openScenario('mid-term,plus');

    await attachBrief(page, fileName, bytes);
    await page.getByText('Ready to plan').waitFor();
    await pressButton(page, 'Find the parts');
    await pressButton(page, 'Plan 2 parts');
    await pressButton(page, 'Add 9 steps to my weeks');

    await expect(page.getByText('0 of 9 done')).toBeVisible();
  });
}
