import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/database/settings';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { scenarios } from '@dev/scenarios/plus.scenarios';
import { findButton } from '@test/support/appButtons';
import { openTestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

async function renderSettingsScreen(rowName, now = new Date(2027, 9, 10, 12)) {
  const app = await renderApp({ scenario: seedTimetable, now });
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await app.user.press(await findButton(rowName));
  return app;
}

async function purchasePass(user) {
  await user.press(await findButton('See plans'));
  await user.press(await findButton('Get the pass for £17.99'));
}

describe('acceptance check 10: a year pass bought on 10 October', () => {
  it('expires on 31 August of the next year with no renewal', async () => {
    const { user } = await renderSettingsScreen(/^Subscription/);

    await purchasePass(user);

    expect(await screen.findByText('Ends on 31 Aug 2028. It won’t renew.')).toBeOnTheScreen();
  });

  it('is inactive on 1 September', async () => {
    const { user, services } = await renderSettingsScreen(/^Subscription/);
    await purchasePass(user);
    await screen.findByText(/^Ends on/);

    await act(async () => services.clock.setCurrentTime(new Date(2028, 8, 1)));

    expect(await findButton('See plans')).toBeOnTheScreen();
  });
});

it('says when an expired pass ended', async () => {
  const { user } = await renderApp({
    scenario: async (context) => {
      await seedTimetable(context);
      await scenarios['plus-expired'](context);
    },
  });

  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await user.press(await findButton(/^Subscription/));

  expect(await screen.findByText(/^Plus ended on 31 Aug 2027/)).toBeOnTheScreen();
});

describe('the paywall', () => {
  it('preselects the yearly subscription when the pass is about to expire', async () => {
    const { user } = await renderSettingsScreen(/^Subscription/, new Date(2027, 7, 19));

    await user.press(await findButton('See plans'));

    expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });

  it('reports a refused purchase', async () => {
    const { user, services } = await renderSettingsScreen(/^Subscription/);
    services.purchases.purchaseStatus = 'refused';

    await purchasePass(user);

    expect(await screen.findByText('Purchase not completed')).toBeOnTheScreen();
  });

  it('switches on a paid purchase whose write failed', async () => {
    const { user, services } = await renderSettingsScreen(/^Subscription/);
    services.sqlDriver.failures.inject('write');
    await purchasePass(user);

    await user.press(await findButton('Switch on Plus'));

    expect(await screen.findByText(/^Ends on 31 Aug 2028/)).toBeOnTheScreen();
  });

  it('stops waiting for an unanswered purchase after 30 seconds', async () => {
    const { user, services } = await renderSettingsScreen(/^Subscription/);
    services.purchases.purchaseStatus = 'unanswered';
    await user.press(await findButton('See plans'));
    const purchaseButton = await findButton('Get the pass for £17.99');

    jest.useFakeTimers();
    fireEvent.press(purchaseButton);
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    jest.useRealTimers();

    expect(screen.getByText('The store hasn’t answered yet')).toBeOnTheScreen();
  });

  it('completes the action that opened it after a purchase', async () => {
    const { user, services } = await renderSettingsScreen('Looks');
    await user.press(await screen.findByRole('radio', { name: 'Forest' }));
    await user.press(await findButton('Keep this look with Plus'));

    await user.press(await findButton('Get the pass for £17.99'));

    const { database } = await openTestContext(services);
    await waitFor(async () => expect((await getSettings(database)).colorThemeId).toBe('forest'));
  });
});
