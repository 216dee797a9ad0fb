import { defineScreenStates } from '../support/defineScreenStates';

async function enterQuery(page, query) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('textbox').fill(query);
}

defineScreenStates('search', [
  { name: 'results', scenario: 'mid-term', prepare: (page) => enterQuery(page, 'elastic') },
  { name: 'todo-results', scenario: 'mid-term', prepare: (page) => enterQuery(page, 'chapter') },
  { name: 'before-typing', scenario: 'mid-term', prepare: (page) => enterQuery(page, '') },
  { name: 'no-results', scenario: 'mid-term', prepare: (page) => enterQuery(page, 'elastisity') },
]);
