/* NoteList keeps the scroll position itself. */
.listed-note {
  max-width: 704px;
  margin: 0 auto;
  overflow-anchor: none;
}

/* The outline can then bring the last note to the top. */
.listed-note:last-child {
  min-height: 100vh;
}

.listed-note > header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 0 var(--note-padding);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
  font-size: min(0.88em, 20px);
  line-height: 1.2;
}

.listed-note > header > * {
  margin: 0;
  padding: 8px 0;
  color: var(--module-color);
  font: inherit;
  font-weight: 700;
}

.listed-note > header > button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--color-accent);
  font-weight: 400;
  text-align: right;
  overflow-wrap: normal;
}

.listed-note > header > button:active {
  opacity: 0.6;
}

.listed-note .note {
  padding-block: 20px 40px;
}

.listed-note .note > * {
  scroll-margin-top: max(60px, 2.8em);
}
