@import '@fontsource-variable/inter/wght.css';
@import '@fontsource-variable/inter/wght-italic.css';
@import '../webview/renderer/note.css';

:root {
  --note-font: 'Inter Variable', system-ui, sans-serif;
  --paper-width: 736px;
}

[hidden] {
  display: none !important;
}

/* The page has only the default font. */
.note [data-font] {
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: var(--paper-width);
  min-height: 68px;
  margin: 0 auto;
  padding: 12px 16px;
}

.site-name {
  flex: 1;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 22px;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font: 600 15px var(--note-font);
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.7;
}

.button.is-secondary {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.site-footer {
  padding: 24px 32px 32px;
  color: var(--color-secondary-text);
  font-size: 13px;
  text-align: center;
}

.notice {
  width: min(100% - 32px, 704px);
  margin: 0 auto 12px;
  padding: 12px 16px;
  border-radius: var(--block-radius);
  background: var(--color-accent-tint);
  font-size: 0.88em;
}

.error {
  text-align: center;
}

.error svg {
  width: 72px;
  padding: 20px;
  border-radius: 22px;
  background: var(--color-slate-tint);
  fill: none;
  stroke: var(--color-slate);
  stroke-linecap: round;
  stroke-width: 2;
}

.error h1 {
  margin: 12px 0 8px;
  font-size: 22px;
  letter-spacing: -0.02em;
}

.error p {
  max-width: 24em;
  margin: 0 auto;
  color: var(--color-secondary-text);
}

@media screen {
  html {
    background: var(--color-background);
  }

  .paper {
    max-width: var(--paper-width);
    margin: 0 auto;
    padding-top: 14px;
    border-radius: 24px;
    background: var(--color-surface);
  }

  .paper.error {
    padding: 22vh 24px 0;
    background: none;
  }
}

@media screen and (min-width: 800px) {
  .site-header {
    min-height: 92px;
    padding: 24px 0;
  }

  .paper {
    padding: 40px 0 24px;
  }

  .note-header h1 {
    margin-bottom: 8px;
    font-size: 2em;
  }
}

@media print {
  .site-header,
  .site-footer {
    display: none;
  }
}
