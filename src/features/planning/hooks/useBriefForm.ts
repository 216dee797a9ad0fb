import { useMemo, useState } from 'react';

import {
  type AssignmentDetails,
  type BriefSource,
  type DetailErrors,
  findDetailErrors,
  findSourceError,
  getSourceText,
  suggestDetails,
} from '@/domain/brief-analysis/briefForm';
import type { CalendarDate } from '@/domain/calendar/calendarDate';
import { getTimeOfDay } from '@/domain/todos/deadline';
import type { Todo } from '@/domain/todos/todo';
import type { UserFacingError } from '@/domain/UserFacingError';
import { useModules } from '@/hooks/CoreDataProvider';
import { useToday } from '@/ui/TimeProvider';
import type { PlanRequest } from '@/use-cases/planning/proposePlan';

import { useBriefAnalysis } from './useBriefAnalysis';

type BriefRequest = Omit<PlanRequest, 'outline'>;

export interface BriefFormState {
  source: BriefSource;
  details: AssignmentDetails;
  /** The deadline that the brief states. */
  briefDueDate: CalendarDate | null;
  isAnalyzing: boolean;
  /** Both are empty until the first submission. */
  sourceError: UserFacingError | null;
  detailErrors: DetailErrors;
  setSource: (source: BriefSource) => void;
  updateDetails: (changes: Partial<AssignmentDetails>) => void;
  /** Returns the request, or shows the errors and returns null. */
  submitForm: () => BriefRequest | null;
}

/** Each detail comes from the student's edit, or else from `todo`, or else from the brief. */
export function useBriefForm(todo: Todo | null): BriefFormState {
  const modules = useModules();
  const today = useToday();
  const [source, setSource] = useState<BriefSource>({ pastedText: '', attachment: null });
  const [editedDetails, setEditedDetails] = useState<Partial<AssignmentDetails>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const sourceError = useMemo(() => findSourceError(source), [source]);
  const analysis = useBriefAnalysis(sourceError ? null : getSourceText(source));

  const suggestion = suggestDetails(source, analysis, modules, today);
  // The brief's time applies only to the brief's date.
  const hasOtherDate = Boolean(todo?.dueDate) && todo?.dueDate !== suggestion.dueDate;
  const suggestedTime = hasOtherDate ? null : suggestion.dueTime;
  const details = {
    title: todo?.title ?? suggestion.title,
    moduleId: todo?.moduleId ?? suggestion.moduleId,
    dueDate: todo?.dueDate ?? suggestion.dueDate,
    dueTime: todo?.dueAt ? getTimeOfDay(todo.dueAt) : suggestedTime,
    ...editedDetails,
  };
  const detailErrors = findDetailErrors(details, today);

  function submitForm(): BriefRequest | null {
    setHasSubmitted(true);
    const { dueDate } = details;
    if (!analysis || dueDate === null || Object.keys(detailErrors).length > 0) return null;
    return {
      ...details,
      dueDate,
      // Acceptance may match an assignment that this form never showed, whose time must stay.
      dueTime: todo ? details.dueTime : (details.dueTime ?? undefined),
      todoId: todo?.id ?? null,
      briefText: getSourceText(source),
      analysis,
    };
  }

  return {
    source,
    details,
    briefDueDate: suggestion.dueDate,
    isAnalyzing: !sourceError && !analysis,
    sourceError: hasSubmitted ? sourceError : null,
    // The brief may supply the details, so their errors are hidden while it is missing.
    detailErrors: hasSubmitted && !sourceError ? detailErrors : {},
    setSource,
    updateDetails: (changes) => setEditedDetails((previous) => ({ ...previous, ...changes })),
    submitForm,
  };
}
