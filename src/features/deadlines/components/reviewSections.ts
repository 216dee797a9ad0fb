import type { ReviewedCourse } from '@/domain/exams/courseReview';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import type { ListSection } from '@/ui/SectionedList';

const COLLAPSED_ROW_COUNT = 3;

export type ReviewRow = { id: string; course: ReviewedCourse } & (
  | { type: 'course' }
  | { type: 'deadline'; candidate: ImportCandidate }
  | { type: 'more'; hiddenCandidates: ImportCandidate[] }
);

function createDeadlineRows(
  course: ReviewedCourse,
  candidates: readonly ImportCandidate[],
): ReviewRow[] {
  return candidates.map((candidate) => ({ type: 'deadline', id: candidate.id, course, candidate }));
}

/** A collapsed course shows its moved deadlines and its next new ones. */
function listCourseRows(course: ReviewedCourse, isExpanded: boolean): ReviewRow[] {
  const courseRow: ReviewRow = { type: 'course', id: `course ${course.id}`, course };
  if (!course.isAccepted) return [courseRow];

  const candidates = course.candidates.filter(({ possibleTarget }) => !possibleTarget);
  const suggested = candidates.filter(({ isSelected }) => isSelected);
  const visibleCandidates = isExpanded
    ? [...suggested, ...candidates.filter(({ isSelected }) => !isSelected)]
    : suggested.filter(({ status }, index) => status === 'moved' || index < COLLAPSED_ROW_COUNT);
  const hiddenCandidates = isExpanded
    ? []
    : candidates.filter((candidate) => !visibleCandidates.includes(candidate));
  const rows = [courseRow, ...createDeadlineRows(course, visibleCandidates)];
  if (hiddenCandidates.length === 0) return rows;
  return [...rows, { type: 'more', id: `more ${course.id}`, course, hiddenCandidates }];
}

/** Returns the deadlines that need an answer, then one section for each course. */
export function listReviewSections(
  courses: readonly ReviewedCourse[],
  expandedIds: readonly string[],
): ListSection<ReviewRow>[] {
  const questionRows = courses
    .filter(({ isAccepted }) => isAccepted)
    .flatMap((course) =>
      createDeadlineRows(
        course,
        course.candidates.filter(({ possibleTarget }) => possibleTarget),
      ),
    );
  return [
    { id: 'questions', title: 'Already on your list?', items: questionRows },
    ...courses.map((course) => ({
      id: course.id,
      title: course.name ?? 'No course given',
      items: listCourseRows(course, course.name === null || expandedIds.includes(course.id)),
    })),
  ].filter(({ items }) => items.length > 0);
}
