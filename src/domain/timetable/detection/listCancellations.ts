import { type Computation, filterInSteps, mapInSteps } from '../../computation';
import type { CalendarEvent } from '../calendarEvent';
import type { DetectedAssessment } from '../detectedTimetable';
import { memoizeByKey } from '../memoizeByKey';
import { KIND_KEYWORDS } from '../vocabulary/eventKinds';
import { splitWords } from '../vocabulary/Vocabulary';
import { toAssessment } from './stages/toSittings';

/** Returns the `events` that are cancelled by their status or their title, whatever their kind. */
export function* listCancellations(
  events: readonly CalendarEvent[],
): Computation<DetectedAssessment[]> {
  const hasCancellationWord = memoizeByKey((title: string) =>
    KIND_KEYWORDS.findMatches(splitWords(title)).some(({ value }) => value === 'cancellation'),
  );
  const cancelledEvents = yield* filterInSteps(
    events,
    ({ isCancelled = false, title }) => isCancelled || hasCancellationWord(title),
  );
  return yield* mapInSteps(cancelledEvents, (source) =>
    toAssessment({ source, module: null, location: null }),
  );
}
