import { type Assessment, getSubjectKey } from './assessment';
import { groupByKey } from '../collections';
import { listGroupNames } from '../timetable/detection/text/listGroupNames';
import { addToSet } from '../timetable/statistics';

/**
 * Returns, by group name, the sittings that a student in that group does not attend. Modules name
 * their groups independently, so a group excludes nothing in a module where it has no sitting.
 */
export function indexExcludedSittings(
  assessments: readonly Assessment[],
): Map<string, Set<Assessment>> {
  const groupSittings = assessments
    .filter(({ kind }) => kind === 'exam')
    .map((exam) => ({ exam, groupNames: listGroupNames(exam.title) }))
    .filter(({ groupNames }) => groupNames.length > 0);

  const excludedSittings = new Map<string, Set<Assessment>>();
  for (const sittings of groupByKey(groupSittings, ({ exam }) => getSubjectKey(exam)).values()) {
    for (const name of new Set(sittings.flatMap(({ groupNames }) => groupNames))) {
      const otherSittings = sittings.filter(({ groupNames }) => !groupNames.includes(name));
      for (const { exam } of otherSittings) addToSet(excludedSittings, name, exam);
    }
  }
  return excludedSittings;
}
