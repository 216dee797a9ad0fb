import { getDeviceState } from '@/database/deviceState';
import { SHARED_CALENDARS } from '@/database/shareInbox';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { createTestContext } from '@test/support/createTestContext';

import { processShares } from './processShares';
import { removeSharedCalendar } from './sharedCalendars';

const ICS_FILE = { kind: 'file', fileName: 'Timetable.ICS', content: 'BEGIN:VCALENDAR' };

let context;

beforeEach(async () => {
  context = await createTestContext();
  await seedTimetable(context);
});

async function shareItems(...items) {
  context.services.share.receiveShare(items);
  const { appendedShares } = await processShares(context);
  return {
    appendedCount: appendedShares.length,
    offeredCount: (await getDeviceState(context.database, SHARED_CALENDARS)).length,
    requestCount: context.services.downloads.requests.length,
  };
}

it.each([
  { kind: 'url', url: 'webcal://example.edu/feed' },
  { kind: 'text', text: ' WEBCAL://example.edu/feed\n' },
  ICS_FILE,
  { ...ICS_FILE, fileName: '1042', mimeType: 'text/calendar' },
])('only offers %j', async (item) => {
  expect(await shareItems(item)).toEqual({ appendedCount: 0, offeredCount: 1, requestCount: 0 });
});

it('appends an https link without downloading it', async () => {
  const counts = await shareItems({ kind: 'url', url: 'https://example.edu/feed.ics' });

  expect(counts).toEqual({ appendedCount: 1, offeredCount: 0, requestCount: 0 });
});

it('appends the other items of a share with a calendar', async () => {
  const counts = await shareItems(ICS_FILE, { kind: 'text', text: 'Reading list' });

  expect(counts).toMatchObject({ appendedCount: 1, offeredCount: 1 });
});

it('deletes the file of a removed calendar', async () => {
  await shareItems(ICS_FILE);
  const [{ id, path }] = await getDeviceState(context.database, SHARED_CALENDARS);

  await removeSharedCalendar(context, id);

  expect(await context.services.fileStorage.getFileSize(path)).toBeNull();
});
