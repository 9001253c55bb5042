.button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 8px;
  border-radius: var(--mantine-radius-md);
}

.button:hover,
.button[aria-expanded='true'] {
  background: var(--mantine-color-neutral-light);
}

.button[data-bordered] {
  padding-left: 12px;
  background: var(--foyer-surface);
  border: 1px solid var(--foyer-border);
}
