/* The variables come from getAppearanceCss in src/theme/noteAppearance.ts. */
@import './styles/page.css';
@import './styles/text.css';
@import './styles/lists.css';
@import './styles/tables.css';
@import './styles/charts.css';
@import './styles/media.css';
@import './styles/flashcards.css';
@import './styles/noteList.css';
@import './styles/print.css';
