import { inspect } from 'node:util';

import { FAILING_RESPONSES } from '@dev/scenarios/sampleLink';
import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';
import { createTestContext } from '@test/support/createTestContext';

import { downloadCalendarLink } from './downloadCalendarLink';
import { TaskAbortedError } from '../runInTimeSlices';

const LINK_URL = 'https://example.edu/feed.ics?token=s3cret';
const EVENT = buildIcsEvent('SUMMARY:Lecture', 'DTSTART:20270203T100000');
const ICS_TEXT = buildIcsText(EVENT);

let context;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.useRealTimers());

function downloadResponse(response, pastedText = LINK_URL) {
  context.services.downloads.responses.set(LINK_URL, response);
  return downloadCalendarLink(context, pastedText);
}

function downloadThroughRedirects(redirectCount) {
  for (let index = 1; index <= redirectCount; index += 1) {
    const response =
      index < redirectCount ? { status: 302, location: `/${index + 1}` } : { text: ICS_TEXT };
    context.services.downloads.responses.set(`https://example.edu/${index}`, response);
  }
  return downloadResponse({ status: 301, location: '/1' });
}

it.each([
  'webcal://example.edu/feed.ics?token=s3cret',
  'Webcals://EXAMPLE.edu/feed.ics?token=s3cret#week',
  `\uFEFF ${LINK_URL}\u200B\r\n`,
  `Subscribe at <${LINK_URL}>`,
])('downloads %j over HTTPS', async (pastedText) => {
  const link = await downloadResponse({ text: ICS_TEXT }, pastedText);

  expect(link).toMatchObject({ url: LINK_URL, calendar: { events: [{ title: 'Lecture' }] } });
});

it.each([
  ['', 'invalidUrl'],
  ['my timetable', 'invalidUrl'],
  ['https://[', 'invalidUrl'],
  ['file:///timetable.ics', 'invalidUrl'],
  ['http://example.edu/feed.ics', 'insecure'],
])('refuses %j without a request', async (pastedText, failure) => {
  await expect(downloadCalendarLink(context, pastedText)).rejects.toMatchObject({ failure });

  expect(context.services.downloads.requests).toEqual([]);
});

it.each([
  ['a byte order mark', `\uFEFF${ICS_TEXT}`],
  ['LF line ends', ICS_TEXT.replaceAll('\r\n', '\n')],
  ['no final line end', ICS_TEXT.trim()],
  ['a trailing comment', `${ICS_TEXT}<!-- cached -->`],
])('reads a calendar with %s', async (_name, text) => {
  const { calendar } = await downloadResponse({ text });

  expect(calendar.events).toMatchObject([{ title: 'Lecture' }]);
});

describe.each([
  ['no connection', FAILING_RESPONSES.Offline, 'unreachable'],
  ['a sign-in page', FAILING_RESPONSES['Sign-in page'], 'signInRequired'],
  ['status 401', { status: 401 }, 'signInRequired'],
  ['status 404', { status: 404 }, 'notFound'],
  ['status 503', { status: 503 }, 'serverError'],
  ['a web page', FAILING_RESPONSES['Web page'], 'notCalendar'],
  ['a body that ends between events', { text: `BEGIN:VCALENDAR\r\n${EVENT}\r\n` }, 'truncated'],
  ['a body over 20 MB', { text: 'a'.repeat(20 * 1024 * 1024 + 1) }, 'tooLarge'],
  [
    '50,001 dates',
    { text: buildIcsText(buildIcsEvent(`RDATE:${'20270203,'.repeat(50_000)}20270203`)) },
    'tooManyEvents',
  ],
  ['an invalid line', { text: buildIcsText(buildIcsEvent(`DTSTART:${LINK_URL}`)) }, 'malformed'],
])('%s', (_name, response, failure) => {
  it(`fails as ${failure}`, async () => {
    await expect(downloadResponse(response)).rejects.toMatchObject({ failure });
  });

  it('keeps the URL out of the error', async () => {
    const error = await downloadResponse(response).catch((reason) => reason);

    expect(inspect(error)).not.toContain('s3cret');
  });
});

it('keeps the pasted URL after five redirects', async () => {
  await expect(downloadThroughRedirects(5)).resolves.toMatchObject({ url: LINK_URL });
});

it('refuses a sixth redirect', async () => {
  await expect(downloadThroughRedirects(6)).rejects.toMatchObject({ failure: 'tooManyRedirects' });
});

it('does not follow a redirect to HTTP', async () => {
  const download = downloadResponse({ status: 302, location: 'http://example.edu/feed.ics' });

  await expect(download).rejects.toMatchObject({ failure: 'insecure' });
  expect(context.services.downloads.requests).toHaveLength(1);
});

it('times out after 30 seconds', async () => {
  jest.useFakeTimers();
  const download = downloadResponse('stalled');

  jest.advanceTimersByTime(30_000);

  await expect(download).rejects.toMatchObject({ failure: 'timeout' });
});

it('ends a stalled request when it is cancelled', async () => {
  const controller = new AbortController();
  context.services.downloads.responses.set(LINK_URL, 'stalled');
  const download = downloadCalendarLink(context, LINK_URL, { signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow(TaskAbortedError);
});
