import { getColumns } from './chartColumns';
import type { ChartColumnState } from './columnRole';
import { type ChartSource, getColumnRole, selectColumns } from './selectColumns';
import { findTotalRows } from './totalRows';

function listTotalNames(source: ChartSource): string[] {
  const columns = getColumns(source);
  return findTotalRows(source, columns, selectColumns(source, columns)).names;
}

export function getChartColumnState(source: ChartSource): ChartColumnState {
  const columns = getColumns(source);
  const selection = selectColumns(source, columns);
  return {
    columns: columns.map((column) => ({
      heading: column.heading,
      role: getColumnRole(selection, column),
    })),
    hasChosenRoles: source.chosenRoles.length > 0,
    totalNames: listTotalNames({ ...source, includesTotals: false }),
    includesTotals: source.includesTotals,
  };
}
