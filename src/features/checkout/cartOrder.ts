import {v4 as createUuid} from 'uuid';
import {getRefusal} from '../../api/apiError';
import type {Order, OrderRequest} from '../../api/generatedApi';
import {saveState} from '../../redux/savedState';
import type {AppThunk} from '../../redux/store';
import {
  cartCleared,
  checkoutChanged,
  selectCart,
  stockShortageReported,
} from '../cart/cartSlice';
import type {Checkout} from '../cart/cartState';
import {checkoutApi} from './checkoutApi';
import {orderRefused} from './paymentSlice';
import type {OrderRefusal, PaymentOutcome} from './paymentState';

const {endpoints} = checkoutApi;

/** Fixes the order's request and key. Returns false if the cart already has a checkout. */
export function startCheckout(request: OrderRequest): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectCart(getState()).checkout) {
      return false;
    }
    const idempotencyKey = createUuid();
    dispatch(
      checkoutChanged({idempotencyKey, request, userId: null, orderId: null}),
    );
    return true;
  };
}

/** Resolves once `checkout` would survive a restart. */
export function saveCheckout(checkout: Checkout): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(checkoutChanged(checkout));
    return dispatch(saveState());
  };
}

/** Sends or replays the checkout's request. Rejects when the outcome is unknown. */
export function createCartOrder(
  eventId: string,
  userId: string,
  checkout: Checkout,
): AppThunk<Promise<{order: Order} | {refusal: OrderRefusal}>> {
  return async dispatch => {
    // Keys are scoped to the user, so another user's replay would create a second order.
    if (checkout.userId !== null && checkout.userId !== userId) {
      return {refusal: {code: 'started_by_another_user'}};
    }
    await dispatch(saveCheckout({...checkout, userId}));

    const args = {
      eventId,
      'idempotency-key': checkout.idempotencyKey,
      orderRequest: checkout.request,
    };
    try {
      const order = await dispatch(
        endpoints.createOrder.initiate(args, {track: false}),
      ).unwrap();
      return {order};
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal) {
        throw error;
      }
      return {refusal};
    }
  };
}

/** A stock shortage reduces its line, which has its own notice. */
export function reportOrderRefusal(refusal: OrderRefusal): AppThunk {
  return dispatch => {
    if (refusal.code === 'insufficient_stock' && refusal.ticketTypeId) {
      const {ticketTypeId, remainingCount = 0} = refusal;
      dispatch(stockShortageReported({ticketTypeId, remainingCount}));
    } else {
      dispatch(orderRefused(refusal));
    }
  };
}

/** Only a cart whose order is known to be unpaid becomes editable again. */
export function endCheckout(outcome: PaymentOutcome): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(outcome === 'left' ? checkoutChanged(null) : cartCleared());
    return dispatch(saveState());
  };
}
