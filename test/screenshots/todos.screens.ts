import { defineScreenStates } from '../support/defineScreenStates';

const clickButton = (page, name, options) => page.getByRole('button', { name }).click(options);
const openTodos = (page) => page.getByRole('tab', { name: 'To-dos' }).click();

/** Returns a `prepare` function that opens the tab and presses each button in turn. */
function createPreparation(...buttonNames) {
  return async (page) => {
    await openTodos(page);
    for (const name of buttonNames) await clickButton(page, name);
  };
}

function createAddPreparation(text, buttonName) {
  return async (page) => {
    await createPreparation('New to-do')(page);
    await page.getByRole('dialog').getByLabel('To-do name').pressSequentially(text);
    if (buttonName) await clickButton(page, buttonName);
  };
}

async function openReminderSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Reminders/);
}

async function showUpcomingReminders(page) {
  await openReminderSettings(page);
  await page.getByText('Coming up').evaluate((heading) => heading.scrollIntoView());
}

defineScreenStates('todos', [
  { name: 'groups', scenario: 'todos', prepare: openTodos },
  { name: 'repeating', scenario: 'todos-repeating', prepare: openTodos },
  { name: '120-imported', scenario: 'todos-120-imported', prepare: openTodos },
  { name: 'week-expanded', scenario: 'todos-120-imported', prepare: createPreparation(/^Week 5,/) },
  { name: 'empty', scenario: 'todos-empty', prepare: openTodos },
  { name: 'all-done', scenario: 'todos-all-done', prepare: openTodos },
  { name: 'options', scenario: 'todos', prepare: createPreparation('To-do options') },
  {
    name: 'completed',
    scenario: 'todos',
    prepare: createPreparation('To-do options', 'Completed'),
  },
  {
    name: 'completed-empty',
    scenario: 'todos-empty',
    prepare: createPreparation('To-do options', 'Completed'),
  },
  {
    name: 'filter',
    scenario: 'todos',
    prepare: async (page) => {
      await createPreparation('Filter')(page);
      await page.getByRole('radio', { name: 'Contract Law' }).click();
    },
  },
  {
    name: 'menu',
    scenario: 'todos',
    prepare: async (page) => {
      await openTodos(page);
      await clickButton(page, 'Email lab partner', { delay: 800 });
    },
  },
  { name: 'permission-request', scenario: 'todos-permission-required' },
  { name: 'permission-denied', scenario: 'todos-permission-denied', prepare: openTodos },
  { name: 'scheduling-failed', scenario: 'todos-scheduling-failed', prepare: openTodos },
]);

defineScreenStates(
  'todo-editor',
  Object.entries({
    'add-assignment': createAddPreparation('Case note law204 26 feb noon'),
    'add-task': createAddPreparation(
      'Email Dr Okafor about the cognition experiment sign-up by friday',
    ),
    'add-reading': createAddPreparation('Read ch 3 week 5'),
    'add-revision': createAddPreparation('Past paper 2024 stat210'),
    'add-no-name': createAddPreparation('', 'Add to-do'),
    'pick-deadline': createAddPreparation('Case note 26 feb noon', /^Due/),
    'pick-module': createAddPreparation('Case note law204', /^Module/),
    'pick-exam': createAddPreparation('Past paper 2024 stat210', /^Exam/),
    'edit-assignment': createPreparation('Problem set 3'),
    'edit-task': createPreparation('Email lab partner'),
    'edit-reading': createPreparation('Read chapter 6'),
    'edit-revision': createPreparation('Past paper 2025'),
  }).map(([name, prepare]) => ({ name, scenario: 'todos', prepare })),
);

defineScreenStates(
  'todo-repeat',
  Object.entries({
    options: createPreparation(/^Problem sheet.*Fri/, 'Repeat, Every Friday'),
    'add-weekly': createAddPreparation('Lab report psy230 every friday 11:59pm'),
    'end-date': createAddPreparation('Quiz every friday at 5 until 5 march', /^Repeat,/),
    'add-before-class': createAddPreparation('Read cases before every Contract Law seminar'),
    'next-class': createAddPreparation('Read cases law204', /^Due/),
    'delete-which': createPreparation(/^Problem sheet.*Fri/, 'Delete'),
    'change-which': async (page) => {
      await createPreparation(/^Problem sheet.*Fri/)(page);
      await page.getByLabel('Details').fill('Odd questions only');
      await clickButton(page, 'Save');
    },
  }).map(([name, prepare]) => ({ name, scenario: 'todos-repeating', prepare })),
);

defineScreenStates(
  'todos-missed',
  Object.entries({
    collapsed: openTodos,
    expanded: createPreparation(/^2\smissed/),
    cleared: createPreparation(/^Clear 2/),
  }).map(([name, prepare]) => ({ name, scenario: 'todos-missed', prepare })),
);

defineScreenStates('todo-details', [
  {
    name: 'links',
    scenario: 'todos-repeating',
    prepare: async (page) => {
      await openTodos(page);
      // At large text sizes the row is outside the list's rendered range.
      await page.getByRole('heading', { name: 'To-dos' }).hover();
      await page.mouse.wheel(0, 3000);
      await clickButton(page, /^Market failure essay/);
    },
  },
]);

defineScreenStates('reminders', [
  { name: 'settings', scenario: 'todos', prepare: openReminderSettings },
  { name: 'upcoming', scenario: 'reminders-recall', prepare: showUpcomingReminders },
  { name: 'none', scenario: 'todos-empty', prepare: showUpcomingReminders },
  { name: 'permission-denied', scenario: 'todos-permission-denied', prepare: openReminderSettings },
]);
