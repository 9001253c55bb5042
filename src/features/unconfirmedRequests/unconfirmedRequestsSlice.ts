import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {isOutcomeUnknown} from '../../api/apiError';
import {
  generatedApi,
  type CreateExchangeApiArg,
  type CreateRefundApiArg,
} from '../../api/generatedApi';
import {signedIn} from '../session/sessionSlice';

interface UnconfirmedRequests {
  refunds: CreateRefundApiArg[];
  exchanges: CreateExchangeApiArg[];
}

const initialState: UnconfirmedRequests = {refunds: [], exchanges: []};
const {createExchange, createRefund} = generatedApi.endpoints;

function removeRequest(state: UnconfirmedRequests, idempotencyKey: string) {
  const hasOtherKey = (request: {'idempotency-key': string}) =>
    request['idempotency-key'] !== idempotencyKey;
  state.refunds = state.refunds.filter(hasOtherKey);
  state.exchanges = state.exchanges.filter(hasOtherKey);
}

/**
 * The refunds and exchanges that the server may or may not have made. They
 * outlive their screens, so that the next attempt repeats the idempotency key.
 */
export const unconfirmedRequestsSlice = createSlice({
  name: 'unconfirmedRequests',
  initialState,
  reducers: {
    requestDiscarded(state, {payload: idempotencyKey}: PayloadAction<string>) {
      removeRequest(state, idempotencyKey);
    },
  },
  extraReducers: builder => {
    builder
      // The server scopes keys to the user, so another user's repeat would be a new request.
      .addCase(signedIn, () => initialState)
      .addMatcher(
        isAnyOf(
          createRefund.matchFulfilled,
          createRefund.matchRejected,
          createExchange.matchFulfilled,
          createExchange.matchRejected,
        ),
        (state, {meta}) =>
          removeRequest(state, meta.arg.originalArgs['idempotency-key']),
      )
      .addMatcher(createRefund.matchRejected, (state, {meta, payload}) => {
        if (isOutcomeUnknown(payload)) {
          state.refunds.push(meta.arg.originalArgs);
        }
      })
      .addMatcher(createExchange.matchRejected, (state, {meta, payload}) => {
        if (isOutcomeUnknown(payload)) {
          state.exchanges.push(meta.arg.originalArgs);
        }
      });
  },
  selectors: {
    selectUnconfirmedRefund: (state, orderId: string) =>
      state.refunds.find(request => request.orderId === orderId),
    selectUnconfirmedExchange: (state, tickets: readonly {id: string}[]) =>
      state.exchanges.find(({ticketId}) =>
        tickets.some(({id}) => id === ticketId),
      ),
  },
});

export const {requestDiscarded} = unconfirmedRequestsSlice.actions;
export const {selectUnconfirmedExchange, selectUnconfirmedRefund} =
  unconfirmedRequestsSlice.selectors;
