import type {CounterMethod} from '../../api/generatedApi';
import type {AppThunk} from '../../redux/store';
import {selectCart} from '../cart/cartSlice';
import {commandIssued, formOpened, paymentOpened} from './paymentSlice';

export interface PaymentParams {
  /** Omitted for the cart's checkout. */
  orderId?: string;
  exchangeId?: string;
  /** Without it, the flow resumes the pending payment or asks how to pay. */
  method?: CounterMethod;
}

/** A card payment starts at once; a voucher needs its code first. */
export function chooseMethod(method: CounterMethod) {
  return method === 'voucher'
    ? formOpened('voucher')
    : commandIssued({type: 'start', request: {method}});
}

/** The server cancels a payment that is pending on another reader first. */
export function startOnReader(readerId: string) {
  const request = {method: 'card_present', readerId} as const;
  return commandIssued({type: 'start', request});
}

export function openPayment(params: PaymentParams): AppThunk {
  return (dispatch, getState) => {
    const {exchangeId, method} = params;
    const orderId = params.orderId ?? selectCart(getState()).checkout?.orderId;
    dispatch(
      paymentOpened({
        target: orderId ? {orderId, exchangeId} : null,
        isCartOrder: params.orderId === undefined,
      }),
    );
    if (method) {
      dispatch(chooseMethod(method));
    }
  };
}
