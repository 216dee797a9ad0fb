import type { ClassSource } from '../modules/moduleClass';
import type { CalendarEvent, DeviceCalendar } from '../timetable/calendarEvent';
import type { DetectedTimetable } from '../timetable/detectedTimetable';

/** The result of reading device calendars or an `.ics` file once. */
export interface SourceTimetable {
  source: ClassSource;
  /** Empty for a file. */
  calendars: DeviceCalendar[];
  /** Names and hosts that may identify the university. */
  sourceTexts: string[];
  /** `false` if a connected calendar was missing or not synced. */
  isComplete: boolean;
  events: CalendarEvent[];
  detected: DetectedTimetable;
}
