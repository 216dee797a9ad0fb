import { screen } from '@testing-library/react-native';

import { scenarios } from '@dev/scenarios/medicine.scenarios';
import { pressAppButtons } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderOffers() {
  const { user } = await renderApp({ scenario: scenarios.medicine });
  await pressAppButtons(user, 'Review and add');
  await screen.findByText('Which group are you in?');
  return user;
}

it('checks every group’s sitting until a group is selected', async () => {
  await renderOffers();

  expect(screen.getAllByRole('checkbox', { name: /Group/, checked: true })).toHaveLength(3);
});

it('checks only the sitting of the selected group', async () => {
  const user = await renderOffers();

  await user.press(screen.getByRole('radio', { name: 'B' }));

  expect(screen.getByRole('checkbox', { name: /Group/, checked: true })).toHaveAccessibleName(
    /Group B/,
  );
});
