import { getDeviceState } from '@/database/deviceState';
import { setPurchasedEntitlements } from '@/database/entitlements';
import { SCHEDULING_STATUS } from '@/database/reminders';
import { updateSettings } from '@/database/settings';
import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { buildTodo } from '@test/support/buildTodo';
import { restartTestContext } from '@test/support/createTestContext';
import {
  createTodoTestContext,
  insertTestExam,
  LAW_NOTE_KEY,
} from '@test/support/createTodoTestContext';
import { setTimeZone } from '@test/support/setTimeZone';

import { reconcileNotifications } from './reconcileNotifications';
import { startReminderSync } from './startReminderSync';
import { appendToNote } from '../notes/applyNoteEdit';
import { addTodo, deleteTodo } from '../todos/editTodos';

const ASSIGNMENT = buildTodo({
  type: 'assignment',
  moduleId: 'law',
  dueDate: '2027-02-26',
  dueAt: new Date(2027, 1, 26, 12),
});
const NODES = [{ type: 'paragraph', content: [{ type: 'text', text: 'Offer and acceptance' }] }];

let context;
let notifications;
beforeEach(async () => {
  context = await createTodoTestContext();
  notifications = context.services.notifications;
});

const getStatus = () => getDeviceState(context.database, SCHEDULING_STATUS);

describe('reconcileNotifications', () => {
  it('formats each reminder for the day on which it fires', async () => {
    await addTodo(context, ASSIGNMENT);

    await reconcileNotifications(context);

    expect(notifications.getPendingNotifications().map(({ body }) => body)).toEqual([
      'LAW204 · Due in 14 days, Fri 26 Feb, 12:00',
      'LAW204 · Due in 7 days, Fri 26 Feb, 12:00',
      'LAW204 · Due in 3 days, Fri 26 Feb, 12:00',
      'LAW204 · Due tomorrow at 12:00',
      'LAW204 · Due today at 12:00',
    ]);
  });

  it('skips a reminder whose time passes during the run', async () => {
    await addTodo(context, ASSIGNMENT);
    notifications.listPendingNotifications = async () => {
      context.services.clock.setCurrentTime(new Date(2027, 1, 13));
      return [];
    };

    await reconcileNotifications(context);

    expect(await getStatus()).toBe('upToDate');
  });

  it('gives the time and room on the day before an exam', async () => {
    await insertTestExam(context);

    await reconcileNotifications(context);

    expect(notifications.getPendingNotifications()).toMatchObject([
      { title: 'Statistics exam tomorrow', body: '09:30 · Sports Hall', hasDoneAction: false },
    ]);
  });

  it('starts a revision countdown at 7 days', async () => {
    await insertTestExam(context);
    await addTodo(context, buildTodo({ type: 'revision', examId: 'exam' }));

    await reconcileNotifications(context);

    expect(notifications.getPendingNotifications()[0]).toMatchObject({
      title: '7 days to exam',
      body: 'Statistics · 1 revision to-do left',
    });
  });

  it('asks the student to open the app in the last reminder when deadlines remain', async () => {
    for (let index = 0; index < 61; index += 1) {
      await addTodo(context, buildTodo({ dueDate: addCalendarDays('2027-03-01', index) }));
    }

    await reconcileNotifications(context);

    const pendingNotifications = notifications.getPendingNotifications();
    expect(pendingNotifications.findIndex(({ body }) => body.includes('Open the app'))).toBe(59);
  });

  it('lists the nearest deadline first in a shared notification', async () => {
    await addTodo(context, ASSIGNMENT);
    await addTodo(context, buildTodo({ title: 'Quiz', dueDate: '2027-02-13' }));
    await addTodo(context, buildTodo({ title: 'Ch 3', type: 'reading', dueDate: '2027-02-12' }));

    await reconcileNotifications(context);

    expect(notifications.getPendingNotifications()[0]).toMatchObject({
      title: '3 to-dos coming up',
      body: 'Ch 3 · Due today\nQuiz · Due tomorrow\nEssay · LAW204 · Due in 14 days, Fri 26 Feb, 12:00',
      hasDoneAction: false,
    });
  });

  it('schedules nothing when nothing changed', async () => {
    await addTodo(context, ASSIGNMENT);
    await reconcileNotifications(context);
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await reconcileNotifications(context);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('schedules every pending reminder again after a relaunch', async () => {
    await addTodo(context, ASSIGNMENT);
    await reconcileNotifications(context);
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await reconcileNotifications(await restartTestContext(context));

    expect(scheduleNotification).toHaveBeenCalledTimes(5);
  });

  it('does not cancel a due reminder that the system has yet to deliver', async () => {
    await addTodo(context, ASSIGNMENT);
    await reconcileNotifications(context);
    jest
      .spyOn(notifications, 'listPendingNotifications')
      .mockResolvedValue(notifications.getPendingNotifications());
    const cancelNotification = jest.spyOn(notifications, 'cancelNotification');
    context.services.clock.setCurrentTime(new Date(2027, 1, 12, 9, 10));

    await reconcileNotifications(context);

    expect(cancelNotification).not.toHaveBeenCalled();
  });

  it('leaves no reminder for a to-do deleted during a run', async () => {
    const todoId = await addTodo(context, ASSIGNMENT);
    let secondRun;
    jest.spyOn(notifications, 'getPermissionStatus').mockImplementationOnce(async () => {
      await deleteTodo(context, todoId);
      secondRun = reconcileNotifications(context);
      await new Promise(setImmediate);
      return 'granted';
    });

    await reconcileNotifications(context);
    await secondRun;

    expect(notifications.getPendingNotifications()).toEqual([]);
  });

  it.each([
    ['undetermined', 'permissionRequired'],
    ['denied', 'permissionDenied'],
  ])('stores permission %s as %s', async (permissionStatus, expectedStatus) => {
    notifications.permissionStatus = permissionStatus;
    await addTodo(context, ASSIGNMENT);

    await reconcileNotifications(context);

    expect(await getStatus()).toBe(expectedStatus);
  });

  it('keeps the fallback reminder of a to-do until permission is granted', async () => {
    notifications.permissionStatus = 'denied';
    await addTodo(context, buildTodo({ type: 'task', dueDate: '2027-02-04' }));
    await reconcileNotifications(context);
    context.services.clock.setCurrentTime(new Date(2027, 1, 4, 10));
    notifications.permissionStatus = 'granted';

    await reconcileNotifications(context);

    expect(notifications.getPendingNotifications()).toMatchObject([
      { fireAt: new Date(2027, 1, 4, 18) },
    ]);
  });

  it('needs no permission while there is no reminder', async () => {
    notifications.permissionStatus = 'undetermined';

    await reconcileNotifications(context);

    expect(await getStatus()).toBe('upToDate');
  });

  describe('when one notification cannot be scheduled', () => {
    beforeEach(async () => {
      await addTodo(context, ASSIGNMENT);
      notifications.failures.inject('schedule');
      await reconcileNotifications(context);
    });

    it('stores the failure', async () => {
      expect(await getStatus()).toBe('failed');
    });

    it('schedules the others', () => {
      expect(notifications.getPendingNotifications()).toHaveLength(4);
    });

    it('schedules it in the next run', async () => {
      await reconcileNotifications(context);

      expect(notifications.getPendingNotifications()).toHaveLength(5);
    });
  });
});

describe('startReminderSync', () => {
  it('makes no system call for a save of an existing note', async () => {
    await updateSettings(context.database, { isRecallEnabled: true });
    await appendToNote(context, LAW_NOTE_KEY, NODES);
    const sync = startReminderSync(context);
    await sync.waitUntilIdle();
    const listPendingNotifications = jest.spyOn(notifications, 'listPendingNotifications');

    await appendToNote(context, LAW_NOTE_KEY, NODES);
    await sync.waitUntilIdle();

    expect(listPendingNotifications).not.toHaveBeenCalled();
  });

  it('schedules on foreground after permission is granted in the system settings', async () => {
    notifications.permissionStatus = 'denied';
    await addTodo(context, ASSIGNMENT);
    const sync = startReminderSync(context);
    await sync.waitUntilIdle();

    notifications.permissionStatus = 'granted';
    context.services.appLifecycle.setState('foreground');
    await sync.waitUntilIdle();

    expect(notifications.getPendingNotifications()).toHaveLength(5);
  });

  it('schedules the renewal notice after a yearly purchase', async () => {
    const sync = startReminderSync(context);
    await sync.waitUntilIdle();
    const expiresAt = new Date(2028, 1, 3, 10, 24).getTime();

    await setPurchasedEntitlements(context.database, [
      { product: 'yearly', expiresAt, willRenew: true },
    ]);
    await sync.waitUntilIdle();

    expect(notifications.getPendingNotifications()).toMatchObject([
      { title: 'Plus renews in a week', fireAt: new Date(2028, 0, 27, 9) },
    ]);
  });

  it('follows a time zone change while the app is open', async () => {
    await addTodo(context, buildTodo({ type: 'reading', dueDate: '2027-02-10' }));
    const sync = startReminderSync(context);
    await sync.waitUntilIdle();

    setTimeZone('America/New_York');
    context.services.clock.advanceTime(60_000);
    await sync.waitUntilIdle();

    expect(notifications.getPendingNotifications()).toMatchObject([
      { fireAt: new Date('2027-02-10T14:00:00Z') },
    ]);
  });
});
