import type { Editor } from '@tiptap/core';
import { GapCursor } from '@tiptap/pm/gapcursor';

import { type EditorCommand, INITIAL_SELECTION_STATE } from '@/domain/bridge/editorCommand';
import { createEmptyDocument } from '@/domain/document/documentContent';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { ClassDivider } from '@/domain/module-notes/classDivider';
import type { NoteEdit } from '@/domain/notes/noteEdit';

import type { AppChannel } from './bridge/AppChannel';
import { ChangeTracker } from './bridge/ChangeTracker';
import { getSelectionState } from './bridge/getSelectionState';
import { createEditTransaction } from './commands/createEditTransaction';
import { runCommand } from './commands/runCommand';
import { isUnansweredPrompt, moveCaretToEnd, moveCaretToParagraph } from './document/insertBlocks';
import { replaceDocument } from './document/replaceDocument';
import { createDividerPreview } from './plugins/classDivider';
import { getPluginPinnedRanges } from './plugins/getPluginPinnedRanges';
import { finishMath } from './plugins/mathEditing';
import { revealChart, revealEditingPosition } from './viewport';
import { VirtualizationController } from './virtualization/VirtualizationController';

const CHART_COMMAND_TYPES = new Set<EditorCommand['type']>([
  'setChartType',
  'setColumnRole',
  'resetColumnRoles',
  'setTotalsIncluded',
]);

/** The commands after which the student is not about to type. */
const UNFOCUSED_COMMAND_TYPES = new Set<EditorCommand['type']>([
  'insertNodes',
  ...CHART_COMMAND_TYPES,
  'insertMath',
  'updateMath',
  'deleteSelectedNode',
  'restoreNode',
  'linkTodo',
]);

/** One opening of one note in the page's editor. */
export class EditorInstance {
  private readonly changeTracker: ChangeTracker;
  private readonly virtualization: VirtualizationController;
  private sentSelectionJson = JSON.stringify(INITIAL_SELECTION_STATE);
  private isClosed = false;

  constructor(
    private readonly editor: Editor,
    private readonly channel: AppChannel,
    body: NoteDocument,
  ) {
    replaceDocument(editor, body);
    this.changeTracker = new ChangeTracker(body, editor.state.doc);
    this.virtualization = new VirtualizationController(editor, getPluginPinnedRanges);
    editor.on('transaction', this.sendUpdates);
  }

  close(): void {
    finishMath(this.editor.view);
    this.isClosed = true;
    this.editor.off('transaction', this.sendUpdates);
    this.editor.view.dom.blur();
    replaceDocument(this.editor, createEmptyDocument());
    this.virtualization.destroy();
  }

  setScreenReader(isEnabled: boolean): void {
    this.virtualization.setScreenReader(isEnabled);
  }

  sendDocument(): void {
    this.channel.send(this.changeTracker.createDocumentMessage());
  }

  applyEdit(editId: number, edit: NoteEdit): void {
    if (this.changeTracker.hasAppliedEdit(editId)) return;
    const transaction = createEditTransaction(this.editor.state, edit);
    this.changeTracker.recordEdit(editId);
    this.editor.view.dispatch(transaction);
  }

  runCommand(command: EditorCommand): void {
    const { view } = this.editor;
    if (!view.editable && command.type !== 'restoreNode') return;
    if (!UNFOCUSED_COMMAND_TYPES.has(command.type)) view.focus();
    runCommand(this.editor, command);

    const isAtPrompt = isUnansweredPrompt(view.state.selection.$from.parent);
    if (command.type === 'insertNodes' && isAtPrompt) view.focus();
    if (CHART_COMMAND_TYPES.has(command.type)) revealChart(view);
    else revealEditingPosition(view);
  }

  /** The stored note stays unchanged until the student writes. */
  previewClassDivider(divider: ClassDivider): void {
    const transaction = createDividerPreview(this.editor.state, divider);
    if (!transaction) return;
    this.changeTracker.deferChange(transaction.doc);
    this.editor.view.dispatch(transaction);
  }

  focus(position: 'selection' | 'end'): void {
    const { view } = this.editor;
    if (!view.editable) return;
    const { selection, tr: transaction } = view.state;
    if (position === 'end') moveCaretToEnd(transaction);
    else if (selection instanceof GapCursor) moveCaretToParagraph(transaction, selection.from);
    view.focus();
    view.dispatch(transaction.scrollIntoView());
  }

  private readonly sendUpdates = (): void => {
    const change = this.changeTracker.takeChange(this.editor.state.doc);
    if (change) this.channel.send(change);
    // Deferred, so that the format bar does not flicker through the steps of one command.
    queueMicrotask(() => this.sendSelection());
  };

  private sendSelection(): void {
    if (this.isClosed) return;
    const selection = getSelectionState(this.editor.view);
    const selectionJson = JSON.stringify(selection);
    if (selectionJson === this.sentSelectionJson) return;
    this.sentSelectionJson = selectionJson;
    this.channel.send({ type: 'selectionChanged', selection });
  }
}
