import {useEffect, useRef} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router';
import {confirmDiscard} from '../utils/confirmAction.tsx';

/** Asks before the user leaves a page while `hasUnsavedChanges` returns true. */
export function useLeaveConfirmation(hasUnsavedChanges: () => boolean): void {
  // When a hidden Activity is shown again, useBlocker registers a second blocker
  // and never removes it. That blocker must not block after the page unmounts.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const blocker = useBlocker(() => isMounted.current && hasUnsavedChanges());
  useEffect(() => {
    if (blocker.state === 'blocked') {
      confirmDiscard(blocker.proceed);
    }
  }, [blocker]);

  useBeforeUnload(event => {
    if (hasUnsavedChanges()) {
      event.preventDefault();
    }
  });
}
