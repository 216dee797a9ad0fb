import { CHART_TYPES } from '../../chart/chartType';
import { formatChosenRoles } from '../../chart/columnRole';
import type { ChartSource } from '../../chart/selectColumns';

const TYPE_SOURCE = `(${CHART_TYPES.join('|')})`;
const COLUMNS_SOURCE = `; columns:((?: (?:label|value|group|ignored|auto))+)(?: for ${TYPE_SOURCE})?`;
/** "<!-- chart: bar -->" or "<!-- chart: bar; columns: label value for pie; totals: included -->" */
const CHART_COMMENT_PATTERN = new RegExp(
  `^<!--\\s*chart:\\s*(\\w+)(?:${COLUMNS_SOURCE})?(?:; totals: (included))?\\s*-->$`,
);

/** Returns the table attributes that `line` sets, or null if it is not a chart comment. */
export function parseChartComment(line: string): Record<string, string> | null {
  const [, chartType, chartColumns, chartColumnsType, chartTotals] =
    CHART_COMMENT_PATTERN.exec(line) ?? [];
  if (!chartType) return null;
  return {
    chartType,
    ...(chartColumns && { chartColumns: chartColumns.trim() }),
    ...(chartColumnsType && { chartColumnsType }),
    ...(chartTotals && { chartTotals }),
  };
}

export function formatChartComment(source: ChartSource): string {
  const { type, chosenRoles, chosenRolesType, includesTotals } = source;
  const roles = formatChosenRoles(chosenRoles);
  const fields = [
    `chart: ${type}`,
    roles && `columns: ${roles}${chosenRolesType ? ` for ${chosenRolesType}` : ''}`,
    includesTotals && 'totals: included',
  ];
  return `<!-- ${fields.filter(Boolean).join('; ')} -->`;
}
