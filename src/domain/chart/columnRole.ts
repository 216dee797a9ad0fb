import type { ChartType } from './chartType';

/** A `label` column is the x-axis. A `group` column splits the rows into one series for each value. */
export const COLUMN_ROLES = ['label', 'value', 'group', 'ignored'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The student's choice for each column. Empty until they choose. Null for a column added since. */
export type ChosenRoles = readonly (ColumnRole | null)[];

export interface ChartColumnState {
  columns: { heading: string; role: ColumnRole }[];
  hasChosenRoles: boolean;
  /** The names of the rows that appear to be totals. */
  totalNames: string[];
  includesTotals: boolean;
}

export function listColumnRoles(type: ChartType): readonly ColumnRole[] {
  if (type === 'pie') return ['label', 'value', 'ignored'];
  return type === 'boxPlot' ? ['value', 'group', 'ignored'] : COLUMN_ROLES;
}

/** Reads a table's `chartColumns`, such as "label auto value". */
export function parseChosenRoles(text: string | null): ChosenRoles {
  const names = text ? text.split(' ') : [];
  return names.map((name) => COLUMN_ROLES.find((role) => role === name) ?? null);
}

export function formatChosenRoles(roles: ChosenRoles): string | null {
  return roles.some(Boolean) ? roles.map((role) => role ?? 'auto').join(' ') : null;
}

const LABELED_TYPES = new Set<ChartType>(['bar', 'line', 'area', 'stackedBar', 'pie']);

/** Returns true if a choice of columns means the same in both types. */
export function hasCompatibleRoles(first: ChartType, second: ChartType): boolean {
  return first === second || (LABELED_TYPES.has(first) && LABELED_TYPES.has(second));
}
