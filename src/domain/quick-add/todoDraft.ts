import {
  type QuickAddField,
  type QuickAddResult,
  type QuickAddSpan,
  removeSpans,
} from './quickAddResult';
import type { Exam } from '../exams/exam';
import { capitalizeFirstLetter } from '../text/formatText';
import { createWeeklyRule } from '../todos/repeatRule';
import {
  type Deadline,
  NO_DEADLINE,
  type RepeatRule,
  type TodoInput,
  type TodoType,
} from '../todos/todo';

/** "due " in "due friday", which is a date whereas "on 9/11" may be a topic. */
const DEADLINE_CUE_PATTERN = /^(?:due|by|deadline)\b/i;
const SCHEDULE_FIELDS: QuickAddField[] = ['deadline', 'repeatRule'];

/** What the student has entered in the editor. A field is absent until they choose its value. */
export interface TodoDraft {
  text: string;
  details?: string;
  type?: TodoType;
  repeatRule?: RepeatRule | null;
  /** The rule of the to-do being edited. */
  savedRule?: RepeatRule | null;
  deadline?: Deadline;
  moduleId?: string | null;
  examId?: string | null;
}

/** The fields that the student has changed. The others follow the stored to-do. */
export type TodoEdits = Partial<TodoDraft>;

export function getDraftEdits(draft: TodoDraft, savedDraft: TodoDraft): TodoEdits {
  const savedValues = new Map(Object.entries(savedDraft));
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(savedValues.get(field)),
    ),
  );
}

/** Every field counts as chosen, so a date in a saved title is never read again. */
export function createDraftFromTodo(todo: TodoInput): TodoDraft {
  const { title, type, dueDate, dueAt, moduleId, examId, details, repeatRule = null } = todo;
  return {
    text: title,
    type,
    deadline: { dueDate, dueAt },
    moduleId,
    examId,
    details,
    repeatRule,
    savedRule: repeatRule,
  };
}

/** Returns the spans whose field the student has not chosen. */
export function getActiveSpans(draft: TodoDraft, { spans }: QuickAddResult): QuickAddSpan[] {
  return spans.filter(({ field }) => draft[field === 'module' ? 'moduleId' : field] === undefined);
}

function removeFieldText(
  draft: TodoDraft,
  parsed: QuickAddResult,
  fields: QuickAddField[],
): string {
  const spans = getActiveSpans(draft, parsed).filter(({ field }) => fields.includes(field));
  return removeSpans(draft.text, spans);
}

/**
 * Choosing another day corrects a guess, so the typed words stay in the title. They are removed
 * only if they were surely a date: the day is confirmed, or a word such as "due" introduces them.
 */
export function setDraftDeadline(
  draft: TodoDraft,
  parsed: QuickAddResult,
  deadline: Deadline,
): TodoDraft {
  if (deadline.dueDate === null) return { ...draft, deadline };

  // A new rule with one weekday follows the date, which could not otherwise be its first.
  const { repeatRule = parsed.repeatRule, savedRule } = draft;
  if (
    repeatRule?.kind === 'weekly' &&
    repeatRule.weekdayIndexes.length === 1 &&
    repeatRule !== savedRule
  ) {
    return {
      ...draft,
      text: removeFieldText(draft, parsed, SCHEDULE_FIELDS),
      deadline,
      repeatRule: createWeeklyRule({ ...repeatRule, weekdayIndexes: [] }, deadline.dueDate),
    };
  }
  const isConfirmed = deadline.dueDate === parsed.deadline?.dueDate || parsed.repeatRule !== null;
  const dateSpans = getActiveSpans(draft, parsed).filter(
    ({ field, startIndex }) =>
      field === 'deadline' &&
      (isConfirmed || DEADLINE_CUE_PATTERN.test(draft.text.slice(startIndex))),
  );
  return { ...draft, text: removeSpans(draft.text, dateSpans), deadline };
}

/** A chosen rule replaces a typed one. Choosing none makes the typed words part of the title. */
export function setDraftRepeatRule(
  draft: TodoDraft,
  parsed: QuickAddResult,
  repeatRule: RepeatRule | null,
): TodoDraft {
  const hasTypedRule = getActiveSpans(draft, parsed).some(({ field }) => field === 'repeatRule');
  if (repeatRule === null || !hasTypedRule) return { ...draft, repeatRule };

  // "at 5" is a time only beside "every friday", so it is stored before those words are removed.
  const deadline = draft.deadline ?? parsed.deadline ?? undefined;
  return { ...draft, text: removeFieldText(draft, parsed, SCHEDULE_FIELDS), repeatRule, deadline };
}

/** Treats a typed module as `setDraftRepeatRule` treats a rule. The exam follows the module. */
export function setDraftModule(
  draft: TodoDraft,
  parsed: QuickAddResult,
  moduleId: string | null,
): TodoDraft {
  if (moduleId === draft.moduleId) return draft;
  const text = moduleId === null ? draft.text : removeFieldText(draft, parsed, ['module']);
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
  const { repeatRule = parsed.repeatRule } = draft;
  // A default of Friday must not make "every Thursday" skip tomorrow.
  const defaultDeadline = repeatRule ? NO_DEADLINE : defaults;
  const { dueDate = null, dueAt = null } = draft.deadline ?? parsed.deadline ?? defaultDeadline;
  const { moduleId = parsed.moduleId ?? defaults.moduleId ?? null } = draft;

  const defaultExamId = moduleId === (defaults.moduleId ?? null) ? defaults.examId : null;
  const nextExam = upcomingExams.find(({ module }) => module.id === moduleId);
  const { examId = defaultExamId ?? nextExam?.id ?? null } = draft;

  return {
    title: resolveTitle(draft, parsed),
    details: draft.details,
    type,
    repeatRule,
    dueDate,
    dueAt,
    moduleId,
    examId: type === 'revision' ? examId : null,
  };
}
