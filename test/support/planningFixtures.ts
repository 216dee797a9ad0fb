import { analyzeBrief } from '@/domain/brief-analysis/analyzeBrief';
import { parseBlocks } from '@/domain/brief-analysis/parsing/parseBlocks';
import { composeSteps } from '@/domain/brief-analysis/steps/composeSteps';
import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { runToCompletion } from '@/domain/computation';
import { createPlanStep } from '@/domain/plans/editSteps';
import { createStepDraft } from '@/domain/plans/plan';

export const DATE_OPTIONS = { today: '2027-02-03', isMonthFirst: false };

export function analyzeLines(...lines) {
  return runToCompletion(analyzeBrief(lines.join('\n\n'), DATE_OPTIONS));
}

export function listBlocks(text) {
  return runToCompletion(parseBlocks(text));
}

export function listDefaultSteps(...lines) {
  const analysis = analyzeLines(...lines);
  return composeSteps(analysis, analysis.outline);
}

export function listStepTitles(...lines) {
  return listDefaultSteps(...lines).map(({ title }) => title);
}

export function buildStep(id, overrides = {}) {
  const draft = createStepDraft(`Draft ${id}`, 60);
  return { ...createPlanStep(draft, id, '2027-02-07'), ...overrides };
}

/** One week per character of `pattern`: "T" is a teaching week and "-" is a holiday. */
export function buildWeeks(pattern, firstDate = '2027-02-01') {
  return [...pattern].map((character, index) => ({
    id: `week${index}`,
    startDate: addCalendarDays(firstDate, index * 7),
    isTeaching: character === 'T',
  }));
}
