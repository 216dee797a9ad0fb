import { buildNotePageHtml } from './notePageHtml';
import { writeGeneratedModule } from './pageBundling';

writeGeneratedModule('editorPage', {
  EDITOR_PAGE_HTML: buildNotePageHtml('webview/editor/editor.css', 'webview/editor/main.ts'),
});
