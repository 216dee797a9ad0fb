import { max, median, min, sort, sum } from 'd3-array';

import { getBand, type GradeScale } from './gradeScale';
import type { ModuleResult } from './moduleResult';
import { removeFloatError } from './rounding';
import type { CalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import type { Module } from '../modules/module';
import type { ModuleTerm } from '../modules/moduleTerms';
import type { CalendarProfile } from '../terms/calendarProfile';
import { getAcademicYear } from '../terms/nominalTerms';
import { getTermEndDate, type Term } from '../terms/term';

export interface CreditedModule extends Module {
  credits: number | null;
}

export interface GradedModule extends CreditedModule {
  result: ModuleResult;
}

export interface GradedYear {
  /** "2026–27", or "2027" if its terms are within one calendar year. Empty if there is no term. */
  label: string;
  isCurrent: boolean;
  modules: GradedModule[];
}

export interface YearResult {
  average: number;
  /** Null if the scale has no grade points. */
  gradePointAverage: number | null;
  /** For each module, the percentage of the year that its graded work makes up. */
  gradedShares: number[];
}

interface YearCalendar {
  profile: CalendarProfile;
  terms: readonly Term[];
  moduleTerms: readonly ModuleTerm[];
  today: CalendarDate;
}

/** What a module without credits counts as. Undefined if no module has any. */
export function getAssumedCredits(modules: readonly GradedModule[]): number | undefined {
  return median(modules, ({ credits }) => (credits === 0 ? null : credits));
}

/** Weights each graded module's average by its credits. Returns null if none counts. */
export function getYearResult(
  modules: readonly GradedModule[],
  scale: GradeScale,
): YearResult | null {
  const assumedCredits = getAssumedCredits(modules) ?? 1;
  const results = modules.map(({ credits, result }) => ({
    ...result,
    credits: credits ?? assumedCredits,
  }));
  const gradedResults = results.flatMap(({ average, credits }) =>
    average === null ? [] : { average, credits },
  );
  const gradedCredits = sum(gradedResults, ({ credits }) => credits);
  if (gradedCredits === 0) return null;

  const getWeightedMean = (getValue: (average: number) => number): number =>
    removeFloatError(
      sum(gradedResults, ({ average, credits }) => getValue(average) * credits) / gradedCredits,
    );
  const hasGradePoints = scale.failingBand.gradePoints !== undefined;
  const totalCredits = sum(results, ({ credits }) => credits);
  return {
    average: getWeightedMean((average) => average),
    gradePointAverage: hasGradePoints
      ? getWeightedMean((average) => getBand(scale, average).gradePoints ?? 0)
      : null,
    gradedShares: results.map(({ gradedShare, credits }) => (gradedShare * credits) / totalCredits),
  };
}

function formatYearLabel(terms: readonly Term[]): string {
  const firstYear = min(terms, ({ startDate }) => startDate.slice(0, 4)) ?? '';
  const lastYear = max(terms, (term) => getTermEndDate(term).slice(0, 4)) ?? '';
  return firstYear === lastYear ? firstYear : `${firstYear}–${lastYear.slice(2)}`;
}

/** Each module counts once, in the year of its latest term that has started, or else of its first. */
export function groupModulesByYear(
  modules: readonly GradedModule[],
  { profile, terms, moduleTerms, today }: YearCalendar,
): GradedYear[] {
  function findYear(candidates: readonly Term[]): number | undefined {
    const term = candidates.findLast(({ startDate }) => startDate <= today) ?? candidates[0];
    return term && getAcademicYear(profile, term);
  }

  const currentYear = findYear(terms);
  const modulesByYear = groupByKey(modules, (module) => {
    const taughtTerms = terms.filter(({ id }) =>
      moduleTerms.some(({ moduleId, termId }) => moduleId === module.id && termId === id),
    );
    return findYear(taughtTerms) ?? currentYear;
  });
  return sort(modulesByYear, ([year]) => year).map(([year, yearModules]) => ({
    label: formatYearLabel(terms.filter((term) => getAcademicYear(profile, term) === year)),
    isCurrent: year === currentYear,
    modules: yearModules,
  }));
}
