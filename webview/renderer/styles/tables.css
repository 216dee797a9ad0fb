.table-scroll {
  overflow-x: auto;
  overscroll-behavior-x: contain;
  border: 1px solid var(--color-border);
  border-radius: var(--block-radius);
  background: var(--color-surface);
}

.note table {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 0.88em;
  line-height: 1.4;
}

.note :is(th, td) {
  min-width: min(5em, 88px);
  padding: 0.6em min(0.9em, 12px);
  text-align: left;
  vertical-align: top;
}

/* A long cell wraps at this width, and a table that is then too wide scrolls. */
.note :is(th, td) > p {
  width: max-content;
  min-width: 100%;
  max-width: 12em;
}

/* A table of up to three columns wraps to the page instead. */
.note tr > :first-child:nth-last-child(-n + 3) > p,
.note tr > :first-child:nth-last-child(-n + 3) ~ * > p {
  width: auto;
}

.note th {
  background: var(--color-panel);
  font-weight: 600;
}

.note tr + tr > * {
  border-top: 1px solid var(--color-border);
}

.note [data-numeric-columns~='2'] tr > :nth-child(2),
.note [data-numeric-columns~='3'] tr > :nth-child(3),
.note [data-numeric-columns~='4'] tr > :nth-child(4),
.note [data-numeric-columns~='5'] tr > :nth-child(5),
.note [data-numeric-columns~='6'] tr > :nth-child(6),
.note [data-numeric-columns~='7'] tr > :nth-child(7),
.note [data-numeric-columns~='8'] tr > :nth-child(8),
.note [data-numeric-columns~='9'] tr > :nth-child(9),
.note [data-numeric-columns~='10'] tr > :nth-child(10),
.note [data-numeric-columns~='11'] tr > :nth-child(11),
.note [data-numeric-columns~='12'] tr > :nth-child(12),
.note [data-numeric-columns~='13'] tr > :nth-child(13),
.note [data-numeric-columns~='14'] tr > :nth-child(14),
.note [data-numeric-columns~='15'] tr > :nth-child(15),
.note [data-numeric-columns~='16'] tr > :nth-child(16) {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
