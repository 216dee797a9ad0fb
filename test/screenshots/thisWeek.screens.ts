import { defineScreenStates } from '../support/defineScreenStates';
import { getEditorFrame, openModuleReader, openNote, waitForTabletNote } from '../support/notePage';
import { pressButton, pressExactButtons } from '../support/pressButtons';

const openModule = (page) => pressButton(page, 'All weeks of Microeconomics');

defineScreenStates('this-week', [
  { name: 'class-now', scenario: 'mid-term', prepare: waitForTabletNote },
  {
    name: 'small-tablet',
    scenario: 'mid-term',
    viewport: { width: 744, height: 1133 },
    prepare: waitForTabletNote,
  },
  { name: 'class-next', scenario: 'week-class-next' },
  { name: 'no-classes-left', scenario: 'week-no-classes-left' },
  { name: 'agenda-full', scenario: 'week-agenda-full' },
  { name: 'agenda-empty', scenario: 'week-agenda-empty' },
  { name: 'exam-this-week', scenario: 'week-exam' },
  { name: 'three-of-ten-taught', scenario: 'week-three-of-ten-taught' },
  { name: 'no-notes', scenario: 'week-no-notes' },
  { name: 'nine-modules', scenario: 'week-nine-modules' },
  { name: 'no-modules', scenario: 'week-no-modules' },
  {
    name: 'another-week',
    scenario: 'mid-term',
    prepare: (page) => pressButton(page, 'Previous week'),
  },
  { name: 'reading-week', scenario: 'week-reading' },
  { name: 'vacation', scenario: 'week-vacation' },
  { name: 'before-first-term', scenario: 'week-before-first-term' },
  { name: 'after-last-term', scenario: 'week-after-last-term' },
  {
    name: 'calendar-revoked',
    scenario: 'week-calendar-revoked',
    prepare: (page) => page.getByText('Calendar access is off').waitFor(),
  },
  { name: 'week-picker', scenario: 'mid-term', prepare: (page) => pressButton(page, 'Go to week') },
]);

defineScreenStates('module', [
  { name: 'notes', scenario: 'mid-term', prepare: openModule },
  {
    name: 'todos-and-exams',
    scenario: 'mid-term',
    async prepare(page) {
      await openModule(page);
      await page.getByText('Microeconomics exam').scrollIntoViewIfNeeded();
    },
  },
  { name: 'no-notes', scenario: 'week-no-notes', prepare: openModule },
  {
    name: 'note-outline',
    scenario: 'mid-term',
    async prepare(page) {
      await openNote(page, 'Statistics');
      await pressExactButtons(page, 'More', 'Outline');
    },
  },
  {
    name: 'class-divider',
    scenario: 'mid-term',
    async prepare(page) {
      await pressExactButtons(page, 'Take notes');
      await getEditorFrame(page).locator('[data-class-divider]').waitFor();
    },
  },
]);

defineScreenStates('module-reader', [
  {
    name: 'reading',
    scenario: 'mid-term',
    prepare: (page) => openModuleReader(page, 'Statistics'),
  },
  {
    name: 'outline',
    scenario: 'mid-term',
    async prepare(page) {
      await openModuleReader(page, 'Statistics');
      await pressExactButtons(page, 'Outline', 'Show the headings of Spring, Week 4');
    },
  },
]);
