@import '../renderer/note.css';

[hidden] {
  display: none !important;
}

html {
  caret-color: var(--color-accent);
  touch-action: manipulation;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
  text-align: inherit;
}

button,
[role='button'],
.note-header,
.chart,
.end-space {
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

:is(button, [role='button']):active {
  opacity: 0.6;
}

:is(button, input):focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.note {
  padding-bottom: 0;
  outline: none;
}

.is-opening .note:not(:focus) > :nth-child(n + 25) {
  display: none !important;
}

body {
  position: relative;
}

main {
  padding-bottom: 120px;
}

/* Tapping here continues the note. It lies behind the text and reaches the bottom of the page. */
.end-space {
  position: absolute;
  inset: 0;
  cursor: text;
}

.note-container {
  position: relative;
}

/* Header */

/* Only the last line is visible, so a narrow header omits the term instead of wrapping its arrows. */
.week-label {
  display: flex;
  flex: 1 1 6ch;
  flex-wrap: wrap;
  align-content: flex-end;
  height: 1.5em;
  overflow: hidden;
  line-height: 1.5;
}

.week-label > span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
}

.context-controls {
  display: flex;
  align-items: center;
  margin-left: auto;
}

.week-arrow {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  margin-block: -8px;
  color: var(--color-secondary-text);
}

.week-arrow::before {
  content: '';
  width: 10px;
  height: 10px;
  border: solid;
  border-width: 2px 2px 0 0;
  border-radius: 1px;
  rotate: 45deg;
}

.week-arrow.is-previous::before {
  rotate: 225deg;
}

.week-arrow.is-next {
  margin-right: -12px;
}

.note-header:has(+ [contenteditable='false']) .context-controls {
  display: none;
}

.week-arrow:disabled {
  opacity: 0.3;
}

/* Fits every label, so that saving never rewraps the header. */
.save-status {
  min-width: 8ch;
  text-align: right;
}

.save-status:not(.is-error) > span {
  animation: fade-out 220ms 1.5s forwards;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

.save-status.is-error {
  color: var(--color-danger);
  font-weight: 600;
}

.module-title,
.todo-tag {
  position: relative;
}

.module-title {
  max-width: 100%;
}

/* Extends the touch targets to 44px. */
.module-title::before,
.todo-tag::before {
  content: '';
  position: absolute;
  inset: min(50% - 22px, 0px) 0;
}

/* A preview of the rule and heading that the first input adds. */
.note [data-class-divider] {
  position: relative;
  margin-top: 5.3em;
}

.note [data-class-divider]::after {
  content: attr(data-class-divider);
  position: absolute;
  inset: auto 0 calc(100% + 0.3em);
  overflow: hidden;
  padding-top: 1.65em;
  border-top: 1px solid var(--color-border);
  color: var(--color-secondary-text);
  font-size: 1.18em;
  font-weight: 700;
  letter-spacing: -0.015em;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Selection */

/* Behind a sheet, the default is dark text on grey, even in dark mode. */
.note:not(:focus)::selection {
  background: var(--highlight-accent);
}

.note .picture,
.note .picture + :not(h1, h2, h3) {
  margin-top: var(--figure-gap);
}

.picture img {
  min-height: 44px;
  object-fit: contain;
}

.picture.ProseMirror-selectednode img,
:is(.is-missing, .attachment, hr).ProseMirror-selectednode {
  outline: 3px solid var(--color-accent);
  outline-offset: -3px;
}

:is(.math-inline, .math-block):is(.is-editing, .ProseMirror-selectednode) {
  border-radius: 6px;
  background: var(--color-accent-tint);
}

.math-inline.is-editing {
  padding: 0.15em 0.25em;
}

.math-placeholder {
  color: var(--color-secondary-text);
  font-style: italic;
}

.note .selectedCell {
  background: var(--color-accent-tint);
}

.note.ProseMirror-focused .is-active-row {
  background: var(--color-panel);
}

.note.ProseMirror-focused .is-active-row > :first-child {
  box-shadow: inset 3px 0 var(--color-accent);
}

.table-entry {
  position: absolute;
}

.table-entry:focus-visible + table {
  outline: 2px solid var(--color-accent);
  outline-offset: -2px;
}

/* An empty table needs column lines to show where its cells are. */
.note.ProseMirror-focused :is(th, td) + * {
  box-shadow: inset 1px 0 var(--color-border);
}

.note .ProseMirror-gapcursor {
  margin: 0.3em 0 0;
}

.note .ProseMirror-gapcursor::after {
  border-top: 2px solid var(--color-accent);
}

/* Find */

.find-match {
  border-radius: 3px;
  background: var(--color-accent-tint);
  box-shadow: inset 0 -2px var(--color-accent);
  color: var(--color-text);
}

.find-match.is-active:not(.attachment, .picture) {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

/* Test yourself */

.note .section-toggle {
  display: block;
  min-width: 44px;
  min-height: 44px;
  color: var(--color-accent);
  font-size: 0.82em;
  font-weight: 600;
}

.note .section-toggle[aria-expanded='false'] {
  width: 100%;
  padding: 14px 16px;
  border-radius: var(--block-radius);
  background: var(--color-accent-tint);
}

.note .section-toggle[aria-expanded='true'] {
  position: relative;
  margin: 0 0 0 auto;
  text-align: right;
}

/* The button lies over its heading, so a tap on the heading hides the section again. */
.note :is(h1, h2, h3) + .section-toggle[aria-expanded='true'] {
  width: 100%;
  margin: -35px 0 -12px;
}

.note[contenteditable='false'] > :is(h1, h2, h3) {
  padding-right: 2.4em;
}

.section-cue {
  display: block;
  color: var(--color-text);
  font-size: 1.16em;
  font-weight: 400;
}
