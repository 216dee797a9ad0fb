import type { XAXisComponentOption, YAXisComponentOption } from 'echarts';

import { formatChartNumber } from '@/domain/chart/formatChartNumber';

import type { ChartLayout } from './libraries';

export const LABEL_STYLE = { color: 'var(--color-secondary-text)', fontSize: 12 };

const LINE_STYLE = { color: 'var(--color-border)' };
const AVERAGE_CHARACTER_WIDTH = 7;
/** The approximate space that the other axis's labels and title occupy. */
const AXIS_THICKNESS = 60;
const ROTATED_LABEL = { rotate: 35, width: 72, overflow: 'truncate' } as const;
/** Labels this short, such as years, stay horizontal and are thinned out instead. */
const MAX_SHORT_LABEL_LENGTH = 4;

type AxisStyle = Pick<
  XAXisComponentOption,
  'name' | 'nameLocation' | 'nameTextStyle' | 'nameTruncate' | 'nameGap' | 'axisLine'
>;

function getAxisStyle(title: string, length: number): AxisStyle {
  return {
    name: title,
    nameLocation: 'middle',
    nameGap: 30,
    nameTextStyle: { ...LABEL_STYLE, fontWeight: 600 },
    nameTruncate: { maxWidth: length - AXIS_THICKNESS, ellipsis: '…' },
    axisLine: { lineStyle: LINE_STYLE },
  };
}

const VALUE_AXIS = {
  type: 'value',
  splitNumber: 4,
  axisTick: { show: false },
  axisLabel: { ...LABEL_STYLE, hideOverlap: true, formatter: formatChartNumber },
  splitLine: { lineStyle: LINE_STYLE },
} as const;

export function getValueXAxis(title: string, { width }: ChartLayout): XAXisComponentOption {
  return { ...getAxisStyle(title, width), ...VALUE_AXIS, scale: true };
}

/** `scale` lets the axis omit zero. `minInterval` of 1 keeps its ticks whole. */
export function getValueYAxis(
  title: string,
  { height }: ChartLayout,
  range: { scale?: boolean; minInterval?: number },
): YAXisComponentOption {
  return { ...getAxisStyle(title, height), ...VALUE_AXIS, ...range };
}

export function getCategoryXAxis(
  title: string,
  categories: string[],
  { width }: ChartLayout,
): XAXisComponentOption {
  const bandWidth = (width - AXIS_THICKNESS) / categories.length;
  const maxLabelLength = Math.max(bandWidth / AVERAGE_CHARACTER_WIDTH, MAX_SHORT_LABEL_LENGTH);
  const isRotated = categories.some((category) => category.length > maxLabelLength);
  return {
    ...getAxisStyle(title, width),
    type: 'category',
    data: categories,
    axisTick: { show: false },
    axisLabel: { ...LABEL_STYLE, interval: 0, hideOverlap: true, ...(isRotated && ROTATED_LABEL) },
  };
}
