import type { XAXisComponentOption, YAXisComponentOption } from 'echarts';

import { formatChartNumber } from '@/domain/chart/formatChartNumber';

import type { ChartLayout } from './libraries';

const LINE_STYLE = { color: 'var(--color-border)' };
const AVERAGE_CHARACTER_WIDTH_EM = 0.58;
/** The approximate space that the other axis's labels and title occupy. */
const AXIS_THICKNESS_EM = 5;
const TITLE_GAP_EM = 2.5;
const ROTATED_LABEL_WIDTH_EM = 6;
/** Labels this short, such as years, stay horizontal and are thinned out instead. */
const MAX_SHORT_LABEL_LENGTH = 4;

interface LabelStyle {
  color: string;
  fontSize: number;
}

type AxisStyle = Pick<
  XAXisComponentOption,
  'name' | 'nameLocation' | 'nameTextStyle' | 'nameTruncate' | 'nameGap' | 'axisLine'
>;

export function getLabelStyle({ fontSize }: ChartLayout): LabelStyle {
  return { color: 'var(--color-secondary-text)', fontSize };
}

function getAxisStyle(title: string, length: number, layout: ChartLayout): AxisStyle {
  return {
    name: title,
    nameLocation: 'middle',
    nameGap: TITLE_GAP_EM * layout.fontSize,
    nameTextStyle: { ...getLabelStyle(layout), fontWeight: 600 },
    nameTruncate: { maxWidth: length - AXIS_THICKNESS_EM * layout.fontSize, ellipsis: '…' },
    axisLine: { lineStyle: LINE_STYLE },
  };
}

const VALUE_AXIS = {
  type: 'value',
  splitNumber: 4,
  axisTick: { show: false },
  splitLine: { lineStyle: LINE_STYLE },
} as const;

const VALUE_LABEL = { hideOverlap: true, formatter: formatChartNumber };

export function getValueXAxis(title: string, layout: ChartLayout): XAXisComponentOption {
  const axisLabel = { ...getLabelStyle(layout), ...VALUE_LABEL };
  return { ...getAxisStyle(title, layout.width, layout), ...VALUE_AXIS, axisLabel, scale: true };
}

/** `scale` lets the axis omit zero. `minInterval` of 1 keeps its ticks whole. */
export function getValueYAxis(
  title: string,
  layout: ChartLayout,
  range: { scale?: boolean; minInterval?: number },
): YAXisComponentOption {
  const axisLabel = { ...getLabelStyle(layout), ...VALUE_LABEL };
  return { ...getAxisStyle(title, layout.height, layout), ...VALUE_AXIS, axisLabel, ...range };
}

export function getCategoryXAxis(
  title: string,
  categories: string[],
  layout: ChartLayout,
): XAXisComponentOption {
  const { width, fontSize } = layout;
  const bandWidthEm = (width / fontSize - AXIS_THICKNESS_EM) / categories.length;
  const maxLabelLength = Math.max(bandWidthEm / AVERAGE_CHARACTER_WIDTH_EM, MAX_SHORT_LABEL_LENGTH);
  const isRotated = categories.some((category) => category.length > maxLabelLength);
  return {
    ...getAxisStyle(title, width, layout),
    type: 'category',
    data: categories,
    axisTick: { show: false },
    axisLabel: {
      ...getLabelStyle(layout),
      interval: 0,
      hideOverlap: true,
      ...(isRotated && {
        rotate: 35,
        width: ROTATED_LABEL_WIDTH_EM * fontSize,
        overflow: 'truncate',
      }),
    },
  };
}
