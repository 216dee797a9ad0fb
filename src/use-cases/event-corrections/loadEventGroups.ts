import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { getEventCorrections, listImportedEntries } from '@/database/eventCorrections';
import { getModuleIdsByMatchKey } from '@/database/moduleMatchKeys';
import { eventCorrections, importedEntries } from '@/database/schema/eventCorrections';
import { moduleMatchKeys } from '@/database/schema/modules';
import type { ClassSource } from '@/domain/modules/moduleClass';
import type { LinkedEventGroup } from '@/domain/setup/eventChoice';
import { type EventCorrections, groupEntries } from '@/domain/timetable/corrections/eventGroups';
import { listEntries, type TimetableEntry } from '@/domain/timetable/corrections/timetableEntry';
import type { DetectedTimetable } from '@/domain/timetable/detectedTimetable';

export interface CorrectionState {
  corrections: EventCorrections;
  fileEntries: TimetableEntry[];
  moduleIdsByMatchKey: Map<string, string | null>;
}

export interface SourceEventGroup extends LinkedEventGroup {
  source: ClassSource;
}

export async function loadCorrectionState(executor: QueryExecutor): Promise<CorrectionState> {
  return {
    corrections: await getEventCorrections(executor),
    fileEntries: await listImportedEntries(executor),
    moduleIdsByMatchKey: await getModuleIdsByMatchKey(executor),
  };
}

export const correctionStateQuery = defineQuery(
  [eventCorrections, importedEntries, moduleMatchKeys],
  ({ database }) => loadCorrectionState(database),
);

/** Returns the groups of the uncorrected `feed`, then those of imported files. Both may have a key. */
export function listEventGroups(
  { corrections, fileEntries, moduleIdsByMatchKey }: CorrectionState,
  feed: DetectedTimetable | undefined,
): SourceEventGroup[] {
  const listGroups = (source: ClassSource, entries: TimetableEntry[]): SourceEventGroup[] =>
    groupEntries(entries, corrections).map((group) => ({
      ...group,
      source,
      moduleId: moduleIdsByMatchKey.get(group.module?.matchKey ?? '') ?? null,
    }));
  return [
    ...listGroups('calendar', feed ? listEntries(feed) : []),
    ...listGroups('file', fileEntries),
  ];
}
