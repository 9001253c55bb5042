import {act} from '@testing-library/react-native';
import {AppState, BackHandler, type AppStateStatus} from 'react-native';

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockClear();
});

export function changeAppState(state: AppStateStatus) {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

/** Android offers the press to the newest listener first. */
export function pressAndroidBack() {
  const {calls} = jest.mocked(BackHandler.addEventListener).mock;
  return act(async () => calls.findLast(([, listener]) => listener()));
}
