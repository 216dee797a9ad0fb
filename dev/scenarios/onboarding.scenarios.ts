import {
  addSampleCalendars,
  buildTimetableEvents,
  SAMPLE_CALENDAR,
  SAMPLE_CLASSES,
} from './sampleTimetable';
import type { ScenarioMap } from './scenario';

export const scenarios: ScenarioMap = {
  'onboarding-no-calendars': ({ services: { calendar } }) => {
    calendar.permissionStatus = 'granted';
  },
  'onboarding-denied': (context) => {
    addSampleCalendars(context);
    context.services.calendar.promptResult = 'denied';
  },
  'onboarding-no-classes': (context) => addSampleCalendars(context, []),
  'onboarding-mid-term-feed': ({ services: { calendar, clock } }) => {
    const events = buildTimetableEvents(SAMPLE_CLASSES).filter(
      ({ endsAt }) => endsAt > clock.getCurrentTime(),
    );
    calendar.setCalendar({ ...SAMPLE_CALENDAR, title: 'My Timetable' }, events);
  },
  'onboarding-invalid-file': (context) => {
    addSampleCalendars(context);
    context.services.filePicker.queueFile({
      fileName: 'timetable.ics',
      content: '<html>Sign in</html>',
    });
  },
};
