import type { IdentifiedEvent } from './identifyModules';
import { collectSets } from '../../statistics';
import { INDUCTION_CLASS_TYPE } from '../../vocabulary/classTypes';
import { INDUCTION_WORDS } from '../../vocabulary/eventKinds';
import { getWeeklySlotKey } from '../../weekIndex';

function hasInductionWord({ title, typeField }: IdentifiedEvent): boolean {
  return [...title.segments, ...typeField.segments].some(({ words }) =>
    INDUCTION_WORDS.hasMatch(words),
  );
}

/**
 * Gives `INDUCTION_CLASS_TYPE` to the inductions that precede a module's first class. `events` are
 * one module's, in start order. A "Welcome" in the module's weekly slot is its first class.
 */
export function markInductions(events: IdentifiedEvent[]): IdentifiedEvent[] {
  if (!events[0] || !hasInductionWord(events[0])) return events;
  const weeksBySlot = collectSets(
    events.map((event) => [getWeeklySlotKey(event.source.startsAt), event.weekIndex]),
  );
  const firstClassIndex = events.findIndex(
    (event) =>
      !hasInductionWord(event) ||
      (weeksBySlot.get(getWeeklySlotKey(event.source.startsAt))?.size ?? 0) > 1,
  );
  const inductionCount = firstClassIndex === -1 ? events.length : firstClassIndex;
  return events.map((event, index) =>
    index < inductionCount ? { ...event, classType: INDUCTION_CLASS_TYPE } : event,
  );
}
