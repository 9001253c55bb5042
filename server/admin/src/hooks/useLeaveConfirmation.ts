import {useEffect} from 'react';
import {useBeforeUnload, useBlocker} from 'react-router';
import {confirmDiscard} from '../utils/confirmAction.tsx';

/** Asks before the user leaves a page while `hasUnsavedChanges` returns true. */
export function useLeaveConfirmation(hasUnsavedChanges: () => boolean): void {
  const blocker = useBlocker(hasUnsavedChanges);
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
