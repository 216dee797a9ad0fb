/* A block has a margin above it only, so spacing does not depend on margin collapsing. */
:where(.note) :where(p, ul, ol, [data-type='flashcard']) {
  margin: var(--block-gap) 0 0;
}

:where(.note) :where(blockquote, pre, figure, .table-block, .attachment, .math-block),
:where(.note) :where(blockquote, pre, figure, .table-block, .attachment, .math-block) + * {
  margin: var(--figure-gap) 0 0;
}

:where(.note) :where(h1, h2, h3) + * {
  margin-top: 0.45em;
}

:where(.note) :where(h1, h2, h3) {
  margin: 1.4em 0 0;
  font-weight: 700;
  line-height: calc(var(--note-line-height) * 0.86);
  letter-spacing: -0.015em;
  /* A thick underline follows wrapped lines like a highlighter pen, and needs no inner element. */
  text-decoration-line: underline;
  text-decoration-color: var(--heading-highlight);
  text-decoration-thickness: 0.55em;
  text-decoration-skip-ink: none;
  text-underline-offset: -0.35em;
}

.note > :first-child,
.note :where(blockquote, li, li > div, th, td) > :first-child {
  margin-top: 0;
}

/* At very large text sizes, headings grow less so that a word still fits on a line. */
.note h1 {
  font-size: clamp(1em, 8vw * var(--font-size-factor), 1.38em);
}

.note h2 {
  font-size: clamp(1em, 7.5vw * var(--font-size-factor), 1.18em);
}

.note h3 {
  font-size: 1em;
}

.note :where(p, h1, h2, h3) {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

/* The negative margin keeps the caret at the start of the line while the prompt sets the height. */
.note .is-empty[data-prompt] {
  display: flow-root;
}

.note .is-empty[data-prompt]::before {
  content: attr(data-prompt);
  float: left;
  width: 100%;
  margin-right: -100%;
  color: var(--color-secondary-text);
  opacity: 0.9;
  pointer-events: none;
}

.note a {
  color: var(--color-accent);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.18em;
}

.note mark {
  --mark-color: var(--highlight-yellow);
  margin: 0 -0.06em;
  padding: 0.06em 0.12em;
  border-radius: 4px;
  /* The height is limited because OpenDyslexic's tall box would cover the line above. */
  background: linear-gradient(var(--mark-color) 0 0) 0 60% / 100% 1.36em no-repeat;
  color: var(--color-text);
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.note mark[data-color='green'] {
  --mark-color: var(--highlight-green);
}

.note mark[data-color='blue'] {
  --mark-color: var(--highlight-blue);
}

.note mark[data-color='pink'] {
  --mark-color: var(--highlight-pink);
}

.note blockquote {
  position: relative;
  padding-left: 16px;
  color: var(--color-secondary-text);
}

.note blockquote::before {
  content: '';
  position: absolute;
  inset: 0 auto 0 0;
  width: 3px;
  border-radius: 2px;
  background: var(--color-accent);
}

.note code {
  padding: 0.12em 0.35em;
  border-radius: 6px;
  background: var(--color-control);
  font-family: var(--code-font);
  font-size: 0.86em;
  hyphens: manual;
}

.note pre {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--color-panel);
  font: inherit;
  line-height: 1.3;
  white-space: pre-wrap;
  tab-size: 4;
}

.note pre code {
  padding: 0;
  background: none;
  font-size: 0.82em;
}

.note hr {
  margin: var(--block-gap) 0 0;
  padding: 0.6em 0;
  border: 0;
  background: linear-gradient(var(--color-border) 0 0) center / 100% 1px no-repeat;
}
