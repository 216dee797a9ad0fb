@page {
  margin: 48pt;
}

@media print {
  body {
    min-height: 0;
    background: none;
    font-size: calc(var(--note-font-size) * 0.85);
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }

  .note,
  .note-header {
    max-width: none;
    padding: 8px 2px 0;
  }

  article ~ article {
    break-before: page;
  }

  .note :is(h1, h2, h3) {
    break-after: avoid;
  }

  .note :is(figure, tr, .attachment, .math-block) {
    break-inside: avoid;
  }

  /* Paper does not scroll, so wide content wraps and then scales to the width of its container. */
  .printed-table,
  .math-block,
  .note :is(p, h1, h2, h3):not(table *):has(.katex) {
    container-type: inline-size;
  }

  .printed-table + .printed-table {
    margin-top: var(--figure-gap);
  }

  /* WebKit ignores break-after, so a short table moves to the next page whole. */
  .printed-table:not(:has(tr:nth-child(10))) {
    break-inside: avoid;
  }

  .printed-table thead {
    break-inside: avoid;
    break-after: avoid;
  }

  .note .printed-table table {
    font-size: min(0.88em, 98cqw / var(--table-width));
  }

  .note .printed-table :is(th, td) {
    min-width: var(--column-width);
    padding: 0.5em 0.6em;
    border: 1px solid var(--color-border);
    overflow-wrap: anywhere;
  }

  .note .printed-table p {
    width: auto;
    max-width: none;
  }

  .math-block {
    overflow: visible;
    contain: none;
  }

  .note .katex {
    --line-width: 97cqw;
    font-size: min(1.12em, var(--line-width) / var(--min-width, 1));
  }

  .note .printed-table .katex {
    --line-width: calc(var(--column-width) - 1.2em);
  }

  .attachment-name {
    white-space: normal;
  }

  .image img {
    max-height: 200mm;
    background: none;
    object-fit: contain;
  }
}
