import { type ReactElement, useState } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { type Exam, formatExamTime } from '@/domain/exams/exam';
import { formatFullDeadline } from '@/domain/todos/deadline';
import { formatRepeatRule } from '@/domain/todos/repeatRule';
import { useModules } from '@/hooks/CoreDataProvider';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

import { DeadlineSheet } from './DeadlineSheet';
import { ExamPickerSheet } from './ExamPickerSheet';
import { RepeatSheet } from './RepeatSheet';
import type { TodoForm } from './useTodoForm';

/** The rows for the deadline, repeat rule, module and exam, with the pickers that they open. */
export function TodoDetailFields({ form }: { form: TodoForm }): ReactElement {
  const { input, module, exam } = form;
  const endDate = input.repeatRule?.endDate;
  const now = useNow();
  const formatter = useDateFormatter();
  const modules = useModules();
  const [openPicker, setOpenPicker] = useState<'deadline' | 'repeat' | 'module' | 'exam' | null>(
    null,
  );
  const closePicker = (): void => setOpenPicker(null);

  function selectModule(moduleId: string | null): void {
    form.setModuleId(moduleId);
    closePicker();
  }

  function selectExam(selectedExam: Exam | null): void {
    form.setExam(selectedExam);
    closePicker();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Due"
          value={formatFullDeadline(form.deadline, now, formatter) ?? 'No date'}
          onPress={() => setOpenPicker('deadline')}
        />
        <ListRow
          title="Repeat"
          subtitle={endDate && `Until ${formatter.formatDate(parseCalendarDate(endDate))}`}
          value={formatRepeatRule(input.repeatRule ?? null)}
          onPress={() => setOpenPicker('repeat')}
        />
        {modules.length > 0 && (
          <ListRow
            title="Module"
            value={module?.title ?? 'None'}
            onPress={() => setOpenPicker('module')}
          />
        )}
        {input.type === 'revision' && (
          <ListRow
            title="Exam"
            value={exam ? formatExamTime(exam, now, formatter) : 'None'}
            onPress={() => setOpenPicker('exam')}
          />
        )}
      </ListGroup>
      {openPicker === 'deadline' && (
        <DeadlineSheet
          initialDeadline={form.deadline}
          moduleId={input.moduleId}
          onSubmit={form.setDeadline}
          onClose={closePicker}
        />
      )}
      {openPicker === 'repeat' && <RepeatSheet form={form} onClose={closePicker} />}
      {openPicker === 'module' && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={input.moduleId}
          action={{ label: 'No module', onPress: () => selectModule(null) }}
          onSelect={({ id }) => selectModule(id)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'exam' && (
        <ExamPickerSheet
          exams={form.upcomingExams}
          selectedExamId={input.examId}
          onSelect={selectExam}
          onClose={closePicker}
        />
      )}
    </>
  );
}
