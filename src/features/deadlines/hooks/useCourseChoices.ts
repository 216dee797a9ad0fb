import { useMemo, useState } from 'react';

import { listReviewedCourses, type ReviewedCourse } from '@/domain/exams/courseReview';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { type CandidateEdits, useCandidateEdits } from '@/hooks/useCandidateEdits';

interface CourseChoices extends CandidateEdits {
  /** Their `candidates` are unedited, so that a row stays in position while it is edited. */
  courses: ReviewedCourse[];
  setAccepted: (course: ReviewedCourse, isAccepted: boolean) => void;
  assignModule: (course: ReviewedCourse, moduleId: string | null) => void;
}

export function useCourseChoices(candidates: readonly ImportCandidate[]): CourseChoices {
  const candidateEdits = useCandidateEdits();
  const [editsById, setEditsById] = useState(new Map<string, Partial<ReviewedCourse>>());
  const suggestedCourses = useMemo(() => listReviewedCourses(candidates), [candidates]);

  function editCourse({ id }: ReviewedCourse, changes: Partial<ReviewedCourse>): void {
    setEditsById((previous) => new Map(previous).set(id, { ...previous.get(id), ...changes }));
  }

  return {
    ...candidateEdits,
    courses: suggestedCourses.map((course) => ({ ...course, ...editsById.get(course.id) })),
    setAccepted: (course, isAccepted) => editCourse(course, { isAccepted }),
    assignModule(course, moduleId) {
      editCourse(course, { moduleId, isUnknown: false });
      candidateEdits.editCandidates(course.candidates, { moduleId });
    },
  };
}
