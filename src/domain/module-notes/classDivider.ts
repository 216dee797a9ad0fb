import type { ModuleClass } from '../modules/moduleClass';
import type { DateFormatter } from '../text/dateFormatter';
import { joinDetails } from '../text/formatText';

/** The heading that separates a later class's notes from the rest of the week's. */
export interface ClassDivider {
  /** "Tutorial · Fri 5 Feb, 13:00" */
  label: string;
  /** Epoch milliseconds. It identifies the class even if the student rewords the heading. */
  classStartsAt: number;
}

/** Returns null for the module's first class in `weekClasses`. */
export function getClassDivider(
  { moduleId, classType, startsAt }: ModuleClass,
  weekClasses: readonly ModuleClass[],
  { formatDateTime }: DateFormatter,
): ClassDivider | null {
  const isLaterClass = weekClasses.some(
    (other) => other.moduleId === moduleId && other.endsAt <= startsAt,
  );
  if (!isLaterClass) return null;
  return {
    label: joinDetails([classType ?? 'Class', formatDateTime(startsAt)]),
    classStartsAt: startsAt.getTime(),
  };
}
