import { type ClassPhrase, findClassPhrase } from './findClassPhrase';
import { createNextDeadline, type DeadlineOptions, findDeadline } from './findDeadline';
import { findModuleByKeyword, findNamedModule, maskPluralKeywords } from './findNamedModule';
import { findSeriesEnd, findSeriesTime } from './findSeriesBounds';
import { findWeeklyPhrase } from './findWeeklyPhrase';
import { inferTodoType, isAboutStudy } from './inferTodoType';
import { maskWordCounts } from './maskQuantities';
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
import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import type { ModuleClass } from '../modules/moduleClass';
import { createClassDeadline } from '../todos/deadline';
import { createWeeklyRule, filterClasses } from '../todos/repeatRule';
import { MAX_TODO_TITLE_LENGTH, type RepeatRule } from '../todos/todo';

/** "due by " in "essay due by Friday". */
const DEADLINE_PREFIX_PATTERN =
  /(?:\b(?:due(?: date)?|deadline|by|before|until|till?|starting(?: from)?|(?<=\| )(?:from|ending|through|thru|up to)|no later than|w\/c|for|on|(?<!hand[ -])in|at|(?:(?:start|beginning|end) )?of|the):?\s+|@\s*){1,3}$/i;
/** chrono-node would read "from 12" in "from 12 feb" as a time. */
const START_CUE_PATTERN = /\bfrom\b/gi;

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

/** Extends each of `spans` over the words that introduce it. */
function extendSpans(text: string, spans: readonly QuickAddSpan[]): QuickAddSpan[] {
  const remainingText = spans.reduce(maskRange, text);
  return spans.map((span) =>
    createSpan(extendRangeStart(remainingText, span, DEADLINE_PREFIX_PATTERN), span.field),
  );
}

/** Reads the start, time and end of the series whose rule is at `ruleRange`. */
function parseSeriesSchedule(
  text: string,
  ruleRange: TextRange,
  createRule: (startDate: CalendarDate | null) => RepeatRule,
  options: DeadlineOptions,
): Schedule {
  const end = findSeriesEnd(maskRange(text, ruleRange), options);
  const readRanges = end ? [ruleRange, end.clauseRange] : [ruleRange];
  const remainingText = maskMatches(readRanges.reduce(maskRange, text), START_CUE_PATTERN);
  const time = findSeriesTime(remainingText, ruleRange.endIndex, options);
  const timeRanges = time ? [time.range] : [];
  const start = findDeadline(timeRanges.reduce(maskRange, remainingText), options);

  const startDate = start?.deadline.dueDate ?? null;
  const dueTime = time?.dueTime ?? end?.dueTime;
  const startsAt = startDate ? parseCalendarDate(startDate) : options.now;
  const repeatRule = createRule(startDate);
  return {
    deadline: dueTime ? createNextDeadline(dueTime, startsAt) : (start?.deadline ?? null),
    repeatRule: end?.endDate ? { ...repeatRule, endDate: end.endDate } : repeatRule,
    spans: extendSpans(text, [
      ...[ruleRange, ...(end?.ranges ?? [])].map((range) => createSpan(range, 'repeatRule')),
      ...[...timeRanges, ...(start?.ranges ?? [])].map((range) => createSpan(range, 'deadline')),
    ]),
  };
}

function parseDateSchedule(text: string, options: DeadlineOptions): Schedule {
  const weeklyPhrase = findWeeklyPhrase(text);
  if (weeklyPhrase) {
    const { range, ...rule } = weeklyPhrase;
    return parseSeriesSchedule(text, range, (date) => createWeeklyRule(rule, date), options);
  }
  const { deadline = null, ranges = [] } = findDeadline(text, options) ?? {};
  const spans = ranges.map((range) => createSpan(range, 'deadline'));
  return { deadline, repeatRule: null, spans: extendSpans(text, spans) };
}

/** The result has no span if no upcoming class matches. It has a module if only one does. */
function parseClassSchedule(
  text: string,
  { classType, isRepeating, range }: ClassPhrase,
  typedModuleId: string | undefined,
  options: QuickAddOptions,
): Schedule & Pick<QuickAddResult, 'moduleId'> {
  const { upcomingClasses, chosenModuleId, defaultModuleId } = options;
  const moduleId = chosenModuleId ?? typedModuleId ?? defaultModuleId ?? null;
  const [nextClass, ...laterClasses] = filterClasses(upcomingClasses, { moduleId, classType });
  if (!nextClass) return EMPTY_QUICK_ADD_RESULT;

  const schedule: Schedule = isRepeating
    ? parseSeriesSchedule(text, range, () => ({ kind: 'beforeClass', classType }), options)
    : {
        deadline: createClassDeadline(nextClass),
        repeatRule: null,
        spans: [createSpan(range, 'deadline')],
      };
  const isOneModule = laterClasses.every((other) => other.moduleId === nextClass.moduleId);
  return { ...schedule, moduleId: isOneModule ? nextClass.moduleId : null };
}

/** Reads a to-do's type, module and schedule from text such as "essay law204 26 feb noon". */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  if (text.length > MAX_TODO_TITLE_LENGTH) return EMPTY_QUICK_ADD_RESULT;

  const namedModule = findNamedModule(text, options.modules);
  const textWithoutModule = maskWordCounts(namedModule ? maskRange(text, namedModule.span) : text);
  const classPhrase = findClassPhrase(textWithoutModule);
  const dateSchedule = classPhrase
    ? EMPTY_QUICK_ADD_RESULT
    : parseDateSchedule(maskPluralKeywords(textWithoutModule, options.modules), options);
  const remainingText = dateSchedule.spans.reduce(maskRange, textWithoutModule);

  // "Contract essay" belongs to Contract Law, but "sign housing contract" does not.
  const moduleMatch =
    namedModule ??
    (isAboutStudy(remainingText) ? findModuleByKeyword(remainingText, options.modules) : null);
  const classSchedule =
    classPhrase &&
    parseClassSchedule(textWithoutModule, classPhrase, moduleMatch?.moduleId, options);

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
