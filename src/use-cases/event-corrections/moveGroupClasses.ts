import { deleteClasses, insertClasses, listCachedClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { addModuleTerms } from '@/database/moduleTerms';
import { listTerms } from '@/database/terms';
import type { IncomingClass } from '@/domain/modules/diffClasses';
import { deriveModuleTerms } from '@/domain/modules/moduleTerms';
import { toDetectedClass } from '@/domain/timetable/corrections/timetableEntry';
import type { IdGenerator } from '@/services/IdGenerator';

import type { SourceEventGroup } from './loadEventGroups';

function listGroupClasses({ role, moduleId, entries }: SourceEventGroup): IncomingClass[] {
  if (role !== 'class' || moduleId === null) return [];
  return entries.map((entry) => ({ ...toDetectedClass(entry), moduleId }));
}

function getClassKey({ moduleId, startsAt, classType, title }: IncomingClass): string {
  return [moduleId, startsAt.getTime(), classType, title].join('\n');
}

/** Replaces the stored classes of `previous` with those of `next`, the same group once corrected. */
export async function moveGroupClasses(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  previous: SourceEventGroup,
  next: SourceEventGroup,
): Promise<void> {
  const nextClasses = listGroupClasses(next);
  // A file and a calendar can hold the same group, whose classes are stored once.
  const replacedKeys = new Set([...listGroupClasses(previous), ...nextClasses].map(getClassKey));
  const replacedClasses = (await listCachedClasses(transaction)).filter((cachedClass) =>
    replacedKeys.has(getClassKey(cachedClass)),
  );
  await deleteClasses(
    transaction,
    replacedClasses.map(({ id }) => id),
  );
  await insertClasses(
    transaction,
    nextClasses.map((item) => ({ ...item, id: idGenerator.createId(), source: next.source })),
  );
  await addModuleTerms(transaction, deriveModuleTerms(nextClasses, await listTerms(transaction)));
}
