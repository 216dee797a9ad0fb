import { getTableRows } from './documentText';
import { getChartType, getChosenRoles } from './nodeAttributes';
import type { DocumentNode } from './noteDocument';
import type { ChartSource } from '../chart/selectColumns';

/** Returns null unless `node` is a table with a chart. */
export function getChartSource(node: DocumentNode): ChartSource | null {
  const type = getChartType(node);
  return type && { type, rows: getTableRows(node), chosenRoles: getChosenRoles(node) };
}
