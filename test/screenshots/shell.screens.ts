import { defineScreenStates } from '../support/defineScreenStates';

defineScreenStates('launch', [
  { name: 'database-error', scenario: 'launch-database-error' },
  { name: 'unexpected-error', scenario: 'launch-unexpected-error' },
]);

defineScreenStates('settings', [
  {
    name: 'root',
    scenario: 'mid-term',
    prepare: (page) => page.getByRole('tab', { name: 'Settings' }).click(),
  },
]);
