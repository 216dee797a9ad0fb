import type { Node } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';

import type { AppChannel } from '../bridge/AppChannel';
import type { ResourceLoader } from '../bridge/ResourceLoader';

export interface NodeViewProps {
  node: Node;
  view: EditorView;
  /** Returns undefined once the node has left the document. */
  getPosition: () => number | undefined;
  channel: AppChannel;
  resources: ResourceLoader;
}
