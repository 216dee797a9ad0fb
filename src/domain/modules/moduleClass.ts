import type { Module } from './module';
import type { TermClass } from '../terms/observeTermDates';

/** One timetabled session of a module. */
export interface ModuleClass {
  id: string;
  moduleId: string;
  /** The event's own title. Null for a class entered by hand. */
  title: string | null;
  /** As displayed: "Lecture", "Lab". */
  classType: string | null;
  location: string | null;
  startsAt: Date;
  endsAt: Date;
}

export const CLASS_SOURCES = ['calendar', 'file'] as const;
export type ClassSource = (typeof CLASS_SOURCES)[number];

export interface CachedClass extends ModuleClass {
  source: ClassSource;
}

/** Marks the classes of any module outside `activeModules` as unselected. */
export function toTermClasses(
  classes: readonly ModuleClass[],
  activeModules: readonly Module[],
): TermClass[] {
  const activeIds = new Set(activeModules.map(({ id }) => id));
  return classes.map((moduleClass) => ({
    ...moduleClass,
    matchKey: moduleClass.moduleId,
    isUnselected: !activeIds.has(moduleClass.moduleId),
  }));
}

/** Identifies a class by its module and start, which outlast its id. */
export function getSlotKey({
  moduleId,
  startsAt,
}: Pick<ModuleClass, 'moduleId' | 'startsAt'>): string {
  return `${moduleId}:${startsAt.getTime()}`;
}

/** Returns `classType` for use within a sentence: "Lab" becomes "lab", and "PBL" is unchanged. */
export function formatInlineClassType(classType: string): string {
  return classType === classType.toUpperCase() ? classType : classType.toLowerCase();
}
