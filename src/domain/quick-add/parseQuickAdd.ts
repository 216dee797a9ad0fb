import { type DeadlineOptions, findDeadline } from './findDeadline';
import { findModuleByKeyword, findNamedModule } from './findNamedModule';
import { inferTodoType } from './inferTodoType';
import { EMPTY_QUICK_ADD_RESULT, type QuickAddResult, type QuickAddSpan } from './quickAddResult';
import { extendRangeStart, maskRange } from './textRange';
import type { Module } from '../modules/module';
import { MAX_TODO_TITLE_LENGTH } from '../todos/todo';

/** "due by " in "essay due by Friday". */
const DEADLINE_PREFIX_PATTERN =
  /(?:\b(?:due(?: date)?|deadline|by|before|until|no later than|w\/c|for|on|(?<!hand[ -])in|at|(?:(?:start|beginning|end) )?of|the):?\s+|@\s*){1,3}$/i;

/** Reads a to-do's type, module and deadline from text such as "essay law204 26 feb noon". */
export function parseQuickAdd(
  text: string,
  options: DeadlineOptions & { modules: readonly Module[] },
): QuickAddResult {
  if (text.length > MAX_TODO_TITLE_LENGTH) return EMPTY_QUICK_ADD_RESULT;

  const namedModule = findNamedModule(text, options.modules);
  const textWithoutModule = namedModule ? maskRange(text, namedModule.span) : text;
  const deadlineMatch = findDeadline(textWithoutModule, options);
  const deadlineRanges = deadlineMatch?.ranges ?? [];
  const remainingText = deadlineRanges.reduce(maskRange, textWithoutModule);

  const type = inferTodoType(remainingText);
  // "Contract essay" belongs to Contract Law, but "sign housing contract" does not.
  const isStudyType = type !== null && type !== 'task';
  const moduleMatch =
    namedModule ?? (isStudyType ? findModuleByKeyword(remainingText, options.modules) : null);

  const spans = deadlineRanges.map((range): QuickAddSpan => {
    const { startIndex, endIndex } = extendRangeStart(
      remainingText,
      range,
      DEADLINE_PREFIX_PATTERN,
    );
    return { startIndex, endIndex, field: 'deadline', isPartOfTitle: false };
  });
  if (moduleMatch) spans.push(moduleMatch.span);

  return {
    type,
    moduleId: moduleMatch?.moduleId ?? null,
    deadline: deadlineMatch?.deadline ?? null,
    spans: spans.sort((first, second) => first.startIndex - second.startIndex),
  };
}
