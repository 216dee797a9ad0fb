import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { listCalendarLinks } from '@/database/calendarLinks';
import { listClassesBetween } from '@/database/classes';
import { subscribeToTimetableSources } from '@/database/connectedCalendars';
import { hasPersistentFailure } from '@/domain/calendar-links/calendarLink';
import { seedLinkedTimetable } from '@dev/scenarios/calendarLinks.scenarios';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { buildSampleFeed, FAILING_RESPONSES, SAMPLE_LINK_URL } from '@dev/scenarios/sampleLink';
import { SAMPLE_CLASSES } from '@dev/scenarios/sampleTimetable';
import { exportBackupBytes, restoreBackupBytes } from '@test/support/backupFixtures';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';
import { syncEvents } from '@test/support/timetableFixtures';

import { confirmTimetableOffer, importTimetableFile } from './syncTimetable';
import { downloadCalendarLink } from '../calendar-links/downloadCalendarLink';
import { addCalendarLink, deleteCalendarLink } from '../calendar-links/editCalendarLinks';
import { refreshCalendarLinks } from '../calendar-links/refreshCalendarLinks';
import { listDeletedItems } from '../deleted-items/deletedItems';

const OTHER_URL = 'https://other.example.edu/feed.ics';
const ETHICS_FEED = buildSampleFeed([['PHIL220 Ethics Seminar', 3, 16, 'Room 1']], 'Philosophy');
const MOVED_FEED = buildSampleFeed().replaceAll('Darwin Theatre', 'Room 9');

let context;

const listLinks = () => listCalendarLinks(context.database, 'timetable');

/** The sample timetable has one class on this Thursday. */
async function listThursdayRooms() {
  const classes = await listClassesBetween(
    context.database,
    new Date(2027, 1, 4),
    new Date(2027, 1, 5),
  );
  return classes.map(({ location }) => location);
}

async function refreshFrom(response) {
  context.services.downloads.responses.set(SAMPLE_LINK_URL, response);
  await refreshCalendarLinks(context, 'timetable', { isForced: true });
  await syncEvents(context);
}

async function addLink(url, text, options = {}) {
  context.services.downloads.responses.set(url, { text });
  const link = await downloadCalendarLink(context, url);
  await addCalendarLink(context, link, { purpose: 'timetable', ...options });
  return syncEvents(context);
}

afterEach(() => jest.restoreAllMocks());

describe('after set-up from a link', () => {
  beforeEach(async () => {
    context = await createTestContext();
    await seedLinkedTimetable(context);
    context.services.downloads.requests.length = 0;
  });

  it('applies a new room', async () => {
    await refreshFrom({ text: MOVED_FEED });

    expect(await listThursdayRooms()).toEqual(['Room 9']);
  });

  it('records no failure for a cancelled download', async () => {
    const [{ id }] = await listLinks();
    jest.spyOn(context.services.downloads, 'downloadText').mockImplementation(async () => {
      context.calendarLinkSync.store.getState().downloadTasks[id].cancel();
      return { failure: 'timeout' };
    });

    await refreshCalendarLinks(context, 'timetable', { isForced: true });

    expect(await listLinks()).toMatchObject([{ status: { failure: null } }]);
  });

  it.each([
    [59, 0],
    [60, 1],
    [-60, 1],
  ])('%i minutes later, two refreshes send %i requests', async (minuteCount, requestCount) => {
    context.services.clock.advanceTime(minuteCount * millisecondsInMinute);
    context = await restartTestContext(context);

    await Promise.all([1, 2].map(() => refreshCalendarLinks(context, 'timetable')));

    expect(context.services.downloads.requests).toHaveLength(requestCount);
  });

  it('keeps the last copy when a download is cut off', async () => {
    await refreshFrom({ text: MOVED_FEED.replace('END:VCALENDAR', '') });

    expect(await listThursdayRooms()).toEqual(['Darwin Theatre']);
  });

  it('records the cause of a failure', async () => {
    await refreshFrom(FAILING_RESPONSES['Sign-in page']);

    expect(await listLinks()).toMatchObject([{ status: { failure: { cause: 'signInRequired' } } }]);
  });

  it('sends no report about a failed download', async () => {
    await refreshFrom(FAILING_RESPONSES.Offline);

    expect(context.services.diagnostics.reportedErrors).toEqual([]);
  });

  it.each([
    [6, false],
    [7, true],
  ])('after %i days of failures, flags the link: %s', async (dayCount, expected) => {
    await refreshFrom({ status: 404 });
    context.services.clock.advanceTime(dayCount * millisecondsInDay);
    await refreshFrom({ status: 404 });

    expect(hasPersistentFailure((await listLinks())[0].status)).toBe(expected);
  });

  it('does not flag the first failure after a holiday', async () => {
    context.services.clock.advanceTime(30 * millisecondsInDay);
    await refreshFrom(FAILING_RESPONSES.Offline);

    expect(hasPersistentFailure((await listLinks())[0].status)).toBe(false);
  });

  it('clears a failure on status 304', async () => {
    await refreshFrom({ text: MOVED_FEED, entityTag: '"2"' });
    await refreshFrom(FAILING_RESPONSES.Offline);

    await refreshFrom({ entityTag: '"2"' });

    expect(await listLinks()).toMatchObject([{ status: { failure: null } }]);
  });

  it('does not rewrite a copy whose only change is DTSTAMP', async () => {
    const buildFeed = (timestamp) => MOVED_FEED.replaceAll('UID:', `DTSTAMP:${timestamp}\r\nUID:`);
    await refreshFrom({ text: buildFeed('20270203T100000Z') });
    const listener = jest.fn();
    subscribeToTimetableSources(context.database, listener);

    await refreshFrom({ text: buildFeed('20270203T110000Z') });

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the classes of a link that turns empty beside another', async () => {
    await addLink(OTHER_URL, buildSampleFeed(SAMPLE_CLASSES.slice(0, 1)));

    await refreshFrom({ text: buildSampleFeed([]) });

    expect(await listThursdayRooms()).toEqual(['Darwin Theatre']);
  });

  it('stores a link that is added twice once', async () => {
    await addLink(SAMPLE_LINK_URL, MOVED_FEED);

    expect(await listLinks()).toHaveLength(1);
  });

  it('titles a calendar that is named after its URL with the host', async () => {
    await addLink(SAMPLE_LINK_URL, buildSampleFeed([], SAMPLE_LINK_URL));

    expect(await listLinks()).toMatchObject([{ title: 'timetable.example.edu' }]);
  });

  it('moves a replaced link to Recently deleted', async () => {
    await addLink(OTHER_URL, ETHICS_FEED, { replacedId: (await listLinks())[0].id });

    expect(await listDeletedItems(context)).toMatchObject([{ title: 'My Timetable' }]);
  });

  it('does not download a deleted link', async () => {
    await deleteCalendarLink(context, (await listLinks())[0].id);

    await refreshFrom({ text: MOVED_FEED });

    expect(context.services.downloads.requests).toEqual([]);
  });

  it('refreshes the link on a device that restored the backup', async () => {
    const backupBytes = await exportBackupBytes(context);
    context = await createTestContext();
    await restoreBackupBytes(context, backupBytes);

    await refreshFrom({ text: MOVED_FEED });

    expect(await listThursdayRooms()).toEqual(['Room 9']);
  });
});

describe('beside a device calendar', () => {
  beforeEach(async () => {
    context = await createTestContext();
    await seedTimetable(context);
  });

  it('offers the modules of a link', async () => {
    const { offer } = await addLink(OTHER_URL, ETHICS_FEED);

    expect(offer.modules).toMatchObject([{ code: 'PHIL220' }]);
  });

  it('offers a dropped module again when its link is added back', async () => {
    await confirmTimetableOffer(context, (await addLink(OTHER_URL, ETHICS_FEED)).offer);
    await deleteCalendarLink(context, (await listLinks())[0].id);
    await confirmTimetableOffer(context, (await syncEvents(context)).offer);

    const { offer } = await addLink(OTHER_URL, ETHICS_FEED);

    expect(offer.moduleTerms).toMatchObject([{ kind: 'add' }]);
  });

  it('keeps the calendar’s room when an older file is imported', async () => {
    await syncEvents(context);
    const file = context.services.fileStorage.addPickedFile({
      fileName: 'old.ics',
      content: MOVED_FEED,
    });

    await importTimetableFile(context, file);

    expect(await listThursdayRooms()).toEqual(['Darwin Theatre']);
  });

  it('reads no class from a deadlines link', async () => {
    const { offer } = await addLink(OTHER_URL, ETHICS_FEED, { purpose: 'deadlines' });

    expect(offer.modules).toEqual([]);
  });

  it('reads an event that both sources hold once', async () => {
    const { sourceTimetable } = await addLink(
      SAMPLE_LINK_URL,
      buildSampleFeed().replaceAll('UID:', 'DESCRIPTION:Online\r\nUID:'),
    );

    expect(sourceTimetable.detected.modules.flatMap(({ classes }) => classes)).toHaveLength(180);
  });

  it('keeps the calendar’s classes while only the link can be read', async () => {
    context.services.calendar.permissionStatus = 'denied';

    await addLink(OTHER_URL, buildSampleFeed(SAMPLE_CLASSES.slice(0, 1)));

    expect(await listThursdayRooms()).toEqual(['Darwin Theatre']);
  });
});
