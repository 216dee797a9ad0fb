import { applyDocumentChange } from '@/domain/bridge/documentChange';
import { INITIAL_SELECTION_STATE } from '@/domain/bridge/editorCommand';
import { createParagraph, isDocumentEmpty } from '@/domain/document/documentContent';
import { getPlainText } from '@/domain/document/documentText';
import { applyEditToBody } from '@/domain/notes/noteEdit';

/** The page's end of the bridge, without a DOM. Playwright tests the real page. */
export class FakeEditorPage {
  receivedMessages = [];
  body = null;
  #instance = null;
  #suspendedTasks = null;
  #deliverMessage;

  constructor(deliverMessage) {
    this.#deliverMessage = deliverMessage;
  }

  get text() {
    return getPlainText(this.body);
  }

  get commands() {
    return this.receivedMessages.flatMap(({ command }) => command ?? []);
  }

  /** Holds messages in both directions until `resume`. */
  suspend() {
    this.#suspendedTasks = [];
  }

  resume() {
    const tasks = this.#suspendedTasks;
    this.#suspendedTasks = null;
    tasks.forEach((task) => task());
  }

  postMessage = (message) => this.#runTask(() => this.#handleMessage(message));

  sendMessage(message) {
    const editorInstanceId = this.#instance.id;
    this.#runTask(() => this.#deliverMessage({ ...message, editorInstanceId }));
  }

  setSelection(selection) {
    this.sendMessage({
      type: 'selectionChanged',
      selection: { ...INITIAL_SELECTION_STATE, ...selection },
    });
  }

  /** Adds a paragraph at the end. */
  typeParagraph(text, options) {
    const isEmpty = isDocumentEmpty(this.body);
    const startIndex = isEmpty ? 0 : this.body.content.length;
    this.spliceBlocks(startIndex, isEmpty ? 1 : 0, [createParagraph(text)], options);
  }

  replaceText(text) {
    this.spliceBlocks(0, this.body.content.length, [createParagraph(text)]);
  }

  deleteBlock(index, deletionId) {
    this.sendMessage({
      type: 'nodesDeleted',
      deletions: [{ deletionId, node: this.body.content[index] }],
    });
    this.spliceBlocks(index, 1, []);
  }

  spliceBlocks(startIndex, deleteCount, nodes, { appliedEditIds = [], isDropped = false } = {}) {
    const change = { path: [], startIndex, deleteCount, nodes };
    this.body = applyDocumentChange(this.body, change);
    this.#instance.revision += 1;
    if (isDropped) return;
    this.sendMessage({
      ...change,
      type: 'change',
      revision: this.#instance.revision,
      appliedEditIds,
    });
  }

  #runTask(task) {
    if (this.#suspendedTasks) this.#suspendedTasks.push(task);
    else task();
  }

  #handleMessage(message) {
    this.receivedMessages.push(message);
    if (message.type === 'open') {
      this.#closeInstance();
      this.#instance = { id: message.editorInstanceId, revision: 0, appliedEditIds: [] };
      this.body = message.document;
      this.sendMessage({ type: 'opened' });
    }
    if (message.editorInstanceId !== this.#instance?.id) return;

    const { revision, appliedEditIds } = this.#instance;
    if (message.type === 'flush') this.sendMessage({ type: 'flushed' });
    if (message.type === 'close') this.#closeInstance();
    if (message.type === 'requestDocument') {
      this.sendMessage({ type: 'document', document: this.body, revision, appliedEditIds });
    }
    if (message.command?.type === 'setChartType') this.#setChartType(message.command.chartType);
    if (message.type === 'applyEdit' && !appliedEditIds.includes(message.editId)) {
      appliedEditIds.push(message.editId);
      const { content } = applyEditToBody(this.body, message.edit);
      this.spliceBlocks(0, this.body.content.length, content, { appliedEditIds: [message.editId] });
    }
  }

  #setChartType(chartType) {
    const tableIndex = this.body.content.findIndex(({ type }) => type === 'table');
    this.spliceBlocks(tableIndex, 1, [{ ...this.body.content[tableIndex], attrs: { chartType } }]);
  }

  #closeInstance() {
    if (this.#instance) this.sendMessage({ type: 'closed' });
    this.#instance = null;
    this.body = null;
  }
}
