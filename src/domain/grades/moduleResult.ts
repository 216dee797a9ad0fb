import { mean, sum } from 'd3-array';

import { type GradeItem, listScores, type Score } from './gradeItem';
import { getBand, type GradeBand, type GradeScale } from './gradeScale';
import { removeFloatError } from './rounding';

/** Three weights of 33.3 stand for a whole module. */
const WEIGHT_TOLERANCE = 0.25;

/** Every field is a percentage. */
export interface ModuleResult {
  /** The weighted mean of the graded work. Null until work with a weight is graded. */
  average: number | null;
  totalWeight: number;
  /** The share of the module that is graded. */
  gradedShare: number;
  /** The module's result if the remaining work scores 0. */
  earnedShare: number;
}

export interface BandTarget {
  band: GradeBand;
  status: 'secured' | 'reachable' | 'unreachable';
  /** What the remaining work must average, rounded up to a whole percentage. */
  requiredAverage: number;
}

export function getMeanPercentage(scores: readonly Score[]): number {
  return mean(scores, ({ points, maxPoints }) => (points * 100) / (maxPoints ?? 100)) ?? 0;
}

/** A cancelled item counts only if it is graded. */
function getCountedWeight(item: GradeItem): number {
  return item.isCancelled && listScores(item).length === 0 ? 0 : item.weight;
}

function getGradedWeight(item: GradeItem): number {
  return sum(listScores(item), () => item.weight / item.parts.length);
}

export function isWeightComplete(totalWeight: number): boolean {
  return Math.abs(totalWeight - 100) <= WEIGHT_TOLERANCE;
}

function getTotalWeight(items: readonly GradeItem[]): number {
  return removeFloatError(sum(items, getCountedWeight));
}

/** Weight missing from 100 counts as remaining work. Weights above 100 are scaled down to it. */
function getFullWeight(items: readonly GradeItem[]): number {
  const totalWeight = getTotalWeight(items);
  return isWeightComplete(totalWeight) ? totalWeight : Math.max(totalWeight, 100);
}

/** For each item, returns the percentage of the module that its graded parts make up. */
export function listGradedShares(items: readonly GradeItem[]): number[] {
  const fullWeight = getFullWeight(items);
  return items.map((item) => (getGradedWeight(item) * 100) / fullWeight);
}

export function getModuleResult(items: readonly GradeItem[]): ModuleResult {
  const gradedWeight = sum(items, getGradedWeight);
  const weightedSum = sum(
    items,
    (item) => getGradedWeight(item) * getMeanPercentage(listScores(item)),
  );
  return {
    average: gradedWeight > 0 ? removeFloatError(weightedSum / gradedWeight) : null,
    totalWeight: getTotalWeight(items),
    gradedShare: sum(listGradedShares(items)),
    earnedShare: weightedSum / getFullWeight(items),
  };
}

export function isFullyGraded({ gradedShare }: ModuleResult): boolean {
  return removeFloatError(gradedShare) === 100;
}

function getTargetStatus(requiredAverage: number): BandTarget['status'] {
  if (requiredAverage <= 0) return 'secured';
  return requiredAverage > 100 ? 'unreachable' : 'reachable';
}

/** Returns a target for the current band and each higher one, highest first. */
export function listBandTargets(result: ModuleResult, scale: GradeScale): BandTarget[] {
  const { average, gradedShare, earnedShare } = result;
  if (average === null || isFullyGraded(result)) return [];

  const currentBand = getBand(scale, average);
  return scale.bands
    .filter(({ boundary }) => boundary >= currentBand.boundary)
    .map((band) => {
      const exactAverage = ((band.boundary - earnedShare) * 100) / (100 - gradedShare);
      const requiredAverage = Math.ceil(removeFloatError(exactAverage));
      return { band, requiredAverage, status: getTargetStatus(requiredAverage) };
    });
}
