import {
  type ChartTable,
  type Column,
  type ColumnSelection,
  getColumns,
  isEmptyColumn,
} from './chartColumns';
import type { ChartType } from './chartType';
import { isMeasurementColumn } from './columnKinds';
import { type ChosenRoles, type ColumnRole, hasCompatibleRoles } from './columnRole';
import { inferColumns } from './inferColumns';

export interface ChartSource extends ChartTable {
  type: ChartType;
  chosenRoles: ChosenRoles;
  /** The chart type in which `chosenRoles` were chosen. Null means `type`. */
  chosenRolesType: ChartType | null;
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

export function getColumnRole(
  { label, group, values }: ColumnSelection,
  column: Column,
): ColumnRole {
  if (column === label) return 'label';
  if (column === group) return 'group';
  return values.includes(column) ? 'value' : 'ignored';
}

/** Of the roles chosen in an incompatible type, only the columns that were switched off apply. */
function resolveRoles(source: ChartSource, columns: readonly Column[]): ColumnSelection {
  const { type, chosenRoles } = source;
  const rolesType = source.chosenRolesType ?? type;
  if (chosenRoles.length === 0) return inferColumns(type, columns);
  if (hasCompatibleRoles(rolesType, type)) return applyChosenRoles(source, columns);

  const defaultSelection = inferColumns(rolesType, columns);
  const isSwitchedOff = (column: Column, index: number): boolean =>
    chosenRoles[index] === 'ignored' && getColumnRole(defaultSelection, column) !== 'ignored';
  return inferColumns(
    type,
    columns.filter((column, index) => !isSwitchedOff(column, index)),
  );
}

export function selectColumns(source: ChartSource, columns: readonly Column[]): ColumnSelection {
  const { label, group, values } = resolveRoles(source, columns);
  return source.type === 'pie' ? { label, values: values.slice(0, 1) } : { label, group, values };
}

/** Returns the current roles with `role` at `columnIndex`, taken from its holder if only one may have it. */
export function chooseColumnRole(
  source: ChartSource,
  columnIndex: number,
  role: ColumnRole,
): ChosenRoles {
  const columns = getColumns(source);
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
