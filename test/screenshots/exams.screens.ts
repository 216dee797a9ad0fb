import { defineScreenStates } from '../support/defineScreenStates';
import { getEditorFrame, openNote } from '../support/notePage';
import { pressButtons } from '../support/pressButtons';

const TABLET = { width: 1180, height: 820 };
const SMALL_TABLET = { width: 744, height: 1133 };
const IMPORT = 'Import exam timetable';
const STATISTICS_EXAM = /^Statistics exam/;

function createExamSteps(...buttonNames) {
  return async (page) => {
    await page.getByRole('tab', { name: 'Exams' }).click();
    await pressButtons(page, buttonNames);
  };
}

async function startRevising(page) {
  await createExamSteps('Start revising')(page);
  await getEditorFrame(page).getByText('Tap to check').first().waitFor();
}

function waitForDefaultNote(page) {
  return getEditorFrame(page)
    .getByRole('img', { name: /^Bar chart/ })
    .locator('svg')
    .waitFor();
}

function openEconomicsNote(page) {
  return openNote(page, 'Microeconomics');
}

defineScreenStates('exams', [
  { name: 'list', scenario: 'revision', prepare: createExamSteps() },
  { name: 'empty', scenario: 'exams-empty', prepare: createExamSteps() },
  { name: 'today', scenario: 'exams-today', prepare: createExamSteps() },
  { name: 'past', scenario: 'exams-past', prepare: createExamSteps() },
  { name: 'all-past', scenario: 'week-after-last-term', prepare: createExamSteps() },
  { name: 'moved', scenario: 'exams-moved', prepare: createExamSteps() },
  { name: 'cancelled', scenario: 'exams-cancelled', prepare: createExamSteps() },
  {
    name: 'detail-cancelled',
    scenario: 'exams-cancelled',
    prepare: createExamSteps(/^Statistics exam, Cancelled/),
  },
  { name: 'add', scenario: 'mid-term', prepare: createExamSteps('New exam', 'Add exam') },
  { name: 'edit', scenario: 'mid-term', prepare: createExamSteps(STATISTICS_EXAM, 'Edit exam') },
  { name: 'detail-free', scenario: 'mid-term', prepare: createExamSteps(STATISTICS_EXAM) },
  { name: 'detail-plus', scenario: 'revision', prepare: createExamSteps(STATISTICS_EXAM) },
  { name: 'coming-up', scenario: 'week-vacation' },
  { name: 'after-last-term', scenario: 'exams-past' },
  {
    name: 'module',
    scenario: 'revision-no-notes',
    prepare: createExamSteps(STATISTICS_EXAM, 'All notes for this module'),
  },
]);

defineScreenStates('exam-import', [
  { name: 'review', scenario: 'exams-calendar', prepare: createExamSteps(IMPORT, 'UCL Exams') },
  {
    name: 'replacement',
    scenario: 'exams-replacement',
    prepare: createExamSteps(IMPORT, 'UCL Exams'),
  },
  { name: 'source', scenario: 'exams-calendar', prepare: createExamSteps(IMPORT) },
  { name: 'failed', scenario: 'mid-term', prepare: createExamSteps(IMPORT, 'Birthdays') },
  { name: 'groups', scenario: 'medicine', prepare: createExamSteps('Review and add') },
  { name: 'offers', scenario: 'exams-offers', prepare: createExamSteps('Review and add') },
]);

defineScreenStates('revision', [
  { name: 'self-test', scenario: 'revision', prepare: startRevising },
  {
    name: 'landscape',
    scenario: 'revision',
    viewport: { width: 844, height: 390 },
    prepare: startRevising,
  },
  {
    name: 'topics',
    scenario: 'revision',
    async prepare(page) {
      await createExamSteps(STATISTICS_EXAM)(page);
      await page.getByText('What this exam covers').waitFor();
      await page.getByText('All notes for this module').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'next-action',
    scenario: 'revision',
    prepare: async (page) => {
      await startRevising(page);
      await pressButtons(page, ['Finish as OK']);
    },
  },
  { name: 'no-notes', scenario: 'revision-no-notes', prepare: createExamSteps(STATISTICS_EXAM) },
  { name: 'finished', scenario: 'revision-finished', prepare: createExamSteps(STATISTICS_EXAM) },
  {
    name: 'coverage',
    scenario: 'revision',
    prepare: createExamSteps(STATISTICS_EXAM, 'What this exam covers'),
  },
]);

defineScreenStates('tablet', [
  { name: 'two-panes', scenario: 'mid-term', viewport: TABLET, prepare: waitForDefaultNote },
  { name: 'small', scenario: 'mid-term', viewport: SMALL_TABLET, prepare: waitForDefaultNote },
  { name: 'small-exams', scenario: 'revision', viewport: SMALL_TABLET, prepare: createExamSteps() },
  {
    name: 'next-step-unpinned',
    scenario: 'plan-accepted,plus',
    viewport: TABLET,
    prepare: openEconomicsNote,
  },
  {
    name: 'next-step-pinned',
    scenario: 'plan-accepted,plus',
    viewport: TABLET,
    prepare: async (page) => {
      await pressButtons(page, ['Pin next step']);
      await openEconomicsNote(page);
    },
  },
]);
