// Wraps a chart's text and sizes its plot, without the chart library, so that the height is final.
import { max } from 'd3-array';

import type { Chart } from '@/domain/chart/buildChart';

/** Also applies to a container that is not laid out yet, whose width is 0. */
const MIN_PLOT_WIDTH = 240;
const MIN_PLOT_HEIGHT = 220;
const MAX_PLOT_HEIGHT = 280;
const PLOT_ASPECT_RATIO = 2.2;
const LABEL_FONT_SCALE = 0.72;
const MIN_FONT_SIZE = 12;
/** Larger labels would leave no room for the plot on a phone. */
const MAX_FONT_SIZE = 22;
/** The pixels of height that a plot gains for each pixel of font size above the minimum. */
const HEIGHT_PER_FONT_PIXEL = 12;

export const LINE_HEIGHT_EM = 1.2;
/** The approximate space that an axis's labels and one line of its title occupy. */
const AXIS_THICKNESS_EM = 4.5;
const LABEL_GAP_EM = 0.5;
/** A plot grows taller so that its y-axis title needs about this many lines. */
const Y_TITLE_LINE_COUNT = 2.5;
const MAX_HORIZONTAL_LINE_COUNT = 4;
const ROTATED_LABEL_WIDTH_EM = 8;
const MAX_LABEL_LENGTH = 60;
/** A label such as "2024", which a reader can infer if it is hidden between its neighbours. */
const SHORT_NUMBER_PATTERN = /^\d{1,4}$/;
/** A word with its trailing space, or one Chinese or Japanese character. */
const WRAP_UNIT_PATTERN = /[\u3040-\u9fff] ?|[^ \u3040-\u9fff]+ ?/g;

interface CategoryLayout {
  /** Like the titles, these contain their line breaks. */
  categoryLabels: string[];
  labelRotationDegrees: number;
  labelHeight: number;
  /** 2 if only every second label has room. */
  labelStep: number;
}

export interface ChartLayout extends CategoryLayout {
  width: number;
  height: number;
  fontSize: number;
  fontFamily: string;
  xTitle: string;
  yTitle: string;
}

type MeasureText = (text: string) => number;

/** Returns the size of a chart's labels, which follows the size of the note's text. */
export function getChartFontSize(): number {
  const noteFontSize = Number.parseFloat(getComputedStyle(document.body).fontSize);
  const fontSize = Math.round(noteFontSize * LABEL_FONT_SCALE);
  return Math.min(Math.max(fontSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
}

function createTextMeasurer(font: string): MeasureText {
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('canvas must provide a 2d context');
  context.font = font;
  const widthCache = new Map<string, number>();
  return (text) => {
    const width = widthCache.get(text) ?? context.measureText(text.trimEnd()).width;
    widthCache.set(text, width);
    return width;
  };
}

/** A word that is wider than `maxWidth` stays whole. */
function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.match(WRAP_UNIT_PATTERN) ?? []) {
    if (line && measureText(line + word) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += word;
  }
  return [...lines, line];
}

/** Keeps both ends, because similar labels usually differ at one of them. */
function shortenLabel(label: string): string {
  const characters = [...label];
  if (characters.length <= MAX_LABEL_LENGTH) return label;
  const endLength = MAX_LABEL_LENGTH / 2;
  return [...characters.slice(0, endLength), '…', ...characters.slice(-endLength)].join('');
}

/** Labels are horizontal if they fit when wrapped, else diagonal if they are short, else vertical. */
function layOutCategories(
  labels: string[],
  axisLength: number,
  fontSize: number,
  measureText: MeasureText,
): CategoryLayout {
  const lineHeight = LINE_HEIGHT_EM * fontSize;
  const bandWidth = axisLength / labels.length;
  function wrapLabels(maxWidth: number): {
    categoryLabels: string[];
    width: number;
    height: number;
  } {
    const linesByLabel = labels.map((label) => wrapText(label, maxWidth, measureText));
    return {
      categoryLabels: linesByLabel.map((lines) => lines.join('\n')),
      width: max(linesByLabel.flat(), measureText) ?? 0,
      height: lineHeight * (max(linesByLabel, (lines) => lines.length) ?? 1),
    };
  }

  const labelGap = LABEL_GAP_EM * fontSize;
  const availableWidth = bandWidth - labelGap;
  const horizontal = wrapLabels(availableWidth);
  const fitsHorizontally =
    horizontal.width <= availableWidth &&
    horizontal.height <= MAX_HORIZONTAL_LINE_COUNT * lineHeight;
  if (fitsHorizontally || labels.every((label) => SHORT_NUMBER_PATTERN.test(label))) {
    return {
      categoryLabels: horizontal.categoryLabels,
      labelRotationDegrees: 0,
      labelHeight: horizontal.height,
      labelStep: fitsHorizontally ? 1 : Math.ceil((horizontal.width + labelGap) / bandWidth),
    };
  }

  const rotated = wrapLabels(ROTATED_LABEL_WIDTH_EM * fontSize);
  if (rotated.height <= availableWidth * Math.SQRT1_2) {
    const labelHeight = (rotated.width + rotated.height) * Math.SQRT1_2;
    return {
      categoryLabels: rotated.categoryLabels,
      labelRotationDegrees: 45,
      labelHeight,
      labelStep: 1,
    };
  }
  const { categoryLabels, width, height } =
    rotated.height <= availableWidth ? rotated : wrapLabels(Infinity);
  return {
    categoryLabels,
    labelRotationDegrees: 90,
    labelHeight: width,
    labelStep: Math.ceil(height / bandWidth),
  };
}

function getAxisText(chart: Chart): { xTitle: string; yTitle: string; categories: string[] } {
  switch (chart.type) {
    case 'pie':
      return { xTitle: '', yTitle: '', categories: [] };
    case 'scatter':
      return { ...chart, categories: [] };
    case 'boxPlot': {
      const categories = chart.series.map(({ name }) => name);
      // Without groups, the x-axis already names each column.
      const yTitle = chart.xTitle || categories.length === 1 ? chart.yTitle : 'Value';
      return { ...chart, yTitle, categories };
    }
    default:
      return { ...chart, categories: chart.positions ? [] : chart.categories };
  }
}

export function layOutChart(chart: Chart, containerWidth: number): ChartLayout {
  const { xTitle, yTitle, categories } = getAxisText(chart);
  const { fontFamily } = getComputedStyle(document.body);
  const fontSize = getChartFontSize();
  const lineHeight = LINE_HEIGHT_EM * fontSize;
  const axisThickness = AXIS_THICKNESS_EM * fontSize;
  const measureLabel = createTextMeasurer(`${fontSize}px ${fontFamily}`);
  const measureTitle = createTextMeasurer(`600 ${fontSize}px ${fontFamily}`);

  const width = Math.max(containerWidth, MIN_PLOT_WIDTH);
  const axisTextHeight =
    chart.type === 'pie' ? 0 : (fontSize - MIN_FONT_SIZE) * HEIGHT_PER_FONT_PIXEL;
  const baseHeight =
    Math.min(Math.max(width / PLOT_ASPECT_RATIO, MIN_PLOT_HEIGHT), MAX_PLOT_HEIGHT) +
    axisTextHeight;
  const yTitleLength = Math.min(measureTitle(yTitle) / Y_TITLE_LINE_COUNT, 2 * baseHeight);
  const yAxisLength = Math.max(baseHeight - axisThickness, yTitleLength);
  const yTitleLines = wrapText(yTitle, yAxisLength, measureTitle);
  const xAxisLength = width - axisThickness - (yTitleLines.length - 1) * lineHeight;
  // Wide numbers on the y-axis move the title to the right.
  const xTitleLines = wrapText(xTitle, xAxisLength - axisThickness, measureTitle);
  const categoryLayout = layOutCategories(
    categories.map(shortenLabel),
    xAxisLength,
    fontSize,
    measureLabel,
  );
  const extraTextHeight =
    categoryLayout.labelHeight - lineHeight + (xTitleLines.length - 1) * lineHeight;

  return {
    ...categoryLayout,
    width,
    height: Math.round(yAxisLength + axisThickness + extraTextHeight),
    fontSize,
    fontFamily,
    xTitle: xTitleLines.join('\n'),
    yTitle: yTitleLines.join('\n'),
  };
}
