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

/* One flashcard, in a review. */
.flashcard-face {
  --note-padding: 24px;
  display: flex;
  background-image: none;
}

.flashcard-face .note {
  width: 100%;
  margin: auto;
  padding-block: 8px;
}

/* At large text sizes it grows no further, so that a word still fits on a line. */
.flashcard-face.is-short .note {
  font-size: clamp(1em, 5.9vw + 1px, 1.35em);
  letter-spacing: -0.015em;
}

.flashcard-face.is-cloze mark {
  --mark-color: var(--cloze-tint);
  margin: 0;
  padding: 0 0.3em;
  border-radius: 8px;
  color: var(--cloze-color);
  font-weight: 700;
}

/* An answer with formatting or a formula is several elements, which join into one shape. */
.flashcard-face.is-cloze mark + mark {
  padding-left: 0;
  border-start-start-radius: 0;
  border-end-start-radius: 0;
  margin-left: -0.3em;
}

.flashcard-face.is-cloze mark[role='img'] {
  padding-inline: 2em;
}

.flashcard-face .image img {
  width: auto;
  max-width: 100%;
  max-height: 55vh;
}
