.find-match {
  border-radius: 3px;
  background: var(--color-accent-tint);
  box-shadow: inset 0 -2px var(--color-accent);
  color: var(--color-text);
}

.find-match.is-active:not(.attachment, .image) {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
