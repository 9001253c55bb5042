import type {Order} from '../api/generatedApi';
import {useSendReceiptEmailMutation} from '../features/checkout/checkoutApi';
import {EmailDialog, type EmailDialogProps} from './EmailDialog';

interface Props extends Pick<EmailDialogProps, 'onSent' | 'onClose'> {
  order: Order;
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
