import {getErrorMessage} from '../../../api/errorMessages';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {CartCorrectionNotice} from '../../../components/CartCorrectionNotice';
import {Notice} from '../../../components/Notice';
import {PAYMENT_METHODS} from '../../../components/paymentMethods';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {selectOrderRefusal} from '../../../features/checkout/paymentSlice';
import type {OrderRefusal} from '../../../features/checkout/paymentState';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useAppSelector} from '../../../redux/hooks';
import type {CartForm} from '../useCartForm';

function describeRefusal(
  refusal: OrderRefusal,
  formatMoney: (cents: number) => string,
): string {
  if (refusal.code === 'started_by_another_user') {
    return 'Someone else started this sale and no card was charged. Check Lookup for its order before selling again.';
  }
  if (refusal.code === 'total_changed' && refusal.totalCents !== undefined) {
    return `The total changed to ${formatMoney(refusal.totalCents)}. Nothing was charged.`;
  }
  return `${getErrorMessage(refusal)} Nothing was charged.`;
}

export function PayBar({form}: {form: CartForm}) {
  const formatMoney = useFormatMoney();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const refusal = useAppSelector(selectOrderRefusal);
  const {quote, isCurrent, error, refetch} = form.cartQuote;
  const isFree = quote?.totalCents === 0;
  const payLabel = quote ? `Pay ${formatMoney(quote.totalCents)}` : 'Pay';

  return (
    <ActionBar>
      <CartCorrectionNotice />
      {refusal && (
        <Notice
          tone="warning"
          message={describeRefusal(refusal, formatMoney)}
        />
      )}
      {error && !isOffline && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={<Button label="Retry" variant="link" onPress={refetch} />}
        />
      )}
      {/* With the keyboard open, a small phone needs the room for the fields. */}
      {!isFree && !isKeyboardVisible && (
        <SegmentedControl
          label="Payment method"
          options={PAYMENT_METHODS}
          value={form.method}
          onChange={form.setMethod}
        />
      )}
      <Button
        label={isFree ? 'Issue free tickets' : payLabel}
        icon={
          isFree
            ? 'ticket-confirmation-outline'
            : PAYMENT_METHODS.find(({value}) => value === form.method)?.icon
        }
        isLoading={!isCurrent && !error && !isOffline}
        isDisabled={!isCurrent || isOffline}
        onPress={form.submitCart}
      />
    </ActionBar>
  );
}
