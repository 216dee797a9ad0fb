import { useState } from 'react';

import { type Exam, isExamOver } from '@/domain/exams/exam';
import type { Module } from '@/domain/modules/module';
import type { QuickAddSpan } from '@/domain/quick-add/quickAddResult';
import {
  createDraftFromTodo,
  getActiveSpans,
  resolveTodoDraft,
  setDraftDeadline,
  setDraftExam,
  setDraftModule,
  type TodoDraft,
} from '@/domain/quick-add/todoDraft';
import type { Deadline, Todo, TodoInput, TodoType } from '@/domain/todos/todo';
import { useModules } from '@/hooks/CoreDataProvider';
import { useNow } from '@/ui/TimeProvider';
import type { SourceCheckbox } from '@/use-cases/todos/editTodos';

import { useQuickAdd } from './useQuickAdd';

/** The initial values of a new to-do. Typed text overrides them. */
export type TodoDefaults = Partial<TodoInput> & SourceCheckbox;

export interface TodoForm {
  text: string;
  spans: QuickAddSpan[];
  /** What saving would store. */
  input: TodoInput;
  module: Module | undefined;
  exam: Exam | undefined;
  upcomingExams: Exam[];
  hasChanges: boolean;
  setText: (text: string) => void;
  setType: (type: TodoType) => void;
  setDeadline: (deadline: Deadline) => void;
  setModuleId: (moduleId: string | null) => void;
  setExam: (exam: Exam | null) => void;
}

export function useTodoForm(
  todo: Todo | null,
  defaults: TodoDefaults,
  exams: readonly Exam[],
): TodoForm {
  const now = useNow();
  const modules = useModules();
  const [initialDraft] = useState<TodoDraft>(
    todo ? createDraftFromTodo(todo) : { text: defaults.title ?? '' },
  );
  const [draft, setDraft] = useState(initialDraft);
  const parsed = useQuickAdd(draft.text);
  const upcomingExams = exams.filter((exam) => !isExamOver(exam, now));
  const input = resolveTodoDraft(draft, parsed, { defaults, upcomingExams });

  return {
    text: draft.text,
    spans: getActiveSpans(draft, parsed),
    input,
    module: modules.find(({ id }) => id === input.moduleId),
    exam: exams.find(({ id }) => id === input.examId),
    upcomingExams,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    setText: (text) => setDraft((previousDraft) => ({ ...previousDraft, text })),
    setType: (type) => setDraft({ ...draft, type }),
    setDeadline: (deadline) => setDraft(setDraftDeadline(draft, parsed, deadline)),
    setModuleId: (moduleId) => setDraft(setDraftModule(draft, parsed, moduleId)),
    setExam: (exam) => setDraft(setDraftExam(draft, parsed, exam)),
  };
}
