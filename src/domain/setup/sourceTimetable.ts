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
  /** `false` if a connected calendar was missing or not synced, or a link was empty. */
  isComplete: boolean;
}

/** A source that is not connected yet, with the evidence that set-up needs. */
export interface NewSourceTimetable extends SourceTimetable {
  /** A pasted link, which is stored when set-up completes. */
  newLink?: DownloadedLink;
  /** Names and hosts that may identify the university. */
  sourceTexts: string[];
  events: CalendarEvent[];
}

/** What a sync computes from the connected calendars and links. */
export interface FeedDetection {
  uncorrected: DetectedTimetable;
  /** Some servers answer an expired link with an empty calendar. */
  hasEmptyLink: boolean;
}

export function correctTimetable(
  uncorrected: DetectedTimetable,
  corrections: EventCorrections,
): CorrectedTimetable {
  return { uncorrected, corrections, detected: applyCorrections(uncorrected, corrections) };
}
