import type { CalendarEvent } from '../calendarEvent';
import type { DetectedAssessment } from '../detectedTimetable';
import { memoizeByKey } from '../memoizeByKey';
import { KIND_KEYWORDS } from '../vocabulary/eventKinds';
import { splitWords } from '../vocabulary/Vocabulary';
import { toAssessment } from './stages/toSittings';

/** Returns the `events` that are cancelled by their status or their title, whatever their kind. */
export function listCancellations(events: readonly CalendarEvent[]): DetectedAssessment[] {
  const hasCancellationWord = memoizeByKey((title: string) =>
    KIND_KEYWORDS.findMatches(splitWords(title)).some(({ value }) => value === 'cancellation'),
  );
  return events
    .filter(({ isCancelled = false, title }) => isCancelled || hasCancellationWord(title))
    .map((source) => toAssessment({ source, module: null, location: null }));
}
