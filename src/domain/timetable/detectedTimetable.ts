import type { CalendarDate } from '../calendar/calendarDate';

export interface ModuleIdentity {
  /** Derived from the code, else the title, so it is the same in every sync of a feed. */
  matchKey: string;
  code: string | null;
  /** Equals `code` when the timetable gives no title. */
  title: string;
}

export interface DetectedClass {
  /** The event's own title. */
  title: string | null;
  /** As displayed: "Lecture", "Lab". */
  classType: string | null;
  location: string | null;
  startsAt: Date;
  endsAt: Date;
}

export interface DetectedModule extends ModuleIdentity {
  /** `false` for a low-confidence or personal group of events, which is offered unticked. */
  isLikelyModule: boolean;
  /** In start order, never empty. */
  classes: DetectedClass[];
}

/** A span of weeks with classes, before a calendar system shifts or numbers them. All Mondays. */
export interface ObservedTerm {
  startDate: CalendarDate;
  lastTeachingWeekStartDate: CalendarDate;
  nonTeachingWeekStartDates: CalendarDate[];
}

/** An exam sitting or a hand-in deadline. A deadline falls at `startsAt`. */
export interface DetectedAssessment {
  /** `CalendarEvent.id`, which the occurrences of a recurring event share. */
  eventId: string;
  /** The event's own title. */
  title: string;
  /** Null if the event names no module. A module with no classes is absent from `modules`. */
  module: ModuleIdentity | null;
  location: string | null;
  startsAt: Date;
  endsAt: Date;
  isAllDay: boolean;
}

export type LearningPlatform = 'canvas' | 'moodle' | 'blackboard' | 'brightspace' | 'other';

/** Its `title` has none of the platform's wording, and its `module` is the platform's course. */
export interface PlatformDeadline extends DetectedAssessment {
  platform: LearningPlatform;
  /** Unlike `eventId`, it stays the same after an extension. */
  itemId: string;
  url: string | null;
  details: string;
}

export interface DetectedTimetable {
  /** Likely modules first, each part in order of first class. */
  modules: DetectedModule[];
  exams: DetectedAssessment[];
  deadlines: DetectedAssessment[];
  /** Holidays, notices and other events that the app has no use for. */
  ignoredEvents: DetectedAssessment[];
  platformDeadlines: PlatformDeadline[];
  /** Cancelled events of any kind, without their modules. */
  cancellations: DetectedAssessment[];
}
