import { createTypedModule, type DraftModule } from './draftModule';
import {
  type EventChoice,
  getSplitMatchKey,
  type LinkedEventGroup,
  toCorrection,
} from './eventChoice';
import type { SetupDraft } from './setupDraft';
import { type CorrectedTimetable, correctTimetable } from './sourceTimetable';
import type { Module } from '../modules/module';
import { type EventGroup, groupEntries } from '../timetable/corrections/eventGroups';
import { listEntries } from '../timetable/corrections/timetableEntry';
import type { DetectedTimetable } from '../timetable/detectedTimetable';

export function listSourceEventGroups(timetable: CorrectedTimetable | null): EventGroup[] {
  return timetable ? groupEntries(listEntries(timetable.uncorrected), timetable.corrections) : [];
}

export function linkDraftEventGroups(
  groups: readonly EventGroup[],
  modules: readonly DraftModule[],
): LinkedEventGroup[] {
  const moduleIds = new Map(modules.map(({ matchKey, id }) => [matchKey, id]));
  return groups.map((group) => ({
    ...group,
    moduleId: moduleIds.get(group.module?.matchKey ?? '') ?? null,
  }));
}

/** A module that loses its last class is unselected, and selected again when it regains one. */
function refreshClasses(module: DraftModule, detected: DetectedTimetable): DraftModule {
  const classes =
    detected.modules.find(({ matchKey }) => matchKey === module.matchKey)?.classes ?? [];
  const hasClasses = classes.length > 0;
  const hadClasses = module.classes.length > 0;
  if (hasClasses === hadClasses) return { ...module, classes };
  return { ...module, classes, isSelected: hasClasses && module.isSuggested };
}

function createSplitModule(module: Module): DraftModule {
  return { ...createTypedModule(module), matchKey: getSplitMatchKey(module.id) };
}

/** Applies `choice` to the group with `groupKey`. A null `choice` restores what was detected. */
export function correctDraft(
  draft: SetupDraft,
  groupKey: string,
  choice: EventChoice | null,
): SetupDraft {
  if (!draft.sourceTimetable) return draft;
  const corrections = new Map(draft.sourceTimetable.corrections);
  const modulesById = new Map(draft.modules.map((module) => [module.id, module]));
  const target =
    choice?.module && (modulesById.get(choice.module.id) ?? createSplitModule(choice.module));
  const correction = choice && toCorrection(choice, target?.matchKey ?? null);
  if (correction) corrections.set(groupKey, correction);
  else corrections.delete(groupKey);
  if (target && correction?.module)
    modulesById.set(target.id, { ...target, matchKey: correction.module.matchKey });

  const timetable = correctTimetable(draft.sourceTimetable.uncorrected, corrections);
  const selectedId = choice?.role === 'ignored' ? undefined : target?.id;
  const modules = [...modulesById.values()]
    .map((module) => refreshClasses(module, timetable.detected))
    .map((module) => (module.id === selectedId ? { ...module, isSelected: true } : module));
  return { ...draft, modules, sourceTimetable: { ...draft.sourceTimetable, ...timetable } };
}
