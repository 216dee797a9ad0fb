import { Editor, Extension } from '@tiptap/core';

import { toggleCodeBlock, toggleInlineCode } from './commands/codeCommands';
import { FlashcardInput } from './input/flashcardInput';
import { createInputHandlersPlugin, createPendingMathPlugin } from './input/inputHandlers';
import { INPUT_RULES } from './input/inputRules';
import { createPastePlugin } from './paste/pastePlugin';
import { createActiveTableRowPlugin } from './plugins/activeTableRow';
import { createClassDividerPlugin } from './plugins/classDivider';
import { createDeletedNodesPlugin } from './plugins/deletedNodes';
import { createDocumentInvariantsPlugin } from './plugins/documentInvariants';
import { createFindPlugin } from './plugins/find';
import { createFlashcardIdsPlugin } from './plugins/flashcardIds';
import { createListStartsPlugin } from './plugins/listStarts';
import { createMathEditingPlugin } from './plugins/mathEditing';
import { createPromptsPlugin } from './plugins/prompts';
import { createSelfTestPlugin } from './plugins/selfTest';
import { createTodoTagsPlugin } from './plugins/todoTags';
import { SCHEMA_EXTENSIONS } from './schema/schemaExtensions';
import type { PageServices } from './views/NodeViewProps';
import { createNodeViewsPlugin } from './views/nodeViews';

/** Above every built-in extension, so that the note's key and paste handlers run first. */
const NOTE_BEHAVIOR_PRIORITY = 2000;

export function createEditor(element: HTMLElement, services: PageServices): Editor {
  const { channel } = services;
  const NoteBehavior = Extension.create({
    name: 'noteBehavior',
    priority: NOTE_BEHAVIOR_PRIORITY,
    addInputRules: () => INPUT_RULES,
    addKeyboardShortcuts: () => ({
      'Mod-e': ({ editor }) => toggleInlineCode(editor),
      'Mod-Alt-c': ({ editor }) => toggleCodeBlock(editor),
    }),
    addProseMirrorPlugins: () => [
      createNodeViewsPlugin(services),
      createPendingMathPlugin(),
      createInputHandlersPlugin(channel),
      createPastePlugin(channel),
      createDocumentInvariantsPlugin(),
      createFlashcardIdsPlugin(),
      createListStartsPlugin(),
      createDeletedNodesPlugin(channel),
      createMathEditingPlugin(channel),
      createPromptsPlugin(),
      createActiveTableRowPlugin(),
      createClassDividerPlugin(),
      createTodoTagsPlugin(channel),
      createFindPlugin(channel),
      createSelfTestPlugin(channel),
    ],
  });

  return new Editor({
    element,
    extensions: [...SCHEMA_EXTENSIONS, FlashcardInput, NoteBehavior],
    // The paste plugin parses Markdown as a whole, and nothing listens to the delete event.
    enablePasteRules: false,
    enableCoreExtensions: { delete: false },
    coreExtensionOptions: { clipboardTextSerializer: { blockSeparator: '\n' } },
    editorProps: {
      attributes: {
        class: 'note',
        'aria-label': 'Note',
        'aria-multiline': 'true',
        spellcheck: 'true',
        autocorrect: 'on',
        autocapitalize: 'sentences',
      },
    },
  });
}
