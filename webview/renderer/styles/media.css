.image img {
  display: block;
  max-width: 100%;
  height: auto;
  margin: 0 auto;
  border-radius: 12px;
  /* An image of a white slide needs an edge. */
  outline: 1px solid var(--color-border);
  outline-offset: -1px;
  background: var(--color-panel);
  color: transparent;
}

.image.is-missing {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM6 21l10-10 5 5M7 9a2 2 0 1 0 4 0a2 2 0 1 0-4 0'/%3E%3C/svg%3E");
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 28px 16px;
  border-radius: var(--block-radius);
  background: var(--color-panel);
  color: var(--color-secondary-text);
  font-size: 0.85em;
  text-align: center;
}

.attachment {
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M14 2H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V8zM14 2v6h6M8 13h8M8 17h8'/%3E%3C/svg%3E");
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-height: 66px;
  padding: 10px 12px 10px 64px;
  border: 1px solid var(--color-border);
  border-radius: var(--block-radius);
  background: var(--color-surface);
  line-height: 1.35;
}

.attachment::before {
  content: '';
  position: absolute;
  top: calc(50% - 20px);
  left: 12px;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  background: var(--color-danger-tint);
}

.attachment::after {
  position: absolute;
  top: calc(50% - 11px);
  left: 21px;
  color: var(--color-danger);
}

.attachment::after,
.image.is-missing::before {
  content: '';
  width: 22px;
  height: 22px;
  background: currentColor;
  mask: var(--icon);
}

.attachment.has-thumbnail {
  padding-left: 104px;
}

.attachment.has-thumbnail::before,
.attachment.has-thumbnail::after {
  content: none;
}

.attachment-thumbnail {
  position: absolute;
  top: calc(50% - 23px);
  left: 9px;
  width: 82px;
  height: 46px;
  border-radius: 7px;
  outline: 1px solid var(--color-border);
  object-fit: cover;
  object-position: top;
}

.attachment-name {
  overflow: hidden;
  font-size: 0.92em;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.attachment-detail {
  color: var(--color-secondary-text);
  font-size: 0.78em;
}

.math-block {
  overflow: auto hidden;
  /* The browser then skips the formula's many elements when it only moves. */
  contain: content;
  padding: 0.25em 0;
  text-align: center;
}

.note .katex {
  font-size: 1.12em;
  white-space: normal;
}

.note .katex-display {
  margin: 0;
}

/* A long formula wraps after its operators. Only a part that is still too wide scrolls. */
.note .katex-display > .katex {
  white-space: normal;
}

.katex-display .katex-base {
  margin-block: 0.15em;
}

/* An equation number would otherwise cover the end of a full line. */
.note .katex-display > .katex > .katex-html > .katex-tag {
  position: static;
  float: right;
  margin-top: 0.15em;
}

.math-source {
  color: var(--color-secondary-text);
  font-family: var(--code-font);
  font-size: 0.86em;
}

.math-source.is-invalid {
  color: var(--color-danger);
  text-decoration-line: underline;
  text-decoration-style: dotted;
}

/* A note's drawing, which follows its text in a PDF. */
.drawing {
  margin: 24px 0 0;
  break-inside: avoid;
}

.drawing svg {
  display: block;
  max-width: 100%;
  height: auto;
}
