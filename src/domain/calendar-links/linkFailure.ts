import { UserFacingError } from '../UserFacingError';

export const LINK_FAILURES = [
  'invalidUrl',
  'insecure',
  'unreachable',
  'timeout',
  'tooManyRedirects',
  'signInRequired',
  'notFound',
  'serverError',
  'notCalendar',
  'truncated',
  'tooLarge',
  'tooManyEvents',
  'malformed',
] as const;

export type LinkFailure = (typeof LINK_FAILURES)[number];

export const LINK_FAILURE_TEXTS: Record<LinkFailure, { title: string; advice: string }> = {
  invalidUrl: {
    title: 'That isn’t a link',
    advice: 'A calendar link starts with webcal:// or https://.',
  },
  insecure: {
    title: 'The link isn’t secure',
    advice: 'It leads to an http:// address. Use the https:// or webcal:// version.',
  },
  unreachable: {
    title: 'Can’t reach the link',
    advice: 'Check your connection and try again.',
  },
  timeout: {
    title: 'The download took over 30 seconds',
    advice: 'Check your connection and try again.',
  },
  tooManyRedirects: {
    title: 'The link redirects more than 5 times',
    advice: 'Copy the “Subscribe” or “iCal” link again.',
  },
  signInRequired: {
    title: 'The link asks for a sign-in',
    advice: 'Sign in on the site and copy its “Subscribe” or “iCal” link, which works without one.',
  },
  notFound: {
    title: 'Nothing was found at the link',
    advice: 'It may have expired. Copy a new one from the site.',
  },
  serverError: { title: 'The site has a problem', advice: 'Try again later.' },
  notCalendar: {
    title: 'The link isn’t a calendar',
    advice: 'Copy the “Subscribe” or “iCal” link, not the address of the page.',
  },
  truncated: {
    title: 'The download was cut off',
    advice: 'Check your connection and try again.',
  },
  tooLarge: {
    title: 'The calendar is over 20 MB',
    advice: 'Use a link with just your own modules.',
  },
  tooManyEvents: {
    title: 'The calendar has too many events',
    advice: 'The limit is 50,000. Use a link with just your own modules.',
  },
  malformed: {
    title: 'The calendar has a line that can’t be read',
    advice: 'Try again later, or subscribe to it in your calendar app.',
  },
};

/** It has no `cause` and never quotes the URL, which is a secret. */
export class CalendarLinkError extends UserFacingError {
  constructor(readonly failure: LinkFailure) {
    const { title, advice } = LINK_FAILURE_TEXTS[failure];
    super(`Calendar link failed: ${failure}`, { userMessage: `${title}. ${advice}` });
  }
}
