import { greatest } from 'd3-array';
import type ICAL from 'ical.js';

import { readText } from './icsComponents';
import type { TimeZoneResolver } from './timeZones';
import { readZonedTimes, toInstant } from './zonedTime';
import { type Computation, flatMapInSteps, groupInSteps } from '../../computation';

/** More events with one UID are the classes of a course, which the exporter has numbered. */
const MAX_REVISION_COUNT = 4;

function readSequence(event: ICAL.Component): number {
  return Number(readText(event, 'sequence')) || 0;
}

/** Some exporters give different events one UID. Those repeat a SEQUENCE, and revisions never do. */
function areRevisions(events: readonly ICAL.Component[]): boolean {
  return (
    events.length > 1 &&
    events.length <= MAX_REVISION_COUNT &&
    new Set(events.map(readSequence)).size === events.length
  );
}

/** Of the revisions of one event or occurrence, keeps the one with the highest SEQUENCE. */
export function* removeSupersededEvents(
  events: readonly ICAL.Component[],
  resolveTimeZone: TimeZoneResolver,
): Computation<ICAL.Component[]> {
  function getIdentity(event: ICAL.Component): string | ICAL.Component {
    const uid = readText(event, 'uid');
    const [replacedTime] = readZonedTimes(event, 'recurrence-id', resolveTimeZone);
    return uid ? `${uid}\n${replacedTime && toInstant(replacedTime)}` : event;
  }
  const groups = yield* groupInSteps(events, getIdentity);
  return yield* flatMapInSteps([...groups.values()], (group) => {
    const latestRevision = areRevisions(group) && greatest(group, readSequence);
    return latestRevision ? [latestRevision] : group;
  });
}
