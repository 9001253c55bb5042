import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isConnectionError} from '../../api/apiError';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** What the operating system reports. */
    isNetworkConnected: true,
    /** Whether the most recent request got an answer. */
    isServerReachable: true,
  },
  reducers: {
    networkChanged(state, {payload: isConnected}: PayloadAction<boolean>) {
      state.isNetworkConnected = isConnected;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(isFulfilled, state => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, {payload: error}) => {
        state.isServerReachable = !isConnectionError(error);
      });
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
    selectIsNetworkConnected: state => state.isNetworkConnected,
  },
});

export const {networkChanged} = connectionSlice.actions;
export const {selectIsOffline, selectIsNetworkConnected} =
  connectionSlice.selectors;
