import {useState} from 'react';
import {getRefusal} from '../../../api/apiError';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {StatusMessage} from '../../../components/StatusMessage';
import {paymentEnded} from '../../../features/checkout/paymentSlice';
import type {PaymentState} from '../../../features/checkout/paymentState';
import {
  isCancelling,
  mayBeCharged,
} from '../../../features/checkout/paymentStep';
import {useAppDispatch} from '../../../redux/hooks';
import {CancelPaymentButton} from './PaymentButtons';

const CAUSES = {
  server: 'The server isn’t answering.',
  processor: 'The payment processor isn’t answering.',
};

function describeSetAside(state: PaymentState): string {
  const {snapshot, isCartOrder} = state;
  const order = snapshot ? `Order ${snapshot.order.number}` : 'The order';
  const paragraphs = [
    mayBeCharged(state)
      ? `The card may still be charged, so don’t charge this customer again. ${order} will show the result in Lookup.`
      : 'No card was charged. Unpaid tickets go back on sale within 15 minutes.',
    snapshot?.pendingPayment?.method === 'card_present' &&
      'If the reader still asks for this payment, the next card on it pays this order.',
    isCartOrder && 'The cart is cleared for the next customer.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

interface Props {
  state: PaymentState;
  unreachable: keyof typeof CAUSES;
}

/** Offers no new attempt: the current one may have charged the card. */
export function UnknownView({state, unreachable}: Props) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const isChargePossible = mayBeCharged(state);
  const isCancelRequested = isCancelling(state);

  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          {isChargePossible && !isCancelRequested && <CancelPaymentButton />}
          <Button
            label="Set aside"
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        </ActionBar>
      }>
      <StatusMessage
        icon="cloud-sync-outline"
        tone="warning"
        title={
          isChargePossible ? 'Waiting for the result' : 'Waiting for the server'
        }
        message={`${CAUSES[unreachable]} Foyer keeps ${
          isCancelRequested ? 'trying to cancel' : 'trying'
        }.`}
        isPulsing>
        {isChargePossible ? (
          <Notice
            tone="warning"
            message="The card may have been charged. Don’t charge it again."
          />
        ) : (
          <Notice message="No card was charged." />
        )}
        <ErrorNotice error={getRefusal(state.error)} />
      </StatusMessage>
      {isConfirming && state.outcome === null && (
        <ConfirmDialog
          title="Set this order aside?"
          message={describeSetAside(state)}
          confirmLabel="Set order aside"
          cancelLabel="Keep waiting"
          onConfirm={() => dispatch(paymentEnded('set_aside'))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
