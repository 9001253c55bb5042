import {useEffect, useSyncExternalStore} from 'react';

let openOverlayCount = 0;
const listeners = new Set<() => void>();

function changeOverlayCount(difference: number) {
  openOverlayCount += difference;
  listeners.forEach(listener => listener());
}

function subscribeToOverlays(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling sheet or dialog as open while it is mounted. */
export function useOverlayRegistration(): void {
  useEffect(() => {
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, []);
}

/** iOS does not present a Modal while a sibling Modal is open, and does not retry. */
export function useIsOverlayOpen(): boolean {
  return useSyncExternalStore(subscribeToOverlays, () => openOverlayCount > 0);
}
