.columns {
  display: grid;
  gap: var(--mantine-spacing-md);
  align-items: start;
}

.saveBar {
  position: sticky;
  bottom: var(--mantine-spacing-md);
  z-index: 10;
  box-shadow:
    0 0 0 1px var(--foyer-accent),
    var(--mantine-shadow-xl);
}

@media (min-width: 68em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) minmax(260px, 30%);
  }

  .example {
    position: sticky;
    top: var(--mantine-spacing-md);
  }
}
