import { type Exam, isExamOver } from '@/domain/exams/exam';
import type { Module } from '@/domain/modules/module';
import type { QuickAddSpan } from '@/domain/quick-add/quickAddResult';
import {
  createDraftFromTodo,
  getActiveSpans,
  getDraftEdits,
  resolveTodoDraft,
  setDraftDeadline,
  setDraftExam,
  setDraftModule,
  setDraftRepeatRule,
  type TodoDraft,
  type TodoEdits,
} from '@/domain/quick-add/todoDraft';
import { isOverdue } from '@/domain/todos/deadline';
import { isSameRule } from '@/domain/todos/repeatRule';
import {
  createSchedule,
  getEditedSchedule,
  listSeriesDeadlines,
} from '@/domain/todos/seriesSchedule';
import type { DatedDeadline, Deadline, RepeatRule, TodoInput, TodoType } from '@/domain/todos/todo';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useNow, useToday } from '@/ui/TimeProvider';
import type { SourceCheckbox } from '@/use-cases/todos/editTodos';
import type { TodoEditorData } from '@/use-cases/todos/todoEditorQuery';

import { useQuickAdd } from './useQuickAdd';
import { useUpcomingClasses } from './useUpcomingClasses';

/** The initial values of a new to-do. Typed text overrides them. */
export type TodoDefaults = Partial<TodoInput> & SourceCheckbox;

export type TodoEditsState = [
  edits: TodoEdits,
  updateEdits: (getNextEdits: (edits: TodoEdits) => TodoEdits) => void,
];

export interface TodoForm {
  text: string;
  spans: QuickAddSpan[];
  /** What saving would store. */
  input: TodoInput;
  /** The deadlines that a new or changed repeat rule gives, or null if there is no such rule. */
  seriesDeadlines: DatedDeadline[] | null;
  /** The first of `seriesDeadlines`, or else that of `input`. */
  deadline: Deadline;
  module: Module | undefined;
  exam: Exam | undefined;
  upcomingExams: Exam[];
  hasChanges: boolean;
  /** Makes the form follow the stored to-do again, unless it has been edited since this render. */
  clearEdits: () => void;
  clearEditsExceptText: () => void;
  setText: (text: string) => void;
  setDetails: (details: string) => void;
  setRepeatRule: (repeatRule: RepeatRule | null) => void;
  setType: (type: TodoType) => void;
  setDeadline: (deadline: Deadline) => void;
  setModuleId: (moduleId: string | null) => void;
  setExam: (exam: Exam | null) => void;
}

function useSeriesDeadlines(
  { todo, position }: TodoEditorData,
  input: TodoInput,
): DatedDeadline[] | null {
  const now = useNow();
  const today = useToday();
  const weeks = useWeeks();
  const classes = useUpcomingClasses();
  // With an unchanged rule, the edit may apply to this occurrence alone.
  if (isSameRule(input.repeatRule ?? null, todo?.repeatRule ?? null)) return null;

  const schedule =
    todo && position
      ? getEditedSchedule({ ...todo, ...position }, input, { weeks, today })
      : createSchedule(input, today);
  if (!schedule?.repeatRule) return null;
  return listSeriesDeadlines(schedule, { weeks, classes }).filter(
    (deadline) => !isOverdue(deadline, now),
  );
}

export function useTodoForm(
  data: TodoEditorData,
  [edits, updateEdits]: TodoEditsState,
  defaults: TodoDefaults,
): TodoForm {
  const now = useNow();
  const { todo, exams } = data;
  const modules = useModules();
  const savedDraft = todo ? createDraftFromTodo(todo) : { text: defaults.title ?? '' };
  const draft: TodoDraft = { ...savedDraft, ...edits };
  const setDraft = (nextDraft: TodoDraft): void =>
    updateEdits(() => getDraftEdits(nextDraft, savedDraft));
  const parsed = useQuickAdd(draft, defaults.moduleId);
  const upcomingExams = exams.filter((exam) => !isExamOver(exam, now));
  const input = resolveTodoDraft(draft, parsed, { defaults, upcomingExams });
  const seriesDeadlines = useSeriesDeadlines(data, input);

  return {
    text: draft.text,
    spans: getActiveSpans(draft, parsed),
    input,
    seriesDeadlines,
    deadline: seriesDeadlines?.[0] ?? input,
    module: modules.find(({ id }) => id === input.moduleId),
    exam: exams.find(({ id }) => id === input.examId),
    upcomingExams,
    hasChanges: Object.keys(getDraftEdits(draft, savedDraft)).length > 0,
    clearEdits: () => updateEdits((latestEdits) => (latestEdits === edits ? {} : latestEdits)),
    clearEditsExceptText: () =>
      updateEdits(({ text = draft.text, details = draft.details }) =>
        getDraftEdits({ text, details }, savedDraft),
      ),
    setText: (text) => updateEdits((latestEdits) => ({ ...latestEdits, text })),
    setDetails: (details) => updateEdits((latestEdits) => ({ ...latestEdits, details })),
    setRepeatRule: (repeatRule) => setDraft(setDraftRepeatRule(draft, parsed, repeatRule)),
    setType: (type) => setDraft({ ...draft, type }),
    setDeadline: (deadline) => setDraft(setDraftDeadline(draft, parsed, deadline)),
    setModuleId: (moduleId) => setDraft(setDraftModule(draft, parsed, moduleId)),
    setExam: (exam) => setDraft(setDraftExam(draft, parsed, exam)),
  };
}
