import { CHART_SERIES_COLORS } from '@/theme/noteAppearance';

/** Returns a CSS variable, so that a rendered chart follows a change of color scheme. */
export function getSeriesColor(seriesIndex: number): string {
  return `var(--series-${seriesIndex % CHART_SERIES_COLORS.light.length})`;
}
