import {api} from '../api/client.ts';
import {setAuthSession} from './authSession.ts';

/** Deletes the stored token even when the server cannot be reached to revoke it. */
export function useSignOut(): () => void {
  const {mutate} = api.useMutation('post', '/auth/sign-out', {
    meta: {isReadOnly: true},
    onSettled: () => setAuthSession(null),
  });
  return () => mutate({});
}
