import { createSettingsSteps } from '../support/createSettingsSteps';
import { defineScreenStates } from '../support/defineScreenStates';

function buildState(name, buttonNames, scenario = 'mid-term') {
  return { name, scenario, prepare: createSettingsSteps(...buttonNames) };
}

defineScreenStates('timetable-settings', [
  buildState('synced', [/^Timetable/]),
  buildState('changes', [/^Timetable/], 'sync-changes'),
  buildState('other-events', [/^Timetable/, 'Other events'], 'sync-changes'),
  buildState('access-revoked', [/^Timetable/], 'week-calendar-revoked'),
  buildState('calendar-missing', [/^Timetable/], 'sync-calendar-missing'),
  buildState('not-connected', [/^Timetable/], 'sync-not-connected'),
  buildState('choose-calendars', [/^Timetable/, 'Change calendars']),
]);

defineScreenStates('modules-and-terms', [
  buildState('list', ['Modules and terms']),
  buildState('reorder', ['Modules and terms', 'Reorder']),
  buildState('edit-module', ['Modules and terms', 'Statistics']),
  buildState('merge', ['Modules and terms', 'Statistics', 'Merge into another module']),
  buildState('deleted', ['Modules and terms', 'Statistics', 'Delete module']),
  buildState('add-term', ['Modules and terms', 'Add term']),
  buildState('numbering', ['Modules and terms', 'Week numbering']),
]);
