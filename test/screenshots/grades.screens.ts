import { defineScreenStates } from '../support/defineScreenStates';
import { pressButton, pressButtons } from '../support/pressButtons';

/** Returns a `prepare` function that opens a module's marks and presses each button in turn. */
function createPreparation(buttonNames = [], moduleTitle = 'Microeconomics') {
  return (page) =>
    pressButtons(page, [
      `All weeks of ${moduleTitle}`,
      'Module options',
      /^Marks$/,
      ...buttonNames,
    ]);
}

const openGrades = createPreparation();
const openYear = createPreparation(['Year overview']);

defineScreenStates('grades', [
  { name: 'module', scenario: 'grades', prepare: openGrades },
  { name: 'empty', scenario: 'mid-term', prepare: openGrades },
  { name: 'incomplete-weights', scenario: 'grades-incomplete-weights', prepare: openGrades },
  { name: 'unreachable', scenario: 'grades-unreachable', prepare: openGrades },
  { name: 'sources', scenario: 'mid-term', prepare: createPreparation(['Add an assessment']) },
  {
    name: 'validation',
    scenario: 'mid-term',
    async prepare(page) {
      await createPreparation(['Add an assessment', 'Something else'])(page);
      await page.getByLabel('Mark', { exact: true }).fill('640');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'series',
    scenario: 'grades',
    prepare: createPreparation([/^Problem sheet, 35%/], 'Statistics'),
  },
  {
    name: 'exam',
    scenario: 'grades',
    async prepare(page) {
      await page.getByRole('tab', { name: 'Exams' }).click();
      await pressButton(page, /Final exam/);
    },
  },
  {
    name: 'todo-editor',
    scenario: 'grades-incomplete-weights',
    async prepare(page) {
      await page.getByRole('tab', { name: 'To-dos' }).click();
      await pressButton(page, /^Market failure essay/);
    },
  },
]);

defineScreenStates('year-grades', [
  { name: 'uk', scenario: 'grades', prepare: openYear },
  { name: 'us', scenario: 'grades-us', prepare: openYear },
  { name: 'australia', scenario: 'grades-australia', prepare: openYear },
  { name: 'percentage', scenario: 'grades-percentage', prepare: openYear },
  {
    name: 'credits',
    scenario: 'grades',
    prepare: createPreparation(['Year overview', /^Credits/]),
  },
  {
    name: 'scale',
    scenario: 'grades',
    prepare: createPreparation(['Year overview', /^Marking scale/]),
  },
]);
