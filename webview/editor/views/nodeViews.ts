import { Plugin } from '@tiptap/pm/state';
import type { MarkViewConstructor, NodeView, NodeViewConstructor } from '@tiptap/pm/view';

import { createAttachmentView, createImageView } from './assetViews';
import { createMathView } from './mathView';
import type { NodeViewProps, PageServices } from './NodeViewProps';
import { TableView } from './TableView';
import { createTaskItemView } from './taskItemView';
import { createElement } from '../dom/elements';

/** Draws the interactive nodes with the markup that ../../renderer/note.css styles. */
export function createNodeViewsPlugin(services: PageServices): Plugin {
  function bindView(createView: (props: NodeViewProps) => NodeView): NodeViewConstructor {
    return (node, view, getPosition) => createView({ ...services, node, view, getPosition });
  }

  const createFontView: MarkViewConstructor = ({ attrs }) => {
    services.resources.loadFont(attrs.fontId);
    const dom = createElement('span');
    dom.dataset.font = attrs.fontId;
    return { dom };
  };

  return new Plugin({
    props: {
      nodeViews: {
        taskItem: bindView(createTaskItemView),
        table: bindView((props) => new TableView(props)),
        image: bindView(createImageView),
        attachment: bindView(createAttachmentView),
        inlineMath: bindView(createMathView),
        blockMath: bindView(createMathView),
      },
      markViews: { font: createFontView },
    },
  });
}
