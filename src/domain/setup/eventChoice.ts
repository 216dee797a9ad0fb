import type { Module } from '../modules/module';
import { isSameModuleName, type ModuleName } from '../modules/moduleInput';
import type { EventCorrection, EventGroup } from '../timetable/corrections/eventGroups';
import type { EventRole } from '../timetable/corrections/timetableEntry';

export interface LinkedEventGroup extends EventGroup {
  /** The student's module that holds the group, if any. */
  moduleId: string | null;
}

/** What the student says a group of events is. */
export interface EventChoice {
  role: EventRole;
  /** A module that does not exist yet is added. */
  module: Module | null;
}

/** Returns the group's detected module name, or its label if one of `modules` has that name. */
export function suggestModuleName(
  { label, entries: [{ module }] }: EventGroup,
  modules: readonly Module[],
): ModuleName {
  if (module && !modules.some((other) => isSameModuleName(other, module))) return module;
  return { code: null, title: label };
}

/** The match key of a module that a correction created, as opposed to one added by hand. */
export function getSplitMatchKey(moduleId: string): string {
  return `split:${moduleId}`;
}

/** `matchKey` is one of the chosen module's, or null if no timetable has named that module. */
export function toCorrection(
  { role, module }: EventChoice,
  matchKey: string | null,
): EventCorrection {
  if (!module) return { role, module: null };
  const { id, code, title } = module;
  return { role, module: { matchKey: matchKey ?? `module:${id}`, code, title } };
}
