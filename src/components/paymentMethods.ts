import type {CounterMethod} from '../api/generatedApi';
import type {IconName} from './Icon';

interface PaymentMethodOption {
  value: CounterMethod;
  label: string;
  description: string;
  icon: IconName;
}

export const PAYMENT_METHODS: PaymentMethodOption[] = [
  {
    value: 'card_present',
    label: 'Reader / tap',
    description: 'Tap, insert or swipe a card',
    icon: 'contactless-payment',
  },
  {
    value: 'manual_card',
    label: 'Enter card',
    description: 'Type the card’s details',
    icon: 'credit-card-edit-outline',
  },
  {
    value: 'voucher',
    label: 'Voucher',
    description: 'Redeem a voucher code',
    icon: 'gift-outline',
  },
];
