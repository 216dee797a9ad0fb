import { updateSettings } from '@/database/settings';
import { createTimetableContext, getNoteKey } from '@test/support/timetableFixtures';

import { loadNotificationSchedule } from './loadNotificationSchedule';
import { openClassNote } from '../classes/openClassNote';
import { deleteModule } from '../modules/deleteModule';

let context;

beforeEach(async () => {
  context = await createTimetableContext();
});

async function listNotifications() {
  return (await loadNotificationSchedule(context)).notifications;
}

it('schedules no class reminder by default', async () => {
  expect(await listNotifications()).toEqual([]);
});

describe('class reminders that are switched on', () => {
  beforeEach(() => updateSettings(context.database, { isClassReminderEnabled: true }));

  it('give the room 15 minutes before the class', async () => {
    expect((await listNotifications())[0]).toMatchObject({
      title: 'Contract Law lecture at 14:00',
      body: 'Room 2',
      fireAt: new Date(2026, 9, 29, 13, 45),
    });
  });

  it('cover only the next ten classes', async () => {
    expect(await listNotifications()).toHaveLength(10);
  });

  it('open the note of the class’s own week', async () => {
    const { data } = (await listNotifications())[1];

    await openClassNote(context, data.moduleId, data.date);

    expect(context.noteSessions.store.getState().request.noteKey).toEqual(
      await getNoteKey(context, 'ECON201', '2026-11-02'),
    );
  });

  it('open no note of a deleted module', async () => {
    const { data } = (await listNotifications())[0];
    await deleteModule(context, data.moduleId);

    await expect(openClassNote(context, data.moduleId, data.date)).rejects.toMatchObject({
      userMessage: 'That module has been deleted.',
    });
  });
});
