import { subDays } from 'date-fns/subDays';

import { downloadCalendarLink } from '@/use-cases/calendar-links/downloadCalendarLink';
import { refreshCalendarLinks } from '@/use-cases/calendar-links/refreshCalendarLinks';
import { completeSetup } from '@/use-cases/timetable/completeSetup';
import { createDraftFromTimetable, readLinkTimetable } from '@/use-cases/timetable/readTimetable';

import { seedTimetable } from './midTerm';
import { buildSampleFeed, FAILING_RESPONSES, SAMPLE_LINK_URL } from './sampleLink';
import type { ScenarioContext, ScenarioMap } from './scenario';
import type { FakeResponse } from '../fakes/FakeDownloadService';

const WEBCAL_URL = SAMPLE_LINK_URL.replace('https:', 'webcal:');

/** Serves `response` at the sample link, and copies the link. */
function serveLink({ services }: ScenarioContext, response: FakeResponse): void {
  services.downloads.responses.set(SAMPLE_LINK_URL, response);
  services.clipboard.text = WEBCAL_URL;
}

/** Completes set-up from the sample link, without calendar access. */
export async function seedLinkedTimetable(context: ScenarioContext): Promise<void> {
  serveLink(context, { text: buildSampleFeed() });
  const link = await downloadCalendarLink(context, SAMPLE_LINK_URL);
  const sourceTimetable = await readLinkTimetable(context, link);
  await completeSetup(context, await createDraftFromTimetable(context, sourceTimetable));
}

/** The link last worked `dayCount` days ago, and has answered with `response` since. */
async function seedFailingLink(
  context: ScenarioContext,
  response: FakeResponse,
  dayCount: number,
): Promise<void> {
  const { clock } = context.services;
  const now = clock.getCurrentTime();
  clock.setCurrentTime(subDays(now, dayCount));
  await seedLinkedTimetable(context);
  serveLink(context, response);
  await refreshCalendarLinks(context, 'timetable', { isForced: true });
  clock.setCurrentTime(now);
}

function buildEthicsFeed(): string {
  return buildSampleFeed([['PHIL220 Ethics Seminar', 3, 16, 'Room 305']], 'Philosophy');
}

/** Lists every seminar group, so that a sync takes many time slices. */
function buildFacultyFeed(): string {
  return buildSampleFeed(
    Array.from({ length: 500 }, (_, index) => [
      `LAW204 Contract Law Seminar Group ${index + 1}`,
      index % 5,
      9 + (index % 8),
      `Room ${index + 1}`,
    ]),
  );
}

export const scenarios: ScenarioMap = {
  'calendar-link-first-run': (context) => serveLink(context, { text: buildSampleFeed() }),
  'calendar-link-stalled': (context) => serveLink(context, FAILING_RESPONSES['No answer']),
  'calendar-link-web-page': (context) => serveLink(context, FAILING_RESPONSES['Web page']),
  'calendar-link-sign-in': (context) => serveLink(context, FAILING_RESPONSES['Sign-in page']),
  'calendar-link-synced': seedLinkedTimetable,
  'calendar-link-slow': async (context) => {
    await seedLinkedTimetable(context);
    serveLink(context, FAILING_RESPONSES['No answer']);
  },
  'calendar-link-large': async (context) => {
    await seedLinkedTimetable(context);
    serveLink(context, { text: buildFacultyFeed() });
  },
  'calendar-link-offline': (context) => seedFailingLink(context, FAILING_RESPONSES.Offline, 1),
  'calendar-link-expired': (context) => seedFailingLink(context, FAILING_RESPONSES['Not found'], 9),
  'calendar-link-shared': async (context) => {
    await seedTimetable(context);
    serveLink(context, { text: buildEthicsFeed() });
    context.services.share.receiveShare([{ kind: 'url', url: WEBCAL_URL }]);
  },
  'calendar-file-shared': async (context) => {
    await seedTimetable(context);
    context.services.share.receiveShare([
      {
        kind: 'file',
        fileName: 'Philosophy.ics',
        mimeType: 'text/calendar',
        content: buildEthicsFeed(),
      },
    ]);
  },
};
