export { useNoteNavigation } from './useNoteNavigation';
