import type { Editor } from '@tiptap/core';

import { BlockVirtualizer } from './BlockVirtualizer';
import type { PinnedRangesGetter } from './pinnedRanges';
import { isLongDocument } from '../document/documentQueries';

/** Runs a `BlockVirtualizer` only while the note is long and no screen reader is enabled. */
export class VirtualizationController {
  private virtualizer: BlockVirtualizer | null = null;
  private isScreenReaderEnabled = false;

  constructor(
    private readonly editor: Editor,
    private readonly getPluginPinnedRanges: PinnedRangesGetter,
  ) {
    editor.on('transaction', this.updateVirtualizer);
    this.updateVirtualizer();
  }

  destroy(): void {
    this.editor.off('transaction', this.updateVirtualizer);
    this.destroyVirtualizer();
  }

  /** A screen reader cannot reach hidden blocks. */
  setScreenReader(isEnabled: boolean): void {
    this.isScreenReaderEnabled = isEnabled;
    this.updateVirtualizer();
  }

  private readonly updateVirtualizer = (): void => {
    if (isLongDocument(this.editor.state.doc) && !this.isScreenReaderEnabled) {
      this.virtualizer ??= new BlockVirtualizer(this.editor, this.getPluginPinnedRanges);
    } else {
      this.destroyVirtualizer();
    }
  };

  private destroyVirtualizer(): void {
    this.virtualizer?.destroy();
    this.virtualizer = null;
  }
}
