import {generatedApi} from '../../api/generatedApi';
import type {AppStartListening} from '../../redux/store';
import {networkChanged, selectIsOffline} from './connectionSlice';
import {selectIsAppActive} from './selectIsAppActive';

const HEALTH_CHECK_INTERVAL_MS = 3000;

export function addConnectionListeners(startListening: AppStartListening) {
  // While offline and in the foreground, checks the server periodically and after each network change.
  startListening({
    predicate: (_action, state, previousState) =>
      !selectIsOffline(previousState) && selectIsOffline(state),
    effect: async (
      _action,
      {cancelActiveListeners, dispatch, getState, take},
    ) => {
      cancelActiveListeners();
      while (selectIsOffline(getState())) {
        await take(networkChanged.match, HEALTH_CHECK_INTERVAL_MS);
        if (selectIsAppActive(getState())) {
          await dispatch(
            generatedApi.endpoints.getHealth.initiate(undefined, {
              forceRefetch: true,
              subscribe: false,
            }),
          );
        }
      }
    },
  });

  // Refetches everything on screen when the app comes back online.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(previousState) && !selectIsOffline(state),
    effect: (_action, {dispatch}) => {
      dispatch(generatedApi.internalActions.onOnline());
    },
  });
}
