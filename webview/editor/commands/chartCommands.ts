import { closeHistory } from '@tiptap/pm/history';
import type { EditorView } from '@tiptap/pm/view';

import type { ChartType } from '@/domain/chart/chartType';
import {
  type ChosenRoles,
  type ColumnRole,
  formatChosenRoles,
  hasCompatibleRoles,
} from '@/domain/chart/columnRole';
import { chooseColumnRole } from '@/domain/chart/selectColumns';
import { getChartSource } from '@/domain/document/getChartSource';

import { findAncestor } from '../document/documentQueries';
import { serializeNode } from '../document/serializeNode';

export function setChartType({ state, dispatch }: EditorView, chartType: ChartType | null): void {
  const table = findAncestor(state.selection, 'table');
  if (!table) return;
  const transaction = closeHistory(state.tr).setNodeAttribute(table.pos, 'chartType', chartType);
  if (!hasCompatibleRoles(table.node.attrs.chartType, chartType)) {
    transaction.setNodeAttribute(table.pos, 'chartColumns', null);
  }
  dispatch(transaction);
}

export function setChosenRoles({ state, dispatch }: EditorView, roles: ChosenRoles): void {
  const table = findAncestor(state.selection, 'table');
  if (!table) return;
  dispatch(
    closeHistory(state.tr).setNodeAttribute(table.pos, 'chartColumns', formatChosenRoles(roles)),
  );
}

export function setColumnRole(view: EditorView, columnIndex: number, role: ColumnRole): void {
  const table = findAncestor(view.state.selection, 'table');
  const source = table && getChartSource(serializeNode(table.node));
  if (source) setChosenRoles(view, chooseColumnRole(source, columnIndex, role));
}
