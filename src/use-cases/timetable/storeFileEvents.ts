import type { QueryExecutor } from '@/database/Database';
import { listImportedEntries, setImportedEntries } from '@/database/eventCorrections';
import { setImportedAssessments } from '@/database/importedAssessments';
import { createFileScope } from '@/domain/modules/diffClasses';
import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import { listEntries, type TimetableEntry } from '@/domain/timetable/corrections/timetableEntry';

function isClass({ role }: TimetableEntry): boolean {
  return role === 'class';
}

function toSlot({ module, startsAt }: TimetableEntry): { moduleId: string; startsAt: Date } {
  return { moduleId: module?.matchKey ?? '', startsAt };
}

/** Keeps a file's events for later reviews. Of earlier files, only the classes outside its scope stay. */
export async function storeFileEvents(
  transaction: QueryExecutor,
  { uncorrected, detected }: SourceTimetable,
): Promise<void> {
  const entries = listEntries(uncorrected);
  const isReplaced = createFileScope(entries.filter(isClass).map(toSlot));
  const keptEntries = (await listImportedEntries(transaction)).filter(
    (entry) => isClass(entry) && !isReplaced(toSlot(entry)),
  );
  await setImportedEntries(transaction, [...keptEntries, ...entries]);
  await setImportedAssessments(transaction, detected);
}
