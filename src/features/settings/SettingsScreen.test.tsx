import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/database/settings';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { scenarios as plusScenarios } from '@dev/scenarios/plus.scenarios';
import { scenarios } from '@dev/scenarios/todos.scenarios';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderSettings(scenario) {
  const { services, user } = await renderApp({ scenario });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  return services;
}

describe('the Reminders row', () => {
  it.each([
    ['todos', 'Reminders, On'],
    ['todos-permission-denied', 'Reminders, Off'],
    ['todos-scheduling-failed', 'Reminders, Some not set'],
  ])('in scenario %s reads %j', async (scenarioName, expectedName) => {
    await renderSettings(scenarios[scenarioName]);

    expect(await findButton(expectedName)).toBeOnTheScreen();
  });

  it('reads Off when every kind is disabled', async () => {
    await renderSettings(async (context) => {
      await seedTimetable(context);
      await updateSettings(context.database, {
        isRecallEnabled: false,
        disabledReminderKinds: ['assignment', 'task', 'reading', 'revision', 'exam'],
      });
    });

    expect(await findButton('Reminders, Off')).toBeOnTheScreen();
  });

  it('has no value after permission is revoked while no reminder is pending', async () => {
    const services = await renderSettings(seedTimetable);
    await findButton('Reminders, On');

    services.notifications.permissionStatus = 'denied';
    await act(async () => services.appLifecycle.setState('foreground'));

    await waitFor(() => expect(screen.queryByText('On')).not.toBeOnTheScreen());
  });
});

it.each([
  ['plus', 0],
  ['plus-yearly', 1],
])('in scenario %s, Reminders has %i renewal switches', async (scenarioName, expectedCount) => {
  await renderSettings(async (context) => {
    await seedTimetable(context);
    await plusScenarios[scenarioName](context);
  });

  fireEvent.press(await findButton(/^Reminders/));

  await screen.findByText('Assignments');
  expect(screen.queryAllByText('Plus renewal')).toHaveLength(expectedCount);
});
