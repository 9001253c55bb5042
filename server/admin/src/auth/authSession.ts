import {useSyncExternalStore} from 'react';

export interface AuthSession {
  /** Identifies the user: trimmed and lowercase, as the server stores it. */
  email: string;
  /** Null after the server has refused it, until someone signs in. */
  token: string | null;
}

const STORAGE_KEY = 'foyer.authSession';

function readStoredJson(): string {
  return localStorage.getItem(STORAGE_KEY) ?? 'null';
}

/** Null before the first sign-in and after a sign-out. */
export function getAuthSession(): AuthSession | null {
  return JSON.parse(readStoredJson());
}

export function setAuthSession(session: AuthSession | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  // The browser sends this event to other tabs only.
  dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

export function subscribeToAuthSession(listener: () => void): () => void {
  const handleStorage = ({key}: StorageEvent) => {
    if (key === STORAGE_KEY) {
      listener();
    }
  };
  addEventListener('storage', handleStorage);
  return () => removeEventListener('storage', handleStorage);
}

export function useAuthSession(): AuthSession | null {
  return JSON.parse(
    useSyncExternalStore(subscribeToAuthSession, readStoredJson),
  );
}
