export { NoteDestinationSheet } from './NoteDestinationSheet';
