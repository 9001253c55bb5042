import {api} from '../api/client.ts';
import {setSessionToken} from './sessionToken.ts';

/** Deletes the stored token even when the server cannot be reached to revoke it. */
export function useSignOut(): () => void {
  const {mutate} = api.useMutation('post', '/auth/sign-out', {
    meta: {isReadOnly: true},
    onSettled: () => setSessionToken(null),
  });
  return () => mutate({});
}
