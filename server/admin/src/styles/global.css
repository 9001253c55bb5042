body {
  background: var(--foyer-background);
  font-weight: 500;
}

h1 {
  letter-spacing: -0.03em;
  overflow-wrap: anywhere;
}

.mantine-Card-root.mantine-Card-root {
  background: var(--foyer-surface);
  border-color: var(--foyer-border);
}

.mantine-Input-input.mantine-Input-input {
  --input-bg: var(--foyer-surface);

  min-height: 40px;
  font-weight: 500;
}

.mantine-Input-input:not(:focus, :focus-within, [data-error]) {
  border-color: var(--foyer-input-border);
}

.mantine-InputWrapper-label,
.mantine-Switch-label {
  font-weight: 600;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
}

.mantine-Button-root:not([data-size]) {
  --button-height: 40px;
}

.mantine-Modal-title {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.3;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.mantine-Table-table.mantine-Table-table {
  --table-border-color: var(--foyer-border);
  --table-hover-color: var(--foyer-surface-raised);

  font-variant-numeric: tabular-nums;
}

.mantine-Table-th,
.overline {
  color: var(--mantine-color-dimmed);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.mantine-Table-th {
  white-space: nowrap;
}

.mantine-SegmentedControl-root.mantine-SegmentedControl-root {
  background: var(--foyer-surface);
  border: 1px solid var(--foyer-border);
}

.mantine-SegmentedControl-indicator.mantine-SegmentedControl-indicator {
  background: var(--mantine-color-accent-light-hover);
  box-shadow: none;
}

.mantine-SegmentedControl-label.mantine-SegmentedControl-label {
  --sc-label-color: var(--foyer-accent);

  font-weight: 700;
}

.mantine-NavLink-root {
  border-radius: var(--mantine-radius-md);
  font-weight: 600;
}

.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

/* Content that stays visible while its replacement loads. */
.refreshable[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 150ms 150ms;
}

.nowrap {
  white-space: nowrap;
}

/* Keeps a focused field clear of the fixed header and of a form's save bar. */
html {
  scroll-padding: 72px 0 112px;
}

.mantine-Modal-content {
  border: 1px solid var(--foyer-border);
}

.mantine-Pill-root.mantine-Pill-root {
  background: var(--mantine-color-accent-light);
  color: var(--foyer-accent);
  font-weight: 600;
}

.mantine-Avatar-image {
  background: var(--foyer-surface-raised);
}

/* An unselected control needs 3:1 contrast with its surface. */
.mantine-RadioIndicator-indicator:not([data-checked]) {
  border-color: var(--foyer-neutral);
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: color-mix(in srgb, var(--foyer-neutral) 70%, transparent);
}

/* A row's menu stays in reach while its table scrolls sideways. */
@media (max-width: 48em) {
  .mantine-Table-td[data-actions] {
    position: sticky;
    right: 0;
    padding-inline: 4px;
    background: var(--foyer-surface);
  }
}
