/* At large text sizes the indentation grows less, to leave room for words. */
.note ul {
  padding-left: clamp(1em, 36px, 1.8em);
}

/* On screen, a second digit extends into the page margin, so short lists stay aligned. */
.note ol {
  padding-left: calc(1.8em + max(var(--marker-digit-count, 1) - 2, 0) * 1.1ch);
}

/* A printed page clips at its margin. */
@media print {
  .note ol {
    padding-left: calc(1.8em + (var(--marker-digit-count, 1) - 1) * 1.1ch);
  }
}

.note li::marker {
  color: var(--color-accent);
  font-weight: 600;
}

.note li + li,
.note ol + ol,
.note li :is(ul, ol) {
  margin-top: 0.25em;
}

.note ul[data-type='taskList'] {
  padding-left: 0;
  list-style: none;
}

.note ul[data-type='taskList'] > li {
  display: flex;
}

.note ul[data-type='taskList'] > li > div {
  flex: 1;
  min-width: 0;
}

.note li > label {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  width: 1.8em;
  height: calc(1em * var(--note-line-height));
  -webkit-user-select: none;
  user-select: none;
}

/* Extends the touch target into the page margin. */
.note li > label::before {
  content: '';
  position: absolute;
  inset: -0.15em 0 -0.9em -16px;
}

.note li > label input {
  position: relative;
  width: 1.28em;
  height: 1.28em;
  margin: 0;
  border: 1.5px solid var(--color-control-border);
  border-radius: 0.4em;
  background: var(--color-surface);
  font: inherit;
  opacity: 1;
  appearance: none;
}

.note li > label input:checked {
  border-color: var(--color-accent);
  background: var(--color-accent);
}

.note li > label input:checked::after {
  content: '';
  position: absolute;
  top: 44%;
  left: 50%;
  width: 0.34em;
  height: 0.62em;
  border: solid var(--color-on-accent);
  border-width: 0 0.12em 0.12em 0;
  border-radius: 1px;
  transform: translate(-50%, -50%) rotate(45deg);
}

.note li[data-checked='true'] > div > p {
  color: var(--color-secondary-text);
}

.todo-tag {
  display: inline-block;
  margin-left: 0.7em;
  padding: 0.25em 0.65em;
  border-radius: 8px;
  background: var(--color-accent-tint);
  color: var(--color-accent);
  font-size: 0.72em;
  font-weight: 600;
  line-height: 1.3;
  vertical-align: 0.14em;
  white-space: nowrap;
}

.todo-tag.is-overdue {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}
