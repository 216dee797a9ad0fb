import type { StepDraft } from '../../plans/plan';
import type { Deadline } from '../facts/findDeadlines';
import { getWordOverlap } from '../text/sentences';

/** Gives each interim deadline to the first step that names everything the deadline is for. */
export function linkInterimDeadlines(
  steps: readonly StepDraft[],
  deadlines: readonly Deadline[],
): StepDraft[] {
  const links = deadlines.flatMap(({ title, date }) =>
    title.split(/, | and /).map((name) => ({
      date,
      step: steps.find((step) => getWordOverlap(name, step.title) === 1),
    })),
  );
  return steps.map((step) => ({
    ...step,
    interimDueDate: links.find((link) => link.step === step)?.date ?? null,
  }));
}
