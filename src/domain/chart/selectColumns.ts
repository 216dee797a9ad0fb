import { type Column, type ColumnSelection, getColumns, isEmptyColumn } from './chartColumns';
import type { ChartType } from './chartType';
import { isMeasurementColumn } from './columnKinds';
import type { ChartColumnState, ChosenRoles, ColumnRole } from './columnRole';
import { inferColumns } from './inferColumns';

export interface ChartSource {
  type: ChartType;
  /** The first row holds the headings. */
  rows: readonly string[][];
  chosenRoles: ChosenRoles;
}

function applyChosenRoles(
  { type, chosenRoles }: ChartSource,
  columns: readonly Column[],
): ColumnSelection {
  const roles = columns.map(
    (column, index) =>
      chosenRoles[index] ?? (type !== 'pie' && isMeasurementColumn(column) ? 'value' : 'ignored'),
  );
  return {
    label: columns[roles.indexOf('label')],
    group: columns[roles.indexOf('group')],
    values: columns.filter((_, index) => roles[index] === 'value'),
  };
}

export function selectColumns(source: ChartSource, columns: readonly Column[]): ColumnSelection {
  const { label, group, values } =
    source.chosenRoles.length > 0
      ? applyChosenRoles(source, columns)
      : inferColumns(source.type, columns);
  return source.type === 'pie' ? { label, values: values.slice(0, 1) } : { label, group, values };
}

function getColumnRole({ label, group, values }: ColumnSelection, column: Column): ColumnRole {
  if (column === label) return 'label';
  if (column === group) return 'group';
  return values.includes(column) ? 'value' : 'ignored';
}

export function getChartColumnState(source: ChartSource): ChartColumnState {
  const columns = getColumns(source.rows);
  const selection = selectColumns(source, columns);
  return {
    columns: columns.map((column) => ({
      heading: column.heading,
      role: getColumnRole(selection, column),
    })),
    hasChosenRoles: source.chosenRoles.length > 0,
  };
}

/** Returns the current roles with `role` at `columnIndex`, taken from its holder if only one may have it. */
export function chooseColumnRole(
  source: ChartSource,
  columnIndex: number,
  role: ColumnRole,
): ChosenRoles {
  const columns = getColumns(source.rows);
  const selection = selectColumns(source, columns);
  const isExclusive = role !== 'value' || source.type === 'pie';
  // Choosing the other column as a scatter chart's x swaps the axes.
  const displacedRole = source.type === 'scatter' && role === 'label' ? 'value' : 'ignored';
  return columns.map((column, index) => {
    if (index === columnIndex) return role;
    const currentRole = getColumnRole(selection, column);
    if (currentRole === 'ignored' && isEmptyColumn(column))
      return source.chosenRoles[index] ?? null;
    return isExclusive && currentRole === role ? displacedRole : currentRole;
  });
}
