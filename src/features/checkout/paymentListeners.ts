import {isAnyOf, type ListenerEffectAPI} from '@reduxjs/toolkit';
import type {
  AppDispatch,
  AppStartListening,
  RootState,
} from '../../redux/store';
import type {Services} from '../../services';
import {selectCart} from '../cart/cartSlice';
import {selectIsAppActive} from '../connection/selectIsAppActive';
import {selectSelection} from '../selection/selectionSlice';
import {
  createCartOrder,
  endCheckout,
  reportOrderRefusal,
  saveCheckout,
} from './cartOrder';
import {checkoutApi} from './checkoutApi';
import {createSaleSnapshot, synchronizePayment} from './paymentRequests';
import {
  commandIssued,
  leaveRequested,
  orderCreated,
  paymentClosed,
  paymentEnded,
  paymentOpened,
  requestFailed,
  selectPayment,
  snapshotLoaded,
} from './paymentSlice';
import type {PaymentState, PaymentTarget} from './paymentState';

const PENDING_INTERVAL_MS = 700;
const RETRY_INTERVAL_MS = 2000;
/** Between attempts, polling notices an expiry or a payment taken on another device. */
const IDLE_INTERVAL_MS = 5000;

// `listener.pause` rejects once the screen has closed, which discards a late response.
type Listener = ListenerEffectAPI<RootState, AppDispatch, Services>;

async function createOrder(listener: Listener, eventId: string) {
  const {dispatch, getState, pause} = listener;
  const {checkout} = selectCart(getState());
  if (!checkout) {
    dispatch(paymentEnded('left'));
    return;
  }
  const {getCurrentUser} = checkoutApi.endpoints;
  const {id: userId} = await pause(
    dispatch(getCurrentUser.initiate(undefined, {subscribe: false})).unwrap(),
  );
  const result = await pause(
    dispatch(createCartOrder(eventId, userId, checkout)),
  );
  if ('refusal' in result) {
    dispatch(reportOrderRefusal(result.refusal));
    dispatch(paymentEnded('left'));
    return;
  }
  const {order} = result;
  // No payment starts before the order's id is on disk.
  await pause(dispatch(saveCheckout({...checkout, userId, orderId: order.id})));
  dispatch(orderCreated({orderId: order.id}));
  dispatch(snapshotLoaded({snapshot: createSaleSnapshot(order)}));
}

async function updatePayment(
  {dispatch, getState, pause}: Listener,
  eventId: string,
  target: PaymentTarget,
) {
  const state = selectPayment(getState());
  const result = await pause(
    synchronizePayment({dispatch, eventId, target}, state),
  );
  dispatch(snapshotLoaded(result));

  const {pendingPayment, payable} = result.snapshot;
  if (state.isLeaving && !pendingPayment && payable.status !== 'paid') {
    // Stock counted before the cancellation must not correct the cart after it.
    const {getRunningQueryThunk} = checkoutApi.util;
    await pause(
      Promise.resolve(
        dispatch(getRunningQueryThunk('listTicketTypes', {eventId})),
      ),
    );
    dispatch(paymentEnded('left'));
  }
}

function getDelayMs(previous: PaymentState, current: PaymentState): number {
  if (current.error) {
    return RETRY_INTERVAL_MS;
  }
  if (current.command || current.isLeaving !== previous.isLeaving) {
    return 0;
  }
  if (current.isLeaving) {
    return previous.target ? PENDING_INTERVAL_MS : 0;
  }
  const payment = current.snapshot?.pendingPayment;
  return payment && !payment.cardFormUrl
    ? PENDING_INTERVAL_MS
    : IDLE_INTERVAL_MS;
}

/** Makes one request at a time until the payment ends, so responses cannot arrive out of order. */
async function runPayment(listener: Listener, eventId: string) {
  const {dispatch, getState, signal} = listener;
  for (;;) {
    if (!selectIsAppActive(getState())) {
      await listener.condition((_action, state) => selectIsAppActive(state));
    }

    const previous = selectPayment(getState());
    try {
      await (previous.target
        ? updatePayment(listener, eventId, previous.target)
        : createOrder(listener, eventId));
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      // API errors are plain objects; an Error is a defect or a storage failure.
      if (error instanceof Error && !previous.error) {
        listener.extra.crashReporter.recordError(error);
      }
      dispatch(requestFailed(error));
    }

    const current = selectPayment(getState());
    if (current.snapshot?.payable.status === 'paid') {
      dispatch(paymentEnded('paid'));
    }
    if (signal.aborted) {
      return;
    }
    const delayMs = getDelayMs(previous, current);
    if (delayMs > 0) {
      await listener.take(isAnyOf(commandIssued, leaveRequested), delayMs);
    }
  }
}

export function addPaymentListeners(startListening: AppStartListening) {
  const {invalidateTags, upsertQueryEntries} = checkoutApi.util;

  startListening({
    matcher: isAnyOf(paymentOpened, paymentEnded, paymentClosed),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      const selection = selectSelection(listener.getState());
      if (paymentOpened.match(action) && selection) {
        await runPayment(listener, selection.eventId);
      }
    },
  });

  startListening({
    actionCreator: paymentEnded,
    effect: async (_action, {dispatch, getState, extra}) => {
      const {isCartOrder, outcome, snapshot} = selectPayment(getState());
      dispatch(
        invalidateTags(['Order', 'Ticket', 'TicketType', 'Voucher', 'Summary']),
      );
      if (outcome === 'paid' && snapshot) {
        // The receipt then needs no further request, which could fail.
        const {order} = snapshot;
        dispatch(
          upsertQueryEntries([
            {endpointName: 'getOrder', arg: {orderId: order.id}, value: order},
          ]),
        );
        extra.haptics.trigger('success');
      }
      if (isCartOrder && outcome) {
        await dispatch(endCheckout(outcome));
      }
    },
  });
}
