import { saveGradeItem } from '@/use-cases/grades/editGrades';
import { linkedGradeItemQuery } from '@/use-cases/grades/gradeQueries';

/** Gives the to-do or exam `id` a percentage, or clears it if `points` is null. */
export async function saveGrade(context, id, points, weight = 40) {
  const item = await linkedGradeItemQuery.read(context, id);
  const part = item.parts.find(({ occurrenceId }) => [id, null].includes(occurrenceId));
  const score = points === null ? null : { points, maxPoints: null };
  return saveGradeItem(context, item, { title: item.title, weight, parts: [{ ...part, score }] });
}
