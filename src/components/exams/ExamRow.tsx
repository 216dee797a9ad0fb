import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countDaysToExam,
  type Exam,
  formatDaysToExam,
  formatExamListTitle,
  formatExamTime,
  formatExamTitle,
  getFormatCaption,
  isExamOver,
} from '@/domain/exams/exam';
import { getDistinctCode } from '@/domain/modules/module';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { IconTile } from '@/ui/IconTile';
import { ModuleCaption } from '@/ui/ModuleCaption';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { ExamButton } from './ExamButton';
import type { ExamActions } from './useExamActions';

interface ExamRowProps {
  exam: Exam;
  actions: ExamActions;
  /** Set outside the Exams tab, where the row must say that it is an exam. */
  isStandalone?: boolean;
}

export function ExamRow({ exam, actions, isStandalone = false }: ExamRowProps): ReactElement {
  const now = useNow();
  const formatter = useDateFormatter();
  const { isLargeText } = useWindowLayout();
  const { module } = exam;
  const isOver = exam.isCancelled || isExamOver(exam, now);
  const isToday = !isOver && countDaysToExam(exam, now) === 0;
  const hasDistinctCode = getDistinctCode(module) !== null;
  const detail =
    isStandalone || isToday
      ? joinDetails([formatExamTime(exam, now, formatter), isToday && exam.location])
      : joinDetails([
          getFormatCaption(exam.format),
          preventDetailBreaks(formatExamTime({ ...exam, isAllDay: true }, now, formatter)),
        ]);

  return (
    <ExamButton
      exam={exam}
      actions={actions}
      style={[styles.row, isLargeText ? styles.stacked : styles.inline]}
    >
      {isStandalone && !isLargeText && <IconTile icon={GraduationCapIcon} tone={module.color} />}
      <View style={!isLargeText && styles.labels}>
        <Text variant="headline" color={isOver ? 'secondaryText' : 'text'} numberOfLines={2}>
          {isStandalone ? formatExamTitle(exam) : formatExamListTitle(exam)}
        </Text>
        <ModuleCaption module={hasDistinctCode && !isStandalone ? module : null} detail={detail} />
      </View>
      {exam.isCancelled && <Tag label="Cancelled" tone="slate" />}
      {!isOver && <Tag label={formatDaysToExam(exam, now)} tone={module.color} />}
    </ExamButton>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { alignItems: 'flex-start', gap: SPACING.xs },
  labels: { flex: 1 },
});
