import { createTodoTestContext } from '@test/support/createTodoTestContext';

import { setReminderKindEnabled } from './setReminderKindEnabled';

it.each([
  [true, 'granted'],
  [false, 'undetermined'],
])('with isEnabled %s leaves an undetermined permission %s', async (isEnabled, expectedStatus) => {
  const context = await createTodoTestContext();
  context.services.notifications.permissionStatus = 'undetermined';

  await setReminderKindEnabled(context, 'recall', isEnabled);

  expect(context.services.notifications.permissionStatus).toBe(expectedStatus);
});

it('reports a kind that is switched on without permission as blocked', async () => {
  const context = await createTodoTestContext();
  context.services.notifications.permissionStatus = 'denied';

  expect(await setReminderKindEnabled(context, 'recall', true)).toEqual({ isBlocked: true });
});
