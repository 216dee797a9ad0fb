import type { XAXisComponentOption, YAXisComponentOption } from 'echarts';

import { formatChartNumber } from '@/domain/chart/formatChartNumber';

import { type ChartLayout, LINE_HEIGHT_EM } from './chartLayout';

const LINE_STYLE = { color: 'var(--color-border)' };
const Y_TITLE_GAP_EM = 2.5;
/** Added to the height of the labels. */
const X_TITLE_GAP_EM = 1.2;

interface LabelStyle {
  color: string;
  fontSize: number;
  lineHeight: number;
}

type AxisStyle = Pick<
  XAXisComponentOption,
  'name' | 'nameLocation' | 'nameTextStyle' | 'nameGap' | 'axisLine'
>;

export function getLabelStyle({ fontSize }: ChartLayout): LabelStyle {
  return { color: 'var(--color-secondary-text)', fontSize, lineHeight: LINE_HEIGHT_EM * fontSize };
}

function getAxisStyle(title: string, titleGap: number, layout: ChartLayout): AxisStyle {
  return {
    name: title,
    nameLocation: 'middle',
    nameGap: titleGap,
    nameTextStyle: { ...getLabelStyle(layout), fontWeight: 600 },
    axisLine: { lineStyle: LINE_STYLE },
  };
}

function getXAxisStyle(layout: ChartLayout): AxisStyle {
  return getAxisStyle(layout.xTitle, layout.labelHeight + X_TITLE_GAP_EM * layout.fontSize, layout);
}

const VALUE_AXIS = {
  type: 'value',
  splitNumber: 4,
  axisTick: { show: false },
  splitLine: { lineStyle: LINE_STYLE },
} as const;

const VALUE_LABEL = { hideOverlap: true, formatter: formatChartNumber };

export function getValueXAxis(layout: ChartLayout): XAXisComponentOption {
  const axisLabel = { ...getLabelStyle(layout), ...VALUE_LABEL };
  return { ...getXAxisStyle(layout), ...VALUE_AXIS, axisLabel, scale: true };
}

/** Labels each of `timestamps` with the date as the table writes it. */
export function getDateXAxis(
  layout: ChartLayout,
  timestamps: number[],
  dateLabels: readonly string[],
): XAXisComponentOption {
  return {
    ...getXAxisStyle(layout),
    ...VALUE_AXIS,
    min: 'dataMin',
    max: 'dataMax',
    splitLine: { show: false },
    axisLabel: {
      ...getLabelStyle(layout),
      hideOverlap: true,
      showMinLabel: true,
      customValues: timestamps,
      formatter: (timestamp: number) => dateLabels[timestamps.indexOf(timestamp)] ?? '',
    },
  };
}

/** `scale` lets the axis omit zero. `minInterval` of 1 keeps its ticks whole. */
export function getValueYAxis(
  layout: ChartLayout,
  range: { scale?: boolean; minInterval?: number },
): YAXisComponentOption {
  const axisStyle = getAxisStyle(layout.yTitle, Y_TITLE_GAP_EM * layout.fontSize, layout);
  const axisLabel = { ...getLabelStyle(layout), ...VALUE_LABEL };
  return { ...axisStyle, ...VALUE_AXIS, axisLabel, ...range };
}

export function getCategoryXAxis(layout: ChartLayout): XAXisComponentOption {
  return {
    ...getXAxisStyle(layout),
    type: 'category',
    data: layout.categoryLabels,
    axisTick: { show: false },
    axisLabel: {
      ...getLabelStyle(layout),
      interval: layout.labelStep - 1,
      hideOverlap: true,
      rotate: layout.labelRotationDegrees,
    },
  };
}
