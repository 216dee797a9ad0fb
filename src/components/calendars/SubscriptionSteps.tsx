import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { NumberedSteps } from './NumberedSteps';

const COPY_LINK_STEP = 'On your university’s timetable site, copy the “Subscribe” or “iCal” link.';

const IOS_STEPS = [
  COPY_LINK_STEP,
  'In the Calendar app, open Calendars, add a subscription calendar and paste the link.',
  'Come back here and it will be in the list.',
];

const ANDROID_STEPS = [
  COPY_LINK_STEP,
  'At calendar.google.com, choose Other calendars, then From URL, and paste it.',
  'In the Google Calendar app’s settings, turn on Sync for it. Then come back here.',
];

/** Explains how to get a timetable into the device's calendar. */
export function SubscriptionSteps(): ReactElement {
  return <NumberedSteps steps={Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS} />;
}
