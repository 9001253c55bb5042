import {selectCart} from '../../features/cart/cartSlice';
import type {PaymentState} from '../../features/checkout/paymentState';
import {useFormatMoney} from '../../hooks/useFormatMoney';
import {useAppSelector} from '../../redux/hooks';

/** The formatted amount due. Undefined while it is unknown, and once nothing is due. */
export function useAmountDue({snapshot, target}: PaymentState) {
  const formatMoney = useFormatMoney();
  const checkout = useAppSelector(selectCart).checkout;
  const cents = target
    ? snapshot?.payable.amountDueCents
    : checkout?.request.expectedTotalCents;
  return cents ? formatMoney(cents) : undefined;
}
