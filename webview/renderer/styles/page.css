:root {
  --code-font: ui-monospace, Menlo, 'Roboto Mono', monospace;
  --block-radius: 16px;
  --block-gap: 0.7em;
  --figure-gap: 1em;
  --note-padding: 16px;
}

@media (min-width: 600px) {
  :root {
    --note-padding: 56px;
  }
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

html {
  background: var(--color-surface);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  min-height: 100vh;
  margin: 0;
  background-image: var(--paper-image);
  background-position: center top;
  background-size: 24px 24px;
  color: var(--color-text);
  font-family: var(--note-font);
  font-size: var(--note-font-size);
  line-height: var(--note-line-height);
  overflow-wrap: break-word;
  /* Only a word of 14 letters or more is hyphenated. WebKit has no limit on the whole word. */
  hyphens: var(--note-hyphens);
  hyphenate-limit-chars: 14 5 5;
  -webkit-hyphenate-limit-before: 9;
  -webkit-hyphenate-limit-after: 5;
  -webkit-font-smoothing: antialiased;
}

.note,
.note-header {
  max-width: 704px;
  margin: 0 auto;
  padding: 8px var(--note-padding) 32px;
}

.note-header {
  padding-bottom: 14px;
}

.note-header h1 {
  margin: 12px 0 0;
  font-size: clamp(1em, 8.5vw * var(--font-size-factor), 1.6em);
  line-height: 1.2;
  letter-spacing: -0.025em;
}

.note-context {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin: 0;
  color: var(--color-secondary-text);
  font-size: 0.78em;
}

.module-tag {
  padding: 0.25em 0.65em;
  border-radius: 8px;
  background: var(--color-accent-tint);
  color: var(--color-accent);
  font-size: 0.92em;
  font-weight: 600;
  line-height: 1.3;
}
