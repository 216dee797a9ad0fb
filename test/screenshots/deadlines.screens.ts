import { defineScreenStates } from '../support/defineScreenStates';
import { pauseProgress } from '../support/pauseProgress';
import { pressButtons } from '../support/pressButtons';

const SOURCES = ['To-do options', /^Course site/];
const REVIEW = [...SOURCES, 'Paste the link', /^Paste$/];

function createSteps(...buttonNames) {
  return async (page) => {
    await page.getByRole('tab', { name: 'To-dos' }).click();
    await pressButtons(page, buttonNames);
  };
}

defineScreenStates('deadline-sources', [
  ...['Canvas', 'Moodle', 'Blackboard', 'Brightspace'].map((name) => ({
    name: name.toLowerCase(),
    scenario: 'mid-term',
    prepare: async (page) => {
      await createSteps(...SOURCES)(page);
      await page.getByRole('radio', { name }).click();
    },
  })),
  {
    name: 'after-setup',
    scenario: 'first-run',
    prepare: async (page) => {
      await pressButtons(page, ['Connect my timetable', 'Continue', 'Looks right']);
      await page.getByText('Add your deadlines too').scrollIntoViewIfNeeded();
    },
  },
  { name: 'connected', scenario: 'deadlines-connected', prepare: createSteps(...SOURCES) },
  {
    name: 'reading-file',
    scenario: 'deadlines-large-file',
    prepare: (page) =>
      pauseProgress(page, 'Looking for deadlines…', createSteps(...SOURCES, 'Choose an .ics file')),
  },
  {
    name: 'failed',
    scenario: 'mid-term',
    prepare: createSteps(...SOURCES, 'Use a calendar on this device', 'Birthdays'),
  },
]);

defineScreenStates('deadline-review', [
  { name: 'courses', scenario: 'deadlines-link', prepare: createSteps(...REVIEW) },
  {
    name: 'unknown-course',
    scenario: 'deadlines-link',
    prepare: createSteps(...REVIEW, 'Which module is this?'),
  },
  { name: 'type', scenario: 'deadlines-link', prepare: createSteps(...REVIEW, 'Type for Quiz 3') },
  { name: 'replacement', scenario: 'deadlines-replacement', prepare: createSteps(...REVIEW) },
  {
    name: 'importing',
    scenario: 'deadlines-large-link',
    prepare: async (page) => {
      await createSteps(...REVIEW)(page);
      await page.evaluate(() => (window.preview.services.sqlDriver.hasLatency = true));
      await pauseProgress(page, 'Importing…', () => pressButtons(page, [/^Import/]));
    },
  },
]);

defineScreenStates('deadline-changes', [
  { name: 'new', scenario: 'deadlines-new', prepare: createSteps() },
  { name: 'new-list', scenario: 'deadlines-new', prepare: createSteps(/^Review: /) },
  { name: 'moved', scenario: 'deadlines-moved', prepare: createSteps() },
  {
    name: 'oversized',
    scenario: 'deadlines-oversized',
    prepare: async (page) => {
      await createSteps()(page);
      await page.getByRole('button', { name: 'Fix your course site' }).waitFor();
    },
  },
  { name: 'cancelled', scenario: 'deadlines-cancelled', prepare: createSteps() },
]);
