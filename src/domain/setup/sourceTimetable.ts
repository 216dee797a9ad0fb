import type { DownloadedLink } from '../calendar-links/calendarLink';
import type { ClassSource } from '../modules/moduleClass';
import type { CalendarEvent, DeviceCalendar } from '../timetable/calendarEvent';
import { applyCorrections } from '../timetable/corrections/applyCorrections';
import type { EventCorrections } from '../timetable/corrections/eventGroups';
import type { DetectedTimetable } from '../timetable/detectedTimetable';

export interface CorrectedTimetable {
  uncorrected: DetectedTimetable;
  corrections: EventCorrections;
  /** `uncorrected` with `corrections` applied. Sync and exam import read only this. */
  detected: DetectedTimetable;
}

/** The result of reading device calendars and links, or an `.ics` file, once. */
export interface SourceTimetable extends CorrectedTimetable {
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
}

export function correctTimetable(
  uncorrected: DetectedTimetable,
  corrections: EventCorrections,
): CorrectedTimetable {
  return { uncorrected, corrections, detected: applyCorrections(uncorrected, corrections) };
}
