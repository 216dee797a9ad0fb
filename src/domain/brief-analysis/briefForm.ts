import type { CalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import { WORK_KIND_LABELS } from '../plans/plan';
import { findNamedModule } from '../quick-add/findNamedModule';
import type { TimeOfDay } from '../todos/deadline';
import type { UserFacingError } from '../UserFacingError';
import type { BriefAnalysis } from './analyzeBrief';
import { findPastedBriefError } from './pastedBriefErrors';

export interface BriefSource {
  pastedText: string;
  /** Takes precedence over `pastedText`, which is kept in case the file is removed. */
  attachment: { fileName: string; text: string } | null;
}

export interface AssignmentDetails {
  title: string;
  moduleId: string | null;
  dueDate: CalendarDate | null;
  dueTime: TimeOfDay | null;
}

/** A brief names its own module near the top. Later mentions may be of other modules. */
const HEADER_LENGTH = 1500;
const HEADING_LINE_COUNT = 3;
const MAX_WORD_COUNT = 100_000;
/** The "," of "2,000" or the space of "2 000" */
const DIGIT_SEPARATOR_PATTERN = /[,. ](?=\d{3})/g;

export function findSourceError({ attachment, pastedText }: BriefSource): UserFacingError | null {
  return attachment ? null : findPastedBriefError(pastedText);
}

export function getSourceText({ attachment, pastedText }: BriefSource): string {
  return attachment?.text ?? pastedText;
}

function findModule(source: BriefSource, modules: readonly Module[]): Module | undefined {
  const header = `${source.attachment?.fileName ?? ''}\n${getSourceText(source).slice(0, HEADER_LENGTH)}`;
  const headings = header
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .slice(0, HEADING_LINE_COUNT)
    .filter((line) => !line.endsWith('.'));
  // Outside a heading, a one-word title such as "Statistics" is an ordinary word.
  const candidates = modules.map((module) =>
    module.title.includes(' ') ? module : { ...module, title: '' },
  );
  const match = findNamedModule(header, candidates) ?? findNamedModule(headings.join(' '), modules);
  return modules.find(({ id }) => id === match?.moduleId);
}

/** Returns the details that the brief itself gives. A deadline in the past is last year's. */
export function suggestDetails(
  source: BriefSource,
  analysis: BriefAnalysis | null,
  modules: readonly Module[],
  today: CalendarDate,
): AssignmentDetails {
  const module = findModule(source, modules);
  const title = analysis?.title ?? '';
  const isGenericTitle = Object.values(WORK_KIND_LABELS).includes(title);
  const deadline = analysis?.dueDate && analysis.dueDate >= today ? analysis : null;
  return {
    title: module && isGenericTitle ? `${module.title} ${title.toLowerCase()}` : title,
    moduleId: module?.id ?? null,
    dueDate: deadline?.dueDate ?? null,
    dueTime: deadline?.dueTime ?? null,
  };
}

/** Returns null for empty text, and NaN for text that is not a number. */
export function parseWordCountInput(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(DIGIT_SEPARATOR_PATTERN, ''));
}

export function findWordCountError(text: string): string | null {
  const count = parseWordCountInput(text);
  const isValid =
    count === null || (Number.isInteger(count) && count > 0 && count <= MAX_WORD_COUNT);
  return isValid ? null : 'Enter a number up to 100,000, or leave it empty.';
}

export interface DetailErrors {
  title?: string;
  dueDate?: string;
}

export function findDueDateError(dueDate: CalendarDate | null, today: CalendarDate): string | null {
  if (dueDate === null) return 'Add the date it’s due.';
  return dueDate < today ? 'That date has passed. Choose a later one.' : null;
}

export function findDetailErrors(
  { title, dueDate }: AssignmentDetails,
  today: CalendarDate,
): DetailErrors {
  const errors: DetailErrors = {};
  if (title.trim() === '') errors.title = 'Give the assignment a name.';
  const dueDateError = findDueDateError(dueDate, today);
  if (dueDateError !== null) errors.dueDate = dueDateError;
  return errors;
}
