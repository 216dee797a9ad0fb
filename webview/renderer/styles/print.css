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

  article + article {
    break-before: page;
  }

  .note :is(h1, h2, h3) {
    break-after: avoid;
  }

  .note :is(figure, tr, .attachment, .math-block) {
    break-inside: avoid;
  }

  /* Paper does not scroll, so wide tables wrap and tall pictures shrink. */
  .note :is(th, td),
  .note :is(th, td) > p {
    width: auto;
    min-width: 0;
    max-width: none;
    overflow-wrap: anywhere;
  }

  .picture img {
    max-height: 200mm;
    background: none;
    object-fit: contain;
  }
}
