import {baseApi} from '../../api/baseApi';
import type {AppStartListening} from '../../redux/store';
import {selectIsOffline} from './connectionSlice';

export function addConnectionListeners(startListening: AppStartListening) {
  // Refetches everything on screen when the app comes back online.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(previousState) && !selectIsOffline(state),
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.internalActions.onOnline());
    },
  });
}
