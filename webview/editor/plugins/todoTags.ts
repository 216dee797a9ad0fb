import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';

import type { TodoTag } from '@/domain/bridge/appMessage';

import type { AppChannel } from '../bridge/AppChannel';
import { findBlocks, hasBlockChange } from '../document/documentQueries';
import { createButton } from '../dom/elements';
import { renderAllBlocks } from '../virtualization/renderRequests';

interface TodoTagsState {
  tags: TodoTag[];
  decorations: DecorationSet;
}

const todoTagsKey = new PluginKey<TodoTagsState>('todoTags');

function createTagButton(channel: AppChannel, { todoId, label, isOverdue }: TodoTag): HTMLElement {
  const className = isOverdue ? 'todo-tag is-overdue' : 'todo-tag';
  const button = createButton(className, () => channel.send({ type: 'todoTagPressed', todoId }));
  button.textContent = label;
  button.ariaLabel = `${label}${isOverdue ? ', overdue' : ''}. Edit to-do`;
  return button;
}

function createDecorations(channel: AppChannel, doc: Node, tags: TodoTag[]): DecorationSet {
  const linkedItems = findBlocks(doc, ({ attrs }) => Boolean(attrs.todoId));
  const decorations = linkedItems.flatMap(({ node, pos }) => {
    const tag = tags.find(({ todoId }) => todoId === node.attrs.todoId);
    if (!tag) return [];
    const firstLineEnd = pos + node.child(0).nodeSize;
    return Decoration.widget(firstLineEnd, () => createTagButton(channel, tag), {
      key: JSON.stringify(tag),
      side: 1,
      marks: [],
      stopEvent: () => true,
    });
  });
  return DecorationSet.create(doc, decorations);
}

/** Shows the type and due date of each linked checkbox. The tags are not part of the document. */
export function createTodoTagsPlugin(channel: AppChannel): Plugin {
  return new Plugin<TodoTagsState>({
    key: todoTagsKey,
    state: {
      init: () => ({ tags: [], decorations: DecorationSet.empty }),
      apply: (transaction, previous) => {
        const { doc, mapping } = transaction;
        const tags: TodoTag[] = transaction.getMeta(todoTagsKey) ?? previous.tags;
        const isStale = tags !== previous.tags || hasBlockChange(transaction);
        const decorations = isStale
          ? createDecorations(channel, doc, tags)
          : previous.decorations.map(mapping, doc);
        return { tags, decorations };
      },
    },
    props: { decorations: (state) => todoTagsKey.getState(state)?.decorations },
  });
}

export function setTodoTags(view: EditorView, tags: TodoTag[]): void {
  // The app sends the tags every minute, because a label depends on the time.
  if (JSON.stringify(tags) === JSON.stringify(todoTagsKey.getState(view.state)?.tags)) return;
  renderAllBlocks(view);
  view.dispatch(view.state.tr.setMeta(todoTagsKey, tags));
}
