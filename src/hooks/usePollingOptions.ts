import {useIsFocused} from '@react-navigation/native';

/** Query options that poll only while the screen and the app are in front. */
export function usePollingOptions(intervalMs: number) {
  const isScreenFocused = useIsFocused();
  return {
    pollingInterval: isScreenFocused ? intervalMs : 0,
    skipPollingIfUnfocused: true,
  };
}
