import {useEffect} from 'react';
import {AppState} from 'react-native';
import {baseApi} from '../api/baseApi';
import {OFFLINE_MESSAGE} from '../api/errorMessages';
import {networkChanged} from '../features/connection/connectionSlice';
import {useAppDispatch} from '../redux/hooks';
import {useAnnouncement} from './useAnnouncement';
import {useIsOffline} from './useIsOffline';
import {useServices} from './useServices';

/** Feeds the network and foreground state to the store, and announces a lost connection. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const {connectivity} = useServices();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      connectivity.subscribe(isConnected =>
        dispatch(networkChanged(isConnected)),
      ),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const {onFocus, onFocusLost} = baseApi.internalActions;
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(appState === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useAnnouncement(isOffline ? OFFLINE_MESSAGE : undefined);
}
