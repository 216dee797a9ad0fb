/* The height of the arrows, so that the note stays in place when a self-test hides them. */
.note-context {
  min-height: 28px;
}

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
