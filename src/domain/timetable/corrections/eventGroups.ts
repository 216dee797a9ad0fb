import type { EventRole, TimetableEntry } from './timetableEntry';
import { groupByKey } from '../../collections';
import { collapseWhitespace, foldText } from '../../text/normalizeText';
import type { ModuleIdentity } from '../detectedTimetable';
import { memoizeByKey } from '../memoizeByKey';
import { countValues } from '../statistics';

/** The student's reading of an `EventGroup`, which replaces the detected one. */
export interface EventCorrection {
  role: EventRole;
  module: ModuleIdentity | null;
}

/** By `EventGroup.key`. */
export type EventCorrections = ReadonlyMap<string, EventCorrection>;

/** Events that share their detected module, role, class type and, usually, title. */
export interface EventGroup extends EventCorrection {
  /** The same in every sync of a feed. */
  key: string;
  label: string;
  /** As detected, whereas `role` and `module` include any correction. */
  entries: [TimetableEntry, ...TimetableEntry[]];
  isCorrected: boolean;
}

/** With more one-off titles in one module and class type, the titles are topics of one series. */
const MAX_ONE_OFF_TITLE_COUNT = 4;

function getTypeKey({ module, role, classType }: TimetableEntry): string {
  return `${module?.matchKey ?? ''}\n${role}\n${classType ?? ''}`;
}

function createGroupKeyGetter(
  entries: readonly TimetableEntry[],
  corrections: EventCorrections,
): (entry: TimetableEntry) => string {
  const normalizeTitle = memoizeByKey((title: string) => foldText(collapseWhitespace(title)));
  // Some exporters repeat the room in the title, and rooms change.
  const getTitleKey = memoizeByKey(
    (entry: TimetableEntry) =>
      `${getTypeKey(entry)}\n${normalizeTitle(entry.title.replace(entry.location ?? '', ''))}`,
  );
  const titleCounts = countValues(entries.map(getTitleKey));
  const isOneOffClass = (entry: TimetableEntry): boolean =>
    entry.role === 'class' && titleCounts.get(getTitleKey(entry)) === 1;
  const oneOffCounts = countValues(entries.filter(isOneOffClass).map(getTypeKey));

  return (entry) => {
    const titleKey = getTitleKey(entry);
    if (corrections.has(titleKey)) return titleKey;
    const typeKey = getTypeKey(entry);
    // Version 1.0.0 stored classes without titles. Their correction holds once a source gives titles.
    const untitledKey = `${typeKey}\n`;
    if (entry.role === 'class' && corrections.has(untitledKey)) return untitledKey;
    if (!isOneOffClass(entry)) return titleKey;
    const hasTopics = (oneOffCounts.get(typeKey) ?? 0) > MAX_ONE_OFF_TITLE_COUNT;
    return hasTopics || corrections.has(typeKey) ? typeKey : titleKey;
  };
}

function getLabel(key: string, entry: TimetableEntry): string {
  const title = key === getTypeKey(entry) ? '' : collapseWhitespace(entry.title);
  return title || [entry.module?.title, entry.classType].filter(Boolean).join(' · ') || 'Untitled';
}

export function groupEntries(
  entries: readonly TimetableEntry[],
  corrections: EventCorrections,
): EventGroup[] {
  const groups = groupByKey(entries, createGroupKeyGetter(entries, corrections));
  return [...groups].map(([key, groupedEntries]) => {
    const { role, module } = corrections.get(key) ?? groupedEntries[0];
    const label = getLabel(key, groupedEntries[0]);
    return { key, label, role, module, entries: groupedEntries, isCorrected: corrections.has(key) };
  });
}

export function listCorrectedEntries({ entries, role, module }: EventGroup): TimetableEntry[] {
  return entries.map((entry) => ({ ...entry, role, module }));
}

export function areCorrectionsEqual(first: EventCorrections, second: EventCorrections): boolean {
  return JSON.stringify([...first]) === JSON.stringify([...second]);
}
