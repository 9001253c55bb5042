.header,
.navbar {
  background: var(--foyer-bar-background);
  border-color: var(--foyer-border);
}

/* Mantine lays scrolled content out as a table, which defeats text truncation. */
.navbar :global(.mantine-ScrollArea-content) {
  display: block;
}
