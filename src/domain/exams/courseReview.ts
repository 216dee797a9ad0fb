import type { ImportCandidate } from './importCandidates';
import { getCourseKey, type PlatformCourse } from './platformCourses';
import { groupByKey } from '../collections';

/** One course in the review of a learning platform's deadlines. */
export interface ReviewedCourse extends PlatformCourse {
  id: string;
  /** Null for the deadlines that name no course. Each of those has its own module. */
  name: string | null;
  /** True until the student gives a module, or none, to a course that matches no module. */
  isUnknown: boolean;
  candidates: ImportCandidate[];
}

/** Groups `candidates` by course, unknown courses first. */
export function listReviewedCourses(candidates: readonly ImportCandidate[]): ReviewedCourse[] {
  const groups = groupByKey(
    candidates,
    ({ sourceId, assessment }) => `${sourceId}\n${getCourseKey(assessment)}`,
  );
  const courses = [...groups].map(([id, group]): ReviewedCourse => {
    const { sourceId, assessment, course, moduleId } =
      group.find(({ target }) => !target) ?? group[0];
    const name = assessment.module?.title ?? null;
    const isAccepted =
      course?.isAccepted ?? (moduleId !== null || group.some(({ isSelected }) => isSelected));
    const suggestedModuleId = name === null ? null : moduleId;
    return {
      id,
      sourceId,
      courseKey: getCourseKey(assessment),
      name,
      moduleId: course ? course.moduleId : suggestedModuleId,
      isAccepted,
      isUnknown: !course && name !== null && moduleId === null,
      candidates: group,
    };
  });
  return courses.sort(
    (first, second) =>
      Number(second.isAccepted) - Number(first.isAccepted) ||
      Number(second.isUnknown) - Number(first.isUnknown),
  );
}
