import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { examsQuery } from '@/database/exams';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { isExamOver } from '@/domain/exams/exam';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { useNow } from '@/ui/TimeProvider';

import { ExamRow } from './ExamRow';
import { useExamActions } from './useExamActions';

const MAX_UPCOMING_EXAM_COUNT = 3;

/** The next exams from `week` on, with a link to the Exams tab. */
export function UpcomingExamsSection({ week }: { week: Week }): ReactElement | null {
  const now = useNow();
  const exams = useDatabaseQuery(examsQuery);
  const actions = useExamActions();
  const { navigateTo } = useAppNavigation();
  if (!exams) return null;

  const upcomingExams = exams
    .filter((exam) => !isExamOver(exam, now) && toCalendarDate(exam.startsAt) >= week.startDate)
    .slice(0, MAX_UPCOMING_EXAM_COUNT);
  return (
    <Section title="Coming up">
      <ListGroup>
        {upcomingExams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} actions={actions} isStandalone />
        ))}
        {upcomingExams.length === 0 && (
          <ListRow icon={GraduationCapIcon} title="No exams ahead" titleColor="secondaryText" />
        )}
        <ListRow title="See all exams" titleColor="accent" onPress={() => navigateTo('Exams')} />
      </ListGroup>
      {actions.sheets}
    </Section>
  );
}

/** Renders nothing until the student has an exam in some module. */
export function ModuleExamsSection({ moduleId }: { moduleId: string }): ReactElement | null {
  const allExams = useDatabaseQuery(examsQuery) ?? [];
  const actions = useExamActions();
  if (allExams.length === 0) return null;

  const exams = allExams.filter(({ module }) => module.id === moduleId);
  return (
    <Section
      title="Exams"
      action={{
        label: 'Add',
        accessibilityLabel: 'New exam',
        onPress: () => actions.addExam(moduleId),
      }}
    >
      <ListGroup>
        {exams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} actions={actions} isStandalone />
        ))}
        {exams.length === 0 && (
          <ListRow
            icon={GraduationCapIcon}
            tone="slate"
            title="No exams"
            titleColor="secondaryText"
          />
        )}
      </ListGroup>
      {actions.sheets}
    </Section>
  );
}
