import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/database/settings';
import { purchaseProduct } from '@/use-cases/purchases/purchaseProduct';
import { CURRENT_WEEK_DATE, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { scenarios, seedTodoList } from '@dev/scenarios/todos.scenarios';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

function listFireTimes({ notifications }) {
  return notifications.getPendingNotifications().map(({ fireAt }) => fireAt);
}

function findNotification({ notifications }, expectedTitle) {
  return waitFor(() => {
    const notification = notifications
      .getPendingNotifications()
      .find(({ title }) => title === expectedTitle);
    expect(notification).toBeDefined();
    return notification;
  });
}

async function launchFromNotification(scenario, title) {
  const { services } = await renderApp({ scenario });
  const { id } = await findNotification(services, title);
  screen.unmount();
  services.notifications.pressNotification(id);
  await renderApp({ services });
}

async function renderTodosTab(scenario) {
  const app = await renderApp({ scenario });
  await app.user.press(screen.getByRole('tab', { name: 'To-dos' }));
  return app;
}

async function addTodo(user, text) {
  await user.press(await findButton('New to-do'));
  fireEvent.changeText(await screen.findByLabelText('To-do name'), text);
  await findButton(/^Due, \w+ \d/);
  await user.press(await findButton('Add to-do'));
}

async function seedYearlySubscription(context) {
  await seedTimetable(context);
  await purchaseProduct(context, 'yearly');
}

async function seedRecallNote(context) {
  await seedTimetable(context);
  await updateSettings(context.database, { isRecallEnabled: true });
  await seedNote(context, 'LAW204', CURRENT_WEEK_DATE, 'Offer and acceptance');
}

describe('acceptance check 5: assignment reminders', () => {
  it('schedules five reminders for an assignment due in 20 days', async () => {
    const { services, user } = await renderTodosTab(seedTimetable);

    await addTodo(user, 'essay law204 23 feb');

    await waitFor(() =>
      expect(listFireTimes(services)).toEqual([
        new Date(2027, 1, 9, 9),
        new Date(2027, 1, 16, 9),
        new Date(2027, 1, 20, 9),
        new Date(2027, 1, 22, 9),
        new Date(2027, 1, 23, 9),
      ]),
    );
  });
});

describe('acceptance check 12: spaced recall', () => {
  it('schedules reminders 7, 14 and 28 days after a note is created', async () => {
    const { services } = await renderApp({ scenario: seedRecallNote });

    await waitFor(() =>
      expect(listFireTimes(services)).toEqual([
        new Date(2027, 1, 10, 10, 24),
        new Date(2027, 1, 17, 10, 24),
        new Date(2027, 2, 3, 10, 24),
      ]),
    );
  });
});

describe('pressing a notification', () => {
  it('opens its to-do from a cold start', async () => {
    await launchFromNotification(seedTodoList, 'Read chapter 6');

    expect(await screen.findByLabelText('To-do name')).toHaveDisplayValue('Read chapter 6');
  });

  it('opens its exam from a cold start', async () => {
    await launchFromNotification(seedTodoList, 'Statistics exam tomorrow');

    expect(await screen.findByText('Revision to-dos')).toBeOnTheScreen();
  });

  it('opens the subscription from a cold start', async () => {
    await launchFromNotification(seedYearlySubscription, 'Plus renews in a week');

    expect(await findButton(/^Change or cancel in the store/)).toBeOnTheScreen();
  });

  it('completes its to-do through the Done action', async () => {
    const { services } = await renderTodosTab(seedTodoList);
    const { id } = await findNotification(services, 'Read chapter 6');

    await act(async () => services.notifications.pressNotification(id, 'done'));

    expect(
      await screen.findByRole('checkbox', { name: 'Read chapter 6', checked: true }),
    ).toBeOnTheScreen();
  });

  it('answers Done on a deleted to-do by saying that it is deleted', async () => {
    const { services } = await renderTodosTab(seedTimetable);
    const data = { type: 'todo', todoId: 'deleted' };

    await act(async () => services.notifications.emitResponse({ action: 'done', data }));

    expect(await screen.findByText('That to-do has been deleted')).toBeOnTheScreen();
  });
});

describe('reminder problems', () => {
  it('asks for permission after the first to-do with a reminder', async () => {
    const { services, user } = await renderTodosTab(seedTimetable);
    services.notifications.permissionStatus = 'undetermined';
    await addTodo(user, 'read ch 3 fri');

    await user.press(await findButton('Turn on reminders'));

    await waitFor(() => expect(listFireTimes(services)).toEqual([new Date(2027, 1, 5, 9)]));
  });

  it('offers the system settings when permission is denied', async () => {
    const { services, user } = await renderTodosTab(scenarios['todos-permission-denied']);

    await user.press(await findButton('Open Settings'));

    expect(services.deviceSettings.appSettingsOpenCount).toBe(1);
  });

  it('removes the failure banner after a successful retry', async () => {
    const { services, user } = await renderTodosTab(scenarios['todos-scheduling-failed']);
    const retryButton = await findButton('Try again');
    services.notifications.failures.clear();

    await user.press(retryButton);

    await waitFor(() =>
      expect(screen.queryByText('Some reminders couldn’t be set')).not.toBeOnTheScreen(),
    );
  });
});
