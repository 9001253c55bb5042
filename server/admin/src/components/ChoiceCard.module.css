.card {
  padding: 10px 14px;
  border-color: var(--foyer-input-border);
}

.card[data-checked] {
  background: var(--mantine-color-accent-light);
  border-color: var(--foyer-accent);
}
