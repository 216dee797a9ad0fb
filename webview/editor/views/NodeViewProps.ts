import type { Node } from '@tiptap/pm/model';
import type { EditorView } from '@tiptap/pm/view';

import type { FormulaQueue } from '../../renderer/FormulaQueue';
import type { AppChannel } from '../bridge/AppChannel';
import type { ResourceLoader } from '../bridge/ResourceLoader';

/** What the page shares between its notes. */
export interface PageServices {
  channel: AppChannel;
  resources: ResourceLoader;
  formulaQueue: FormulaQueue;
}

export interface NodeViewProps extends PageServices {
  node: Node;
  view: EditorView;
  /** Returns undefined once the node has left the document. */
  getPosition: () => number | undefined;
}
