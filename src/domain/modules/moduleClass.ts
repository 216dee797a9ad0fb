/** One timetabled session of a module. */
export interface ModuleClass {
  id: string;
  moduleId: string;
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

export function filterClassesByModules(
  classes: readonly CachedClass[],
  modules: readonly { id: string }[],
): CachedClass[] {
  const moduleIds = new Set(modules.map(({ id }) => id));
  return classes.filter(({ moduleId }) => moduleIds.has(moduleId));
}
