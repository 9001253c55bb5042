import type {Order} from '../api/generatedApi';
import {useSendReceiptEmailMutation} from '../features/checkout/checkoutApi';
import {EmailDialog} from './EmailDialog';

interface Props {
  order: Order;
  onSent(email: string): void;
  onClose(): void;
}

export function EmailReceiptDialog({order, ...dialogProps}: Props) {
  const [sendReceiptEmail] = useSendReceiptEmailMutation();
  return (
    <EmailDialog
      {...dialogProps}
      title="E-mail receipt"
      message="The receipt includes each ticket’s QR code."
      initialEmail={order.customerEmail}
      sendEmail={email =>
        sendReceiptEmail({orderId: order.id, emailRequest: {email}})
      }
    />
  );
}
