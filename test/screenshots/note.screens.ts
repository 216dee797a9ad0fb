import { defineScreenStates } from '../support/defineScreenStates';
import { getEditor, openNote, selectRadio } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';

const CHART_LABELS = [
  'Bar',
  'Line',
  'Area',
  'Stacked bar',
  'Scatter',
  'Pie',
  'Histogram',
  'Box plot',
];
/** The part of a phone's screen that its keyboard leaves. */
const ABOVE_KEYBOARD_VIEWPORT = { width: 390, height: 490 };

function buildState(name, scenario, moduleTitle, prepareNote) {
  async function prepareState(page) {
    await openNote(page, moduleTitle);
    await prepareNote?.(page);
  }
  return { name, scenario, prepare: prepareState };
}

const buildWrittenState = (name, prepareNote) =>
  buildState(name, 'mid-term', 'Microeconomics', prepareNote);

function buildMenuState(name, ...buttonNames) {
  return buildWrittenState(name, async (page) => {
    await getEditor(page).getByText('Elasticity').dblclick();
    await pressExactButtons(page, ...buttonNames);
  });
}

async function selectChart(page, label) {
  await getEditor(page).locator('td').last().click();
  await pressExactButtons(page, 'Chart');
  await selectRadio(page, label);
}

async function typeWithFailingWrites(page) {
  await page.evaluate(() =>
    window.preview.services.sqlDriver.failures.inject('write', { failureCount: Infinity }),
  );
  await getEditor(page).getByText('Key ideas').click();
  await page.keyboard.type(' today');
  await page.getByText('Your latest changes aren’t saved').waitFor();
}

const openImage = (page) => getEditor(page).locator('.image').click();

defineScreenStates('note', [
  buildWrittenState('written'),
  { ...buildMenuState('landscape-phone'), viewport: { width: 844, height: 390 } },
  buildState('empty', 'mid-term', 'Cognition'),
  buildState('template-prompts', 'mid-term', 'Cognition', (page) =>
    pressExactButtons(page, 'Use a template', /^Cornell/, 'Use this template'),
  ),
  buildMenuState('insert-menu', 'Insert'),
  { ...buildMenuState('insert-menu-above-keyboard', 'Insert'), viewport: ABOVE_KEYBOARD_VIEWPORT },
  { ...buildMenuState('insert-menu-large-text', 'Insert'), scenario: 'large-text,mid-term' },
  buildMenuState('text-menu', 'Text style'),
  buildMenuState('highlight-menu', 'Highlight'),
  buildMenuState('link', 'Insert', 'Link', 'Save link'),
  buildMenuState('selection-font', 'Text style', 'Font'),
  buildWrittenState('more-menu', (page) => pressExactButtons(page, 'More')),
  buildWrittenState('font', async (page) => {
    await pressExactButtons(page, 'More', 'Font, size and spacing');
    await selectRadio(page, 'Literata');
  }),
  buildWrittenState('checkbox', (page) => getEditor(page).getByText('Read chapter 5').click()),
  buildWrittenState('linked-todo', async (page) => {
    await getEditor(page).getByText('Read chapter 5').click();
    await pressExactButtons(page, 'Make a to-do', 'Add to-do');
    await getEditor(page).locator('.todo-tag').waitFor();
  }),
  buildWrittenState('table', async (page) => {
    await getEditor(page).getByText('72').click();
    await pressExactButtons(page, 'Row');
  }),
  {
    ...buildWrittenState('table-small', (page) => getEditor(page).getByText('72').click()),
    viewport: { width: 320, height: 568 },
  },
  buildWrittenState('chart-menu', (page) =>
    getEditor(page).getByRole('button', { name: 'Chart type: Bar' }).click(),
  ),
  ...CHART_LABELS.map((label) =>
    buildState(
      `chart-${label.toLowerCase().replace(' ', '-')}`,
      'note-table',
      'Cognition',
      (page) => selectChart(page, label),
    ),
  ),
  buildState('chart-pie-categories', 'note-category-table', 'Cognition', (page) =>
    selectChart(page, 'Pie'),
  ),
  buildState('chart-histogram-sample', 'note-sample-table', 'Cognition', (page) =>
    selectChart(page, 'Histogram'),
  ),
  buildState('chart-refused', 'note-text-table', 'Cognition', (page) => selectChart(page, 'Bar')),
  buildState('picture', 'note-images', 'Cognition'),
  buildState('picture-viewer', 'note-images', 'Cognition', openImage),
  buildState('picture-deleted', 'note-images', 'Cognition', async (page) => {
    await openImage(page);
    await page.getByRole('button', { name: 'Share picture' }).waitFor();
    await pressExactButtons(page, 'Back', 'Delete picture');
  }),
  buildState('pdf-selected', 'note-images', 'Cognition', async (page) => {
    await getEditor(page).locator('.attachment').click();
    await pressExactButtons(page, 'Close PDF');
  }),
  buildState('picture-missing', 'note-missing-image', 'Cognition'),
  buildState('picture-missing-viewer', 'note-missing-image', 'Cognition', openImage),
  buildState('reuse-picture', 'note-images', 'Microeconomics', async (page) => {
    await getEditor(page).focus();
    await pressExactButtons(page, 'Insert', 'Reuse picture');
  }),
  buildMenuState('reuse-picture-empty', 'Insert', 'Reuse picture'),
  buildState('maths', 'mid-term', 'Statistics', (page) =>
    getEditor(page).locator('.math-block').click(),
  ),
  buildWrittenState('find', async (page) => {
    await pressExactButtons(page, 'More', 'Find in note');
    await page.getByRole('textbox', { name: 'Find in note' }).fill('price');
  }),
  buildState('self-test', 'mid-term', 'Contract Law', (page) =>
    pressExactButtons(page, 'More', /^Test yourself/),
  ),
  buildWrittenState('move', async (page) => {
    await pressExactButtons(page, 'More', /^Move/);
    await selectRadio(page, /^Statistics/);
  }),
  buildWrittenState('save-failed', typeWithFailingWrites),
  buildWrittenState('save-failed-closed', async (page) => {
    await typeWithFailingWrites(page);
    await pressExactButtons(page, 'Back');
  }),
]);

defineScreenStates('templates', [
  buildState('list', 'mid-term', 'Cognition', (page) => pressExactButtons(page, 'Use a template')),
  buildState('locked-preview', 'mid-term', 'Cognition', (page) =>
    pressExactButtons(page, 'Use a template', /^Design log/),
  ),
  buildState('preview-large-text', 'large-text,mid-term', 'Cognition', (page) =>
    pressExactButtons(page, 'Use a template', /^Worked problem/),
  ),
]);

defineScreenStates('history', [
  buildState('versions', 'note-history', 'Cognition', (page) => pressExactButtons(page, 'History')),
  buildState('preview', 'note-history', 'Cognition', (page) =>
    pressExactButtons(page, 'History', /^Version from 09:12/),
  ),
  buildState('preview-large-text', 'large-text,note-history', 'Cognition', (page) =>
    pressExactButtons(page, 'History', /^Version from 09:12/),
  ),
  buildState('none', 'mid-term', 'Cognition', (page) => pressExactButtons(page, 'History')),
]);
