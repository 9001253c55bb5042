import NetInfo from '@react-native-community/netinfo';
import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function observeState(state) {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);
  return listener;
}

test('reports a device without a network as disconnected', () => {
  expect(observeState({isConnected: false})).toHaveBeenCalledWith(false);
});

test('reports an unknown network state as connected', () => {
  expect(observeState({isConnected: null})).toHaveBeenCalledWith(true);
});
