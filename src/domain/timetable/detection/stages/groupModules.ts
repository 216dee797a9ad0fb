import { sum } from 'd3-array';
import { daysInWeek } from 'date-fns/constants';

import { hasClassDuration } from './classifyEvents';
import type { IdentifiedEvent } from './identifyModules';
import { markInductions } from './markInductions';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  groupInSteps,
  mapInSteps,
} from '../../../computation';
import type { DetectedClass, DetectedModule, ModuleIdentity } from '../../detectedTimetable';
import { countWeeks, getSeriesWeekCount, getShare, RECURRING_WEEK_COUNT } from '../../statistics';
import { INDUCTION_CLASS_TYPE, isAcademicClassType } from '../../vocabulary/classTypes';
import { KIND_KEYWORDS } from '../../vocabulary/eventKinds';
import {
  hasAcademicWord,
  PERSONAL_WORDS,
  PLACEHOLDER_WORDS,
} from '../../vocabulary/personalEvents';
import { splitWords } from '../../vocabulary/Vocabulary';

interface ClassGroup {
  module: ModuleIdentity;
  events: IdentifiedEvent[];
}

/** What the groups that may be modules have in common. */
interface TimetableProfile {
  usesCodes: boolean;
  /** The `FEATURE_PREDICATES` that nearly all classes have. */
  commonFeatures: FeaturePredicate[];
  /** The number of weeks that makes a group a series. Lower if the feed is short. */
  minWeekCount: number;
}

type FeaturePredicate = (event: IdentifiedEvent) => boolean;

const DIGIT_PATTERN = /\d/;
const COMMON_FEATURE_SHARE = 0.6;
const FIRST_TEACHING_HOUR = 7;
const LAST_TEACHING_HOUR = 18;
/** No module is taught for this many weeks without a vacation. */
const MAX_UNBROKEN_WEEK_COUNT = 30;

const hasAcademicType: FeaturePredicate = ({ classType, moduleField }) =>
  moduleField.segments.length > 0 || isAcademicClassType(classType);
const hasLocation: FeaturePredicate = (event) => event.location !== null;
const hasNotes: FeaturePredicate = ({ source }) => source.notes !== '';
const FEATURE_PREDICATES = [hasAcademicType, hasLocation, hasNotes];

function isPlaceholder({ title }: IdentifiedEvent): boolean {
  return title.segments.some(({ words }) => PLACEHOLDER_WORDS.hasMatch(words));
}

function isInTeachingHours({ source: { startsAt } }: IdentifiedEvent): boolean {
  return startsAt.getHours() >= FIRST_TEACHING_HOUR && startsAt.getHours() <= LAST_TEACHING_HOUR;
}

/** True if `events`, in start order, are too short, too frequent or too unbroken to be classes. */
function isRoutine(events: readonly IdentifiedEvent[]): boolean {
  const weekdays = new Set(events.map(({ source }) => source.startsAt.getDay()));
  const weekIndexes = [...new Set(events.map(({ weekIndex }) => weekIndex))];
  const ignoresVacations = weekIndexes.some(
    (weekIndex, index) =>
      weekIndexes[index + MAX_UNBROKEN_WEEK_COUNT] === weekIndex + MAX_UNBROKEN_WEEK_COUNT,
  );
  return weekdays.size === daysInWeek || ignoresVacations || !events.some(hasClassDuration);
}

function isPersonalEventGroup({ module, events }: ClassGroup): boolean {
  if (
    module.code !== null &&
    countWeeks(events) >= RECURRING_WEEK_COUNT &&
    events.some(hasLocation)
  )
    return false;
  const words = splitWords(module.title);
  const matches = PERSONAL_WORDS.findMatches(words);
  const isAcademic = events.some(hasAcademicType);
  if (matches.some(({ value }) => value === 'certain'))
    return !(isAcademic && module.code !== null);
  if (isAcademic || (module.code !== null && events.length > 2)) return false;
  const hasNumberedRoom = events.some((event) => DIGIT_PATTERN.test(event.location ?? ''));
  if (!hasNumberedRoom && isRoutine(events)) return true;
  if (hasAcademicWord(module.title)) return false;
  if (![isInTeachingHours, hasLocation, hasNotes].some((isMatch) => events.some(isMatch)))
    return true;
  if (KIND_KEYWORDS.findMatches(words).some(({ value }) => value === 'nonTeaching')) return true;

  const personalWordCount = sum(matches.map(({ startIndex, endIndex }) => endIndex - startIndex));
  return personalWordCount >= (hasNumberedRoom ? words.length : words.length / 2);
}

function* buildProfile(groups: readonly ClassGroup[]): Computation<TimetableProfile> {
  const minWeekCount = getSeriesWeekCount(
    countWeeks(yield* flatMapInSteps(groups, ({ events }) => events)),
  );
  const seriesEvents = yield* flatMapInSteps(groups, ({ events }) =>
    countWeeks(events) >= minWeekCount ? events : [],
  );
  const commonFeatures: FeaturePredicate[] = [];
  for (const hasFeature of FEATURE_PREDICATES) {
    const { length } = yield* filterInSteps(seriesEvents, hasFeature);
    if (length / seriesEvents.length >= COMMON_FEATURE_SHARE) commonFeatures.push(hasFeature);
  }
  const usesCodes = getShare(seriesEvents, ({ module }) => Boolean(module?.code)) >= 0.5;
  return { usesCodes, commonFeatures, minWeekCount };
}

function isLikelyModule({ module, events }: ClassGroup, profile: TimetableProfile): boolean {
  if (events.every(({ classType }) => classType === INDUCTION_CLASS_TYPE)) return false;
  const isAcademic = events.some(hasAcademicType);
  const isSeries = countWeeks(events) >= profile.minWeekCount;
  if (module.code !== null) return isSeries || isAcademic || events.length > 1;
  if (getShare(events, ({ fitsLayout }) => fitsLayout) < 0.5 || events.every(isPlaceholder))
    return false;
  if (profile.usesCodes) return isSeries && isAcademic;
  if (isAcademic) return isSeries || events.length > 1;
  if (isSeries && events.length > 1 && hasAcademicWord(module.title)) return true;

  const { commonFeatures } = profile;
  const sharedFeatureCount = commonFeatures.filter((hasFeature) => events.some(hasFeature)).length;
  const isBlockCourse = events.length > RECURRING_WEEK_COUNT && sharedFeatureCount > 0;
  const isRepeated = (isSeries && (events.length > 1 || sharedFeatureCount > 0)) || isBlockCourse;
  return isRepeated && sharedFeatureCount >= commonFeatures.length / 2;
}

function toClass({ classType, location: room, source }: IdentifiedEvent): DetectedClass {
  const { title, startsAt, endsAt } = source;
  return { title, classType, location: room, startsAt, endsAt };
}

/** Stage 8: collects each module's classes and marks the personal and low-confidence groups. */
export function* groupModules(events: readonly IdentifiedEvent[]): Computation<DetectedModule[]> {
  const classes = yield* filterInSteps(events, ({ kind }) => kind === 'class');
  const classesByModule = yield* groupInSteps(classes, ({ module }) => module);
  const groups = yield* flatMapInSteps([...classesByModule], ([module, group]) =>
    module ? [{ module, events: markInductions(group) }] : [],
  );
  const academicGroups = new Set(
    yield* filterInSteps(groups, (group) => !isPersonalEventGroup(group)),
  );
  const profile = yield* buildProfile([...academicGroups]);
  const modules = yield* mapInSteps(groups, (group) => ({
    ...group.module,
    isLikelyModule: academicGroups.has(group) && isLikelyModule(group, profile),
    classes: group.events.map(toClass),
  }));
  return [
    ...modules.filter((module) => module.isLikelyModule),
    ...modules.filter((module) => !module.isLikelyModule),
  ];
}
