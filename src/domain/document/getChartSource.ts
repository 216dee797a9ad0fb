import { getTableRows } from './documentText';
import {
  getChartType,
  getChosenRoles,
  getChosenRolesType,
  getStringAttribute,
} from './nodeAttributes';
import type { DocumentNode } from './noteDocument';
import type { ChartSource } from '../chart/selectColumns';

/** Returns null unless `node` is a table with a chart. */
export function getChartSource(node: DocumentNode): ChartSource | null {
  const type = getChartType(node);
  if (!type) return null;
  return {
    type,
    rows: getTableRows(node),
    includesTotals: getStringAttribute(node, 'chartTotals') === 'included',
    chosenRoles: getChosenRoles(node),
    chosenRolesType: getChosenRolesType(node),
  };
}
