import { createSettingsSteps } from '../support/createSettingsSteps';
import { defineScreenStates } from '../support/defineScreenStates';
import { pauseProgress } from '../support/pauseProgress';
import { pressButtons } from '../support/pressButtons';

function buildState(name, buttonNames, scenario = 'mid-term') {
  return { name, scenario, prepare: createSettingsSteps(...buttonNames) };
}

defineScreenStates('timetable-settings', [
  buildState('synced', [/^Timetable/]),
  {
    name: 'syncing',
    scenario: 'calendar-link-large',
    prepare: (page) =>
      pauseProgress(
        page,
        'Reading your timetable…',
        createSettingsSteps(/^Timetable/, /^Sync now/),
      ),
  },
  buildState('changes', [/^Timetable/], 'sync-changes'),
  buildState('access-revoked', [/^Timetable/], 'week-calendar-revoked'),
  buildState('calendar-missing', [/^Timetable/], 'sync-calendar-missing'),
  buildState('not-connected', [/^Timetable/], 'sync-not-connected'),
  buildState('choose-calendars', [/^Timetable/, 'Change calendars']),
]);

async function declineAllChanges(page) {
  await pressButtons(page, [/^Review \d+ changes/]);
  for (const name of [/^Starts earlier/, /^Summer/, /^Cognition/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButtons(page, ['Leave these out']);
}

defineScreenStates('timetable-changes', [
  buildState('to-review', [/^Timetable/, /^Changes to review/], 'sync-changes'),
  buildState('up-to-date', [/^Timetable/, /^Changes to review/]),
  buildState('other-events', [/^Timetable/, /^Left out/], 'sync-changes'),
  {
    name: 'left-out',
    scenario: 'sync-changes',
    prepare: async (page) => {
      await declineAllChanges(page);
      await createSettingsSteps(/^Timetable/, /^Left out/)(page);
    },
  },
]);

defineScreenStates('modules-and-terms', [
  buildState('list', ['Modules and terms']),
  buildState('reorder', ['Modules and terms', 'Reorder']),
  buildState('edit-module', ['Modules and terms', 'Statistics']),
  buildState('merge', ['Modules and terms', 'Statistics', 'Merge into another module']),
  buildState('deleted', ['Modules and terms', 'Statistics', 'Delete module']),
  buildState('add-term', ['Modules and terms', 'Add term']),
  buildState('classes-outside-term', ['Modules and terms', /^Spring/, 'Decrease Weeks']),
  buildState('numbering', ['Modules and terms', 'Week numbering']),
]);

defineScreenStates('event-corrections', [
  buildState(
    'corrected-group',
    ['Modules and terms', 'Something missing or wrong?', 'STAT210 Statistics Class Test'],
    'timetable-corrected',
  ),
  buildState(
    'all-events',
    ['Modules and terms', 'Something missing or wrong?'],
    'timetable-corrected',
  ),
  buildState('event-group', ['Modules and terms', 'Statistics', 'STAT210 Statistics Lecture']),
]);
