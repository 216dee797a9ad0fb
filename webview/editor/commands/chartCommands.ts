import { closeHistory } from '@tiptap/pm/history';
import type { Attrs } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';

import type { ChartType } from '@/domain/chart/chartType';
import { type ChosenRoles, type ColumnRole, formatChosenRoles } from '@/domain/chart/columnRole';
import { chooseColumnRole } from '@/domain/chart/selectColumns';
import { getChartSource } from '@/domain/document/getChartSource';

import { findAncestor } from '../document/documentQueries';
import { serializeNode } from '../document/serializeNode';

function setTableAttributes({ state, dispatch }: EditorView, attributes: Attrs): void {
  const table = findAncestor(state.selection, 'table');
  if (!table) return;
  const transaction = closeHistory(state.tr);
  for (const [name, value] of Object.entries(attributes))
    transaction.setNodeAttribute(table.pos, name, value);
  dispatch(transaction);
}

/** Records the type in which the columns were chosen, so that returning to it restores them. */
export function setChartType(view: EditorView, chartType: ChartType | null): void {
  const attrs = findAncestor(view.state.selection, 'table')?.node.attrs;
  const rolesType = attrs?.chartColumns ? (attrs.chartColumnsType ?? attrs.chartType) : null;
  setTableAttributes(view, {
    chartType,
    chartColumnsType: rolesType === chartType ? null : rolesType,
  });
}

export function setChosenRoles(view: EditorView, roles: ChosenRoles): void {
  setTableAttributes(view, { chartColumns: formatChosenRoles(roles), chartColumnsType: null });
}

export function setTotalsIncluded(view: EditorView, includesTotals: boolean): void {
  setTableAttributes(view, { chartTotals: includesTotals ? 'included' : null });
}

export function setColumnRole(view: EditorView, columnIndex: number, role: ColumnRole): void {
  const table = findAncestor(view.state.selection, 'table');
  const source = table && getChartSource(serializeNode(table.node));
  if (source) setChosenRoles(view, chooseColumnRole(source, columnIndex, role));
}
