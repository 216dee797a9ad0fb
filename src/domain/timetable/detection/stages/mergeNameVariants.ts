import type { NamePredicate, UncodedName } from './preferEstablishedNames';
import { groupByKey } from '../../../collections';
import { type Computation, groupInSteps, mapInSteps } from '../../../computation';
import { memoizeByKey } from '../../memoizeByKey';
import { getShare, RECURRING_WEEK_COUNT } from '../../statistics';
import { splitWords } from '../../vocabulary/Vocabulary';
import { getWeeklySlotKey } from '../../weekIndex';

/** The classes of one name in one weekly slot. */
interface SlotSeries {
  name: string;
  /** Ascending. */
  weekIndexes: number[];
}

function getSlotKey({ event: { source } }: UncodedName): string {
  return getWeeklySlotKey(source.startsAt);
}

function listSlotSeries(slotSelections: readonly UncodedName[]): SlotSeries[] {
  return [...groupByKey(slotSelections, ({ name }) => name)]
    .filter(([, { length }]) => length >= RECURRING_WEEK_COUNT)
    .map(([name, group]) => ({
      name,
      weekIndexes: group.map(({ event }) => event.weekIndex).sort((left, right) => left - right),
    }));
}

/** True if `weekIndex` is a gap in `series`, or the week before or after it. */
function isMissingWeek({ weekIndexes }: SlotSeries, weekIndex: number): boolean {
  const [first = Infinity] = weekIndexes;
  const last = weekIndexes.at(-1) ?? -Infinity;
  return first - 1 <= weekIndex && weekIndex <= last + 1 && !weekIndexes.includes(weekIndex);
}

/** Names "ONLINE Optics" or "Optics with guests" as "Optics" if it takes that series' usual slot. */
export function* mergeNameVariants(
  selections: UncodedName[],
  isKnownName: NamePredicate,
): Computation<UncodedName[]> {
  const classes = selections.filter(({ event }) => event.kind === 'class');
  const classesBySlot = yield* groupInSteps(classes, getSlotKey);
  const classesByName = yield* groupInSteps(classes, ({ name }) => name);
  const getSeries = memoizeByKey((slot: string) => listSlotSeries(classesBySlot.get(slot) ?? []));
  const getWordText = memoizeByKey((text: string) => ` ${splitWords(text).join(' ')} `);
  const mentionsName = ({ event }: UncodedName, name: string): boolean =>
    getWordText(event.source.title).includes(getWordText(name));
  const countClasses = (name: string): number => classesByName.get(name)?.length ?? 0;

  function findReplacedName(selection: UncodedName): string | undefined {
    return getSeries(getSlotKey(selection)).find(
      (series) =>
        countClasses(series.name) > countClasses(selection.name) &&
        mentionsName(selection, series.name) &&
        isMissingWeek(series, selection.event.weekIndex),
    )?.name;
  }

  const newNames = new Map<UncodedName, string | undefined>();
  for (const [name, group] of classesByName) {
    if (isKnownName(name)) continue;
    const replacedNames = yield* mapInSteps(group, findReplacedName);
    if (getShare(replacedNames, Boolean) < 0.5) continue;
    const distinctNames = [...new Set(replacedNames)];
    for (const selection of group)
      newNames.set(
        selection,
        distinctNames.find((other) => other && mentionsName(selection, other)),
      );
  }
  return yield* mapInSteps(selections, (selection) => ({
    ...selection,
    name: newNames.get(selection) ?? selection.name,
  }));
}
