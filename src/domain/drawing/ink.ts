import type { ColorScheme } from '@/theme/colors';

export type InkTool = 'pen' | 'highlighter';

export const INK_COLORS = ['black', 'blue', 'green', 'yellow', 'red', 'purple'] as const;
export type InkColor = (typeof INK_COLORS)[number];

export interface Ink {
  tool: InkTool;
  /** A name, so that each color scheme can resolve it to a visible color. */
  color: InkColor;
  /** The diameter in page units at `DEFAULT_PRESSURE`. */
  size: number;
}

export const TOOL_WIDTHS = ['thin', 'medium', 'thick'] as const;
export type ToolWidth = (typeof TOOL_WIDTHS)[number];
export type SizedTool = InkTool | 'eraser';

export const TOOL_SIZES: Record<SizedTool, Record<ToolWidth, number>> = {
  pen: { thin: 2.5, medium: 4.5, thick: 8 },
  highlighter: { thin: 18, medium: 30, thick: 44 },
  eraser: { thin: 12, medium: 32, thick: 72 },
};

export const DEFAULT_PRESSURE = 0.5;

/** How strongly pressure changes the width, from 0 to 1. */
export const PRESSURE_THINNING: Record<InkTool, number> = { pen: 0.6, highlighter: 0 };

/** A finger reports no pressure, and a stylus without a sensor reports `NaN`. */
export function normalizePressure(pressure: number | undefined): number {
  'worklet';
  if (pressure === undefined || !Number.isFinite(pressure) || pressure < 0) return DEFAULT_PRESSURE;
  return Math.min(pressure, 1);
}

/** Equals the radius that perfect-freehand gives the finished stroke. */
export function getInkRadius({ tool, size }: Ink, pressure: number): number {
  'worklet';
  return size * (0.5 + PRESSURE_THINNING[tool] * (pressure - DEFAULT_PRESSURE));
}

const PEN_COLORS: Record<InkColor, Record<ColorScheme, string>> = {
  black: { light: '#15161C', dark: '#F2F2F6' },
  blue: { light: '#1D5FC4', dark: '#85B6FF' },
  green: { light: '#17724A', dark: '#6FD6A3' },
  yellow: { light: '#C27C00', dark: '#F0C850' },
  red: { light: '#C0283A', dark: '#FF8A96' },
  purple: { light: '#7139C6', dark: '#C4A2FF' },
};

const HIGHLIGHTER_COLORS: Record<InkColor, string> = {
  black: '#8A8D9C',
  blue: '#4DA3FF',
  green: '#3DDC84',
  yellow: '#FFD400',
  red: '#FF5C8A',
  purple: '#A875FF',
};

const HIGHLIGHTER_OPACITY: Record<ColorScheme, number> = { light: 0.4, dark: 0.32 };

/** Multiplying keeps the text under a highlighter black, but would not show on a dark background. */
export function getInkBlendMode(tool: InkTool, colorScheme: ColorScheme): 'multiply' | 'srcOver' {
  return tool === 'highlighter' && colorScheme === 'light' ? 'multiply' : 'srcOver';
}

export function getInkPaint(
  { tool, color }: Pick<Ink, 'tool' | 'color'>,
  colorScheme: ColorScheme,
): { color: string; opacity: number } {
  if (tool === 'highlighter') {
    return { color: HIGHLIGHTER_COLORS[color], opacity: HIGHLIGHTER_OPACITY[colorScheme] };
  }
  return { color: PEN_COLORS[color][colorScheme], opacity: 1 };
}
