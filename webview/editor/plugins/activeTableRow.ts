import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { findAncestor } from '../document/documentQueries';

/** Marks the table row that the row commands act on. */
export function createActiveTableRowPlugin(): Plugin {
  return new Plugin({
    props: {
      decorations({ doc, selection }) {
        const row = findAncestor(selection, 'tableRow');
        if (!row) return null;
        return DecorationSet.create(doc, [
          Decoration.node(row.pos, row.pos + row.node.nodeSize, { class: 'is-active-row' }),
        ]);
      },
    },
  });
}
