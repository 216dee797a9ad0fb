import type { EChartsOption, XAXisComponentOption } from 'echarts';

import type {
  BoxPlotChart,
  CategoryChart,
  Chart,
  PieChart,
  ScatterChart,
} from '@/domain/chart/buildChart';
import { getLegendEntries } from '@/domain/chart/describeChart';

import {
  getCategoryXAxis,
  getDateXAxis,
  getLabelStyle,
  getValueXAxis,
  getValueYAxis,
} from './chartAxes';
import type { ChartLayout } from './chartLayout';
import { getSeriesColor } from './seriesColor';

const SURFACE_COLOR = 'var(--color-surface)';
const BAR_RADIUS = 4;
/** A pie's labels share the plot's width with it. The legend repeats them at full size. */
const MIN_PIE_PLOT_WIDTH_EM = 20;

function getBarOption(chart: CategoryChart, layout: ChartLayout): EChartsOption {
  const isHistogram = chart.type === 'histogram';
  const hasCounts =
    isHistogram && chart.series.every(({ values }) => values.every(Number.isInteger));
  const isStacked = chart.type === 'stackedBar';
  // With several series, only a gap shows which bars share a bin.
  const binGap = chart.series.length > 1 ? '24%' : 2;
  const spacing = isHistogram
    ? { barGap: '0%', barCategoryGap: binGap }
    : { barGap: '14%', barCategoryGap: '34%', barMaxWidth: 44 };
  const segmentStyle = isStacked
    ? { borderColor: SURFACE_COLOR, borderWidth: 1, borderRadius: BAR_RADIUS / 2 }
    : {};
  return {
    xAxis: getCategoryXAxis(layout),
    yAxis: getValueYAxis(layout, hasCounts ? { minInterval: 1 } : {}),
    series: chart.series.map(({ values }, index) => ({
      type: 'bar',
      data: values,
      stack: isStacked ? 'total' : undefined,
      itemStyle: { color: getSeriesColor(index), borderRadius: BAR_RADIUS, ...segmentStyle },
      ...spacing,
    })),
  };
}

function getLineXAxis(chart: CategoryChart, layout: ChartLayout): XAXisComponentOption {
  const { positions, hasDateAxis, categories } = chart;
  if (!positions) return getCategoryXAxis(layout);
  return hasDateAxis ? getDateXAxis(layout, positions, categories) : getValueXAxis(layout);
}

function getLineOption(chart: CategoryChart, layout: ChartLayout): EChartsOption {
  const { positions } = chart;
  return {
    xAxis: getLineXAxis(chart, layout),
    yAxis: getValueYAxis(layout, { scale: chart.type === 'line' }),
    series: chart.series.map(({ values }, index) => ({
      type: 'line',
      data: positions?.map((position, rowIndex) => [position, values[rowIndex]]) ?? values,
      symbol: 'circle',
      symbolSize: 7,
      // A value between two gaps has no line, only a symbol.
      showAllSymbol: true,
      itemStyle: { color: getSeriesColor(index) },
      lineStyle: { width: 2.5 },
      areaStyle: chart.type === 'area' ? { opacity: 0.14 } : undefined,
    })),
  };
}

function getScatterOption(chart: ScatterChart, layout: ChartLayout): EChartsOption {
  return {
    xAxis: getValueXAxis(layout),
    yAxis: getValueYAxis(layout, { scale: true }),
    series: chart.series.map(({ points }, index) => ({
      type: 'scatter',
      data: points,
      symbolSize: 10,
      itemStyle: { color: getSeriesColor(index), opacity: 0.9 },
    })),
  };
}

function getPieOption(chart: PieChart, layout: ChartLayout): EChartsOption {
  const fontSize = Math.min(layout.fontSize, layout.width / MIN_PIE_PLOT_WIDTH_EM);
  const legendEntries = getLegendEntries(chart);
  return {
    series: {
      type: 'pie',
      radius: Math.min(layout.height * 0.38, layout.width * 0.25),
      label: { ...getLabelStyle(layout), fontSize },
      labelLine: { length: 8, length2: 8 },
      itemStyle: { borderColor: SURFACE_COLOR, borderWidth: 2, borderRadius: BAR_RADIUS },
      data: chart.slices.map(({ value }, index) => ({
        // A name would be truncated beside the pie on a phone.
        name: legendEntries[index]?.detail,
        value,
        itemStyle: { color: getSeriesColor(index) },
      })),
    },
  };
}

function getBoxPlotOption(chart: BoxPlotChart, layout: ChartLayout): EChartsOption {
  const boxes = chart.series.map((box, index) => ({
    value: [box.lowerWhisker, box.lowerQuartile, box.median, box.upperQuartile, box.upperWhisker],
    itemStyle: { color: 'var(--color-panel)', borderColor: getSeriesColor(index), borderWidth: 2 },
  }));
  const outliers = chart.series.flatMap((box, index) =>
    box.outliers.map((value) => ({
      value: [index, value],
      itemStyle: { color: getSeriesColor(index) },
    })),
  );
  return {
    xAxis: getCategoryXAxis(layout),
    yAxis: getValueYAxis(layout, { scale: true }),
    series: [
      { type: 'boxplot', data: boxes },
      { type: 'scatter', data: outliers, symbolSize: 7 },
    ],
  };
}

function getPlotOption(chart: Chart, layout: ChartLayout): EChartsOption {
  switch (chart.type) {
    case 'bar':
    case 'stackedBar':
    case 'histogram':
      return getBarOption(chart, layout);
    case 'line':
    case 'area':
      return getLineOption(chart, layout);
    case 'scatter':
      return getScatterOption(chart, layout);
    case 'pie':
      return getPieOption(chart, layout);
    case 'boxPlot':
      return getBoxPlotOption(chart, layout);
  }
}

export function getChartOption(chart: Chart, layout: ChartLayout): EChartsOption {
  return {
    animation: false,
    // ECharts writes the family into a double-quoted attribute without escaping it.
    textStyle: { fontFamily: layout.fontFamily.replaceAll('"', "'") },
    // ECharts shrinks the grid until the axis labels and titles fit inside the outer bounds.
    grid: {
      top: 14,
      right: 6,
      bottom: 0,
      left: 0,
      outerBounds: { top: 0, right: 0, bottom: 2, left: 2 },
    },
    ...getPlotOption(chart, layout),
  };
}
