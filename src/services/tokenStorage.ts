/** Holds the session token in the platform keystore. */
export interface TokenStorage {
  /** Resolves to null when no token is stored. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
