import ICAL from 'ical.js';

import { listCalendarLinks } from '@/database/calendarLinks';
import { listCachedClasses } from '@/database/classes';
import { CACHE_DIRECTORY } from '@/services/FileStorage';
import { seedLinkedTimetable } from '@dev/scenarios/calendarLinks.scenarios';
import { buildSampleFeed, SAMPLE_LINK_URL } from '@dev/scenarios/sampleLink';
import { exportBackupBytes, restoreBackupBytes } from '@test/support/backupFixtures';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';
import { setTimeZone } from '@test/support/setTimeZone';
import { syncEvents } from '@test/support/timetableFixtures';

import { deleteCalendarLink } from '../calendar-links/editCalendarLinks';
import { refreshCalendarLinks } from '../calendar-links/refreshCalendarLinks';

const MOVED_FEED = buildSampleFeed().replaceAll('Darwin Theatre', 'Room 9');

let context;

const listLinks = () => listCalendarLinks(context.database, 'timetable');

async function listRooms() {
  return (await listCachedClasses(context.database)).map(({ location }) => location);
}

async function downloadMovedFeed() {
  context.services.downloads.responses.set(SAMPLE_LINK_URL, { text: MOVED_FEED });
  await refreshCalendarLinks(context, 'timetable', { isForced: true });
}

beforeEach(async () => {
  context = await createTestContext();
  await seedLinkedTimetable(context);
});

afterEach(() => jest.restoreAllMocks());

it('parses a changed copy once', async () => {
  await downloadMovedFeed();
  const parseIcs = jest.spyOn(ICAL, 'parse');

  await syncEvents(context);

  expect(parseIcs).not.toHaveBeenCalled();
});

it('does not parse an unchanged copy after a restart', async () => {
  await syncEvents(context);
  context = await restartTestContext(context);
  const parseIcs = jest.spyOn(ICAL, 'parse');

  await syncEvents(context);

  expect(parseIcs).not.toHaveBeenCalled();
});

it('parses the copy again once the system has emptied its cache', async () => {
  await syncEvents(context);
  await context.services.fileStorage.deleteDirectory(CACHE_DIRECTORY);
  context = await restartTestContext(context);
  const parseIcs = jest.spyOn(ICAL, 'parse');

  await syncEvents(context);

  expect(parseIcs).toHaveBeenCalled();
});

it('keeps nothing of a deleted link in the cache', async () => {
  await syncEvents(context);
  await deleteCalendarLink(context, (await listLinks())[0].id);

  await syncEvents(context);

  expect(await context.services.fileStorage.listFiles(CACHE_DIRECTORY)).toEqual([]);
});

it('applies a copy that was downloaded just before a restart', async () => {
  await syncEvents(context);
  await downloadMovedFeed();
  context = await restartTestContext(context);

  await syncEvents(context);

  expect(await listRooms()).toContain('Room 9');
});

it('reads the copy of a restored backup instead of the cached one', async () => {
  const backupBytes = await exportBackupBytes(context);
  await downloadMovedFeed();
  await syncEvents(context);
  await restoreBackupBytes(context, backupBytes);
  context = await restartTestContext(context);

  await syncEvents(context);

  expect(await listRooms()).not.toContain('Room 9');
});

it('parses floating times again in a zone that has only the current offset in common', async () => {
  const getFirstClassHour = ({ sourceTimetable }) =>
    sourceTimetable.detected.modules[0].classes[0].startsAt.getHours();
  const expectedHour = getFirstClassHour(await syncEvents(context));
  setTimeZone('Africa/Accra');

  expect(getFirstClassHour(await syncEvents(context))).toBe(expectedHour);
});
