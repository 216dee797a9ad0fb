import { type ClassPhrase, findClassPhrase } from './findClassPhrase';
import { type DeadlineOptions, findDeadline } from './findDeadline';
import { findModuleByKeyword, findNamedModule } from './findNamedModule';
import { findWeeklyPhrase } from './findWeeklyPhrase';
import { inferTodoType, isAboutStudy } from './inferTodoType';
import {
  EMPTY_QUICK_ADD_RESULT,
  type QuickAddField,
  type QuickAddResult,
  type QuickAddSpan,
} from './quickAddResult';
import {
  doRangesOverlap,
  extendRangeStart,
  maskMatches,
  maskRange,
  type TextRange,
} from './textRange';
import type { Module } from '../modules/module';
import type { ModuleClass } from '../modules/moduleClass';
import { createClassDeadline } from '../todos/deadline';
import { createWeeklyRule, filterClasses } from '../todos/repeatRule';
import { MAX_TODO_TITLE_LENGTH } from '../todos/todo';

/** "due by " in "essay due by Friday". */
const DEADLINE_PREFIX_PATTERN =
  /(?:\b(?:due(?: date)?|deadline|by|before|until|starting(?: from)?|no later than|w\/c|for|on|(?<!hand[ -])in|at|(?:(?:start|beginning|end) )?of|the):?\s+|@\s*){1,3}$/i;
/** "until 12 march". A series ends with its term, and this date must not become its start. */
const SERIES_END_PATTERN = /\b(?:until|till?|through|ending|up to)\b.*/gi;

interface QuickAddOptions extends DeadlineOptions {
  modules: readonly Module[];
  /** In time order. */
  upcomingClasses: readonly ModuleClass[];
  /** Whose classes "next seminar" means. A typed module ranks between these two. */
  chosenModuleId?: string | null;
  defaultModuleId?: string | null;
}

type Schedule = Pick<QuickAddResult, 'deadline' | 'repeatRule' | 'spans'>;

function createSpan({ startIndex, endIndex }: TextRange, field: QuickAddField): QuickAddSpan {
  return { startIndex, endIndex, field, isPartOfTitle: false };
}

function parseDateSchedule(text: string, options: DeadlineOptions): Schedule {
  const weeklyPhrase = findWeeklyPhrase(text);
  const dateText = weeklyPhrase
    ? maskMatches(maskRange(text, weeklyPhrase.range), SERIES_END_PATTERN)
    : text;
  const { deadline = null, ranges = [] } = findDeadline(dateText, options) ?? {};
  const spans = ranges.map((range) => createSpan(range, 'deadline'));
  if (weeklyPhrase) spans.push(createSpan(weeklyPhrase.range, 'repeatRule'));
  const remainingText = spans.reduce(maskRange, text);

  return {
    deadline,
    repeatRule: weeklyPhrase && createWeeklyRule(weeklyPhrase, deadline?.dueDate ?? null),
    spans: spans.map((span) =>
      createSpan(extendRangeStart(remainingText, span, DEADLINE_PREFIX_PATTERN), span.field),
    ),
  };
}

/** The result has no span if no upcoming class matches. It has a module if only one does. */
function parseClassSchedule(
  { classType, isRepeating, range }: ClassPhrase,
  typedModuleId: string | undefined,
  { upcomingClasses, chosenModuleId, defaultModuleId }: QuickAddOptions,
): Schedule & Pick<QuickAddResult, 'moduleId'> {
  const moduleId = chosenModuleId ?? typedModuleId ?? defaultModuleId ?? null;
  const [nextClass, ...laterClasses] = filterClasses(upcomingClasses, { moduleId, classType });
  if (!nextClass) return EMPTY_QUICK_ADD_RESULT;

  const isOneModule = laterClasses.every((other) => other.moduleId === nextClass.moduleId);
  return {
    moduleId: isOneModule ? nextClass.moduleId : null,
    deadline: isRepeating ? null : createClassDeadline(nextClass),
    repeatRule: isRepeating ? { kind: 'beforeClass', classType } : null,
    spans: [createSpan(range, isRepeating ? 'repeatRule' : 'deadline')],
  };
}

/** Reads a to-do's type, module and schedule from text such as "essay law204 26 feb noon". */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  if (text.length > MAX_TODO_TITLE_LENGTH) return EMPTY_QUICK_ADD_RESULT;

  const namedModule = findNamedModule(text, options.modules);
  const textWithoutModule = namedModule ? maskRange(text, namedModule.span) : text;
  const classPhrase = findClassPhrase(textWithoutModule);
  const dateSchedule = classPhrase
    ? EMPTY_QUICK_ADD_RESULT
    : parseDateSchedule(textWithoutModule, options);
  const remainingText = dateSchedule.spans.reduce(maskRange, textWithoutModule);

  // "Contract essay" belongs to Contract Law, but "sign housing contract" does not.
  const moduleMatch =
    namedModule ??
    (isAboutStudy(remainingText) ? findModuleByKeyword(remainingText, options.modules) : null);
  const classSchedule =
    classPhrase && parseClassSchedule(classPhrase, moduleMatch?.moduleId, options);

  const { deadline, repeatRule, spans: scheduleSpans } = classSchedule ?? dateSchedule;
  const spans = [...scheduleSpans];
  if (moduleMatch && !spans.some((span) => doRangesOverlap(span, moduleMatch.span))) {
    spans.push(moduleMatch.span);
  }
  return {
    type: inferTodoType(remainingText),
    moduleId: moduleMatch?.moduleId ?? classSchedule?.moduleId ?? null,
    deadline,
    repeatRule,
    spans: spans.sort((first, second) => first.startIndex - second.startIndex),
  };
}
