import { PermissionsAndroid, Platform } from 'react-native';

import { calendarModule } from '@test/support/nativeModules';
import { setTimeZone } from '@test/support/setTimeZone';

import { nativeCalendar } from './nativeCalendar';

const RANGE = { start: new Date(2027, 0, 1), end: new Date(2028, 0, 1) };
const LECTURE = {
  id: 'lecture',
  title: 'ABC101 Lecture',
  notes: null,
  location: null,
  allDay: false,
  startDate: '2027-02-03T10:00:00.000Z',
  endDate: '2027-02-03T11:00:00.000Z',
};

beforeEach(() => {
  calendarModule.getCalendars.mockResolvedValue([{ id: 'timetable', title: 'Timetable' }]);
});

function readEvent(fields, calendarId = 'timetable') {
  calendarModule.listEvents.mockResolvedValue([{ ...LECTURE, ...fields }]);
  return nativeCalendar.listEvents([calendarId], RANGE);
}

it('converts an event whose text fields are null', async () => {
  expect(await readEvent({})).toEqual([
    {
      id: 'lecture',
      title: 'ABC101 Lecture',
      notes: '',
      location: '',
      isAllDay: false,
      startsAt: new Date(2027, 1, 3, 10),
      endsAt: new Date(2027, 1, 3, 11),
    },
  ]);
});

it.each([
  ['Arabic', '٢٠٢٧-٠٢-٠٣T٠٩:٤٥:٠٠.٠٠٠Z'],
  ['Persian', '۲۰۲۷-۰۲-۰۳T۰۹:۴۵:۰۰.۰۰۰Z'],
  ['Bengali', '২০২৭-০২-০৩T০৯:৪৫:০০.০০০Z'],
  ['Devanagari', '२०२७-०२-०३T०९:४५:००.०००Z'],
  ['Burmese', '၂၀၂၇-၀၂-၀၃T၀၉:၄၅:၀၀.၀၀၀Z'],
])('reads timestamps in %s digits', async (_script, timestamp) => {
  const expectedTime = new Date(2027, 1, 3, 9, 45);

  const events = await readEvent({ startDate: timestamp, endDate: timestamp });

  expect(events).toMatchObject([{ startsAt: expectedTime, endsAt: expectedTime }]);
});

it('marks a canceled event', async () => {
  expect(
    await readEvent({ status: Platform.select({ ios: 'cancelled', android: 'canceled' }) }),
  ).toMatchObject([{ isCancelled: true }]);
});

it('spans an all-day event from local midnight to local midnight', async () => {
  setTimeZone('America/Los_Angeles');
  const dates = Platform.select({
    ios: { startDate: '2027-02-03T08:00:00.000Z', endDate: '2027-02-04T07:59:59.000Z' },
    android: { startDate: '2027-02-03T00:00:00.000Z', endDate: '2027-02-04T00:00:00.000Z' },
  });

  const events = await readEvent({ allDay: true, ...dates });

  expect(events).toMatchObject([{ startsAt: new Date(2027, 1, 3), endsAt: new Date(2027, 1, 4) }]);
});

it('reads no other calendar when the requested one was removed', async () => {
  expect(await readEvent({}, 'removed')).toEqual([]);
});

it('marks a hidden calendar as not synced', async () => {
  calendarModule.getCalendars.mockResolvedValueOnce([
    { id: '1', isSynced: true, isVisible: false },
  ]);

  expect(await nativeCalendar.listCalendars()).toMatchObject([{ isSynced: false }]);
});

it('is granted access without the write permission', async () => {
  calendarModule.requestCalendarPermissions.mockResolvedValue({ granted: Platform.OS === 'ios' });
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue(Platform.select({ android: 'granted' }));

  expect(await nativeCalendar.requestPermission()).toBe('granted');
});
