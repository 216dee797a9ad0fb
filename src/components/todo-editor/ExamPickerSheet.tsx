import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { type Exam, formatExamListTitle, formatExamTime } from '@/domain/exams/exam';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

interface ExamPickerSheetProps {
  exams: readonly Exam[];
  selectedExamId: string | null;
  onSelect: (exam: Exam | null) => void;
  onClose: () => void;
}

export function ExamPickerSheet({
  exams,
  selectedExamId,
  onSelect,
  onClose,
}: ExamPickerSheetProps): ReactElement {
  const now = useNow();
  const formatter = useDateFormatter();

  return (
    <Sheet
      title="Exam"
      action={{ label: 'No exam', onPress: () => onSelect(null) }}
      onClose={onClose}
    >
      <ListGroup>
        {exams.length === 0 && (
          <ListRow
            icon={GraduationCapIcon}
            title="No exams coming up"
            subtitle="Add one in the Exams tab, then link it here."
          />
        )}
        {exams.map((exam) => (
          <OptionRow
            key={exam.id}
            role="radio"
            icon={GraduationCapIcon}
            tone={exam.module.color}
            title={formatExamListTitle(exam)}
            subtitle={formatExamTime(exam, now, formatter)}
            isChecked={exam.id === selectedExamId}
            onPress={() => onSelect(exam)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
