import { CalendarLinkError, type LinkFailure } from './linkFailure';
import type { Computation } from '../computation';
import { IcsLimitError } from '../timetable/ics/icsErrors';
import { type IcsCalendar, parseIcsCalendarInSteps } from '../timetable/ics/parseIcsCalendar';

/** `<input type="password">`, a single sign-on form's "SAMLRequest", or "<title>Sign in to…" */
const SIGN_IN_PAGE_PATTERN =
  /type=["']?password|SAMLRequest|<title>[^<]{0,200}\b(?:sign|log)[ -]?(?:in|on)\b/i;
const CALENDAR_START_PATTERN = /BEGIN:VCALENDAR/i;
/** "BEGIN:VEVENT" or "END:VCALENDAR" */
const DELIMITER_PATTERN = /(?:BEGIN|END):V[A-Z]+/gi;
/** Some servers append a page or a log to the calendar. */
const MAX_TRAILER_LENGTH = 500_000;

function getStatusFailure(status: number): LinkFailure {
  if (status === 401 || status === 403) return 'signInRequired';
  if (status === 404 || status === 410) return 'notFound';
  return status === 429 || status >= 500 ? 'serverError' : 'notCalendar';
}

/** Returns the calendar in an HTTP response. Throws `CalendarLinkError` unless it is complete. */
export function* parseLinkResponse({
  status,
  text,
}: {
  status: number;
  text: string;
}): Computation<IcsCalendar> {
  if (status !== 200) throw new CalendarLinkError(getStatusFailure(status));
  if (!CALENDAR_START_PATTERN.test(text))
    throw new CalendarLinkError(SIGN_IN_PAGE_PATTERN.test(text) ? 'signInRequired' : 'notCalendar');
  const lastDelimiter = text.slice(-MAX_TRAILER_LENGTH).match(DELIMITER_PATTERN)?.at(-1);
  if (lastDelimiter?.toUpperCase() !== 'END:VCALENDAR') throw new CalendarLinkError('truncated');
  yield;
  try {
    return yield* parseIcsCalendarInSteps(text);
  } catch (error) {
    // The parser's errors quote lines of the calendar, which can hold its URL.
    throw new CalendarLinkError(error instanceof IcsLimitError ? 'tooManyEvents' : 'malformed');
  }
}
