import type { IncomingClass } from './diffClasses';
import type { CachedClass, ClassSource } from './moduleClass';
import { deriveModuleTerms, type ModuleTerm, subtractModuleTerms } from './moduleTerms';
import { groupByKey } from '../collections';
import { filterTermClasses, type Term } from '../terms/term';

/** A proposal to add a stored module to a term, or to take it out of one. */
export interface ModuleTermOffer extends ModuleTerm {
  kind: 'add' | 'remove';
}

/** One reading of a source, with the stored classes before and after it. */
export interface SyncResult {
  source: ClassSource;
  now: Date;
  previousTerms: readonly Term[];
  terms: readonly Term[];
  moduleTerms: readonly ModuleTerm[];
  /** The modules that some timetable has listed. */
  linkedModuleIds: ReadonlySet<string | null>;
  previousClasses: readonly CachedClass[];
  nextClasses: readonly CachedClass[];
  /** The source's classes of stored modules. */
  incomingClasses: readonly IncomingClass[];
  /** The source's classes of likely modules, stored or not. */
  sourceClasses: readonly { startsAt: Date }[];
}

/** The loss of one class, after others have taken place, is a cancellation. */
function listModulesDroppedByFeed(sync: SyncResult, term: Term): string[] {
  const groupByModule = (classes: readonly CachedClass[]): Map<string, CachedClass[]> =>
    groupByKey(filterTermClasses(classes, term), ({ moduleId }) => moduleId);
  const nextByModule = groupByModule(sync.nextClasses);
  const isUpcoming = ({ endsAt }: CachedClass): boolean => endsAt > sync.now;
  return [...groupByModule(sync.previousClasses)]
    .filter(([moduleId]) => !nextByModule.get(moduleId)?.some(isUpcoming))
    .filter(([, classes]) => classes.every(isUpcoming) || classes.filter(isUpcoming).length > 1)
    .map(([moduleId]) => moduleId);
}

/** Students also import one file for each module, so a file must repeat at least half of them. */
function listModulesDroppedByFile(sync: SyncResult, term: Term): string[] {
  const fileClasses = sync.previousClasses.filter(({ source }) => source === 'file');
  const previousPairs = deriveModuleTerms(fileClasses, [term]);
  const absentPairs = subtractModuleTerms(
    previousPairs,
    deriveModuleTerms(sync.incomingClasses, [term]),
  );
  const isWholeTimetable = absentPairs.length <= previousPairs.length / 2;
  return isWholeTimetable ? absentPairs.map(({ moduleId }) => moduleId) : [];
}

/** A term made by hand starts with the previous term's modules, which its first classes may lack. */
function listStaleModules(sync: SyncResult, term: Term): string[] {
  const hasFirstClasses =
    filterTermClasses(sync.previousClasses, term).length === 0 &&
    filterTermClasses(sync.sourceClasses, term).length > 0;
  if (term.editScope !== 'endDate' || !hasFirstClasses) return [];

  const previousTerm = sync.terms.findLast(({ startDate }) => startDate < term.startDate);
  const wasCarriedOver = (id: string): boolean =>
    sync.moduleTerms.some(({ moduleId, termId }) => moduleId === id && termId === previousTerm?.id);
  return subtractModuleTerms(sync.moduleTerms, deriveModuleTerms(sync.nextClasses, [term]))
    .filter(({ termId }) => termId === term.id)
    .map(({ moduleId }) => moduleId)
    .filter((moduleId) => sync.linkedModuleIds.has(moduleId) || wasCarriedOver(moduleId));
}

/** Returns the pairs of `sync.moduleTerms` that the source no longer supports. */
function listDroppedModuleTerms(sync: SyncResult): ModuleTerm[] {
  const listDroppedModules =
    sync.source === 'file' ? listModulesDroppedByFile : listModulesDroppedByFeed;
  return sync.terms.flatMap((term) => {
    const moduleIds = [...listDroppedModules(sync, term), ...listStaleModules(sync, term)];
    return sync.moduleTerms.filter(
      ({ moduleId, termId }) => termId === term.id && moduleIds.includes(moduleId),
    );
  });
}

/**
 * Only a module's first classes in a term count, or upcoming ones after it had none. One that the
 * student took out while it was taught therefore stays out.
 */
function listAddedModuleTerms(sync: SyncResult): ModuleTerm[] {
  const listGainedPairs = (isCounted: (cachedClass: CachedClass) => boolean): ModuleTerm[] =>
    subtractModuleTerms(deriveModuleTerms(sync.nextClasses.filter(isCounted), sync.terms), [
      ...deriveModuleTerms(sync.previousClasses.filter(isCounted), sync.previousTerms),
      ...sync.moduleTerms,
    ]);
  const firstPairs = listGainedPairs(() => true);
  const resumedPairs = listGainedPairs(({ endsAt }) => endsAt > sync.now);
  return [...firstPairs, ...subtractModuleTerms(resumedPairs, firstPairs)];
}

export function createModuleTermOffers(sync: SyncResult): ModuleTermOffer[] {
  return [
    ...listAddedModuleTerms(sync).map((pair) => ({ ...pair, kind: 'add' as const })),
    ...listDroppedModuleTerms(sync).map((pair) => ({ ...pair, kind: 'remove' as const })),
  ];
}

/** Returns `true` if `offer` removes a module that the source lists in its term again. */
export function isOfferOutdated(offer: ModuleTermOffer, sync: SyncResult): boolean {
  const term = sync.terms.find(({ id }) => id === offer.termId);
  if (offer.kind !== 'remove' || !term) return false;
  return filterTermClasses(sync.incomingClasses, term).some(
    ({ moduleId, endsAt }) =>
      moduleId === offer.moduleId && (sync.source === 'file' || endsAt > sync.now),
  );
}
