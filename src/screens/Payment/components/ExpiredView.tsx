import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {StatusMessage} from '../../../components/StatusMessage';
import type {PaymentState} from '../../../features/checkout/paymentState';

interface Props {
  state: PaymentState;
  onLeave(): void;
}

export function ExpiredView({state, onLeave}: Props) {
  const payments = state.snapshot?.payments ?? [];
  const hasLateCharge = payments.some(payment => payment.isLateCharge);
  const hasVoucher = payments.some(payment => payment.method === 'voucher');
  const sentences = [
    hasLateCharge
      ? 'A card was charged too late and is refunded automatically.'
      : 'No card was charged.',
    hasVoucher && 'The voucher’s amount went back to it.',
  ];

  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          <Button
            label={state.isCartOrder ? 'Back to cart' : 'Go back'}
            onPress={onLeave}
          />
        </ActionBar>
      }>
      <StatusMessage
        icon="timer-off-outline"
        tone="warning"
        title="Reservation ended"
        message="It expired or was cancelled, and the tickets are on sale again. Start again to sell them.">
        <Notice message={sentences.filter(Boolean).join(' ')} />
      </StatusMessage>
    </Screen>
  );
}
