import { defineScreenStates } from '../support/defineScreenStates';
import { pressButtons } from '../support/pressButtons';

const TO_CALENDARS = ['Connect my timetable'];
const TO_REVIEW = [...TO_CALENDARS, 'Continue'];

function buildState(name, buttonNames, scenario = 'first-run') {
  return { name, scenario, prepare: (page) => pressButtons(page, buttonNames) };
}

function buildSearchState(name, query) {
  return {
    name,
    scenario: 'first-run',
    async prepare(page) {
      await pressButtons(page, [...TO_REVIEW, 'Change university']);
      await page.getByLabel('Search universities').fill(query);
    },
  };
}

defineScreenStates('onboarding-welcome', [buildState('welcome', [])]);

defineScreenStates('onboarding-calendars', [
  {
    name: 'list',
    scenario: 'first-run',
    async prepare(page) {
      await pressButtons(page, TO_CALENDARS);
      await page.getByText('Looks like a timetable').waitFor();
    },
  },
  buildState('help', [...TO_CALENDARS, 'Can’t see your timetable?']),
  buildState('no-calendars', TO_CALENDARS, 'onboarding-no-calendars'),
  buildState('permission-denied', TO_CALENDARS, 'onboarding-denied'),
  buildState('invalid-file', [...TO_CALENDARS, 'Import an .ics file'], 'onboarding-invalid-file'),
  {
    name: 'reading',
    scenario: 'first-run',
    async prepare(page) {
      await pressButtons(page, TO_CALENDARS);
      await page.getByText('Pick your timetable').waitFor();
      await page.evaluate(() => {
        window.preview.services.calendar.listEvents = () => new Promise(() => {});
      });
      await pressButtons(page, ['Continue']);
    },
  },
  {
    name: 'no-classes',
    scenario: 'onboarding-no-classes',
    async prepare(page) {
      await pressButtons(page, TO_CALENDARS);
      await page.getByRole('checkbox', { name: 'UCL Timetable' }).click();
      await pressButtons(page, ['Continue']);
    },
  },
]);

defineScreenStates('onboarding-review', [
  buildState('review', TO_REVIEW),
  buildState('mid-term-feed', TO_REVIEW, 'onboarding-mid-term-feed'),
  buildState('other-events', TO_REVIEW, 'medicine-first-run'),
  buildState('module-events', [...TO_REVIEW, 'Edit Statistics']),
  buildState('which-week', [...TO_REVIEW, 'Set week'], 'onboarding-mid-term-feed'),
  buildSearchState('university-search', 'london'),
  buildSearchState('university-not-listed', 'Bologna'),
  {
    name: 'term-patterns',
    scenario: 'first-run',
    async prepare(page) {
      await pressButtons(page, [...TO_REVIEW, 'Change university']);
      await page.getByRole('radio', { name: 'Term pattern' }).click();
      await page.getByText('Your university').scrollIntoViewIfNeeded();
    },
  },
  buildState('edit-term', [...TO_REVIEW, 'Autumn']),
  buildState('edit-module', [...TO_REVIEW, 'Edit Statistics']),
]);

defineScreenStates('onboarding-manual', [
  buildState('form', ['Set up by hand']),
  buildState('validation', ['Set up by hand', 'Start taking notes']),
]);
