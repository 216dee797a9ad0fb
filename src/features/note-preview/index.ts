export { loadFontFiles } from './loadFontFiles';
export { loadLibraryScript } from './loadLibraryScript';
export { loadPageResource } from './loadPageResource';
export { NotePreview } from './NotePreview';
export { useNoteAppearance } from './useNoteAppearance';
