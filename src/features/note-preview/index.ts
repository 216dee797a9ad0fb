export { loadFontFiles } from './loadFontFiles';
export { loadLibraryScript } from './loadLibraryScript';
