import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { type Exam, formatExamTitle } from '@/domain/exams/exam';
import { useAction } from '@/hooks/useAction';
import { MenuSheet } from '@/ui/MenuSheet';
import { showUndoToast } from '@/ui/showToast';
import { deleteExam, restoreExam } from '@/use-cases/exams/deleteExam';

import { ExamEditorSheet } from './ExamEditorSheet';

export interface ExamActions {
  addExam: (moduleId?: string) => void;
  editExam: (exam: Exam) => void;
  openMenu: (exam: Exam) => void;
  /** Offers Undo. */
  deleteExam: (examId: string) => void;
  /** The sheets that the actions open. Render it once. */
  sheets: ReactElement;
}

export function useExamActions(): ExamActions {
  const [menuExam, setMenuExam] = useState<Exam | null>(null);
  const [editorProps, setEditorProps] = useState<{ exam?: Exam; defaultModuleId?: string } | null>(
    null,
  );
  const restoreAction = useAction(restoreExam);
  const deleteAction = useAction(deleteExam, {
    onSuccess: (_, [examId]) => showUndoToast('Exam deleted', () => restoreAction.run(examId)),
  });
  const editExam = (exam: Exam): void => setEditorProps({ exam });

  const sheets = (
    <>
      {menuExam && (
        <MenuSheet
          title={formatExamTitle(menuExam)}
          items={[
            { title: 'Edit exam', icon: PencilIcon, onPress: () => editExam(menuExam) },
            {
              title: 'Delete exam',
              icon: TrashIcon,
              tone: 'danger',
              onPress: () => deleteAction.run(menuExam.id),
            },
          ]}
          onClose={() => setMenuExam(null)}
        />
      )}
      {editorProps && <ExamEditorSheet {...editorProps} onClose={() => setEditorProps(null)} />}
    </>
  );

  return {
    addExam: (defaultModuleId) => setEditorProps({ defaultModuleId }),
    editExam,
    openMenu: setMenuExam,
    deleteExam: deleteAction.run,
    sheets,
  };
}
