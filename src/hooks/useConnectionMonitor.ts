import {useEffect} from 'react';
import {AppState} from 'react-native';
import {baseApi} from '../api/baseApi';
import {OFFLINE_MESSAGE} from '../api/errorMessages';
import {useGetHealthQuery} from '../features/connection/connectionApi';
import {
  networkChanged,
  selectIsNetworkConnected,
} from '../features/connection/connectionSlice';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {useAnnouncement} from './useAnnouncement';
import {useIsOffline} from './useIsOffline';
import {useServices} from './useServices';

const HEALTH_POLLING_INTERVAL_MS = 3000;

/** Feeds the network and foreground state to the store, and probes the server while offline. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const {connectivity} = useServices();
  const isOffline = useIsOffline();
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);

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

  useGetHealthQuery(undefined, {
    skip: !isOffline || !isNetworkConnected,
    pollingInterval: HEALTH_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
    selectFromResult: () => ({}),
  });

  useAnnouncement(isOffline ? OFFLINE_MESSAGE : undefined);
}
