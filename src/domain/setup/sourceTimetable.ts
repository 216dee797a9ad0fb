import type { DownloadedLink } from '../calendar-links/calendarLink';
import type { ClassSource } from '../modules/moduleClass';
import type { CalendarEvent, DeviceCalendar } from '../timetable/calendarEvent';
import type { DetectedTimetable } from '../timetable/detectedTimetable';

/** The result of reading device calendars and links, or an `.ics` file, once. */
export interface SourceTimetable {
  source: ClassSource;
  /** Empty for a file. */
  calendars: DeviceCalendar[];
  /** A link pasted during set-up, which is stored when set-up completes. */
  newLink?: DownloadedLink;
  /** Names and hosts that may identify the university. */
  sourceTexts: string[];
  /** `false` if a connected calendar was missing or not synced. */
  isComplete: boolean;
  events: CalendarEvent[];
  detected: DetectedTimetable;
}
