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
