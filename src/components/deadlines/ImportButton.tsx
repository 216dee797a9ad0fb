import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import { formatAssessmentCounts } from '@/domain/exams/describeAssessments';
import { type ImportCandidate, isUnanswered } from '@/domain/exams/importCandidates';
import type { PlatformCourse } from '@/domain/exams/platformCourses';
import { formatCount } from '@/domain/text/formatText';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import { TaskProgress } from '@/ui/TaskProgress';
import { importAssessments } from '@/use-cases/exams/importAssessments';

interface ImportButtonProps {
  feeds: readonly AssessmentFeed[];
  candidates: readonly ImportCandidate[];
  courses?: readonly PlatformCourse[];
}

export function ImportButton({ feeds, candidates, courses }: ImportButtonProps): ReactElement {
  const { navigateTo } = useAppNavigation();
  const selection = candidates.filter(({ isSelected }) => isSelected);
  const questionCount = candidates.filter(isUnanswered).length;
  const countText = formatAssessmentCounts(selection);
  const isUpdate = selection.every(
    ({ status, isReplacement }) => status === 'moved' || isReplacement,
  );
  const hasOnlyDeadlines =
    selection.length > 0 && selection.every(({ assessment }) => assessment.kind === 'deadline');

  // The candidates change as the import commits, so the confirmation is fixed when it starts.
  const importAction = useCancellableAction(async (context, task) => {
    await importAssessments(context, feeds, candidates, courses, task);
    navigateTo(courses || hasOnlyDeadlines ? 'Todos' : 'Exams');
    if (selection.length === 0) return;
    showToast({
      message: `${countText} ${isUpdate ? 'updated' : 'imported'}`,
      icon: CheckIcon,
      hapticKind: 'success',
    });
  });

  function getLabel(): string {
    if (questionCount > 0) return `Answer ${formatCount(questionCount, 'question')} first`;
    if (selection.length === 0) return 'Done';
    return `${isUpdate ? 'Update' : 'Import'} ${countText}`;
  }

  const { progressFraction, cancel } = importAction;
  if (progressFraction !== null && progressFraction < 1) {
    return (
      <ListGroup>
        <TaskProgress label="Importing…" fraction={progressFraction} onCancel={cancel} />
      </ListGroup>
    );
  }
  return (
    <Button
      label={getLabel()}
      isDisabled={questionCount > 0}
      isLoading={importAction.isPending}
      onPress={importAction.run}
    />
  );
}
