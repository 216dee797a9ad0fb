import { screen } from '@testing-library/react-native';

import { seedCopiedLink, seedNewDeadlines } from '@dev/scenarios/deadlines.scenarios';
import { pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

it('imports the upcoming deadlines of a pasted link', async () => {
  const { user } = await renderApp({ scenario: seedCopiedLink });
  await user.press(screen.getByRole('tab', { name: 'To-dos' }));

  await pressAppButtons(
    user,
    'To-do options',
    /^Course site/,
    'Paste the link',
    'Paste',
    'Import 9 deadlines',
  );

  expect(await screen.findByRole('button', { name: /^Moot skeleton argument/ })).toBeOnTheScreen();
});

it('reports new deadlines at launch', async () => {
  await renderApp({ scenario: seedNewDeadlines });

  expect(await screen.findByText('3 new deadlines from Canvas')).toBeOnTheScreen();
});
