import { millisecondsInHour } from 'date-fns/constants';

import { groupByKey } from '../../collections';
import { type Computation, mapInSteps, runToCompletion, scaleProgress } from '../../computation';
import type { CalendarEvent } from '../calendarEvent';
import type { DetectedAssessment, DetectedTimetable } from '../detectedTimetable';
import { detectModuleTerms } from '../detectTerms';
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
import { createPersonalAssessmentTest } from './stages/createPersonalAssessmentTest';
import { groupModules } from './stages/groupModules';
import { type IdentifiedEvent, identifyModules } from './stages/identifyModules';
import { inferExams } from './stages/inferExams';
import { learnClassTypes } from './stages/learnClassTypes';
import { parseEvents } from './stages/parseEvents';
import { removeConstantExamWord } from './stages/removeConstantExamWord';
import { selectCodes } from './stages/selectCodes';
import { joinLocations, toAssessment, toSittings } from './stages/toSittings';

/** The day on which the clocks go back. */
const LONGEST_DAY_MS = 25 * millisecondsInHour;

/** Merges the copies of an event that two calendars hold. */
function* mergeDuplicates(events: readonly CalendarEvent[]): Computation<CalendarEvent[]> {
  // Keys hold numbers, so that a series does not copy its notes once per occurrence.
  let textCount = 0;
  const getTextId = memoizeByKey<string, number>(() => (textCount += 1));
  const getKey = ({ startsAt, endsAt, title, notes }: CalendarEvent): string =>
    [startsAt.getTime(), endsAt.getTime(), getTextId(title), getTextId(notes)].join();
  const keyedEvents = yield* mapInSteps(events, (event) => ({ event, key: getKey(event) }));
  return [...groupByKey(keyedEvents, ({ key }) => key).values()].map((copies) => {
    if (copies.length === 1) return copies[0].event;
    return { ...copies[0].event, location: joinLocations(copies.map(({ event }) => event)) };
  });
}

function* identifyEvents(
  events: readonly CalendarEvent[],
  knownMatchKeys: ReadonlySet<string> = new Set(),
): Computation<{ identifiedEvents: IdentifiedEvent[]; markers: ClassifiedEvent[] }> {
  const activeEvents = events.filter(({ isCancelled }) => !isCancelled);
  const uniqueEvents = yield* scaleProgress(mergeDuplicates(activeEvents), 0, 0.1);
  const sortedEvents = uniqueEvents.sort(
    (left, right) => left.startsAt.getTime() - right.startsAt.getTime(),
  );
  yield;
  const parsedEvents = yield* scaleProgress(
    parseEvents(removeConstantExamWord(sortedEvents)),
    0.1,
    0.6,
  );
  const typedEvents = learnClassTypes(parsedEvents);
  yield;
  const classifiedEvents = yield* scaleProgress(
    classifyEvents(typedEvents, knownMatchKeys),
    0.6,
    0.8,
  );
  const codedEvents = yield* scaleProgress(
    selectCodes(classifiedEvents.filter(({ kind }) => kind !== 'marker')),
    0.8,
    0.9,
  );
  const identifiedEvents = yield* scaleProgress(
    identifyModules(codedEvents, knownMatchKeys),
    0.9,
    1,
  );
  return {
    identifiedEvents: inferExams(yield* assignLetterCodes(identifiedEvents), knownMatchKeys),
    markers: classifiedEvents.filter(({ kind }) => kind === 'marker'),
  };
}

/**
 * Finds the modules, terms, exams and deadlines in the `events` of one or more calendars.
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
  yield;
  const modules = groupModules(identifiedEvents);
  yield;
  const taughtKeys = new Set(modules.map(({ matchKey }) => matchKey));
  // An all-day exam event that names no module marks the exam period.
  const isSitting = (event: IdentifiedEvent): boolean =>
    !isUntimed(event) || event.code !== null || taughtKeys.has(event.module?.matchKey ?? '');
  const isPersonal = createPersonalAssessmentTest(identifiedEvents, modules);
  const eventsByRole = groupByKey(identifiedEvents, (event) => {
    if (event.kind === 'class') return event.module ? 'class' : 'ignored';
    if (event.kind === 'untimed' || isPersonal(event)) return 'ignored';
    return event.kind === 'exam' && !isSitting(event) ? 'ignored' : event.kind;
  });
  return {
    modules,
    terms: detectModuleTerms(
      modules.filter(({ isLikelyModule }) => isLikelyModule),
      modules.filter(({ isLikelyModule }) => !isLikelyModule),
    ),
    exams: toSittings(eventsByRole.get('exam') ?? []),
    deadlines: (eventsByRole.get('deadline') ?? []).map(toAssessment),
    ignoredEvents: [
      ...(eventsByRole.get('ignored') ?? []),
      ...markers.map(({ source, location }) => ({ source, location, module: null })),
    ].map(toAssessment),
    platformDeadlines,
    cancellations: listCancellations(events),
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
  const weeklyClasses = new Set(
    [...groupByKey(classes, ({ module }) => module).values()]
      .filter((group) => countWeeks(group) > RECURRING_WEEK_COUNT)
      .flat(),
  );
  // The other one-off events of a teaching timetable are talks and meetings.
  const requiresExamWord = groupModules([...weeklyClasses]).some(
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
  return toSittings(candidates.filter(isSitting));
}
