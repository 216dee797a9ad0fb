import { listCachedClasses } from '@/database/classes';
import { deviceState } from '@/database/schema/settings';
import {
  buildEconomicsEvents,
  buildLawEvents,
  createTimetableContext,
  syncEvents,
  TIMETABLE_CALENDAR,
} from '@test/support/timetableFixtures';

import { connectCalendars, restoreCalendarAccess } from './syncTimetable';

const autumnEvents = [...buildEconomicsEvents(), ...buildLawEvents()];

let context;
beforeEach(async () => {
  context = await createTimetableContext();
});

describe('the calendar connection', () => {
  it('reports revoked access', async () => {
    context.services.calendar.permissionStatus = 'denied';

    expect((await syncEvents(context)).problem).toBe('accessRevoked');
  });

  it('reports no problem without a connected calendar', async () => {
    context.services.calendar.permissionStatus = 'denied';
    await connectCalendars(context, []);

    expect((await syncEvents(context)).problem).toBeNull();
  });

  it('opens the system settings to restore denied access', async () => {
    context.services.calendar.permissionStatus = 'denied';
    const openAppSettings = jest.spyOn(context.services.deviceSettings, 'openAppSettings');

    await restoreCalendarAccess(context);

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a removed calendar', async () => {
    context.services.calendar.removeCalendar(TIMETABLE_CALENDAR.id);

    expect((await syncEvents(context)).problem).toBe('calendarMissing');
  });

  it('reports a failed read', async () => {
    context.services.calendar.failures.inject('read');

    expect((await syncEvents(context)).problem).toBe('readFailed');
  });

  it('keeps the classes of a second calendar that is missing', async () => {
    const { calendar } = context.services;
    calendar.setCalendar(TIMETABLE_CALENDAR, buildEconomicsEvents());
    calendar.setCalendar({ id: 'law', title: 'Law School' }, buildLawEvents());
    await connectCalendars(context, await calendar.listCalendars());
    calendar.removeCalendar('law');

    await syncEvents(context);

    expect(await listCachedClasses(context.database)).toHaveLength(20);
  });

  it('follows a renamed calendar', async () => {
    context.services.calendar.setCalendar({ ...TIMETABLE_CALENDAR, title: 'Uni' }, autumnEvents);

    expect((await syncEvents(context)).sourceTimetable.calendars).toMatchObject([{ title: 'Uni' }]);
  });

  it('matches the calendar by name and source after a restore', async () => {
    await context.database.delete(deviceState);
    context.services.calendar.setCalendar({ ...TIMETABLE_CALENDAR, title: 'Football' }, []);
    context.services.calendar.setCalendar({ ...TIMETABLE_CALENDAR, id: 'new-id' }, autumnEvents);

    expect((await syncEvents(context)).sourceTimetable.calendars).toMatchObject([{ id: 'new-id' }]);
  });
});
