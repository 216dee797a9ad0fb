/* Behind a sheet, the default is dark text on grey, even in dark mode. */
.note:not(:focus)::selection {
  background: var(--highlight-accent);
}

.note .image,
.note .image + :not(h1, h2, h3) {
  margin-top: var(--figure-gap);
}

.image img {
  min-height: 44px;
  object-fit: contain;
}

.image.ProseMirror-selectednode img,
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
