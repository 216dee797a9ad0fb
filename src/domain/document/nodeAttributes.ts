import { FONT_IDS, type FontId, HIGHLIGHT_COLORS, type HighlightColor } from '@/theme/appearance';

import type { DocumentMark, DocumentNode } from './noteDocument';
import { CHART_TYPES, type ChartType } from '../chart/chartType';
import { type ChosenRoles, parseChosenRoles } from '../chart/columnRole';

export const MAX_HEADING_LEVEL = 3;

type AttributeOwner = DocumentNode | DocumentMark;

export function getStringAttribute(owner: AttributeOwner, name: string): string | null {
  const value = owner.attrs?.[name];
  return typeof value === 'string' ? value : null;
}

export function getNumberAttribute(owner: AttributeOwner, name: string): number | null {
  const value = owner.attrs?.[name];
  return typeof value === 'number' ? value : null;
}

export function getBooleanAttribute(owner: AttributeOwner, name: string): boolean {
  return owner.attrs?.[name] === true;
}

export function getHeadingLevel(heading: DocumentNode): number {
  return Math.min(Math.max(getNumberAttribute(heading, 'level') ?? 1, 1), MAX_HEADING_LEVEL);
}

export function getAssetId(asset: DocumentNode): string {
  return getStringAttribute(asset, 'assetId') ?? '';
}

export function getLatex(math: DocumentNode): string {
  return getStringAttribute(math, 'latex') ?? '';
}

export function getChartType(table: DocumentNode): ChartType | null {
  return CHART_TYPES.find((chartType) => chartType === table.attrs?.chartType) ?? null;
}

export function getChosenRolesType(table: DocumentNode): ChartType | null {
  return CHART_TYPES.find((chartType) => chartType === table.attrs?.chartColumnsType) ?? null;
}

export function getChosenRoles(table: DocumentNode): ChosenRoles {
  return parseChosenRoles(getStringAttribute(table, 'chartColumns'));
}

export function getHighlightColor(highlight: DocumentMark): HighlightColor {
  return HIGHLIGHT_COLORS.find((color) => color === highlight.attrs?.color) ?? 'yellow';
}

export function getFlashcardId(owner: AttributeOwner): string | null {
  return getStringAttribute(owner, 'flashcardId');
}

export function getFontId(font: DocumentMark): FontId | null {
  return FONT_IDS.find((fontId) => fontId === font.attrs?.fontId) ?? null;
}
