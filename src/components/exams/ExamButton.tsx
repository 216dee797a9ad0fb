import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityActionEvent, StyleProp, ViewStyle } from 'react-native';

import {
  type Exam,
  formatDaysToExam,
  formatExamTime,
  formatExamTitle,
  getExamEndLabel,
} from '@/domain/exams/exam';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDetailPane } from '@/ui/navigation/DetailPane';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useSelectedRowStyle } from '@/ui/useSelectedRowStyle';

import type { ExamActions } from './useExamActions';

const EDIT_ACTION = { name: 'edit', label: 'Edit' };
const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface ExamButtonProps {
  exam: Exam;
  actions: ExamActions;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tap opens the exam, a long press opens its menu, and a swipe deletes it. */
export function ExamButton({ exam, actions, style, children }: ExamButtonProps): ReactElement {
  const now = useNow();
  const { navigateTo } = useAppNavigation();
  const isSelected = useDetailPane().showsRoute('Exam', { examId: exam.id });
  const selectedStyle = useSelectedRowStyle(isSelected);
  const labelParts = [
    formatExamTitle(exam),
    getExamEndLabel(exam, now) ?? formatDaysToExam(exam, now),
    formatExamTime(exam, now, useDateFormatter()),
    exam.location,
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === EDIT_ACTION.name) actions.editExam(exam);
    if (nativeEvent.actionName === DELETE_ACTION.name) actions.deleteExam(exam.id);
  }

  return (
    <SwipeToDelete onDelete={() => actions.deleteExam(exam.id)}>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[EDIT_ACTION, DELETE_ACTION]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => navigateTo('Exam', { examId: exam.id })}
        onLongPress={() => actions.openMenu(exam)}
        aria-selected={isSelected}
        style={[style, selectedStyle]}
      >
        {children}
      </Touchable>
    </SwipeToDelete>
  );
}
