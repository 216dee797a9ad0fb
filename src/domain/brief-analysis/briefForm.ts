import type { CalendarDate } from '../calendar/calendarDate';
import type { Module } from '../modules/module';
import { findNamedModule } from '../quick-add/findNamedModule';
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
}

/** A brief names its own module near the top. Later mentions may be of other modules. */
const HEADER_LENGTH = 1500;

export function findSourceError({ attachment, pastedText }: BriefSource): UserFacingError | null {
  return attachment ? null : findPastedBriefError(pastedText);
}

export function getSourceText({ attachment, pastedText }: BriefSource): string {
  return attachment?.text ?? pastedText;
}

function findModuleId(source: BriefSource, modules: readonly Module[]): string | null {
  const header = `${source.attachment?.fileName ?? ''} ${getSourceText(source).slice(0, HEADER_LENGTH)}`;
  // A one-word title, such as "Statistics", is also an ordinary word of other modules' briefs.
  const candidates = modules.map((module) =>
    module.title.includes(' ') ? module : { ...module, title: '' },
  );
  return findNamedModule(header, candidates)?.moduleId ?? null;
}

/** Returns the details that the brief itself gives. A deadline in the past is last year's. */
export function suggestDetails(
  source: BriefSource,
  analysis: BriefAnalysis | null,
  modules: readonly Module[],
  today: CalendarDate,
): AssignmentDetails {
  return {
    title: analysis?.title ?? '',
    moduleId: findModuleId(source, modules),
    dueDate: analysis?.dueDate && analysis.dueDate >= today ? analysis.dueDate : null,
  };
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
