import { hasClassDuration } from './classifyEvents';
import type { IdentifiedEvent } from './identifyModules';
import { type Computation, filterInSteps, groupInSteps, mapInSteps } from '../../../computation';
import { collapseWhitespace } from '../../../text/normalizeText';
import type { DetectedAssessment } from '../../detectedTimetable';
import { CHECK_IN_WORDS } from '../../vocabulary/eventKinds';
import { listGroupNames } from '../text/listGroupNames';

export function joinLocations(events: readonly { location: string | null }[]): string {
  return [...new Set(events.map((event) => event.location))].filter(Boolean).join(', ');
}

export function toAssessment(
  event: Pick<IdentifiedEvent, 'source' | 'module' | 'location'>,
): DetectedAssessment {
  const { id, title, startsAt, endsAt, isAllDay } = event.source;
  return {
    eventId: id,
    title: collapseWhitespace(title),
    module: event.module,
    location: event.location,
    startsAt,
    endsAt,
    isAllDay,
  };
}

function getSlotKey({ module }: IdentifiedEvent, instant: Date): string {
  return `${instant.getTime()}\n${module?.matchKey}`;
}

function isCheckInCandidate(event: IdentifiedEvent): boolean {
  return (
    !hasClassDuration(event) &&
    event.title.segments.some(({ words }) => CHECK_IN_WORDS.hasMatch(words))
  );
}

/** Removes each short check-in that ends as an exam of its module starts. */
function* removeCheckIns(events: readonly IdentifiedEvent[]): Computation<IdentifiedEvent[]> {
  const examsByStart = yield* groupInSteps(
    yield* filterInSteps(events, (event) => !isCheckInCandidate(event)),
    (event) => getSlotKey(event, event.source.startsAt),
  );
  return yield* filterInSteps(
    events,
    (event) =>
      !isCheckInCandidate(event) || !examsByStart.has(getSlotKey(event, event.source.endsAt)),
  );
}

/** Returns " (Group A, B)" if every one of `bookings` names its groups, and only in its notes. */
function formatGroupSuffix(bookings: readonly IdentifiedEvent[]): string {
  const nameLists = bookings.map(({ source }) =>
    listGroupNames(source.title).length > 0 ? [] : listGroupNames(source.notes),
  );
  if (nameLists.some(({ length }) => length === 0)) return '';
  return ` (Group ${[...new Set(nameLists.flat())].join(', ')})`;
}

/** Returns one sitting for each exam in `events`. A large exam has one booking for each room. */
export function* toSittings(events: readonly IdentifiedEvent[]): Computation<DetectedAssessment[]> {
  const getKey = (event: IdentifiedEvent): string =>
    `${getSlotKey(event, event.source.startsAt)}\n${event.source.title}`;
  const bookingsByExam = yield* groupInSteps(yield* removeCheckIns(events), getKey);
  return yield* mapInSteps([...bookingsByExam.values()], (bookings) => {
    const sitting = toAssessment({ ...bookings[0], location: joinLocations(bookings) || null });
    return { ...sitting, title: sitting.title + formatGroupSuffix(bookings) };
  });
}
