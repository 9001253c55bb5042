/** Unencrypted storage for the selected organization, the event and the cart. */
export interface KeyValueStorage {
  /** Resolves to null when `key` is not stored. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
