/** Prevents the display from sleeping. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}
