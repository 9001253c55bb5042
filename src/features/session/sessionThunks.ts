import type {AppThunk} from '../../redux/store';
import {sessionApi} from './sessionApi';
import {signedOut, tokenLoaded} from './sessionSlice';

/** An unreadable keystore leads to the sign-in screen. */
export function loadToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {tokenStorage, crashReporter}) => {
    const token = await tokenStorage.getToken().catch(error => {
      crashReporter.recordError(error);
      return null;
    });
    dispatch(tokenLoaded(token));
  };
}

/** Does not wait for the revocation, so that signing out also works offline. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const {token} = getState().session;
    dispatch(signedOut());
    dispatch(sessionApi.endpoints.revokeToken.initiate(token));
  };
}
