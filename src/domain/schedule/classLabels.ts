import { isClassInProgress } from './classSchedule';
import { type ClassRecurrence, isCancelled, type TimetableClass } from './classSeries';
import { getModuleShortName, type Module } from '../modules/module';
import { formatInlineClassType, type ModuleClass } from '../modules/moduleClass';
import { joinDetails } from '../text/formatText';
import { collapseWhitespace } from '../text/normalizeText';
import { CLASS_TYPES } from '../timetable/vocabulary/classTypes';
import { splitWords } from '../timetable/vocabulary/Vocabulary';

export const RECURRENCE_LABELS: Record<ClassRecurrence['kind'], string> = {
  everyWeek: 'Every teaching week',
  oddWeeks: 'Odd weeks',
  evenWeeks: 'Even weeks',
  selectedWeeks: 'Chosen weeks',
  once: 'Once',
};

/** " - " in "Acid-base balance - Renal", or ": " in "Lecture 3: Elasticity" */
const TITLE_SEPARATOR_PATTERN = /\s+[-–—|:]+\s+|:\s+/;
/** "a" or "01" in "Lab A01" */
const GROUP_LABEL_PATTERN = /^(?:\d+|[a-z]{1,2})$/;
/** "[MAND]" or "{Group B}" */
const TAG_PATTERN = /\[[^\]]*\]|\{[^}]*\}/g;
/** "Rm 512" in "5th Floor Rm 512 North Tower", or "Room B1.04" */
const ROOM_PATTERN = /\b(?:room|rm|theatre|theater|raum|salle|aula|sala)\.? ?[a-z]{0,3}\d[\w./-]*/i;

/** Returns the parts of a class's own title that say more than its module, type and room. */
export function getClassTopic(
  { title, classType, location }: ModuleClass,
  module: Pick<Module, 'code' | 'title'>,
): string | null {
  if (title === null) return null;
  const knownWords = new Set(
    splitWords([module.code, module.title, classType, location].join(' ')),
  );
  const isInformative = (word: string): boolean =>
    !knownWords.has(word) && !GROUP_LABEL_PATTERN.test(word) && !CLASS_TYPES.hasMatch([word]);
  const topicParts = title
    .split(TITLE_SEPARATOR_PATTERN)
    .filter((part) => splitWords(part).some(isInformative));
  return joinDetails(topicParts) || null;
}

/** Omits the bracketed tags and a leading module name, unless `topic` has nothing else. */
export function shortenTopic(topic: string, module: Pick<Module, 'code' | 'title'>): string {
  const text = collapseWhitespace(topic.replace(TAG_PATTERN, ' '));
  const prefix = `${getModuleShortName(module)} `.toLowerCase();
  return (text.toLowerCase().startsWith(prefix) ? text.slice(prefix.length) : text) || topic;
}

/** Returns the numbered room in `location`, or all of `location` if it names none. */
export function shortenLocation(location: string): string {
  return ROOM_PATTERN.exec(location)?.[0] ?? location;
}

/** Returns, for example, "Statistics lab". */
export function formatClassName(
  { classType }: Pick<ModuleClass, 'classType'>,
  { title }: Pick<Module, 'title'>,
): string {
  return classType === null ? title : `${title} ${formatInlineClassType(classType)}`;
}

export function getClassStatusLabel(timetableClass: TimetableClass, now: Date): string | null {
  if (isCancelled(timetableClass)) return 'Cancelled';
  if (isClassInProgress(timetableClass, now)) return 'Now';
  return timetableClass.occurrence?.status === 'moved' ? 'Moved' : null;
}
