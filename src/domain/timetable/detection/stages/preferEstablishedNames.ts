import type { CodedEvent } from './selectCodes';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  groupInSteps,
  mapInSteps,
} from '../../../computation';
import { countWeeks, RECURRING_WEEK_COUNT } from '../../statistics';

export interface UncodedName {
  event: CodedEvent;
  name: string;
  /** Every separate name in the event's title. */
  titleNames: string[];
  /** `false` if the event lacks the part in which this timetable names its modules. */
  fitsLayout: boolean;
}

export type NamePredicate = (name: string) => boolean;

const MIN_TYPED_NAME_SHARE = 1 / 3;

/** Replaces a class type that no word list has: "Huddle: Optics" beside "Lecture: Optics". */
function* preferTypedNames(selections: UncodedName[]): Computation<UncodedName[]> {
  const isTypedName = ({ event, titleNames }: UncodedName): boolean =>
    titleNames.length === 1 && event.classType !== null;
  const typedSelections = yield* filterInSteps(selections, isTypedName);
  if (typedSelections.length / selections.length < MIN_TYPED_NAME_SHARE) return selections;
  const typedNames = new Set(typedSelections.map(({ name }) => name));
  return yield* mapInSteps(selections, (selection) => {
    if (selection.event.classType !== null || typedNames.has(selection.name)) return selection;
    const name = selection.titleNames.find((titleName) => typedNames.has(titleName));
    return name ? { ...selection, name } : selection;
  });
}

/** Replaces a topic: "Active Learning - Optics" in a feed that is too short to show its layout. */
function* preferKnownNames(
  selections: UncodedName[],
  isKnownName: NamePredicate,
): Computation<UncodedName[]> {
  const findKnownName = ({ event, titleNames }: UncodedName): string | undefined =>
    [...titleNames, ...event.title.segments.map(({ stem }) => stem)].find(isKnownName);

  const selectionsByName = yield* groupInSteps(selections, ({ name }) => name);
  return yield* flatMapInSteps([...selectionsByName], ([name, group]) => {
    if (isKnownName(name)) return group;
    const knownNames = group.map(findKnownName);
    // A series beside one known name is a new module, such as "Optics: Lasers" after "Optics".
    const isSeries = countWeeks(group.map(({ event }) => event)) > RECURRING_WEEK_COUNT;
    if (isSeries && new Set(knownNames).size === 1) return group;
    return group.map((selection, index) => {
      const knownName = knownNames[index];
      return knownName ? { ...selection, name: knownName, fitsLayout: true } : selection;
    });
  });
}

/** Corrects each selection whose title also has a name that other evidence shows to be a module. */
export function* preferEstablishedNames(
  selections: UncodedName[],
  isKnownName: NamePredicate,
): Computation<UncodedName[]> {
  return yield* preferKnownNames(yield* preferTypedNames(selections), isKnownName);
}
