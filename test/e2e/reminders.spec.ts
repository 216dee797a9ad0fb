import { expect } from '@playwright/test';

import { getEditor, openNote } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';
import { test } from '../support/previewTest';

function listRecallNotifications(page) {
  return page.evaluate(() =>
    window.preview.services.notifications
      .getPendingNotifications()
      .filter(({ channel }) => channel === 'recall'),
  );
}

test.describe('acceptance check 12: spaced recall', () => {
  test('schedules three reminders for a note typed in the editor', async ({
    page,
    openScenario,
  }) => {
    await openScenario('todos-empty');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Reminders/ }).click();
    await page.getByRole('switch', { name: 'Bring notes back' }).last().click();
    await pressExactButtons(page, 'Back');
    await page.getByRole('tab', { name: 'This Week' }).click();
    await openNote(page, 'Cognition');

    await getEditor(page).pressSequentially('Working memory');

    await expect
      .poll(async () =>
        (await listRecallNotifications(page)).map(({ fireAt }) =>
          fireAt.toISOString().slice(0, 10),
        ),
      )
      .toEqual(['2027-02-10', '2027-02-17', '2027-03-03']);
  });
});

test('opens a recall reminder as a self-test', async ({ page, openScenario }) => {
  await openScenario('reminders-recall');
  await expect.poll(() => listRecallNotifications(page)).not.toHaveLength(0);
  const [{ id }] = await listRecallNotifications(page);

  await page.evaluate(
    (notificationId) => window.preview.services.notifications.pressNotification(notificationId),
    id,
  );

  await expect(page.getByText('Test yourself')).toBeVisible();
});
