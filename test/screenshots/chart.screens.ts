import { defineScreenStates } from '../support/defineScreenStates';
import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';

async function openColumns(page) {
  await openNote(page, 'Cognition');
  await getEditor(page).getByRole('button', { name: 'Chart type' }).click();
  await pressExactButtons(page, 'Columns');
}

async function chooseColumns(page) {
  await openColumns(page);
  await page
    .getByRole('radiogroup', { name: 'Errors' })
    .getByRole('radio', { name: 'Off' })
    .click();
}

defineScreenStates('chart', [
  { name: 'columns', scenario: 'note-grouped-chart', prepare: chooseColumns },
  { name: 'omitted-total', scenario: 'note-chart-with-total', prepare: openColumns },
]);
