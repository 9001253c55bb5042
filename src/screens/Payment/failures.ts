import type {IconName} from '../../components/Icon';
import type {FailureReason} from '../../features/checkout/paymentStep';
import type {Tone} from '../../styles';

interface FailureDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Shows the processor's or the server's explanation in place of `message`. */
  prefersDetail?: boolean;
  canRetry: boolean;
  canChangeReader?: boolean;
}

export const FAILURES: Record<FailureReason, FailureDescription> = {
  declined: {
    icon: 'credit-card-off-outline',
    tone: 'danger',
    title: 'Card declined',
    message: 'Ask for another card.',
    prefersDetail: true,
    canRetry: true,
  },
  cancelled: {
    icon: 'credit-card-remove-outline',
    tone: 'neutral',
    title: 'Payment cancelled',
    message: 'Try again, or go back to change the order.',
    canRetry: true,
  },
  timed_out: {
    icon: 'timer-off-outline',
    tone: 'warning',
    title: 'Payment timed out',
    message: 'No card was presented in time.',
    canRetry: true,
  },
  reader_busy: {
    icon: 'credit-card-clock-outline',
    tone: 'warning',
    title: 'Reader is busy',
    message: 'It is taking another payment. Wait, or use another reader.',
    canRetry: true,
    canChangeReader: true,
  },
  reader_offline: {
    icon: 'credit-card-wireless-off-outline',
    tone: 'warning',
    title: 'Reader is offline',
    message: 'Check its power and Wi-Fi, or use another reader.',
    canRetry: true,
    canChangeReader: true,
  },
  reader_not_found: {
    icon: 'credit-card-wireless-off-outline',
    tone: 'warning',
    title: 'Reader not found',
    message: 'It is no longer paired with this event’s account.',
    canRetry: false,
    canChangeReader: true,
  },
  processor_unavailable: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Processor is down',
    message:
      'The payment processor isn’t responding. Try again shortly; vouchers still work.',
    canRetry: true,
  },
  processor_rejected: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Payment refused',
    message: 'The payment processor refused it. Tell an admin if this repeats.',
    prefersDetail: true,
    canRetry: true,
  },
  amount_below_minimum: {
    icon: 'credit-card-minus-outline',
    tone: 'warning',
    title: 'Too small for a card',
    message:
      'The amount is below the minimum card charge. Use a voucher, or go back and change the order.',
    canRetry: false,
  },
  refused: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Payment didn’t start',
    message: 'Try again.',
    prefersDetail: true,
    canRetry: true,
  },
};
