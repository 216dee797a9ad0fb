export const CHART_TYPES = [
  'bar',
  'line',
  'area',
  'stackedBar',
  'scatter',
  'pie',
  'histogram',
  'boxPlot',
] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const CHART_TYPE_LABELS: Record<ChartType, string> = {
  bar: 'Bar',
  line: 'Line',
  area: 'Area',
  stackedBar: 'Stacked bar',
  scatter: 'Scatter',
  pie: 'Pie',
  histogram: 'Histogram',
  boxPlot: 'Box plot',
};
