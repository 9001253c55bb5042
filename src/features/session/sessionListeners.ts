import {isAnyOf, isRejectedWithValue} from '@reduxjs/toolkit';
import {getProblem} from '../../api/apiError';
import type {AppStartListening} from '../../redux/store';
import {sessionApi} from './sessionApi';
import {
  selectSessionStatus,
  sessionExpired,
  signedIn,
  signedOut,
} from './sessionSlice';

export function addSessionListeners(startListening: AppStartListening) {
  startListening({
    actionCreator: signedIn,
    effect: async ({payload: token}, {dispatch, extra}) => {
      // Nothing cached for the previous user may be shown to this one.
      dispatch(sessionApi.util.resetApiState());
      await extra.tokenStorage.setToken(token);
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: async (_action, {extra}) => {
      extra.crashReporter.setUserId(null);
      await extra.tokenStorage.removeToken();
    },
  });

  startListening({
    matcher: sessionApi.endpoints.getCurrentUser.matchFulfilled,
    effect: ({payload: user}, {extra}) =>
      extra.crashReporter.setUserId(user.id),
  });

  startListening({
    matcher: isRejectedWithValue,
    effect: ({payload: error}, {dispatch, getState}) => {
      if (selectSessionStatus(getState()) !== 'signedIn') {
        return;
      }
      switch (getProblem(error)?.code) {
        case 'unauthenticated':
          dispatch(sessionExpired());
          break;
        // The role changed or the membership ended; the tabs follow the new list.
        case 'not_permitted':
        case 'organization_suspended':
        case 'not_found':
          dispatch(sessionApi.util.invalidateTags(['Membership']));
          break;
        case 'event_archived':
          dispatch(sessionApi.util.invalidateTags(['Event']));
          break;
      }
    },
  });
}
