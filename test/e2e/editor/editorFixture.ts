import { test as baseTest } from '@playwright/test';

import { applyDocumentChange } from '@/domain/bridge/documentChange';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { serializeMarkdown } from '@/domain/document/markdown/serializeMarkdown';
import { CHART_LIBRARY_SCRIPT } from '@/generated/chartLibrary';
import { EDITOR_PAGE_HTML } from '@/generated/editorPage';
import { MATH_LIBRARY_SCRIPT } from '@/generated/mathLibrary';
import { buildOpenMessage, readInterResource } from '@test/support/editorMessages';

export { expect } from '@playwright/test';

export const TABLE_MARKDOWN = '| Price | Coffee |\n| --- | --- |\n| £2 | 90 |\n| £3 | 72 |';
export const IMAGE_NODE = { type: 'image', attrs: { assetId: 'photo', width: 800, height: 400 } };
export const ATTACHMENT_NODE = {
  type: 'attachment',
  attrs: { assetId: 'slides', fileName: 'Slides.pdf', byteCount: 1_200_000 },
};

const IMAGE_DATA_URI = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400" style="background:teal"/>',
)}`;

function createResource(request) {
  if (request.type === 'image') {
    return { ...request, dataUri: request.assetId === 'photo' ? IMAGE_DATA_URI : null };
  }
  if (request.type === 'font') return readInterResource();
  const script = request.name === 'chart' ? CHART_LIBRARY_SCRIPT : MATH_LIBRARY_SCRIPT;
  return { ...request, script };
}

/** Each of `parts` is Markdown or a node. */
export function buildNodes(...parts) {
  return parts.flatMap((part) => (typeof part === 'string' ? parseMarkdown(part).content : part));
}

/** Returns `markdown` as `getMarkdown` writes it, with the same markers and escapes. */
export function formatMarkdown(markdown) {
  return serializeMarkdown(parseMarkdown(markdown)).trim();
}

/** The app's side of the bridge, for the real editor page. */
class EditorDriver {
  instanceCount = 0;

  constructor(page) {
    this.page = page;
    this.note = page.getByRole('textbox', { name: 'Note' });
  }

  get editorInstanceId() {
    return `instance-${this.instanceCount}`;
  }

  async loadPage() {
    await this.page.evaluate(() => {
      window.sentMessages = [];
      window.ReactNativeWebView = {
        postMessage: (json) => window.sentMessages.push(JSON.parse(json)),
      };
    });
    await this.page.setContent(EDITOR_PAGE_HTML);
  }

  async sendMessage(body) {
    const json = JSON.stringify({ editorInstanceId: this.editorInstanceId, ...body });
    await this.page.evaluate((data) => {
      window.dispatchEvent(new MessageEvent('message', { data }));
    }, json);
  }

  async runCommand(command) {
    await this.sendMessage({ type: 'command', command });
  }

  /** `content` is Markdown, or an array for `buildNodes`. The caret is at the end by default. */
  async openDocument(content = '', overrides = {}) {
    this.instanceCount += 1;
    this.initialBody = { type: 'doc', content: buildNodes(...[content].flat()) };
    await this.sendMessage({
      ...buildOpenMessage(this.initialBody),
      shouldFocus: true,
      ...overrides,
    });
    await this.waitForMessage('opened');
  }

  getAllMessages() {
    return this.page.evaluate(() => window.sentMessages);
  }

  /** Returns the open note's messages of one type, without their `type` and `editorInstanceId`. */
  async getMessages(expectedType) {
    return (await this.getAllMessages()).flatMap(({ type, editorInstanceId, ...fields }) =>
      type === expectedType && editorInstanceId === this.editorInstanceId ? [fields] : [],
    );
  }

  /** Returns the latest message of `type`, once there is one. */
  async waitForMessage(type) {
    await baseTest.expect.poll(() => this.getMessages(type)).not.toEqual([]);
    return (await this.getMessages(type)).at(-1);
  }

  async answerResourceRequests() {
    for (const { request } of await this.getMessages('resourceRequested')) {
      await this.sendMessage({ type: 'resource', resource: createResource(request) });
    }
  }

  async getSelection() {
    return (await this.waitForMessage('selectionChanged')).selection;
  }

  /** Returns the blocks of the app's copy, which is built from the page's changes alone. */
  async getBlocks() {
    const changes = await this.getMessages('change');
    return changes.reduce(applyDocumentChange, this.initialBody).content;
  }

  async getMarkdown() {
    return serializeMarkdown({ type: 'doc', content: await this.getBlocks() }).trim();
  }

  async typeText(text) {
    await this.page.keyboard.type(text);
  }

  async pressKey(key) {
    await this.page.keyboard.press(key);
  }

  /** Selects the first occurrence of `text`, or puts the caret after it. */
  async selectText(text, { isCollapsed = false } = {}) {
    await this.note.evaluate(
      (note, options) => {
        const walker = document.createTreeWalker(note, NodeFilter.SHOW_TEXT);
        let node = walker.nextNode();
        while (!node.data.includes(options.text)) node = walker.nextNode();
        const startOffset = node.data.indexOf(options.text);
        const endOffset = startOffset + options.text.length;
        const anchorOffset = options.isCollapsed ? endOffset : startOffset;
        getSelection().setBaseAndExtent(node, anchorOffset, node, endOffset);
        document.dispatchEvent(new Event('selectionchange'));
      },
      { text, isCollapsed },
    );
  }

  async moveCaretAfter(text) {
    await this.selectText(text, { isCollapsed: true });
  }

  /** Starts an input method composition and leaves it uncommitted. */
  async composeText(text) {
    const session = await this.page.context().newCDPSession(this.page);
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...caret });
  }

  /** Dispatches a clipboard event and returns the clipboard's content after it. */
  dispatchClipboardEvent(type, content = {}) {
    return this.note.evaluate(
      (note, { eventType, text, html, imageByteCount }) => {
        const clipboardData = new DataTransfer();
        if (text) clipboardData.setData('text/plain', text);
        if (html) clipboardData.setData('text/html', html);
        if (imageByteCount) {
          const bytes = new Uint8Array(imageByteCount);
          clipboardData.items.add(new File([bytes], 'image.png', { type: 'image/png' }));
        }
        note.dispatchEvent(new ClipboardEvent(eventType, { clipboardData, cancelable: true }));
        return {
          text: clipboardData.getData('text/plain'),
          html: clipboardData.getData('text/html'),
        };
      },
      { eventType: type, ...content },
    );
  }

  async pasteContent(content) {
    await this.dispatchClipboardEvent('paste', content);
  }
}

export const test = baseTest.extend({
  editor: async ({ page }, runTest) => {
    const editor = new EditorDriver(page);
    await editor.loadPage();

    await runTest(editor);

    const unexpectedErrors = (await editor.getAllMessages()).filter(
      ({ type, userMessage }) => type === 'error' && userMessage === null,
    );
    baseTest.expect(unexpectedErrors).toEqual([]);
  },
});
