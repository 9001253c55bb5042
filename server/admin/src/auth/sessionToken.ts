import {useSyncExternalStore} from 'react';

const STORAGE_KEY = 'foyer.sessionToken';

export function getSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function setSessionToken(token: string | null): void {
  if (token === null) {
    localStorage.removeItem(STORAGE_KEY);
  } else {
    localStorage.setItem(STORAGE_KEY, token);
  }
  // The browser sends this event to other tabs only.
  dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

export function subscribeToSessionToken(listener: () => void): () => void {
  const handleStorage = ({key}: StorageEvent) => {
    if (key === STORAGE_KEY) {
      listener();
    }
  };
  addEventListener('storage', handleStorage);
  return () => removeEventListener('storage', handleStorage);
}

export function useSessionToken(): string | null {
  return useSyncExternalStore(subscribeToSessionToken, getSessionToken);
}
