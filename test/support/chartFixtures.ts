import { buildChart } from '@/domain/chart/buildChart';

export function buildChartFromLines(type, lines, chosenRoles = [], options = {}) {
  return buildChart({ type, rows: lines.map((line) => line.split('|')), chosenRoles, ...options });
}

export function getSeriesNames(type, lines, chosenRoles) {
  return buildChartFromLines(type, lines, chosenRoles).series.map(({ name }) => name);
}
