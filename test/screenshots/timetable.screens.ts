import { defineScreenStates } from '../support/defineScreenStates';
import { pressButtons } from '../support/pressButtons';

async function openTimetable(page, buttonNames) {
  await page.getByRole('tab', { name: 'Timetable' }).click();
  await pressButtons(page, buttonNames);
}

async function pressCheckboxes(page, checkboxNames) {
  for (const name of checkboxNames) await page.getByRole('checkbox', { name, exact: true }).click();
}

function buildState(name, scenario, buttonNames = [], checkboxNames = []) {
  return {
    name,
    scenario,
    async prepare(page) {
      await openTimetable(page, buttonNames);
      await pressCheckboxes(page, checkboxNames);
    },
  };
}

const WEDNESDAY_LAB = /^Statistics · (Wednesday )?14:00/;

defineScreenStates('timetable', [
  buildState('grid', 'timetable-by-hand'),
  buildState('clashes', 'timetable-clashes'),
  buildState('weekend-and-evening', 'timetable-weekend-and-evening'),
  buildState('exam-week', 'timetable-exam-week'),
  buildState('moved-and-cancelled', 'timetable-changed-classes'),
  buildState('list', 'timetable-changed-classes', ['Show as a list']),
  buildState('list-clashes', 'timetable-overlapping', ['Show as a list']),
  buildState('deadlines', 'timetable-by-hand', [/due on Friday/]),
  buildState('none', 'timetable-none'),
  { ...buildState('phone-landscape', 'timetable-by-hand'), viewport: { width: 844, height: 390 } },
]);

defineScreenStates('class-details', [
  buildState('by-hand', 'timetable-by-hand', [WEDNESDAY_LAB]),
  buildState('from-feed', 'timetable-overlapping', [WEDNESDAY_LAB]),
  buildState('cancelled', 'timetable-changed-classes', [/Cancelled$/]),
  buildState('cancel-menu', 'timetable-by-hand', [WEDNESDAY_LAB, 'Cancel or delete']),
]);

defineScreenStates('class-editor', [
  buildState('add', 'timetable-by-hand', [/^New class$/], ['Monday', 'Wednesday', 'Friday']),
  {
    name: 'chosen-weeks',
    scenario: 'timetable-by-hand',
    async prepare(page) {
      await openTimetable(page, ['New class on Tuesday at 09:00', /^Weeks/]);
      await page.getByRole('radio', { name: 'Chosen weeks' }).click();
      await pressCheckboxes(page, ['Week 2', 'Week 5', 'Week 8']);
    },
  },
  buildState('validation', 'timetable-by-hand', [/^New class$/, 'Add class']),
  buildState('move-one', 'timetable-by-hand', [WEDNESDAY_LAB, 'Move or edit', 'Only this class']),
]);

defineScreenStates('manual-setup-classes', [
  {
    name: 'one-class',
    scenario: 'first-run',
    viewport: { width: 390, height: 844 },
    async prepare(page) {
      await pressButtons(page, ['Set up by hand']);
      await page.getByLabel('Module 1').fill('STAT210 Statistics');
      await pressButtons(page, ['Add a class']);
      await pressCheckboxes(page, ['Monday', 'Wednesday', 'Friday']);
      await pressButtons(page, [/^Add \d+ classes$/]);
      await page.getByRole('button', { name: 'Add a class' }).scrollIntoViewIfNeeded();
    },
  },
]);
