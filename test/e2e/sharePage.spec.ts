import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { CHART_TYPES } from '@/domain/chart/chartType';
import { createNoteLink } from '@/domain/share-link/noteLink';

import { buildLinkedNote } from '../support/buildLinkedNote';
import { test as previewTest } from '../support/previewTest';

const LECTURE_MARKDOWN = readFileSync('test/fixtures/markdown/lecture.txt', 'utf8');
const MARKUP = '<img src=x onerror=alert(1)>';

const test = previewTest.extend({
  openNote: ({ page, sharePageUrl }, provide) =>
    provide((markdown, overrides) =>
      page.goto(createNoteLink(buildLinkedNote(markdown, overrides), sharePageUrl)),
    ),
});

function buildChartMarkdown(chartType, { heading = 'Cups', cell = '48' } = {}) {
  return `|Price|${heading}|\n|-|-|\n|£2|90|\n|£3|72|\n|£4|${cell}|\n\n<!-- chart: ${chartType} -->`;
}

function recordRequestUrls(page) {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  return urls;
}

test('names the module and week in the page title', async ({ page, openNote }) => {
  await openNote('Demand');

  await expect(page).toHaveTitle('Microeconomics · Spring, Week 4');
});

test('passes the fragment to the app', async ({ page, openNote }) => {
  await openNote('Demand');

  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `uninotes://n${new URL(page.url()).hash}`,
  );
});

test('typesets maths', async ({ page, openNote }) => {
  await openNote(LECTURE_MARKDOWN);

  await expect(page.locator('.katex')).toHaveCount(2);
});

test('shows invalid LaTeX as its source', async ({ page, openNote }) => {
  await openNote('$\\frac{1$');

  await expect(page.locator('.is-invalid')).toHaveText('\\frac{1');
});

for (const chartType of CHART_TYPES) {
  test(`draws the series of a ${chartType} chart`, async ({ page, openNote }) => {
    await openNote(buildChartMarkdown(chartType));

    await expect(
      page.locator('path[fill*="--series-0"], path[stroke*="--series-0"]').last(),
    ).toBeVisible();
  });
}

test('titles the axes with the column headings', async ({ page, openNote }) => {
  await openNote(LECTURE_MARKDOWN);

  await expect(page.locator('.chart svg text', { hasText: /[a-z]/ })).toHaveText([
    'Coffee, Tea',
    'Price',
  ]);
});

test('names the column that cannot be charted', async ({ page, openNote }) => {
  await openNote(buildChartMarkdown('bar', { cell: 'lots' }));

  await expect(page.getByText('The “Cups” column needs numbers')).toBeVisible();
});

test('shows markup as text in every part of a note', async ({ page, openNote }) => {
  const chart = buildChartMarkdown('bar', { heading: MARKUP });

  await openNote(`${MARKUP} $\\text{${MARKUP}}$ $\\href{javascript:f()}{a}$\n\n${chart}`, {
    module: { title: MARKUP },
  });

  await expect(page.locator('.chart svg')).toContainText('<img src=x');
  await expect(page.locator('.katex').first()).toBeVisible();
  await expect(page.locator('article :is(img, a)')).toHaveCount(0);
});

test('makes no third-party request', async ({ page, openNote, sharePageUrl }) => {
  const urls = recordRequestUrls(page);
  await page.route(
    (url) => url.origin !== sharePageUrl,
    (route) => route.abort(),
  );

  await openNote(`${LECTURE_MARKDOWN}\n![Graph](https://images.invalid/graph.png)`);
  await page.waitForLoadState('networkidle');

  expect(urls.filter((url) => !url.startsWith(sharePageUrl))).toEqual([]);
});

test('loads no library for a note that has only text', async ({ page, openNote, sharePageUrl }) => {
  const urls = recordRequestUrls(page);

  await openNote('Demand');

  expect(urls.filter((url) => url.endsWith('.js'))).toEqual([`${sharePageUrl}/assets/page.js`]);
});

test('keeps wide content within the page', async ({ page, openNote }) => {
  await openNote(
    `${'|heading'.repeat(12)}|\n${'|-'.repeat(12)}|\n\n$$${'x + '.repeat(40)}y$$\n\n${'a'.repeat(200)}`,
  );

  await expect(page.locator('.katex')).toBeVisible();
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 390);
});

test('prints dark text when the screen is in dark mode', async ({ page, openNote }) => {
  await page.emulateMedia({ colorScheme: 'dark', media: 'print' });

  await openNote('Demand');

  await expect(page.getByText('Demand')).toHaveCSS('color', 'rgb(21, 22, 28)');
});

for (const colorScheme of ['light', 'dark']) {
  test(`has no axe violation in ${colorScheme} mode`, async ({ page, openNote }) => {
    await page.emulateMedia({ colorScheme });
    await openNote(LECTURE_MARKDOWN);

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}

for (const [name, fragment, message] of [
  ['an empty', '', 'no note in it'],
  ['a truncated', '1.q1bKzU8p', 'end of this link is missing'],
  ['a damaged', '1.q1bKzU8p.00000000', 'damaged'],
  ['an oversized', `1.${'a'.repeat(9000)}.00000000`, 'too large'],
]) {
  test(`explains ${name} link`, async ({ page, sharePageUrl }) => {
    await page.goto(`${sharePageUrl}/n#${fragment}`);

    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('associates /n with the iOS app', async ({ request, sharePageUrl }) => {
  const response = await request.get(`${sharePageUrl}/.well-known/apple-app-site-association`);

  expect((await response.json()).applinks.details[0].components).toContainEqual({ '/': '/n' });
});

test('associates the site with the Android app', async ({ request, sharePageUrl }) => {
  const response = await request.get(`${sharePageUrl}/.well-known/assetlinks.json`);

  expect(await response.json()).toMatchObject([
    { target: { package_name: 'com.example.uninotes' } },
  ]);
});
