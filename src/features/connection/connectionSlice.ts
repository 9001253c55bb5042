import {
  createSlice,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isConnectionError} from '../../api/apiError';
import {generatedApi} from '../../api/generatedApi';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** What the operating system reports. */
    isNetworkConnected: true,
    /**
     * Cleared by any unanswered request and set only by a health check. If other
     * responses set it, one failing route would cause an endless series of refetches.
     */
    isServerReachable: true,
  },
  reducers: {
    networkChanged(state, {payload: isConnected}: PayloadAction<boolean>) {
      state.isNetworkConnected = isConnected;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(generatedApi.endpoints.getHealth.matchFulfilled, state => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, {payload: error}) => {
        if (isConnectionError(error)) {
          state.isServerReachable = false;
        }
      });
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const {networkChanged} = connectionSlice.actions;
export const {selectIsOffline} = connectionSlice.selectors;
