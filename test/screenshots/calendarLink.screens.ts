import { createSettingsSteps } from '../support/createSettingsSteps';
import { defineScreenStates } from '../support/defineScreenStates';
import { pressButtons } from '../support/pressButtons';

const TO_DOWNLOAD = ['Paste a link', /^Paste$/];

function buildState(name, scenario, buttonNames, expectedText) {
  async function preparePage(page) {
    await pressButtons(page, buttonNames);
    await page.getByText(expectedText).first().waitFor();
  }
  return { name, scenario, prepare: preparePage };
}

function buildSettingsState(name, scenario, ...buttonNames) {
  return { name, scenario, prepare: createSettingsSteps(/^Timetable/, ...buttonNames) };
}

defineScreenStates('calendar-link', [
  buildState('entry', 'calendar-link-first-run', ['Paste a link'], 'Timetable link'),
  buildState('downloading', 'calendar-link-stalled', TO_DOWNLOAD, 'Downloading…'),
  buildState('not-a-calendar', 'calendar-link-web-page', TO_DOWNLOAD, 'isn’t a calendar'),
  buildState('needs-sign-in', 'calendar-link-sign-in', TO_DOWNLOAD, 'asks for a sign-in'),
  buildSettingsState('menu', 'calendar-link-synced', /^My Timetable/),
  buildSettingsState('refreshing', 'calendar-link-slow', /^Sync now/),
  buildSettingsState('offline', 'calendar-link-offline'),
  buildSettingsState('stopped-working', 'calendar-link-expired'),
  buildState('flagged', 'calendar-link-expired', [], 'stopped working'),
  buildState('shared-link', 'calendar-link-shared', [], 'Add link'),
  buildState('shared-file', 'calendar-file-shared', [], 'Import this timetable?'),
]);
