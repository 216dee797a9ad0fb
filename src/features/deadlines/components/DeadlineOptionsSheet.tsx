import { type ReactElement, useState } from 'react';

import { TODO_TYPE_OPTIONS } from '@/components/todo-editor/todoTypeOptions';
import type { ReviewedCourse } from '@/domain/exams/courseReview';
import type { ImportCandidate, ImportChoice } from '@/domain/exams/importCandidates';
import { getSimilarityKey } from '@/domain/exams/platformCourses';
import { formatCount } from '@/domain/text/formatText';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { ModuleChoiceRow } from './ModuleChoiceRow';

interface DeadlineOptionsSheetProps {
  candidate: ImportCandidate;
  course: ReviewedCourse;
  onSave: (candidates: ImportCandidate[], changes: Partial<ImportChoice>) => void;
  onClose: () => void;
}

/** Sets the type of one deadline or of all that are alike, and their module if they name no course. */
export function DeadlineOptionsSheet({
  candidate,
  course,
  onSave,
  onClose,
}: DeadlineOptionsSheetProps): ReactElement {
  const [changes, setChanges] = useState<Partial<ImportChoice>>({});
  const hasCourse = course.name !== null;
  // Without a course, "Assignment 1" and "Assignment 2" may belong to different modules.
  const [includesSimilar, setIncludesSimilar] = useState(hasCourse);
  const { todoType, moduleId } = { ...candidate, ...changes };
  const similarityKey = getSimilarityKey(candidate.assessment);
  const similarCandidates = course.candidates.filter(
    ({ id, target, assessment }) =>
      id !== candidate.id && !target && getSimilarityKey(assessment) === similarityKey,
  );

  function saveChanges(): void {
    onSave(includesSimilar ? [candidate, ...similarCandidates] : [candidate], changes);
    onClose();
  }

  return (
    <Sheet
      title={candidate.assessment.title}
      primaryAction={{ label: 'Save', onPress: saveChanges }}
      onClose={onClose}
    >
      <ChipGroup
        accessibilityLabel="Type"
        options={TODO_TYPE_OPTIONS}
        selectedValue={todoType}
        onSelect={(value) => setChanges({ ...changes, todoType: value })}
      />
      {!hasCourse && (
        <ListGroup>
          <ModuleChoiceRow
            moduleId={moduleId}
            onSelect={(value) => setChanges({ ...changes, moduleId: value })}
          />
        </ListGroup>
      )}
      {similarCandidates.length > 0 && (
        <ListGroup>
          <SwitchRow
            title={`Also for ${formatCount(similarCandidates.length, 'other')} like it`}
            subtitle={`Such as ${similarCandidates.at(-1)?.assessment.title}`}
            isOn={includesSimilar}
            onChange={setIncludesSimilar}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
