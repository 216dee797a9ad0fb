import type { GRADE_SCALE_IDS } from '../settings';

export type GradeScaleId = (typeof GRADE_SCALE_IDS)[number];

export interface GradeBand {
  /** "First". A band of the percentage scale has no name. */
  name?: string;
  /** The lowest percentage in the band. */
  boundary: number;
  gradePoints?: number;
}

export interface GradeScale {
  id: GradeScaleId;
  label: string;
  /** Highest first. */
  bands: GradeBand[];
  /** Applies below every one of `bands`. */
  failingBand: GradeBand;
}

export const DEFAULT_GRADE_SCALES: Record<GradeScaleId, GradeScale> = {
  uk: {
    id: 'uk',
    label: 'UK classes',
    bands: [
      { name: 'First', boundary: 70 },
      { name: '2:1', boundary: 60 },
      { name: '2:2', boundary: 50 },
      { name: 'Third', boundary: 40 },
    ],
    failingBand: { name: 'Fail', boundary: 0 },
  },
  us: {
    id: 'us',
    label: 'US letters and GPA',
    bands: [
      { name: 'A', boundary: 93, gradePoints: 4 },
      { name: 'A−', boundary: 90, gradePoints: 3.7 },
      { name: 'B+', boundary: 87, gradePoints: 3.3 },
      { name: 'B', boundary: 83, gradePoints: 3 },
      { name: 'B−', boundary: 80, gradePoints: 2.7 },
      { name: 'C+', boundary: 77, gradePoints: 2.3 },
      { name: 'C', boundary: 73, gradePoints: 2 },
      { name: 'C−', boundary: 70, gradePoints: 1.7 },
      { name: 'D+', boundary: 67, gradePoints: 1.3 },
      { name: 'D', boundary: 63, gradePoints: 1 },
      { name: 'D−', boundary: 60, gradePoints: 0.7 },
    ],
    failingBand: { name: 'F', boundary: 0, gradePoints: 0 },
  },
  australia: {
    id: 'australia',
    label: 'Australian grades',
    bands: [
      { name: 'High Distinction', boundary: 85 },
      { name: 'Distinction', boundary: 75 },
      { name: 'Credit', boundary: 65 },
      { name: 'Pass', boundary: 50 },
    ],
    failingBand: { name: 'Fail', boundary: 0 },
  },
  percentage: {
    id: 'percentage',
    label: 'Percentages',
    bands: [90, 80, 70, 60, 50].map((boundary) => ({ boundary })),
    failingBand: { boundary: 0 },
  },
};

const SCALE_IDS_BY_REGION = new Map<string | null, GradeScaleId>([
  ['GB', 'uk'],
  ['IE', 'uk'],
  ['US', 'us'],
  ['AU', 'australia'],
]);

export function getRegionalScaleId(regionCode: string | null): GradeScaleId {
  return SCALE_IDS_BY_REGION.get(regionCode) ?? 'percentage';
}

/** Returns the scale with the boundaries that the student has edited. */
export function getGradeScale(
  scaleId: GradeScaleId,
  boundariesByScaleId: Record<string, number[]>,
): GradeScale {
  const scale = DEFAULT_GRADE_SCALES[scaleId];
  const bands = scale.bands.map((band, index) => ({
    ...band,
    boundary: boundariesByScaleId[scaleId]?.[index] ?? band.boundary,
  }));
  return { ...scale, bands };
}

export function getBand({ bands, failingBand }: GradeScale, percentage: number): GradeBand {
  return bands.find(({ boundary }) => percentage >= boundary) ?? failingBand;
}
