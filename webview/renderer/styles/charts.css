.note .chart {
  display: flow-root;
  margin: 12px 0 0;
  padding: 12px 12px 8px;
  border: 1px solid var(--color-border);
  border-radius: var(--block-radius);
  background: var(--color-surface);
  color: var(--color-secondary-text);
  font-size: 0.8em;
  line-height: 1.35;
  white-space: normal;
}

.chart-type-button {
  position: relative;
  display: flex;
  float: right;
  align-items: center;
  gap: 0.7em;
  min-height: max(30px, 1.7em);
  margin: 0 0 4px 8px;
  padding: 0 min(1em, 16px);
  border: 0;
  border-radius: 999px;
  background: var(--color-control);
  color: var(--color-text);
  font: inherit;
  font-weight: 600;
}

/* Extends the touch target to 44px. */
.chart-type-button::before {
  content: '';
  position: absolute;
  inset: -7px;
}

.chart-type-button::after {
  content: '';
  width: 0.48em;
  height: 0.48em;
  border: solid;
  border-width: 0 1.5px 1.5px 0;
  transform: translateY(-25%) rotate(45deg);
}

.chart-legend {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  gap: 2px 14px;
  /* At large text sizes the legend moves below the type button. */
  min-width: min(9em, 100%);
  min-height: 30px;
}

.chart-legend strong {
  width: 100%;
  color: var(--color-text);
  font-weight: 600;
}

.chart-swatch {
  display: inline-block;
  flex: none;
  width: 0.7em;
  height: 0.7em;
  margin-right: 0.45em;
  border-radius: 3px;
}

.chart-slices {
  max-width: 30em;
  margin: 0 auto;
}

.chart-slices > span {
  display: flex;
  align-items: baseline;
  padding: 0.45em 0;
  border-top: 1px solid var(--color-border);
}

.chart-slices b {
  flex: none;
  margin-left: auto;
  padding-left: 1em;
  color: var(--color-text);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.chart-footnote {
  padding: 4px;
  font-size: 0.9em;
  text-align: center;
}

.chart-plot {
  clear: both;
}

.chart-plot svg {
  display: block;
  width: 100%;
  height: 100%;
}

/* ECharts writes the font as an inline style, which would not follow a change of note font. */
.chart-plot text {
  font-family: inherit !important;
}

.chart-message {
  padding: 6px 4px 8px;
}

.chart-message strong {
  display: block;
  margin-bottom: 8px;
  color: var(--color-text);
  font-weight: 600;
}
