import type { CodedEvent } from './selectCodes';
import { groupByKey } from '../../../collections';
import { countWeeks, getShare, RECURRING_WEEK_COUNT } from '../../statistics';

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
function preferTypedNames(selections: UncodedName[]): UncodedName[] {
  const isTypedName = ({ event, titleNames }: UncodedName): boolean =>
    titleNames.length === 1 && event.classType !== null;
  if (getShare(selections, isTypedName) < MIN_TYPED_NAME_SHARE) return selections;
  const typedNames = new Set(selections.filter(isTypedName).map(({ name }) => name));
  return selections.map((selection) => {
    if (selection.event.classType !== null || typedNames.has(selection.name)) return selection;
    const name = selection.titleNames.find((titleName) => typedNames.has(titleName));
    return name ? { ...selection, name } : selection;
  });
}

/** Replaces a topic: "Active Learning - Optics" in a feed that is too short to show its layout. */
function preferKnownNames(selections: UncodedName[], isKnownName: NamePredicate): UncodedName[] {
  const findKnownName = ({ event, titleNames }: UncodedName): string | undefined =>
    [...titleNames, ...event.title.segments.map(({ stem }) => stem)].find(isKnownName);

  return [...groupByKey(selections, ({ name }) => name)].flatMap(([name, group]) => {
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
export function preferEstablishedNames(
  selections: UncodedName[],
  isKnownName: NamePredicate,
): UncodedName[] {
  return preferKnownNames(preferTypedNames(selections), isKnownName);
}
