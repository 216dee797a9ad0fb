import { buildNotePageHtml } from './notePageHtml';
import { bundleEntryPoint, writeGeneratedModule } from './pageBundling';

const STYLESHEET_PATH = 'webview/renderer/note.css';

writeGeneratedModule('previewPage', {
  PREVIEW_PAGE_HTML: buildNotePageHtml(STYLESHEET_PATH, 'webview/preview/main.ts'),
  NOTE_CSS: bundleEntryPoint(STYLESHEET_PATH),
});
