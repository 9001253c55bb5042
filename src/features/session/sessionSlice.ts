import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {REMEMBER_REHYDRATED} from 'redux-remember';

interface SessionState {
  /** Start-up reads the saved state, then the token. */
  status:
    'loadingState' | 'loadingToken' | 'signedIn' | 'signedOut' | 'expired';
  token: string | null;
}

const initialState: SessionState = {status: 'loadingState', token: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenLoaded: (
      _state,
      {payload: token}: PayloadAction<string | null>,
    ): SessionState => ({
      status: token ? 'signedIn' : 'signedOut',
      token,
    }),
    signedIn: (
      _state,
      {payload: token}: PayloadAction<string>,
    ): SessionState => ({
      status: 'signedIn',
      token,
    }),
    /** The user's choice; it also clears the event and the cart. */
    signedOut: (): SessionState => ({status: 'signedOut', token: null}),
    /** A 401; the event and the cart are kept for the next sign-in. */
    sessionExpired: (): SessionState => ({status: 'expired', token: null}),
  },
  extraReducers: builder => {
    builder.addCase(REMEMBER_REHYDRATED, state => {
      state.status = 'loadingToken';
    });
  },
  selectors: {selectSessionStatus: state => state.status},
});

export const {tokenLoaded, signedIn, signedOut, sessionExpired} =
  sessionSlice.actions;
export const {selectSessionStatus} = sessionSlice.selectors;
