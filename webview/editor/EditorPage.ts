import type { Editor } from '@tiptap/core';

import type { AppMessage, AppMessageBody, OpenDocumentMessage } from '@/domain/bridge/appMessage';
import type { EditorResource } from '@/domain/bridge/editorResource';
import type { NoteAppearance } from '@/theme/noteAppearance';

import { AppChannel } from './bridge/AppChannel';
import { ResourceLoader } from './bridge/ResourceLoader';
import { createEditor } from './createEditor';
import { isLongDocument } from './document/documentQueries';
import { addPressListener, createElement } from './dom/elements';
import { EditorInstance } from './EditorInstance';
import { commitComposition } from './input/commitComposition';
import { findText, moveActiveMatch } from './plugins/find';
import { setSelfTest } from './plugins/selfTest';
import { setTodoTags } from './plugins/todoTags';
import {
  preventFocusZoom,
  revealBlock,
  revealEditingPosition,
  revealHeading,
  setCaretMargin,
} from './viewport';
import { HeaderView } from './views/HeaderView';
import { renderAllBlocks } from './virtualization/renderRequests';
import { warmUpEditor } from './warmUpEditor';
import { FormulaQueue } from '../renderer/FormulaQueue';
import { applyAppearance } from '../renderer/pageStyles';
import { preserveReadingPosition } from '../renderer/preserveReadingPosition';

/** The messages that need the composed text, or that change the text or selection under it. */
const COMPOSITION_ENDING_TYPES = new Set<AppMessage['type']>([
  'open',
  'flush',
  'close',
  'command',
  'focus',
  'setSelfTest',
]);

/** Long enough for the browser to paint a frame. */
const FIRST_PAINT_DELAY_MS = 50;

/** Returns true if `message` can add or resize blocks far from the selection. */
function canChangeDistantBlocks(message: AppMessage): boolean {
  switch (message.type) {
    case 'applyEdit':
    case 'setAppearance':
      return true;
    case 'resource':
      return message.resource.type !== 'image';
    case 'command':
      return message.command.type === 'restoreNode' || message.command.type === 'insertNodes';
    default:
      return false;
  }
}

/** Builds the page once, and shows one note after another in it as the app's messages direct. */
export class EditorPage {
  private readonly channel = new AppChannel();
  private readonly resources = new ResourceLoader(this.channel);
  private readonly header = new HeaderView(this.channel);
  private readonly root: HTMLElement;
  private readonly editor: Editor;
  private instance: EditorInstance | null = null;
  /** The heading that the note opened at, which stays in view when a self-test starts or ends. */
  private headingText = '';
  private messageQueue = Promise.resolve();

  constructor() {
    const noteContainer = createElement('div', 'note-container', this.header.dom);
    const endSpace = createElement('div', 'end-space');
    addPressListener(endSpace, () => this.instance?.focus('end'));
    this.root = createElement('main', '', endSpace, noteContainer);
    this.root.hidden = true;
    document.body.append(this.root);
    this.editor = createEditor(noteContainer, {
      channel: this.channel,
      resources: this.resources,
      formulaQueue: new FormulaQueue(() => renderAllBlocks(this.editor.view)),
    });
  }

  start(): void {
    const { view } = this.editor;
    setCaretMargin(view);
    preventFocusZoom();
    preserveReadingPosition(() => renderAllBlocks(view));
    window.visualViewport?.addEventListener('resize', () => revealEditingPosition(view));
    window.addEventListener('error', (event) =>
      this.channel.reportError(event.error ?? event.message),
    );
    this.channel.connect((message) => {
      this.messageQueue = this.messageQueue
        .then(() => this.handleMessage(message))
        .catch((error: unknown) => this.channel.reportError(error));
    });
  }

  private async handleMessage(message: AppMessage): Promise<void> {
    if (canChangeDistantBlocks(message)) renderAllBlocks(this.editor.view);
    if (message.type === 'resource') return this.receiveResource(message.resource);
    if (message.type === 'preload') return this.preloadAppearance(message.appearance);
    const isForCurrentInstance = message.editorInstanceId === this.channel.editorInstanceId;
    if (message.type !== 'open' && !isForCurrentInstance) return;

    if (COMPOSITION_ENDING_TYPES.has(message.type)) await commitComposition(this.editor.view);
    if (message.type === 'open') this.openDocument(message.editorInstanceId, message);
    else if (this.instance) this.handleInstanceMessage(this.instance, message);
  }

  private handleInstanceMessage(instance: EditorInstance, message: AppMessageBody): void {
    const { view } = this.editor;
    switch (message.type) {
      case 'flush':
        return this.channel.send({ type: 'flushed' });
      case 'close':
        return this.closeNote();
      case 'requestDocument':
        return instance.sendDocument();
      case 'applyEdit':
        return instance.applyEdit(message.editId, message.edit);
      case 'command':
        return instance.runCommand(message.command);
      case 'focus':
        return instance.focus('selection');
      case 'blur':
        return view.dom.blur();
      case 'revealBlock':
        return revealBlock(view, view.state.doc.resolve(0).posAtIndex(message.blockIndex));
      case 'setHeader':
        return this.header.update(message.header);
      case 'setAppearance':
        return this.setAppearance(message.appearance);
      case 'setTodoTags':
        return setTodoTags(view, message.tags);
      case 'setAttachmentPreview':
        return this.resources.attachmentPreviews.setState({
          [message.preview.assetId]: message.preview,
        });
      case 'setSelfTest':
        setSelfTest(view, message.isEnabled);
        if (this.headingText) revealHeading(view, this.headingText);
        return;
      case 'setScreenReader':
        return instance.setScreenReader(message.isEnabled);
      case 'find':
        return findText(view, message.text, message.offset);
      case 'findNext':
        return moveActiveMatch(view, 1);
      case 'findPrevious':
        return moveActiveMatch(view, -1);
    }
  }

  private openDocument(editorInstanceId: string, message: OpenDocumentMessage): void {
    const { view } = this.editor;
    this.closeNote();
    this.channel.editorInstanceId = editorInstanceId;
    this.setAppearance(message.appearance);
    this.header.update(message.header);
    this.instance = new EditorInstance(this.editor, this.channel, message.document);
    this.headingText = message.headingText;
    this.root.hidden = false;
    this.channel.send({ type: 'opened' });

    if (message.isSelfTestEnabled) setSelfTest(view, true);
    if (message.headingText) revealHeading(view, message.headingText);
    if (message.shouldFocus && message.classDivider)
      this.instance.previewClassDivider(message.classDivider);
    if (message.shouldFocus) this.instance.focus('end');
    if (message.findText) findText(view, message.findText, message.findOffset);
    const opensAtTop = !message.headingText && !message.shouldFocus && !message.findText;
    // A self-test hides most of the first blocks, so they would not fill the viewport.
    if (opensAtTop && !message.isSelfTestEnabled && isLongDocument(view.state.doc))
      this.deferLaterBlocks();
  }

  /** Shows the top of the note before the browser lays out the rest. */
  private deferLaterBlocks(): void {
    this.root.classList.add('is-opening');
    setTimeout(() => this.root.classList.remove('is-opening'), FIRST_PAINT_DELAY_MS);
  }

  private closeNote(): void {
    if (!this.instance) return;
    // Hidden first, so that the steps of closing force no layout of the note.
    this.root.hidden = true;
    this.instance.close();
    this.instance = null;
    window.scrollTo(0, 0);
    this.root.classList.remove('is-opening');
    this.resources.cancelRequests();
    this.resources.attachmentPreviews.setState({}, true);
    this.channel.send({ type: 'closed' });
  }

  private receiveResource(resource: EditorResource): void {
    this.resources.receiveResource(resource);
    if (resource.type !== 'font') return;
    void document.fonts.ready.then(() => {
      if (!this.instance) warmUpEditor(this.editor, this.header, this.root);
    });
  }

  private preloadAppearance(appearance: NoteAppearance): void {
    // An open note can have its own font, size and spacing.
    if (!this.instance) this.setAppearance(appearance);
  }

  private setAppearance(appearance: NoteAppearance): void {
    applyAppearance(appearance);
    this.resources.loadFont(appearance.fontId);
  }
}
