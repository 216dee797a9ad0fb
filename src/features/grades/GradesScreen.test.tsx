import { fireEvent, screen } from '@testing-library/react-native';

import { scenarios } from '@dev/scenarios/grades.scenarios';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { findButton, pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderGrades(...buttonNames) {
  const { user } = await renderApp({ scenario: scenarios.grades });
  await pressAppButtons(user, 'All weeks of Microeconomics', 'Marks, 66% · 2:1', ...buttonNames);
  return user;
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('refuses an impossible mark beside its field', async () => {
  const user = await renderGrades(/^Online quiz/);
  await enterText('Mark', '26');

  await pressAppButtons(user, 'Save');

  expect(await screen.findByText('This mark can’t be more than 25.')).toBeOnTheScreen();
});

it('undoes the clearing of a mark', async () => {
  const user = await renderGrades(/^Online quiz/);
  await enterText('Mark', '');
  await pressAppButtons(user, 'Save');
  await findButton('Online quiz, 10% of the module, Add mark');

  await pressAppButtons(user, 'Undo');

  expect(await findButton('Online quiz, 10% of the module, 18 / 25')).toBeOnTheScreen();
});

it('applies an edited boundary', async () => {
  const user = await renderGrades('Marks options', 'Marking scale');
  await enterText('First from', '65,5');

  await pressAppButtons(user, 'Save');

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

it('grades an assignment from its editor', async () => {
  const { user } = await renderApp({ scenario: scenarios.grades });
  await user.press(screen.getByRole('tab', { name: 'To-dos' }));
  await pressAppButtons(user, /^Problem set 3/, 'Weight and mark');
  await enterText('Weight in per cent', '15');
  await enterText('Mark', '64,5');

  await pressAppButtons(user, 'Save');

  expect(await findButton('Mark, Worth 15% · got 64.5%')).toBeOnTheScreen();
});

it('offers marks and flashcards only in the menu of a module that has neither', async () => {
  const { user } = await renderApp({ scenario: seedTimetable });

  await pressAppButtons(user, 'All weeks of Microeconomics', 'Module options');

  expect(screen.getAllByRole('button', { name: /^(Marks|Flashcards)/ })).toHaveLength(2);
});
