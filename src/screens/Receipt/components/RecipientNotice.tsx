import type {Order} from '../../../api/generatedApi';
import {Notice} from '../../../components/Notice';

interface Props {
  order: Order;
  /** The address to which the operator sent the receipt from this screen. */
  recipient: string | undefined;
}

/** The server has queued the message; it may not have been delivered yet. */
export function RecipientNotice({order, recipient}: Props) {
  const email = recipient ?? order.customerEmail;
  return email ? (
    <Notice
      icon="email-check-outline"
      tone={recipient ? 'success' : 'neutral'}
      message={`Receipt on its way to ${email}`}
    />
  ) : null;
}
