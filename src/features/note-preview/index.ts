export { loadLibraryScript } from './loadLibraryScript';
