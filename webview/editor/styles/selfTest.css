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
