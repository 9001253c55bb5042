import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Problem} from '../../api/generatedApi';
import {
  cartCleared,
  promoCodeChanged,
  quantityChanged,
  ticketAdded,
} from '../cart/cartSlice';
import {eventChanged} from '../selection/selectionSlice';
import type {
  OrderRefusal,
  PaymentAction,
  PaymentCommand,
  PaymentOutcome,
  PaymentSnapshot,
  PaymentState,
  PaymentTarget,
} from './paymentState';

export interface SnapshotResult {
  snapshot: PaymentSnapshot;
  /** Present when the snapshot was read after the server answered a command. */
  answer?: {idempotencyKey: string; refusal: Problem | null};
}

const initialState: PaymentState = {
  target: null,
  isCartOrder: false,
  snapshot: null,
  command: null,
  hasUnansweredCommand: false,
  method: null,
  refusal: null,
  error: null,
  form: null,
  isLeaving: false,
  outcome: null,
  orderRefusal: null,
};

/** The open Payment screen's state. `paymentListeners` makes the requests. */
export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    paymentOpened: (
      _state,
      {payload}: PayloadAction<Pick<PaymentState, 'target' | 'isCartOrder'>>,
    ) => ({...initialState, ...payload}),
    paymentClosed: ({orderRefusal}) => ({...initialState, orderRefusal}),
    commandIssued: {
      prepare: (action: PaymentAction) => ({
        payload: {...action, idempotencyKey: createUuid()},
      }),
      reducer(state, {payload: command}: PayloadAction<PaymentCommand>) {
        // Only a cancellation may replace a command whose outcome is unknown.
        if (state.isLeaving || (state.command && command.type !== 'cancel')) {
          return;
        }
        state.command = command;
        state.hasUnansweredCommand = true;
        state.refusal = null;
        if (command.type === 'start') {
          state.method = command.request.method;
          state.form = state.method === 'voucher' ? 'voucher' : null;
        }
      },
    },
    formOpened(state, {payload: form}: PayloadAction<'methods' | 'voucher'>) {
      state.form = form;
      state.refusal = null;
    },
    leaveRequested(state) {
      state.isLeaving = true;
      state.command = null;
    },
    orderCreated(state, {payload: target}: PayloadAction<PaymentTarget>) {
      state.target = target;
    },
    orderRefused(state, {payload: refusal}: PayloadAction<OrderRefusal>) {
      state.orderRefusal = refusal;
    },
    snapshotLoaded(state, {payload}: PayloadAction<SnapshotResult>) {
      const {snapshot, answer} = payload;
      state.snapshot = snapshot;
      state.error = null;
      if (answer && answer.idempotencyKey === state.command?.idempotencyKey) {
        state.command = null;
        state.refusal = answer.refusal;
        if (!answer.refusal) {
          state.form = null;
        }
      }
      state.hasUnansweredCommand = state.command !== null;
    },
    requestFailed(state, {payload: error}: PayloadAction<unknown>) {
      state.error = error;
    },
    paymentEnded(state, {payload: outcome}: PayloadAction<PaymentOutcome>) {
      state.outcome ??= outcome;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        ticketAdded,
        quantityChanged,
        promoCodeChanged,
        cartCleared,
        eventChanged,
      ),
      state => {
        state.orderRefusal = null;
      },
    );
  },
  selectors: {
    selectPayment: state => state,
    selectOrderRefusal: state => state.orderRefusal,
  },
});

export const {
  paymentOpened,
  paymentClosed,
  commandIssued,
  formOpened,
  leaveRequested,
  orderCreated,
  orderRefused,
  snapshotLoaded,
  requestFailed,
  paymentEnded,
} = paymentSlice.actions;

export const {selectPayment, selectOrderRefusal} = paymentSlice.selectors;
