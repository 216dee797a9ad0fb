import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { CandidateRow } from '@/components/deadlines/CandidateRow';
import { ImportButton } from '@/components/deadlines/ImportButton';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { ReviewedCourse } from '@/domain/exams/courseReview';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { formatCount } from '@/domain/text/formatText';
import { TODO_TYPE_LABELS } from '@/domain/todos/todo';
import { useModules } from '@/hooks/CoreDataProvider';
import { Icon } from '@/ui/Icon';
import { ListSeparator } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SectionedList } from '@/ui/SectionedList';
import { SwitchRow } from '@/ui/SwitchRow';
import { TopBar } from '@/ui/TopBar';

import { DeadlineOptionsSheet } from './DeadlineOptionsSheet';
import { ModuleChoiceRow } from './ModuleChoiceRow';
import { listReviewSections, type ReviewRow } from './reviewSections';
import { useCourseChoices } from '../hooks/useCourseChoices';

interface DeadlineReviewProps {
  feeds: readonly AssessmentFeed[];
  candidates: readonly ImportCandidate[];
}

/** A whole screen on which the student accepts courses and ticks their deadlines. */
export function DeadlineReview({ feeds, candidates }: DeadlineReviewProps): ReactElement {
  const modules = useModules();
  const { courses, setAccepted, assignModule, applyEdits, editCandidates } =
    useCourseChoices(candidates);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [sheetProps, setSheetProps] = useState<{
    candidate: ImportCandidate;
    course: ReviewedCourse;
  } | null>(null);
  const choices = courses.flatMap((course) =>
    course.isAccepted ? course.candidates.map(applyEdits) : [],
  );

  function renderCourse(course: ReviewedCourse): ReactElement {
    return (
      <>
        <SwitchRow
          title={course.name === null ? 'Follow these deadlines' : 'Follow this course'}
          isOn={course.isAccepted}
          onChange={(isOn) => setAccepted(course, isOn)}
        />
        {course.isAccepted && course.name !== null && (
          <>
            <ListSeparator />
            <ModuleChoiceRow
              moduleId={course.moduleId}
              courseName={course.name}
              isUnknown={course.isUnknown}
              onSelect={(moduleId) => assignModule(course, moduleId)}
            />
          </>
        )}
      </>
    );
  }

  function renderDeadline(course: ReviewedCourse, candidate: ImportCandidate): ReactElement {
    const module = modules.find(({ id }) => id === candidate.moduleId);
    return (
      <CandidateRow
        candidate={candidate}
        title={candidate.assessment.title}
        detail={course.name === null ? (module?.title ?? 'No module') : undefined}
        tone={module?.color}
        picker={{
          name: 'Type',
          value: TODO_TYPE_LABELS[candidate.todoType],
          tone: 'slate',
          onOpen: () => setSheetProps({ candidate, course }),
        }}
        onEdit={(changes) => editCandidates([candidate], changes)}
      />
    );
  }

  function renderRow(row: ReviewRow): ReactElement {
    if (row.type === 'course') return renderCourse(row.course);
    if (row.type === 'deadline') return renderDeadline(row.course, applyEdits(row.candidate));
    const selectedCount = row.hiddenCandidates
      .map(applyEdits)
      .filter(({ isSelected }) => isSelected).length;
    return (
      <ListRow
        title={`Show ${row.hiddenCandidates.length} more`}
        titleColor="accent"
        value={selectedCount > 0 ? `${selectedCount} ticked` : undefined}
        accessory={<Icon icon={ChevronDownIcon} color="secondaryText" size={16} />}
        onPress={() => setExpandedIds([...expandedIds, row.course.id])}
      />
    );
  }

  return (
    <Screen
      hasFooterBorder
      footer={<ImportButton feeds={feeds} candidates={choices} courses={courses} />}
    >
      <TopBar />
      <SectionedList
        sections={listReviewSections(courses, expandedIds)}
        renderRow={renderRow}
        header={
          <ScreenHeader
            overline={`${formatCount(candidates.length, 'deadline')} found`}
            title="Check your courses"
            description="New deadlines in the courses you follow are added for you."
          />
        }
      />
      {sheetProps && (
        <DeadlineOptionsSheet
          {...sheetProps}
          onSave={editCandidates}
          onClose={() => setSheetProps(null)}
        />
      )}
    </Screen>
  );
}
