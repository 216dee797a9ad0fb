import {
  type QuickAddField,
  type QuickAddResult,
  type QuickAddSpan,
  removeSpans,
} from './quickAddResult';
import type { Exam } from '../exams/exam';
import { capitalizeFirstLetter } from '../text/formatText';
import type { Deadline, TodoInput, TodoType } from '../todos/todo';

/** What the student has entered in the editor. A field is absent until they choose its value. */
export interface TodoDraft {
  text: string;
  type?: TodoType;
  deadline?: Deadline;
  moduleId?: string | null;
  examId?: string | null;
}

/** Every field counts as chosen, so a date in a saved title is never read again. */
export function createDraftFromTodo(todo: TodoInput): TodoDraft {
  const { title, type, dueDate, dueAt, moduleId, examId } = todo;
  return { text: title, type, deadline: { dueDate, dueAt }, moduleId, examId };
}

/** Returns the spans whose field the student has not chosen. */
export function getActiveSpans(draft: TodoDraft, { spans }: QuickAddResult): QuickAddSpan[] {
  return spans.filter(
    ({ field }) => (field === 'module' ? draft.moduleId : draft.deadline) === undefined,
  );
}

function removeFieldText(draft: TodoDraft, parsed: QuickAddResult, field: QuickAddField): string {
  const spans = getActiveSpans(draft, parsed).filter((span) => span.field === field);
  return removeSpans(draft.text, spans);
}

/** A chosen date replaces a typed one. Choosing no date makes the typed words part of the title. */
export function setDraftDeadline(
  draft: TodoDraft,
  parsed: QuickAddResult,
  deadline: Deadline,
): TodoDraft {
  const text = deadline.dueDate === null ? draft.text : removeFieldText(draft, parsed, 'deadline');
  return { ...draft, text, deadline };
}

/** Treats a typed module as `setDraftDeadline` treats a date. The exam follows the module. */
export function setDraftModule(
  draft: TodoDraft,
  parsed: QuickAddResult,
  moduleId: string | null,
): TodoDraft {
  if (moduleId === draft.moduleId) return draft;
  const text = moduleId === null ? draft.text : removeFieldText(draft, parsed, 'module');
  return { ...draft, text, moduleId, examId: undefined };
}

export function setDraftExam(
  draft: TodoDraft,
  parsed: QuickAddResult,
  exam: Exam | null,
): TodoDraft {
  if (!exam) return { ...draft, examId: null };
  return { ...setDraftModule(draft, parsed, exam.module.id), examId: exam.id };
}

function resolveTitle(draft: TodoDraft, parsed: QuickAddResult): string {
  const title = removeSpans(draft.text, getActiveSpans(draft, parsed));
  return title === draft.text ? title : capitalizeFirstLetter(title);
}

/**
 * Takes each field from the student's choice, else from the typed text, else from `defaults`.
 * Revision is linked to its module's next exam unless another is chosen.
 */
export function resolveTodoDraft(
  draft: TodoDraft,
  parsed: QuickAddResult,
  { defaults, upcomingExams }: { defaults: Partial<TodoInput>; upcomingExams: readonly Exam[] },
): TodoInput {
  // "Read past essays", added on an exam's screen, is revision for that exam.
  const inferredType = defaults.examId ? 'revision' : parsed.type;
  const type = draft.type ?? inferredType ?? defaults.type ?? 'task';
  const { dueDate = null, dueAt = null } = draft.deadline ?? parsed.deadline ?? defaults;
  const { moduleId = parsed.moduleId ?? defaults.moduleId ?? null } = draft;

  const defaultExamId = moduleId === (defaults.moduleId ?? null) ? defaults.examId : null;
  const nextExam = upcomingExams.find(({ module }) => module.id === moduleId);
  const { examId = defaultExamId ?? nextExam?.id ?? null } = draft;

  return {
    title: resolveTitle(draft, parsed),
    type,
    dueDate,
    dueAt,
    moduleId,
    examId: type === 'revision' ? examId : null,
  };
}
