import {ActionBar} from '../../../components/ActionBar';
import type {IconName} from '../../../components/Icon';
import {Screen} from '../../../components/Screen';
import {StatusMessage} from '../../../components/StatusMessage';
import type {PaymentState} from '../../../features/checkout/paymentState';
import type {Activity} from '../../../features/checkout/paymentStep';
import {useAmountDue} from '../useAmountDue';
import {CancelPaymentButton} from './PaymentButtons';

const ACTIVITIES: Record<
  Activity,
  {icon: IconName; title: string; message: string}
> = {
  loading: {
    icon: 'receipt-text-outline',
    title: 'Checking the order',
    message: 'One moment',
  },
  starting: {
    icon: 'timer-sand',
    title: 'Starting the payment',
    message: 'One moment',
  },
  charging: {
    icon: 'credit-card-clock-outline',
    title: 'Charging the card',
    message: 'Waiting for the bank',
  },
  cancelling: {
    icon: 'timer-sand',
    title: 'Cancelling',
    message: 'Making sure that nothing was charged',
  },
};

interface Props {
  state: PaymentState;
  activity: Activity;
}

export function WorkingView({state, activity}: Props) {
  const amount = useAmountDue(state);
  // Disabled while a command is unanswered, so that a double tap on Pay cannot press Cancel.
  const canCancel = activity === 'charging' && !state.command;
  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          <CancelPaymentButton isDisabled={!canCancel} />
        </ActionBar>
      }>
      <StatusMessage
        {...ACTIVITIES[activity]}
        tone="accent"
        amount={amount}
        isPulsing
      />
    </Screen>
  );
}
