.note [data-type='flashcard'] {
  padding: 0 14px;
  border-radius: 14px;
  background: var(--color-panel);
  break-inside: avoid;
}

.note [data-type='flashcardSide'] {
  position: relative;
  padding: 0.55em 0 0.55em 1.6em;
}

.note [data-type='flashcardSide'] > :first-child {
  margin-top: 0;
}

.note [data-type='flashcardSide']::before {
  content: 'Q';
  position: absolute;
  left: 0;
  color: var(--color-accent);
  font-size: 0.8em;
  font-weight: 700;
  line-height: calc(var(--note-line-height) / 0.8);
}

.note [data-type='flashcardSide']:last-child {
  border-top: 1px solid var(--color-border);
}

.note [data-type='flashcardSide']:last-child::before {
  content: 'A';
  color: var(--color-secondary-text);
}
