import { listCalendarLinks } from '@/database/calendarLinks';
import { buildSampleFeed, SAMPLE_LINK_URL } from '@dev/scenarios/sampleLink';
import { createTestContext } from '@test/support/createTestContext';

import { connectDeadlineLink } from './connectPlatform';
import { downloadCalendarLink } from '../calendar-links/downloadCalendarLink';

it('stores no link if it is cancelled after the download', async () => {
  const context = await createTestContext();
  context.services.downloads.responses.set(SAMPLE_LINK_URL, { text: buildSampleFeed() });
  const link = await downloadCalendarLink(context, SAMPLE_LINK_URL);
  const task = { signal: AbortSignal.abort() };

  await expect(connectDeadlineLink(context, link, task)).rejects.toThrow('aborted');

  expect(await listCalendarLinks(context.database, 'deadlines')).toEqual([]);
});
