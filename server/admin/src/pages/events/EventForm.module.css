.columns {
  display: grid;
  gap: var(--mantine-spacing-md);
  align-items: start;
}

.saveBar {
  position: sticky;
  bottom: var(--mantine-spacing-md);
  z-index: 10;
  box-shadow: var(--mantine-shadow-lg);
}

@media (min-width: 75em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 320px;
  }

  .example {
    position: sticky;
    top: var(--mantine-spacing-md);
  }
}
