.note .section-toggle {
  display: block;
  min-width: 44px;
  min-height: 44px;
  color: var(--color-accent);
  font-size: 0.82em;
  font-weight: 600;
  line-height: 1.4;
}

.note .section-toggle[aria-expanded='false'] {
  width: 100%;
  padding: 1em 16px;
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
  margin: calc(-22px - 0.9em) 0 calc(0.9em - 24px);
}

/* Keeps the end of the heading's last line free for the button's label. */
.note[contenteditable='false'] > :is(h1, h2, h3):has(+ [aria-expanded='true'])::after {
  content: '';
  display: inline-block;
  width: 3em;
}

.section-cue {
  display: block;
  margin-bottom: 0.4em;
  color: var(--color-text);
  font-size: 1.16em;
  font-weight: 400;
}
