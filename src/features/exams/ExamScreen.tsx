import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useExamActions } from '@/components/exams/useExamActions';
import { LinkedGradeRow } from '@/components/grades/LinkedGradeRow';
import { ExamTodosSection } from '@/components/todo-list/TodoSections';
import { allExamsQuery } from '@/database/exams';
import { formatExamListTitle, isExamOver } from '@/domain/exams/exam';
import { ExamFlashcardsSection } from '@/features/flashcards';
import { NextRevision, RevisionTopicsSection } from '@/features/revision';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useEntitlement } from '@/hooks/useEntitlement';
import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useNow } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { reinstateExam } from '@/use-cases/exams/saveExam';

import { ExamHeader } from './components/ExamHeader';

export function ExamScreen({ route }: ScreenProps<'Exam'>): ReactElement | null {
  const { examId } = route.params;
  const now = useNow();
  const exams = useDatabaseQuery(allExamsQuery);
  const reinstateAction = useAction(reinstateExam);
  const actions = useExamActions();
  const { isPlus } = useEntitlement();
  const { goBack, navigateTo } = useAppNavigation();
  if (!exams) return null;

  const exam = exams.find(({ id }) => id === examId);
  if (!exam) {
    return (
      <ScrollScreen topBar={<TopBar />}>
        <EmptyState
          icons={[GraduationCapIcon, TrashIcon, CalendarIcon]}
          title="This exam was deleted"
          message="Deleted exams stay in Recently deleted for 30 days."
          action={{ label: 'See all exams', onPress: () => navigateTo('Exams') }}
        />
      </ScrollScreen>
    );
  }

  function deleteAndGoBack(): void {
    goBack();
    actions.deleteExam(examId);
  }

  const isUpcoming = !exam.isCancelled && !isExamOver(exam, now);
  return (
    <ScrollScreen
      compactTitle={formatExamListTitle(exam)}
      topBar={
        <TopBar>
          <IconButton icon={TrashIcon} accessibilityLabel="Delete exam" onPress={deleteAndGoBack} />
          <IconButton
            icon={PencilIcon}
            accessibilityLabel="Edit exam"
            onPress={() => actions.editExam(exam)}
          />
        </TopBar>
      }
    >
      <Card isPadded={false} style={styles.card}>
        <ExamHeader exam={exam} />
        {isUpcoming && <NextRevision exams={[exam]} />}
      </Card>
      {exam.isCancelled && (
        <Banner
          icon={CalendarXIcon}
          tone="orange"
          title="Cancelled in your timetable"
          message="Its countdown and reminders have stopped."
          action={{ label: 'It’s still on', onPress: () => reinstateAction.run(examId) }}
        />
      )}
      <ExamFlashcardsSection exam={exam} />
      <ExamTodosSection examId={examId} />
      {isUpcoming && isPlus && <RevisionTopicsSection exam={exam} />}
      <LinkedGradeRow id={examId} tone={exam.module.color} />
      <ListGroup>
        <ListRow
          icon={NotebookTextIcon}
          tone={exam.module.color}
          title="All notes for this module"
          onPress={() => navigateTo('Module', { moduleId: exam.module.id })}
        />
      </ListGroup>
      {actions.sheets}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
});
