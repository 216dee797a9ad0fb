import { defineScreenStates } from '../support/defineScreenStates';
defineScreenStates('this-week', [
  { name: 'a', scenario: 'mid-term' },
  {
    name: 'b',
    scenario: 'mid-term',
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Pick' }).click();
      await page.getByLabel('Name').pressSequentially('hello');
    },
  },
  {
    name: 'c',
    scenario: 'mid-term',
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Pick' }).click();
      await page.getByRole('radio', { name: 'Cognition' }).click();
    },
  },
]);
