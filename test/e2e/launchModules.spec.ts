import { readdirSync, readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from '../support/previewTest';

const BUNDLE_DIRECTORY = 'dev/dist/_expo/static/js/web';

/** A text that occurs only in each module's source. */
const SOURCE_MARKERS = {
  'This Week': 'function ThisWeekScreen(',
  'editor page': 'const EDITOR_PAGE_HTML =',
  'preview page': 'const PREVIEW_PAGE_HTML =',
  'document reader page': 'const DOCUMENT_READER_PAGE_HTML =',
  'ical.js': 'class RecurIterator',
  'chrono-node': 'class ParsingComponents',
  'markdown-it': 'StateInline = class',
  Skia: 'class JsiSkPath ',
};

/** Runs in the page. Records the source of each module that Metro evaluates before This Week shows. */
function recordEvaluatedModules() {
  window.evaluatedSources = [];
  let defineModule;

  function defineRecordedModule(factory, ...definition) {
    defineModule(
      (...parameters) => {
        if (!document.querySelector('[aria-label="Take notes"]'))
          window.evaluatedSources.push(String(factory));
        factory(...parameters);
      },
      ...definition,
    );
  }

  Object.defineProperty(window, '__d', {
    get: () => defineRecordedModule,
    set(value) {
      defineModule = value;
    },
  });
}

test('launch evaluates no page or large library before This Week shows', async ({
  page,
  openScenario,
}) => {
  await openScenario('mid-term');
  await page.addInitScript(recordEvaluatedModules);

  await page.reload();
  await page.getByRole('button', { name: 'Take notes' }).waitFor();

  const source = await page.evaluate(() => window.evaluatedSources.join());
  const evaluatedNames = Object.keys(SOURCE_MARKERS).filter((name) =>
    source.includes(SOURCE_MARKERS[name]),
  );
  expect(evaluatedNames).toEqual(['This Week']);
});

// An outdated marker would make the test above pass for its module.
test('every source marker occurs in the bundles', () => {
  const source = readdirSync(BUNDLE_DIRECTORY)
    .map((fileName) => readFileSync(`${BUNDLE_DIRECTORY}/${fileName}`, 'utf8'))
    .join();

  expect(Object.values(SOURCE_MARKERS).filter((marker) => !source.includes(marker))).toEqual([]);
});
