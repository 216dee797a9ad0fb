import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  groupInSteps,
  mapInSteps,
  runToCompletion,
  scaleProgress,
  sortInSteps,
} from '../../computation';
import { type CalendarEvent, LONGEST_DAY_MS } from '../calendarEvent';
import type { DetectedAssessment, DetectedTimetable } from '../detectedTimetable';
import { memoizeByKey } from '../memoizeByKey';
import { listCancellations } from './listCancellations';
import { separatePlatformEvents } from '../platforms/separatePlatformEvents';
import { countWeeks, RECURRING_WEEK_COUNT } from '../statistics';
import { assignLetterCodes } from './stages/assignLetterCodes';
import {
  type ClassifiedEvent,
  classifyEvents,
  getDurationMs,
  isUntimed,
} from './stages/classifyEvents';
import { createPersonalAssessmentPredicate } from './stages/createPersonalAssessmentPredicate';
import { groupModules } from './stages/groupModules';
import { type IdentifiedEvent, identifyModules } from './stages/identifyModules';
import { inferExams } from './stages/inferExams';
import { learnClassTypes } from './stages/learnClassTypes';
import { parseEvents } from './stages/parseEvents';
import { removeConstantExamWord } from './stages/removeConstantExamWord';
import { selectCodes } from './stages/selectCodes';
import { joinLocations, toAssessment, toSittings } from './stages/toSittings';

/** Merges the copies of an event that two calendars hold. */
function* mergeDuplicates(events: readonly CalendarEvent[]): Computation<CalendarEvent[]> {
  // Keys hold numbers, so that a series does not copy its notes once per occurrence.
  let textCount = 0;
  const getTextId = memoizeByKey<string, number>(() => (textCount += 1));
  const getKey = ({ startsAt, endsAt, title, notes }: CalendarEvent): string =>
    [startsAt.getTime(), endsAt.getTime(), getTextId(title), getTextId(notes)].join();
  const copiesByKey = yield* groupInSteps(events, getKey);
  return yield* mapInSteps([...copiesByKey.values()], (copies) =>
    copies.length === 1 ? copies[0] : { ...copies[0], location: joinLocations(copies) },
  );
}

function* normalizeEvents(events: readonly CalendarEvent[]): Computation<CalendarEvent[]> {
  const activeEvents = yield* filterInSteps(events, ({ isCancelled }) => !isCancelled);
  const uniqueEvents = yield* mergeDuplicates(activeEvents);
  const sortedEvents = yield* sortInSteps(uniqueEvents, ({ startsAt }) => startsAt.getTime());
  return yield* removeConstantExamWord(sortedEvents);
}

function* identifyEvents(
  events: readonly CalendarEvent[],
  knownMatchKeys: ReadonlySet<string> = new Set(),
): Computation<{ identifiedEvents: IdentifiedEvent[]; markers: ClassifiedEvent[] }> {
  const sortedEvents = yield* scaleProgress(normalizeEvents(events), 0, 0.1);
  const parsedEvents = yield* scaleProgress(parseEvents(sortedEvents), 0.1, 0.55);
  const typedEvents = yield* scaleProgress(learnClassTypes(parsedEvents), 0.55, 0.6);
  const classifiedEvents = yield* scaleProgress(
    classifyEvents(typedEvents, knownMatchKeys),
    0.6,
    0.8,
  );
  const markers = yield* filterInSteps(classifiedEvents, ({ kind }) => kind === 'marker');
  const otherEvents = yield* filterInSteps(classifiedEvents, ({ kind }) => kind !== 'marker');
  const codedEvents = yield* scaleProgress(selectCodes(otherEvents), 0.8, 0.9);
  const namedEvents = yield* scaleProgress(identifyModules(codedEvents, knownMatchKeys), 0.9, 1);
  const letterCodedEvents = yield* assignLetterCodes(namedEvents);
  return { identifiedEvents: yield* inferExams(letterCodedEvents, knownMatchKeys), markers };
}

/**
 * Finds the modules, exams and deadlines in the `events` of one or more calendars.
 * `knownMatchKeys` are those of earlier syncs. They disambiguate the layout when there are too few events.
 */
export function* detectTimetableInSteps(
  events: readonly CalendarEvent[],
  knownMatchKeys?: ReadonlySet<string>,
): Computation<DetectedTimetable> {
  const { timetableEvents, platformDeadlines } = yield* scaleProgress(
    separatePlatformEvents(events),
    0,
    0.1,
  );
  const { identifiedEvents, markers } = yield* scaleProgress(
    identifyEvents(timetableEvents, knownMatchKeys),
    0.1,
    1,
  );
  const modules = yield* groupModules(identifiedEvents);
  const taughtKeys = new Set(modules.map(({ matchKey }) => matchKey));
  // An all-day exam event that names no module marks the exam period.
  const isSitting = (event: IdentifiedEvent): boolean =>
    !isUntimed(event) || event.code !== null || taughtKeys.has(event.module?.matchKey ?? '');
  const isPersonal = createPersonalAssessmentPredicate(identifiedEvents, modules);
  const eventsByRole = yield* groupInSteps(identifiedEvents, (event) => {
    if (event.kind === 'class') return event.module ? 'class' : 'ignored';
    if (event.kind === 'untimed' || isPersonal(event)) return 'ignored';
    return event.kind === 'exam' && !isSitting(event) ? 'ignored' : event.kind;
  });
  const ignoredEvents = [
    ...(eventsByRole.get('ignored') ?? []),
    ...markers.map(({ source, location }) => ({ source, location, module: null })),
  ];
  return {
    modules,
    exams: yield* toSittings(eventsByRole.get('exam') ?? []),
    deadlines: yield* mapInSteps(eventsByRole.get('deadline') ?? [], toAssessment),
    ignoredEvents: yield* mapInSteps(ignoredEvents, toAssessment),
    platformDeadlines,
    cancellations: yield* listCancellations(events),
  };
}

/** The blocking form, for scripts and tests. */
export function detectTimetable(
  events: readonly CalendarEvent[],
  knownMatchKeys?: ReadonlySet<string>,
): DetectedTimetable {
  return runToCompletion(detectTimetableInSteps(events, knownMatchKeys));
}

/**
 * Returns the sittings in `events`, which the student has declared to be an exam timetable. A
 * sitting needs no exam word, but holidays, deadlines and weekly classes are still left out.
 */
export function* detectExamTimetable(
  events: readonly CalendarEvent[],
): Computation<DetectedAssessment[]> {
  const { identifiedEvents: allEvents } = yield* identifyEvents(events);
  const identifiedEvents = allEvents.filter(({ kind }) => kind !== 'deadline');
  const classes = identifiedEvents.filter(({ kind }) => kind === 'class');
  const classesByModule = yield* groupInSteps(classes, ({ module }) => module);
  const weeklyClasses = new Set(
    yield* flatMapInSteps([...classesByModule.values()], (group) =>
      countWeeks(group) > RECURRING_WEEK_COUNT ? group : [],
    ),
  );
  // The other one-off events of a teaching timetable are talks and meetings.
  const requiresExamWord = (yield* groupModules([...weeklyClasses])).some(
    ({ isLikelyModule }) => isLikelyModule,
  );
  const candidates = identifiedEvents.filter((event) =>
    requiresExamWord ? event.kind === 'exam' : !weeklyClasses.has(event),
  );

  const hasTimedSittings = !candidates.every(isUntimed);
  const isSitting = (event: IdentifiedEvent): boolean => {
    if (!isUntimed(event) || event.code !== null) return true;
    const isOneModuleOnOneDay = event.module !== null && getDurationMs(event) <= LONGEST_DAY_MS;
    return isOneModuleOnOneDay && !requiresExamWord && (event.kind === 'exam' || !hasTimedSittings);
  };
  return yield* toSittings(yield* filterInSteps(candidates, isSitting));
}
